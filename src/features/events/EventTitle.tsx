import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { EventSummary } from '@/api/generated/types.gen';
import { ContentText } from '@/components/ContentText';
import type { TextProps } from '@/components/ui/Text';

interface EventTitleProps extends Pick<TextProps, 'variant' | 'numberOfLines' | 'role'> {
  event: Pick<EventSummary, 'title' | 'status'>;
}

export function EventTitle({ event, ...textProps }: EventTitleProps): ReactNode {
  const isCancelled = event.status === 'cancelled';
  return (
    <ContentText
      value={event.title}
      color={isCancelled ? 'onSurfaceVariant' : 'onSurface'}
      style={isCancelled && styles.cancelled}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ cancelled: { textDecorationLine: 'line-through' } });
