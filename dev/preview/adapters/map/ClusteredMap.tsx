import { useMemo, type ReactNode } from 'react';
import type { ClusteredMapProps, MapMarker, MapPoint, PositionedMarker } from '@/adapters/map';
import { createClusterIndex, getVisibleGroups } from './clusterIndex';
import { LocationDot } from './LocationDot';
import { measureMapWork } from './measureMapWork';
import { MapSurface } from './MapSurface';
import { MarkerButton } from './MarkerButton';
import { projectToScreen, type Viewport } from './viewport';

export function ClusteredMap<Point extends MapPoint>(props: ClusteredMapProps<Point>): ReactNode {
  const { points, selection, userCoordinates, createPointMarker, createClusterMarker } = props;
  const index = useMemo(() => measureMapWork(() => createClusterIndex(points)), [points]);

  function createGroupMarker(members: Point[]): MapMarker {
    const [first, second] = members;
    return first && !second ? createPointMarker(first) : createClusterMarker(members);
  }

  function getVisibleMarkers(viewport: Viewport): PositionedMarker[] {
    if (!props.isFocused) return [];
    const markers = measureMapWork(() => getVisibleGroups(index, viewport))
      .filter(({ position }) => position.id !== selection?.position.id)
      .map(({ position, members }) => ({ position, marker: createGroupMarker(members) }));
    return selection ? [...markers, selection] : markers;
  }

  return (
    <MapSurface
      accessibilityLabel={props.accessibilityLabel}
      camera={props.camera}
      padding={props.padding}
      onPress={() => props.onPress()}
      onZoomChange={props.onZoomChange}
      renderMarkers={viewport => (
        <>
          {userCoordinates && <LocationDot pixel={projectToScreen(viewport, userCoordinates)} />}
          {getVisibleMarkers(viewport).map(({ position, marker }) => (
            <MarkerButton
              key={position.id}
              marker={marker}
              pixel={projectToScreen(viewport, position)}
            />
          ))}
        </>
      )}
    />
  );
}
