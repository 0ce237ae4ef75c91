import { BottomSheetFlatList, type BottomSheetFlatListMethods } from '@gorhom/bottom-sheet';
import { memo, useEffect, useMemo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { VenueSummary } from '@/api/generated/types.gen';
import { Divider } from '@/components/ui/Group';
import { useTabListPadding } from '@/components/ui/insets';
import { useDistanceKm } from '@/components/useDistanceKm';
import { VenueRow } from '@/components/VenueRow';
import { BISHKEK } from '@/geo/kyrgyzstan';
import { useCoordinates } from '@/stores/location';
import { sizes } from '@/theme/tokens';
import type { VenueResults } from '../useVenueResults';
import { sortByDistance } from './sortByDistance';
import { VenueListPlaceholder } from './VenueListPlaceholder';

/** A small window keeps a keystroke cheap, because each one renders every mounted row. */
const WINDOW_PROPS = { initialNumToRender: 6, maxToRenderPerBatch: 4, windowSize: 3 };

interface RowProps {
  venue: VenueSummary;
  onPress: (venue: VenueSummary) => void;
}

const Row = memo(function Row(props: RowProps): ReactNode {
  return <VenueRow {...props} distanceKm={useDistanceKm(props.venue)} />;
});

interface VenueListProps {
  venues: VenueSummary[];
  results: VenueResults;
  onVenuePress: (venue: VenueSummary) => void;
}

/** Lists `venues` nearest first; the server's search results keep their rank. */
export function VenueList({ venues, results, onVenuePress }: VenueListProps): ReactNode {
  const { t } = useTranslation();
  const listRef = useRef<BottomSheetFlatListMethods>(null);
  const paddingBottom = useTabListPadding();
  const origin = useCoordinates() ?? BISHKEK;
  const { isRanked } = results;
  const rows = useMemo(
    () => (isRanked ? venues : sortByDistance(venues, origin)),
    [venues, origin, isRanked],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [results.filters]);

  return (
    <View role="region" aria-label={t('map.list.label')} className="flex-1">
      <BottomSheetFlatList
        {...WINDOW_PROPS}
        ref={listRef}
        data={rows}
        // Keyed by index, a new result updates the mounted rows instead of replacing them.
        keyExtractor={(_, index) => String(index)}
        renderItem={({ item }) => <Row venue={item} onPress={onVenuePress} />}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<VenueListPlaceholder results={results} />}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: sizes.screenMargin, paddingBottom }}
      />
    </View>
  );
}
