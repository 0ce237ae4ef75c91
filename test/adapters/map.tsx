import { Pressable, View } from 'react-native';
import type {
  ClusteredMapProps,
  MapAdapter,
  MapMarker,
  MapPoint,
  PinPickerMapProps,
} from '@/adapters/map';
import type { Camera } from '@/geo/camera';

/** The map's accessibility value, such as `42.8766, 74.6068, zoom 15`. */
function formatCamera({ center, zoom }: Camera) {
  return `${center.lat.toFixed(4)}, ${center.lon.toFixed(4)}, zoom ${Math.floor(zoom)}`;
}

function groupByPosition<Point extends MapPoint>(points: readonly Point[]) {
  const groups = new Map<string, [Point, ...Point[]]>();
  for (const point of points) {
    const key = `${point.lat},${point.lon}`;
    groups.set(key, [...(groups.get(key) ?? []), point] as [Point, ...Point[]]);
  }
  return [...groups.values()];
}

function StubMarker({ marker }: { marker: MapMarker }) {
  return (
    <Pressable role="button" aria-label={marker.accessibilityLabel} onPress={marker.onPress}>
      {marker.view}
    </Pressable>
  );
}

/** Shows every point as a button, and clusters only the points that share a position. */
function ClusteredMap<Point extends MapPoint>(props: ClusteredMapProps<Point>) {
  const { points, selection, createPointMarker, createClusterMarker } = props;
  const groups = groupByPosition(points.filter(point => point.id !== selection?.position.id));
  return (
    <View
      aria-label={props.accessibilityLabel}
      aria-valuetext={formatCamera(props.camera)}
      onTouchEnd={props.onPress}
    >
      {props.isFocused &&
        groups.map(group => (
          <StubMarker
            key={group[0].id}
            marker={group.length > 1 ? createClusterMarker(group) : createPointMarker(group[0])}
          />
        ))}
      {props.isFocused && selection && <StubMarker marker={selection.marker} />}
    </View>
  );
}

/** A test places the pin with `fireEvent(map, 'pinChange', { lat, lon })`. */
function PinPickerMap({ accessibilityLabel, camera, pin, pinMarker }: PinPickerMapProps) {
  return (
    <View aria-label={accessibilityLabel} aria-valuetext={formatCamera(camera)}>
      {pin && <StubMarker marker={pinMarker} />}
    </View>
  );
}

export const stubMap: MapAdapter = { ClusteredMap, PinPickerMap };
