import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { clsx } from 'clsx';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getVenueOptions } from '@/api/generated/@tanstack/react-query.gen';
import { shortenLongName } from '@/components/longName';
import { MediaImage } from '@/components/MediaImage';
import { Button } from '@/components/ui/Button';
import { EdgeFade } from '@/components/ui/gradients';
import { useBottomInset } from '@/components/ui/insets';
import { OrnamentRing } from '@/components/ui/ornaments';
import { Text } from '@/components/ui/Text';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { useLocalize } from '@/i18n/localize';
import { useIsOffline } from '@/offline/connectivity';
import { sizes } from '@/theme/tokens';
import { FloatingCloseButton } from './FloatingCloseButton';

const RING_SIZE = 140;

interface TourUnavailableProps {
  /** Unknown when a link to the tour failed to load. */
  venueId: string | undefined;
  onRetry: () => void;
  /** Given when the visitor was in another scene, which is still available. */
  onPreviousScene?: () => void;
}

export function TourUnavailable({
  venueId,
  onRetry,
  onPreviousScene,
}: TourUnavailableProps): ReactNode {
  const { t } = useTranslation();
  const localize = useLocalize();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const hasLargeText = useHasLargeText();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomInset();
  const { data: venue } = useQuery({
    ...getVenueOptions({ path: { id: venueId ?? '' } }),
    enabled: venueId !== undefined,
  });
  // Large text needs the height of the picture and the ornament.
  const coverKey = hasLargeText ? null : venue?.coverKey;

  return (
    <View className="flex-1 bg-background">
      <ScrollView contentContainerClassName="grow">
        {coverKey ? (
          <View className="min-h-36 grow">
            <MediaImage mediaKey={coverKey} size="preview" className="absolute inset-0" />
            <EdgeFade edge="top" height={insets.top * 2} color="indigo" opacity={0.6} />
            <EdgeFade edge="bottom" height="40%" />
          </View>
        ) : (
          <View className="grow" style={{ minHeight: insets.top + sizes.navigationBar }} />
        )}
        <View role="alert" className="items-center gap-2 px-screenMargin pb-6">
          {!hasLargeText && <OrnamentRing icon={Rotate3d} size={RING_SIZE} />}
          {venue && (
            <Text variant="overline" color="accentLight" className="mt-2 text-center">
              {shortenLongName(localize(venue.name).text)}
            </Text>
          )}
          <Text
            role="heading"
            variant="heading2"
            className={clsx('text-center', !hasLargeText && 'max-w-72')}
          >
            {t('tours.unavailable')}
          </Text>
          <Text color="onSurfaceVariant" className="text-center">
            {isOffline ? t('tours.notSaved') : t('tours.loadFailed')}
          </Text>
        </View>
        <View
          className={clsx('justify-end gap-2 px-screenMargin', !coverKey && 'grow')}
          style={{ paddingBottom }}
        >
          <Button icon={RotateCcw} label={t('common.retry')} onPress={onRetry} />
          <Button
            variant="secondary"
            label={onPreviousScene ? t('tours.previousScene') : t('common.back')}
            onPress={onPreviousScene ?? navigation.goBack}
          />
        </View>
      </ScrollView>
      <FloatingCloseButton />
    </View>
  );
}
