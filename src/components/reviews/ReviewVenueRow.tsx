import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { VenueSummary } from '@/api/generated/types.gen';
import { useLocalize } from '@/i18n/localize';
import { getNameVariant, shortenLongName } from '../longName';
import { MediaImage } from '../MediaImage';
import { Text } from '../ui/Text';

interface ReviewVenueRowProps {
  venue: VenueSummary;
  isCompact?: boolean;
  /** The lines under the venue's name. */
  children?: ReactNode;
}

/** Names the venue of a review that is shown away from that venue. */
export function ReviewVenueRow({ venue, isCompact, children }: ReviewVenueRowProps): ReactNode {
  const name = shortenLongName(useLocalize()(venue.name).text);
  return (
    <View className="flex-row gap-3">
      <MediaImage
        mediaKey={venue.coverKey}
        size="thumbnail"
        className={isCompact ? 'h-11 w-11 rounded-tile' : 'h-16 w-16 rounded-control'}
      />
      <View className="flex-1 justify-center gap-1">
        <Text variant={getNameVariant(name)} numberOfLines={3}>
          {name}
        </Text>
        {children}
      </View>
    </View>
  );
}
