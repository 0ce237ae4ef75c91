import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getTitleVariant } from '@/components/hero/titleVariant';
import { EventCategoryLabel } from '@/components/TypeLabel';
import { Badge } from '@/components/ui/Badge';
import { useLocalize } from '@/i18n/localize';
import { useEventFormat } from '../eventFormat';
import { hasEnded } from '../eventTime';
import { EventTitle } from '../EventTitle';
import type { KnownEvent } from './useEvent';

export function EventHeading({ event, now }: { event: KnownEvent; now: Date }): ReactNode {
  const { t } = useTranslation();
  const { formatAdmission } = useEventFormat();
  const title = useLocalize()(event.title).text;

  function renderAdmissionBadge(): ReactNode {
    if (event.status === 'cancelled') return <Badge label={t('events.cancelled')} color="danger" />;
    if (hasEnded(event, now)) return <Badge label={t('events.ended')} color="warning" />;
    const color = event.isFree ? 'success' : 'accentLight';
    return <Badge icon={Ticket} label={formatAdmission(event)} color={color} />;
  }

  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <EventCategoryLabel category={event.category} />
        <View className="flex-row gap-1.5">
          {typeof event.ageLimit === 'number' && (
            <Badge label={t('events.ageLimit', { age: event.ageLimit })} />
          )}
          {renderAdmissionBadge()}
        </View>
      </View>
      <EventTitle role="heading" event={event} variant={getTitleVariant(title)} />
    </View>
  );
}
