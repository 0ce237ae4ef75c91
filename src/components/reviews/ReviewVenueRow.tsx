import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { VenueSummary } from '@/api/generated/types.gen';
import { useLocalize } from '@/i18n/localize';
import { VenueCover } from '../CategoryThumbnail';
import { getNameVariant, shortenLongName } from '../longName';
import { Text } from '../ui/Text';
import { useHasLargeText } from '../ui/useHasLargeText';

interface ReviewVenueRowProps {
  venue: VenueSummary;
  isCompact?: boolean;
  /** Keeps the name clear of a button over the row's top right corner. */
  hasCornerButton?: boolean;
  /** The lines under the venue's name. */
  children?: ReactNode;
}

/** Names the venue of a review that is shown away from that venue. */
export function ReviewVenueRow({
  venue,
  isCompact,
  hasCornerButton,
  children,
}: ReviewVenueRowProps): ReactNode {
  const name = shortenLongName(useLocalize()(venue.name).text);
  const hasLargeText = useHasLargeText();
  return (
    <View className="flex-row gap-3">
      {!hasLargeText && (
        <VenueCover
          venue={venue}
          className={isCompact ? 'h-11 w-11 rounded-tile' : 'h-16 w-16 rounded-control'}
        />
      )}
      <View className="flex-1 justify-center gap-1">
        <Text
          variant={getNameVariant(name)}
          numberOfLines={3}
          className={clsx(hasCornerButton && 'pr-7')}
        >
          {name}
        </Text>
        {children}
      </View>
    </View>
  );
}
