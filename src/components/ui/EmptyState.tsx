import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CenteredMessage, type CenteredMessageProps } from './CenteredMessage';
import { OrnamentRing } from './ornaments';
import { useHasLargeText } from './useHasLargeText';
import { useIsScreenShort } from './useIsScreenShort';

const COMPACT_RING_SIZE = 140;
const REGULAR_RING_SIZE = 200;

export interface EmptyStateProps extends CenteredMessageProps {
  icon: LucideIcon;
  /** For a state inside a sheet or a section. */
  isCompact?: boolean;
  /** The buttons. */
  children?: ReactNode;
  className?: string;
}

export function EmptyState({
  icon,
  title,
  message,
  isCompact,
  children,
  className,
}: EmptyStateProps): ReactNode {
  const isScreenShort = useIsScreenShort();
  // The ornament would push the message and its action off the screen.
  const hasLargeText = useHasLargeText();
  return (
    <View
      className={clsx(
        'items-center justify-center gap-2 py-6',
        hasLargeText ? 'px-2' : 'px-screenMargin',
        className,
      )}
    >
      {!hasLargeText && (
        <View className="mb-2">
          <OrnamentRing
            icon={icon}
            size={isCompact || isScreenShort ? COMPACT_RING_SIZE : REGULAR_RING_SIZE}
          />
        </View>
      )}
      <CenteredMessage title={title} message={message} />
      {children ? <View className="mt-3 min-w-60 max-w-full gap-2">{children}</View> : null}
    </View>
  );
}
