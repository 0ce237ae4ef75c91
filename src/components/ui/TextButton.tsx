import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import type { ColorName } from '@/theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
  className?: string;
}

/** A gold text action with a full-size touch target. */
export function TextButton({
  label,
  onPress,
  color = 'accentLight',
  className,
}: TextButtonProps): ReactNode {
  return (
    <Touchable
      onPress={() => onPress()}
      className={clsx('min-h-touchTarget min-w-touchTarget justify-center', className)}
    >
      <Text variant="buttonCompact" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}
