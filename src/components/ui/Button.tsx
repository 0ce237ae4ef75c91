import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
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
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      // `disabled` would also suppress `onDisabledPress`, so that case only describes the state.
      disabled={isBusy || (isDisabled && !onDisabledPress)}
      accessibilityState={{ disabled: isDisabled }}
      onPress={isDisabled ? onDisabledPress : () => onPress()}
      className={clsx(
        'flex-row items-center justify-center gap-2 overflow-hidden rounded-control py-1',
        isCompact ? 'min-h-touchTarget px-3' : 'min-h-control px-4',
        appearance.className,
        className,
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
}
