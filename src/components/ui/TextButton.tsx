import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import type { ColorName } from '@/theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  /** Replaces `label` for a screen reader, where several buttons have the same one. */
  accessibilityLabel?: string;
  onPress: () => void;
  color?: ColorName;
  className?: string;
}

/** A gold text action with a full-size touch target. */
export function TextButton({
  label,
  accessibilityLabel,
  onPress,
  color = 'accentLight',
  className,
}: TextButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className={clsx('min-h-touchTarget min-w-touchTarget justify-center', className)}
    >
      <Text variant="buttonCompact" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}
