import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANT_CLASSES = {
  raised: 'border border-border bg-surfaceRaised',
  overlay: 'border border-border bg-overlayLight',
  plain: '',
};

export type IconButtonVariant = keyof typeof VARIANT_CLASSES;

interface IconButtonProps extends Omit<TouchableProps, 'onPress'> {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  color?: ColorName;
  isFilled?: boolean;
  badgeCount?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'raised',
  color,
  isFilled,
  badgeCount = 0,
  className,
  ...props
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={badgeCount > 0 ? `${label}: ${badgeCount}` : label}
      onPress={() => onPress()}
      className={clsx(
        'h-touchTarget w-touchTarget items-center justify-center rounded-full',
        VARIANT_CLASSES[variant],
        className,
      )}
      {...props}
    >
      <Icon icon={icon} color={color} isFilled={isFilled} />
      {badgeCount > 0 && (
        <View className="absolute -right-1 -top-1 h-5 min-w-5 items-center justify-center rounded-full bg-dangerFill px-1">
          <Text variant="caption" color="onDangerFill" allowFontScaling={false}>
            {badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}
