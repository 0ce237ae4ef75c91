import type { ReactNode } from 'react';
import type { MapMarker } from '@/adapters/map';
import type { Pixel } from '@/geo/mercator';

export function MarkerButton({ marker, pixel }: { marker: MapMarker; pixel: Pixel }): ReactNode {
  return (
    <button
      type="button"
      aria-label={marker.accessibilityLabel}
      onClick={marker.onPress}
      style={{
        position: 'absolute',
        left: Math.round(pixel.x),
        top: Math.round(pixel.y),
        transform: `translate(${-100 * marker.anchor.x}%, ${-100 * marker.anchor.y}%)`,
        width: 'max-content',
        padding: 0,
        border: 0,
        background: 'none',
        cursor: 'pointer',
      }}
    >
      {marker.view}
    </button>
  );
}
