import { clsx } from 'clsx';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ImageSource } from '@/components/photos/imagePicker';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useHasLargeText } from '@/components/ui/useHasLargeText';

const SOURCES = [
  { source: 'camera', icon: Camera },
  { source: 'gallery', icon: Images },
] as const;

interface PhotoSourceButtonsProps {
  isDisabled: boolean;
  onPress: (source: ImageSource) => void;
}

/**
 * Fills the rest of the last row of tiles, or with large text a row of its own. The two buttons
 * stack when only one column is free.
 */
export function PhotoSourceButtons({ isDisabled, onPress }: PhotoSourceButtonsProps): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  return (
    <View
      className={clsx(
        'min-h-18 grow flex-row flex-wrap content-stretch',
        hasLargeText ? 'basis-full' : 'basis-1/4',
      )}
    >
      {SOURCES.map(({ source, icon }) => (
        <View key={source} className="grow basis-24 p-1">
          <Touchable
            disabled={isDisabled}
            onPress={() => onPress(source)}
            className="min-h-touchTarget grow flex-row flex-wrap content-center items-center justify-center gap-x-1.5 rounded-control border border-dashed border-borderStrong px-1"
          >
            <Icon icon={icon} size="compact" color="accentLight" />
            <Text variant="smallMedium" color="accentLight">
              {t(`photo.${source}`)}
            </Text>
          </Touchable>
        </View>
      ))}
    </View>
  );
}
