import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { venueTypeStyles } from '@/theme/categories';
import { colors } from '@/theme/tokens';
import type { RingSegment } from './ringSegments';

const RING_RADIUS = 20;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const SEGMENT_GAP = 3;

interface ClusterMarkerProps {
  venueCount: number;
  segments: RingSegment[];
}

export function ClusterMarker({ venueCount, segments }: ClusterMarkerProps): ReactNode {
  const gap = segments.length > 1 ? SEGMENT_GAP : 0;
  return (
    <View className="h-12 w-12 items-center justify-center rounded-full bg-background">
      <Svg viewBox="-24 -24 48 48" style={StyleSheet.absoluteFill}>
        {segments.map(({ type, start, length }) => (
          <Circle
            key={type}
            r={RING_RADIUS}
            fill="none"
            stroke={colors[venueTypeStyles[type].color]}
            strokeWidth={4}
            strokeDasharray={[Math.max(length * RING_LENGTH - gap, 1), RING_LENGTH]}
            transform={`rotate(${start * 360 - 90})`}
          />
        ))}
      </Svg>
      <Text variant={venueCount < 1000 ? 'buttonCompact' : 'caption'} allowFontScaling={false}>
        {venueCount}
      </Text>
    </View>
  );
}
