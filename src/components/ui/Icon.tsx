import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { colors, iconSizes, type ColorName } from '@/theme/tokens';

interface IconProps {
  icon: LucideIcon;
  size?: keyof typeof iconSizes;
  color?: ColorName;
  isFilled?: boolean;
}

/** A decorative icon. The control around it carries the accessibility label. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 'regular',
  color = 'onSurface',
  isFilled,
}: IconProps): ReactNode {
  return (
    <View aria-hidden>
      <Glyph
        size={iconSizes[size]}
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
        strokeWidth={1.8}
      />
    </View>
  );
});
