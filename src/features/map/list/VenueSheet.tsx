import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { VenueSummary } from '@/api/generated/types.gen';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { useCoordinates } from '@/stores/location';
import type { MapLayout } from '../useMapLayout';
import type { MapPanel } from '../useMapPanel';
import type { VenueResults } from '../useVenueResults';
import { ListHeader } from './ListHeader';
import { ListSheet } from './ListSheet';
import { VenueList } from './VenueList';

interface VenueSheetProps {
  results: VenueResults;
  panel: MapPanel;
  layout: MapLayout;
  isFocused: boolean;
  onVenuePress: (venue: VenueSummary) => void;
}

/** Lists the venues on the map, the search results, or the venues at one position. */
export function VenueSheet({
  results,
  panel,
  layout,
  isFocused,
  onVenuePress,
}: VenueSheetProps): ReactNode {
  const { t } = useTranslation();
  const hasFix = useCoordinates() !== null;
  const venues = panel.groupVenues ?? results.venues;
  const isLoading = results.isPending && venues.length === 0;
  const hasMessage = !results.isPending && venues.length === 0;

  function getTitle(): string {
    if (panel.groupVenues) return t('map.list.samePosition');
    if (results.searchText) return t('map.list.results');
    return hasFix ? t('map.list.nearby') : t('map.list.places');
  }

  function setExpanded(isExpanded: boolean): void {
    if (isExpanded) panel.openList();
    else panel.close();
  }

  // A covered container can measure 0, and the sheet would then fall from the top on return.
  // An expanded sheet stays mounted, to keep its scroll position.
  if (!isFocused && !panel.isListOpen) return null;
  return (
    <ListSheet
      collapsedHeight={layout.collapsedSheetHeight}
      expandedHeight={
        panel.isSearching || hasMessage ? layout.fullSheetHeight : layout.listSheetHeight
      }
      isExpanded={panel.isListOpen}
      onExpandedChange={setExpanded}
      header={
        <ListHeader
          title={getTitle()}
          venueCount={isLoading || results.failedQuery ? null : venues.length}
          isLoading={isLoading}
          isExpanded={panel.isListOpen}
          onToggle={() => setExpanded(!panel.isListOpen)}
        />
      }
    >
      {isLoading ? (
        <ListSkeleton className="px-screenMargin" />
      ) : (
        <VenueList venues={venues} results={results} onVenuePress={onVenuePress} />
      )}
    </ListSheet>
  );
}
