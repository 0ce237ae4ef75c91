import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { useHasLargeText } from './useHasLargeText';

interface SectionHeaderProps {
  title: string;
  /** A `TextButton` or a count at the right. */
  trailing?: ReactNode;
  className?: string;
}

/** A serif title above a block of content. */
export function SectionHeader({ title, trailing, className }: SectionHeaderProps): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <View
      className={clsx(
        'min-h-touchTarget flex-row items-center justify-between gap-x-3',
        hasLargeText && 'flex-wrap',
        className,
      )}
    >
      <Text role="heading" variant="heading2" className="shrink">
        {title}
      </Text>
      {trailing}
    </View>
  );
}

/** A small upper-case title above a group of rows or controls. */
export function SectionLabel({
  title,
  className,
}: Omit<SectionHeaderProps, 'trailing'>): ReactNode {
  return (
    <Text role="heading" variant="overline" color="onSurfaceMuted" className={className}>
      {title}
    </Text>
  );
}
