import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, type DimensionValue } from 'react-native';
import { colors, getTint, type ColorName } from '@/theme/tokens';

/** Fills its parent with the gold gradient. The parent clips it with `overflow-hidden`. */
export function AccentGradient(): ReactNode {
  return (
    <LinearGradient
      colors={[colors.accentLight, colors.accent, colors.accentDark]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      style={styles.fill}
    />
  );
}

interface EdgeFadeProps {
  edge: 'top' | 'bottom';
  height: DimensionValue;
  color?: ColorName;
  /** The opacity at the edge. */
  opacity?: number;
}

/** Fades one edge of its parent into a color. */
export function EdgeFade({
  edge,
  height,
  color = 'background',
  opacity = 1,
}: EdgeFadeProps): ReactNode {
  const edgeY = edge === 'top' ? 0 : 1;
  return (
    <LinearGradient
      colors={[
        getTint(color, opacity),
        getTint(color, opacity * 0.85),
        getTint(color, opacity * 0.35),
        getTint(color, 0),
      ]}
      start={{ x: 0.5, y: edgeY }}
      end={{ x: 0.5, y: 1 - edgeY }}
      style={[styles.edge, { height, [edge]: 0 }]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
  edge: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
