import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MAX_OVERLAY_FONT_SCALE, colors, getTint, type ColorName } from '@/theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  color?: ColorName;
  icon?: LucideIcon;
  /** Uses a dark backing that is readable over any image, and grows less so as not to cover it. */
  isOverImage?: boolean;
}

export function Badge({ label, color = 'onSurface', icon, isOverImage }: BadgeProps): ReactNode {
  return (
    <View
      className="min-h-6 max-w-full flex-row items-center gap-1.5 rounded-full px-2.5"
      style={{ backgroundColor: isOverImage ? colors.overlay : getTint(color, 0.13) }}
    >
      {icon && <Icon icon={icon} size="small" color={color} />}
      <Text
        variant="caption"
        color={color}
        maxFontSizeMultiplier={isOverImage ? MAX_OVERLAY_FONT_SCALE : 2}
        className="shrink"
      >
        {label}
      </Text>
    </View>
  );
}
