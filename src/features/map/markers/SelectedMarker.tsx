import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { MapMarker } from '@/adapters/map';
import type { VenueSummary } from '@/api/generated/types.gen';
import { VenueCover } from '@/components/CategoryThumbnail';
import { venueTypeStyles } from '@/theme/categories';
import { colors, getTint } from '@/theme/tokens';

/** The pin's tip. The view has a margin around the pin, because a snapshot clips the glow. */
export const SELECTED_MARKER_ANCHOR: MapMarker['anchor'] = { x: 0.5, y: 0.93 };

export function SelectedMarker({ venue }: { venue: VenueSummary }): ReactNode {
  const { color } = venueTypeStyles[venue.type];
  const fill = { backgroundColor: colors[color] };
  return (
    <View className="h-24 w-24 items-center justify-center">
      <View className="absolute bottom-2.5 h-5 w-5 rotate-45 rounded-sm" style={fill} />
      <View
        className="h-17 w-17 rounded-full p-1"
        style={[fill, { boxShadow: `0 0 14px ${getTint(color, 0.5)}` }]}
      >
        <VenueCover venue={venue} className="flex-1 rounded-full" />
      </View>
    </View>
  );
}
