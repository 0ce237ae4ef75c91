import Navigation from 'lucide-react-native/icons/navigation';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import type { VenueSummary } from '@/api/generated/types.gen';
import { VenueCover } from '@/components/CategoryThumbnail';
import { ContentText } from '@/components/ContentText';
import { RouteButton } from '@/components/links/RouteButton';
import { showRouteMenu } from '@/components/links/showRouteMenu';
import { shortenLongName } from '@/components/longName';
import { RatingLine } from '@/components/RatingLine';
import { VenueTypeLabel } from '@/components/TypeLabel';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useTabBarInset } from '@/components/ui/insets';
import { Touchable } from '@/components/ui/Touchable';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { useDistanceKm } from '@/components/useDistanceKm';
import { useFormat } from '@/i18n/useFormat';
import { motion } from '@/theme/tokens';

const ENTERING = FadeInDown.duration(motion.enterMs);

interface PreviewCardProps {
  venue: VenueSummary;
  onOpen: (venue: VenueSummary) => void;
  onClose: () => void;
  onHeightChange: (height: number) => void;
}

export function PreviewCard({
  venue,
  onOpen,
  onClose,
  onHeightChange,
}: PreviewCardProps): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { formatDistance } = useFormat();
  const distanceKm = useDistanceKm(venue);
  const bottom = useTabBarInset();
  return (
    <Animated.View
      entering={ENTERING}
      style={[styles.container, { bottom }]}
      onLayout={event => onHeightChange(event.nativeEvent.layout.height)}
    >
      <View
        role="region"
        aria-label={t('map.preview')}
        className="mx-floatingMargin mb-2.5 gap-3 rounded-card border border-border bg-surface p-3"
      >
        <Touchable onPress={() => onOpen(venue)} className="flex-row items-center gap-3.5">
          {!hasLargeText && <VenueCover venue={venue} className="h-22 w-26 rounded-thumbnail" />}
          <View className="flex-1 gap-1">
            <View className="pr-7">
              <VenueTypeLabel type={venue.type} />
            </View>
            <ContentText
              value={venue.name}
              formatText={shortenLongName}
              variant="heading3"
              numberOfLines={3}
              className="pr-2"
            />
            <RatingLine
              venue={venue}
              details={[distanceKm !== null && formatDistance(distanceKm)]}
            />
          </View>
        </Touchable>
        <View className="flex-row items-center gap-2">
          <Button
            isCompact
            label={t('map.details')}
            onPress={() => onOpen(venue)}
            className="flex-1"
          />
          {/* A second row of buttons would leave no map above the card. */}
          {hasLargeText ? (
            <IconButton
              icon={Navigation}
              label={t('route.action')}
              onPress={() => showRouteMenu(venue)}
            />
          ) : (
            <RouteButton isCompact variant="secondary" destination={venue} className="flex-1" />
          )}
        </View>
        <IconButton
          variant="plain"
          icon={X}
          color="onSurfaceMuted"
          label={t('common.close')}
          onPress={onClose}
          className="absolute right-0.5 top-0.5"
        />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ container: { position: 'absolute', left: 0, right: 0 } });
