import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import type { VenueSummary } from '@/api/generated/types.gen';
import { useDeferredFocus } from '@/features/map/deferredState';
import { areInseparable, frameCluster, framePositions } from '@/features/map/framing';
import { VenueSheet } from '@/features/map/list/VenueSheet';
import { LocateButton } from '@/features/map/LocateButton';
import { MapControls } from '@/features/map/MapControls';
import { PreviewCard } from '@/features/map/PreviewCard';
import { useMapCamera } from '@/features/map/useMapCamera';
import { useMapLayout } from '@/features/map/useMapLayout';
import { useMapPanel } from '@/features/map/useMapPanel';
import { useVenueResults } from '@/features/map/useVenueResults';
import { VenueMap } from '@/features/map/VenueMap';

export function MapScreen(): ReactNode {
  const navigation = useNavigation();
  const isFocused = useDeferredFocus();
  const results = useVenueResults();
  const panel = useMapPanel(results, isFocused);
  const layout = useMapLayout(panel);
  const { camera, moveCamera, locate } = useMapCamera(results, layout.visibleSize);

  const openVenue = useCallback(
    (venue: VenueSummary) => {
      Keyboard.dismiss();
      navigation.navigate('Venue', { venueId: venue.id });
    },
    [navigation],
  );

  function selectVenue(venue: VenueSummary, zoom: number): void {
    panel.openPreview(venue);
    moveCamera({ center: venue, zoom });
  }

  function openCluster(venues: VenueSummary[], zoom: number): void {
    if (areInseparable(venues)) {
      panel.openGroup(venues);
      return moveCamera(framePositions(venues, layout.visibleSize, zoom));
    }
    panel.close();
    moveCamera(frameCluster(venues, layout.visibleSize, zoom));
  }

  return (
    <View
      className="flex-1 overflow-hidden bg-background"
      onLayout={event => layout.setScreenHeight(event.nativeEvent.layout.height)}
    >
      <VenueMap
        venues={results.venues}
        selectedVenue={panel.selectedVenue}
        camera={camera}
        padding={layout.padding}
        isFocused={isFocused}
        onVenuePress={selectVenue}
        onClusterPress={openCluster}
        onBackgroundPress={panel.close}
      />
      <MapControls onSearch={panel.openSearch} onHeightChange={layout.setControlsHeight} />
      {!panel.isListOpen && <LocateButton bottomInset={layout.padding.bottom} onPress={locate} />}
      {panel.selectedVenue ? (
        <PreviewCard
          venue={panel.selectedVenue}
          onOpen={openVenue}
          onClose={panel.close}
          onHeightChange={layout.setCardHeight}
        />
      ) : (
        <VenueSheet
          results={results}
          panel={panel}
          layout={layout}
          isFocused={isFocused}
          onVenuePress={openVenue}
        />
      )}
    </View>
  );
}
