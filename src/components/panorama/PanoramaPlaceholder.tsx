import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import type { ReactNode } from 'react';
import { OrnamentRing } from '../ui/ornaments';
import { LoadingPlaceholder, Sweep } from '../ui/Skeleton';

const RING_SIZE = 140;

export function PanoramaPlaceholder(): ReactNode {
  return (
    <LoadingPlaceholder className="absolute inset-0 items-center justify-center overflow-hidden bg-surfaceRaised">
      <Sweep color="accent" opacity={0.12} />
      <OrnamentRing icon={Rotate3d} size={RING_SIZE} />
    </LoadingPlaceholder>
  );
}
