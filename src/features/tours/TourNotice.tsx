import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import Hand from 'lucide-react-native/icons/hand';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Panorama } from '@/components/panorama/usePanorama';
import { Icon } from '@/components/ui/Icon';
import { LoadingPlaceholder, Sweep } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { useSettingsStore } from '@/stores/settings';
import { MAX_OVERLAY_FONT_SCALE } from '@/theme/tokens';

export function dismissTourHint(): void {
  if (!useSettingsStore.getState().hasSeenTourHint) {
    useSettingsStore.setState({ hasSeenTourHint: true });
  }
}

interface NoticeProps {
  icon: LucideIcon;
  message: string;
  actionLabel: string;
  onAction: () => void;
}

function Notice({ icon, message, actionLabel, onAction }: NoticeProps): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <View
      role="status"
      className={clsx(
        'mx-screenMargin mb-3 rounded-group border border-border bg-overlay px-4 py-2',
        !hasLargeText && 'flex-row items-center gap-3',
      )}
    >
      {!hasLargeText && <Icon icon={icon} size="large" color="accentLight" />}
      <Text
        variant="smallMedium"
        maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}
        className={clsx(!hasLargeText && 'flex-1')}
      >
        {message}
      </Text>
      <TextButton label={actionLabel} onPress={onAction} />
    </View>
  );
}

/** The one message over the panorama: a slow scene change, a blurry scene, or the first-use hint. */
export function TourNotice({
  panorama,
  isGyroscopeOn,
}: {
  panorama: Panorama;
  isGyroscopeOn: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const hasSeenHint = useSettingsStore(state => state.hasSeenTourHint);

  if (panorama.shownSceneId === null) return null;
  if (panorama.status === 'loading') {
    return (
      <LoadingPlaceholder className="mb-3 self-center overflow-hidden rounded-full bg-overlay px-4 py-2">
        <Sweep color="accent" opacity={0.3} />
        <Text variant="smallMedium">{t('tours.loadingScene')}</Text>
      </LoadingPlaceholder>
    );
  }
  if (panorama.status === 'lowResolution') {
    return (
      <Notice
        icon={ImageOff}
        message={t('tours.lowResolution')}
        actionLabel={t('common.retry')}
        onAction={panorama.retry}
      />
    );
  }
  if (hasSeenHint) return null;
  return (
    <Notice
      icon={Hand}
      message={isGyroscopeOn ? t('tours.hintWithGyroscope') : t('tours.hint')}
      actionLabel={t('tours.dismissHint')}
      onAction={dismissTourHint}
    />
  );
}
