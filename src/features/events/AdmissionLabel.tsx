import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { EventSummary } from '@/api/generated/types.gen';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { useEventFormat } from './eventFormat';

/** The price in a list, replaced by a badge for a free or a cancelled event. */
export function AdmissionLabel({ event }: { event: EventSummary }): ReactNode {
  const { t } = useTranslation();
  const label = useEventFormat().formatAdmission(event);
  if (event.status === 'cancelled') return <Badge label={t('events.cancelled')} color="danger" />;
  if (event.isFree) return <Badge label={label} color="success" />;
  return <Text variant={event.priceKgs === null ? 'small' : 'smallStrong'}>{label}</Text>;
}
