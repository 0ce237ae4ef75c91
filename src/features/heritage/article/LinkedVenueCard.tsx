import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { VenueSummary } from '@/api/generated/types.gen';
import { VenueCover } from '@/components/CategoryThumbnail';
import { ContentText } from '@/components/ContentText';
import { shortenLongName } from '@/components/longName';
import { RatingLine } from '@/components/RatingLine';
import { VenueTypeLabel } from '@/components/TypeLabel';
import { AccentGradient } from '@/components/ui/gradients';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useHasLargeText } from '@/components/ui/useHasLargeText';

export function LinkedVenueCard({ venue }: { venue: VenueSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  return (
    <Touchable
      onPress={() => navigation.navigate('Venue', { venueId: venue.id })}
      className="my-1 flex-row items-center gap-3 rounded-group border border-border bg-surface p-2.5"
    >
      {!hasLargeText && <VenueCover venue={venue} className="h-15 w-15 rounded-tile" />}
      <View className="flex-1 gap-0.5">
        <VenueTypeLabel type={venue.type} />
        <ContentText
          value={venue.name}
          formatText={shortenLongName}
          variant="heading3"
          numberOfLines={3}
        />
        <RatingLine venue={venue} details={[venue.hasTour && t('common.tour')]} />
      </View>
      <View className="h-touchTarget w-touchTarget items-center justify-center overflow-hidden rounded-full">
        <AccentGradient />
        <Icon icon={ArrowRight} color="background" />
      </View>
    </Touchable>
  );
}
