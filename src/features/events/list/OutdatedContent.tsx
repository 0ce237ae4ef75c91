import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LoadingPlaceholder, Sweep } from '@/components/ui/Skeleton';

interface OutdatedContentProps {
  isOutdated: boolean;
  children: ReactNode;
}

/** Dims `children` while their replacement loads. They stay mounted, so a list reuses its rows. */
export function OutdatedContent({ isOutdated, children }: OutdatedContentProps): ReactNode {
  return (
    <View className="flex-1">
      {children}
      {isOutdated && (
        // It covers the whole area, so that an outdated row can't be tapped.
        <LoadingPlaceholder className="absolute inset-0 bg-overlayLight">
          <View className="h-0.5 overflow-hidden bg-accentSurface">
            <Sweep color="accentLight" opacity={1} />
          </View>
        </LoadingPlaceholder>
      )}
    </View>
  );
}
