import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { EventSummary } from '@/api/generated/types.gen';
import { Text } from '@/components/ui/Text';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { AdmissionLabel } from './AdmissionLabel';

/** The last line of a row or a card: `text`, with the price beside it, or under it in large text. */
export function AdmissionLine({ event, text }: { event: EventSummary; text: string }): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <View className={hasLargeText ? 'items-start gap-1' : 'min-h-6 flex-row items-center gap-2.5'}>
      <Text
        variant="small"
        color="onSurfaceMuted"
        numberOfLines={hasLargeText ? 3 : 2}
        className={hasLargeText ? undefined : 'flex-1'}
      >
        {text}
      </Text>
      <AdmissionLabel event={event} />
    </View>
  );
}
