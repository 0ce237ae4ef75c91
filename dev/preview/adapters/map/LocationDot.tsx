import type { ReactNode } from 'react';
import type { Pixel } from '@/geo/mercator';
import { colors, getTint } from '@/theme/tokens';

/** The user's position, as the phone's map provider draws it. */
export function LocationDot({ pixel }: { pixel: Pixel }): ReactNode {
  return (
    <div
      style={{
        position: 'absolute',
        left: pixel.x,
        top: pixel.y,
        width: 18,
        height: 18,
        boxSizing: 'border-box',
        transform: 'translate(-50%, -50%)',
        border: `3px solid ${colors.onSurface}`,
        borderRadius: '50%',
        background: colors.location,
        boxShadow: `0 0 0 18px ${getTint('location', 0.18)}`,
        pointerEvents: 'none',
      }}
    />
  );
}
