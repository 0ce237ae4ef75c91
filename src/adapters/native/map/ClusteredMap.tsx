import { useMemo, useRef, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import ClusteringMapView from 'react-native-map-clustering';
import type Supercluster from 'supercluster';
import { CLUSTER_RADIUS, type ClusteredMapProps, type MapPoint } from '@/adapters/map';
import { MAX_ZOOM, MIN_ZOOM } from '@/geo/camera';
import {
  MarkerSourceContext,
  PointSlot,
  SelectionSlot,
  type MarkerSource,
  type PointSlotProps,
} from './markerSlots';
import { convertToLatLng, getRegionZoom } from './region';
import { SnapshotMarker } from './SnapshotMarker';
import { useGoogleMap } from './useGoogleMap';

interface Cluster {
  id: number;
  geometry: { coordinates: [lon: number, lat: number] };
}

export function ClusteredMap<Point extends MapPoint>(props: ClusteredMapProps<Point>): ReactNode {
  const { points, padding, selection, createPointMarker, createClusterMarker } = props;
  const { mapRef, mapProps, isReady } = useGoogleMap(props.camera);
  const { width } = useWindowDimensions();
  const indexRef = useRef<Supercluster<PointSlotProps>>(null);
  // Adding a marker to a map that is not ready, or is covered, crashes on Android.
  const canShowMarkers = isReady && props.isFocused;

  const pointsById = useMemo(() => new Map(points.map(point => [point.id, point])), [points]);
  const slots = useMemo(
    () => [
      ...points.map(point => (
        <PointSlot key={point.id} pointId={point.id} coordinate={convertToLatLng(point)} />
      )),
      <SelectionSlot key="selection" />,
    ],
    [points],
  );

  const markerSource: MarkerSource = {
    selection,
    createMarker: pointId => {
      const point = pointsById.get(pointId);
      return point && createPointMarker(point);
    },
  };

  function renderCluster({ id, geometry }: Cluster): ReactNode {
    if (!canShowMarkers) return null;
    const leaves = indexRef.current?.getLeaves(id, Infinity) ?? [];
    const members = leaves.flatMap(leaf => pointsById.get(leaf.properties.pointId) ?? []);
    // The index lags `points` by one render, during which a cluster may hold removed points.
    if (members.length < leaves.length) return null;
    const [longitude, latitude] = geometry.coordinates;
    return (
      <SnapshotMarker
        key={`cluster-${id}`}
        marker={createClusterMarker(members)}
        coordinate={{ latitude, longitude }}
      />
    );
  }

  return (
    <MarkerSourceContext value={canShowMarkers ? markerSource : null}>
      <ClusteringMapView
        {...mapProps}
        ref={mapRef}
        accessibilityLabel={props.accessibilityLabel}
        mapPadding={{ ...padding, left: 0, right: 0 }}
        paddingAdjustmentBehavior="never"
        showsUserLocation={props.userCoordinates !== null}
        onPress={props.onPress}
        onRegionChangeComplete={region => props.onZoomChange(getRegionZoom(region, width))}
        radius={CLUSTER_RADIUS}
        // The library queries its index one level below the map's zoom.
        minZoom={MIN_ZOOM - 1}
        maxZoom={MAX_ZOOM - 1}
        animationEnabled={false}
        spiralEnabled={false}
        superClusterRef={indexRef}
        renderCluster={renderCluster}
      >
        {slots}
      </ClusteringMapView>
    </MarkerSourceContext>
  );
}
