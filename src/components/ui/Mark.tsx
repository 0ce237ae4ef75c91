import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, Path } from 'react-native-svg';
import { colors } from '@/theme/tokens';

const LATH_RADII = [67.5, 74.5, 81.5];
const POLE_ANGLES = Array.from({ length: 24 }, (_, index) => index * 15);

/** The app's mark: a tunduk, the crown of a yurt. The minimum `size` is 26. */
export function Mark({ size }: { size: number }): ReactNode {
  const clipPathId = useId();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-48 -48 96 96">
        <Defs>
          <ClipPath id={clipPathId}>
            <Circle r={34} />
          </ClipPath>
        </Defs>
        <G fill="none" stroke={colors.accentLight} strokeWidth={3.3} strokeLinecap="round">
          <Circle r={33} strokeWidth={5.5} />
          <G clipPath={`url(#${clipPathId})`}>
            {LATH_RADII.map(radius => (
              <G key={radius}>
                <Circle cx={-52} cy={48} r={radius} />
                <Circle cx={52} cy={48} r={radius} />
              </G>
            ))}
          </G>
          {POLE_ANGLES.map(angle => (
            <Path key={angle} d="M0 -40.5V-46" transform={`rotate(${angle})`} />
          ))}
        </G>
      </Svg>
    </View>
  );
}
