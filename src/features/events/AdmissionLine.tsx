import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { EventSummary } from '@/api/generated/types.gen';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { AdmissionLabel } from './AdmissionLabel';

interface AdmissionLineProps {
  event: EventSummary;
  children: ReactNode;
}

/** The last line of a row or a card. The price is beside `children`, or under them in large text. */
export function AdmissionLine({ event, children }: AdmissionLineProps): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <View className={hasLargeText ? 'items-start gap-1' : 'min-h-6 flex-row items-center gap-2.5'}>
      <View className={hasLargeText ? 'self-stretch' : 'flex-1'}>{children}</View>
      <AdmissionLabel event={event} />
    </View>
  );
}
