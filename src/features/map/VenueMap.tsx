import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MapMarker, MapPadding } from '@/adapters/map';
import { useAdapters } from '@/adapters/context';
import type { VenueSummary } from '@/api/generated/types.gen';
import { shortenName } from '@/components/shortenName';
import type { Camera } from '@/geo/camera';
import { useLocalize } from '@/i18n/localize';
import { useImageUri } from '@/offline/useImageUri';
import { useCoordinates } from '@/stores/location';
import { ClusterMarker } from './markers/ClusterMarker';
import { doesLabelFit, groupByLatitude } from './markers/labelPlacement';
import { getRingSegments } from './markers/ringSegments';
import { SELECTED_MARKER_ANCHOR, SelectedMarker } from './markers/SelectedMarker';
import { getVenueMarkerAnchor, VenueMarker } from './markers/VenueMarker';

interface VenueMapProps {
  venues: VenueSummary[];
  selectedVenue: VenueSummary | undefined;
  camera: Camera;
  padding: MapPadding;
  isFocused: boolean;
  onVenuePress: (venue: VenueSummary, zoom: number) => void;
  onClusterPress: (venues: VenueSummary[], zoom: number) => void;
  onBackgroundPress: () => void;
}

export function VenueMap(props: VenueMapProps): ReactNode {
  const { venues, selectedVenue, camera, onVenuePress, onClusterPress } = props;
  const { ClusteredMap } = useAdapters().map;
  const { t } = useTranslation();
  const localize = useLocalize();
  const [zoom, setZoom] = useState(camera.zoom);
  const bands = useMemo(() => groupByLatitude(venues), [venues]);
  const coverKey = selectedVenue?.coverKey;
  const cover = useImageUri(
    coverKey ? { key: coverKey, size: 'thumbnail', kind: 'venue', isPrivate: false } : null,
  );

  function describeVenue({ name, type }: VenueSummary): string {
    return `${localize(name).text}, ${t(`venueTypes.${type}`)}`;
  }

  function getLabel(venue: VenueSummary): string {
    return shortenName(localize(venue.name).text);
  }

  function createVenueMarker(venue: VenueSummary): MapMarker {
    const hasLabel = doesLabelFit(venue, { bands, zoom, getLabel });
    const label = hasLabel ? getLabel(venue) : null;
    return {
      view: <VenueMarker type={venue.type} label={label} />,
      anchor: getVenueMarkerAnchor(hasLabel),
      accessibilityLabel: describeVenue(venue),
      appearanceKey: `${venue.type} ${label}`,
      onPress: () => onVenuePress(venue, zoom),
    };
  }

  function createClusterMarker(members: VenueSummary[]): MapMarker {
    const segments = getRingSegments(members);
    const venueCount = t('counts.venues', { count: members.length });
    return {
      view: <ClusterMarker venueCount={members.length} segments={segments} />,
      anchor: { x: 0.5, y: 0.5 },
      accessibilityLabel: t('map.clusterLabel', { venues: venueCount }),
      appearanceKey: JSON.stringify([members.length, segments]),
      onPress: () => onClusterPress(members, zoom),
    };
  }

  function createSelectedMarker(venue: VenueSummary): MapMarker {
    return {
      view: <SelectedMarker venue={venue} />,
      anchor: SELECTED_MARKER_ANCHOR,
      accessibilityLabel: describeVenue(venue),
      // The cover's download ends after the first snapshot.
      appearanceKey: `${venue.type} ${cover.status} ${cover.data}`,
    };
  }

  return (
    <ClusteredMap
      accessibilityLabel={t('map.label')}
      camera={camera}
      padding={props.padding}
      points={venues}
      createPointMarker={createVenueMarker}
      createClusterMarker={createClusterMarker}
      selection={
        selectedVenue
          ? { position: selectedVenue, marker: createSelectedMarker(selectedVenue) }
          : null
      }
      userCoordinates={useCoordinates()}
      isFocused={props.isFocused}
      onZoomChange={setZoom}
      onPress={props.onBackgroundPress}
    />
  );
}
