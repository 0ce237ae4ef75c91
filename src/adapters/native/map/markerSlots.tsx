/**
 * The clustering library rebuilds its index whenever its children change. So its children are
 * these slots, which depend on the points alone and read what they draw from a context.
 */
import { createContext, use, type ReactNode } from 'react';
import type { LatLng } from 'react-native-maps';
import type { MapMarker, PositionedMarker } from '@/adapters/map';
import { convertToLatLng } from './region';
import { SnapshotMarker } from './SnapshotMarker';

export interface MarkerSource {
  createMarker: (pointId: string) => MapMarker | undefined;
  selection: PositionedMarker | null;
}

/** Null while the map must have no markers. */
export const MarkerSourceContext = createContext<MarkerSource | null>(null);

export interface PointSlotProps {
  pointId: string;
  /** The library clusters every child that has this prop. */
  coordinate: LatLng;
}

export function PointSlot({ pointId, coordinate }: PointSlotProps): ReactNode {
  const source = use(MarkerSourceContext);
  if (source?.selection?.position.id === pointId) return null;
  const marker = source?.createMarker(pointId);
  return marker && <SnapshotMarker marker={marker} coordinate={coordinate} />;
}

export function SelectionSlot(): ReactNode {
  const selection = use(MarkerSourceContext)?.selection;
  if (!selection) return null;
  const { position, marker } = selection;
  return (
    <SnapshotMarker
      key={position.id}
      marker={marker}
      coordinate={convertToLatLng(position)}
      zIndex={1}
    />
  );
}
