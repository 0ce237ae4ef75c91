import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { colors } from '@/theme/tokens';
import { MediaImage } from '../MediaImage';
import { Badge } from '../ui/Badge';
import { IconButton } from '../ui/IconButton';
import { useBottomInset } from '../ui/insets';
import { toggleZoom, ZoomablePhoto } from './ZoomablePhoto';

interface PhotoViewerProps {
  photoKeys: string[];
  initialIndex: number;
  /** For the photos of a hidden review. */
  isPrivate?: boolean;
  onClose: () => void;
}

/** A full-screen viewer, open while it is mounted. Each gesture also has a button. */
export function PhotoViewer({
  photoKeys,
  initialIndex,
  isPrivate,
  onClose,
}: PhotoViewerProps): ReactNode {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const [index, setIndex] = useState(initialIndex);
  const scale = useSharedValue(1);
  const positionLabel = t('photo.position', { position: index + 1, total: photoKeys.length });

  function turnPage(step: number): void {
    scale.set(1);
    setIndex((index + step + photoKeys.length) % photoKeys.length);
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={t('photo.viewer')}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.root}>
        <ZoomablePhoto key={index} scale={scale} onSwipe={turnPage}>
          <MediaImage
            mediaKey={photoKeys[index]}
            size="full"
            contentFit="contain"
            label={positionLabel}
            isPrivate={isPrivate}
            className="flex-1"
            style={styles.photo}
          />
        </ZoomablePhoto>
        <View
          className="absolute inset-x-floatingMargin h-navigationBar flex-row items-center justify-between"
          style={styles.topBar}
        >
          <IconButton variant="overlay" icon={X} label={t('common.close')} onPress={onClose} />
          <IconButton
            variant="overlay"
            icon={ZoomIn}
            label={t('photo.zoom')}
            onPress={() => toggleZoom(scale)}
          />
        </View>
        {photoKeys.length > 1 && (
          <View
            className="absolute inset-x-floatingMargin flex-row items-center justify-between"
            style={{ bottom: bottomInset }}
          >
            <IconButton
              variant="overlay"
              icon={ChevronLeft}
              label={t('photo.previous')}
              onPress={() => turnPage(-1)}
            />
            <Badge label={positionLabel} isOverImage />
            <IconButton
              variant="overlay"
              icon={ChevronRight}
              label={t('photo.next')}
              onPress={() => turnPage(1)}
            />
          </View>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
  photo: { backgroundColor: colors.background },
  // The modal covers the offline strip, so it needs the window's inset and not the screen's.
  topBar: { top: initialWindowMetrics?.insets.top ?? 0 },
});
