import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { ColorName } from '@/theme/tokens';
import { AccentGradient } from './gradients';
import { Icon } from './Icon';
import { Sweep } from './Skeleton';
import { Text } from './Text';
import { Touchable } from './Touchable';

const APPEARANCES = {
  primary: { className: '', color: 'background' },
  secondary: { className: 'border border-border bg-surfaceRaised', color: 'onSurface' },
  destructive: { className: 'border border-danger/30 bg-danger/15', color: 'danger' },
  destructiveFilled: { className: 'bg-dangerFill', color: 'onDangerFill' },
  disabled: { className: 'border border-dashed border-borderStrong', color: 'onSurfaceMuted' },
} satisfies Record<string, { className: string; color: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: Exclude<keyof typeof APPEARANCES, 'disabled'>;
  icon?: LucideIcon;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Called for a press on a disabled button, to say why it is disabled. */
  onDisabledPress?: () => void;
  /** Shows a sweep and ignores presses while the action runs. */
  isBusy?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled = false,
  onDisabledPress,
  isBusy = false,
  className,
}: ButtonProps): ReactNode {
  const appearance = APPEARANCES[isDisabled ? 'disabled' : variant];
  const isWrapped = isDisabled && onDisabledPress !== undefined;
  const button = (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      style={isWrapped && styles.inert}
      className={clsx(
        'flex-row items-center justify-center gap-2 overflow-hidden rounded-control py-1',
        isCompact ? 'min-h-touchTarget px-3' : 'min-h-control px-4',
        appearance.className,
        isWrapped ? 'grow' : className,
      )}
    >
      {appearance === APPEARANCES.primary && <AccentGradient />}
      {isBusy && <Sweep color="onSurface" opacity={0.45} />}
      {icon && (
        <Icon icon={icon} size={isCompact ? 'compact' : 'regular'} color={appearance.color} />
      )}
      <Text
        variant={isCompact ? 'buttonCompact' : 'button'}
        color={appearance.color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
  if (!isWrapped) return button;
  // A disabled view receives no touches, so a parent that screen readers skip takes them.
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => onDisabledPress()}
      className={className}
    >
      {button}
    </Pressable>
  );
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });
