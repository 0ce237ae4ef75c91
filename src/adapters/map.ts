import type { ComponentType, ReactNode } from 'react';
import type { Camera } from '@/geo/camera';
import type { Coordinates } from '@/geo/coordinates';

/** Points closer than this many dp on screen join one cluster. */
export const CLUSTER_RADIUS = 44;

export interface MapPoint extends Coordinates {
  id: string;
}

/** What the app draws at a position. The map only places it. */
export interface MapMarker {
  view: ReactNode;
  /** The spot of `view` that lies on the position, as fractions of its width and height. */
  anchor: { x: number; y: number };
  accessibilityLabel: string;
  /** A phone shows a snapshot of `view`, and takes another only when this key changes. */
  appearanceKey: string;
  onPress?: () => void;
}

export interface PositionedMarker {
  position: MapPoint;
  marker: MapMarker;
}

/** The heights that controls cover. The camera's center and the provider's logo avoid them. */
export interface MapPadding {
  top: number;
  bottom: number;
}

export interface ClusteredMapProps<Point extends MapPoint> {
  accessibilityLabel: string;
  /** The map moves here whenever this object's identity changes. */
  camera: Camera;
  padding: MapPadding;
  /** A new array rebuilds the cluster index, so memoize it. */
  points: readonly Point[];
  createPointMarker: (point: Point) => MapMarker;
  createClusterMarker: (points: Point[]) => MapMarker;
  /** Drawn above the rest and never clustered, in place of the point with the same id. */
  selection: PositionedMarker | null;
  userCoordinates: Coordinates | null;
  /** False while another screen covers the map. */
  isFocused: boolean;
  onZoomChange: (zoom: number) => void;
  onPress: () => void;
}

export interface PinPickerMapProps {
  accessibilityLabel: string;
  /** The map moves here whenever this object's identity changes. */
  camera: Camera;
  pin: Coordinates | null;
  pinMarker: MapMarker;
  /** Called when the user taps the map or drags the pin. */
  onPinChange: (pin: Coordinates) => void;
}

/** Both maps fill their parent view. */
export interface MapAdapter {
  ClusteredMap: <Point extends MapPoint>(props: ClusteredMapProps<Point>) => ReactNode;
  PinPickerMap: ComponentType<PinPickerMapProps>;
}
