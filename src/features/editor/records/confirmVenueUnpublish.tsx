import { t } from 'i18next';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import type { AffectedEvent } from '@/api/generated/types.gen';
import { Group } from '@/components/ui/Group';
import { ListRow } from '@/components/ui/ListRow';
import { requestConfirmation } from '@/components/ui/overlays';
import { Text } from '@/components/ui/Text';
import { useLocalize } from '@/i18n/localize';
import { useStartTimeFormat } from './useStartTimeFormat';

/** A fourth row would push the dialog's buttons off a short screen. */
const MAX_ROW_COUNT = 3;

function AffectedEventList({ events }: { events: AffectedEvent[] }): ReactNode {
  const localize = useLocalize();
  const formatStartTime = useStartTimeFormat();
  const listedCount = events.length > MAX_ROW_COUNT ? MAX_ROW_COUNT - 1 : events.length;
  const unlistedCount = events.length - listedCount;
  return (
    <Group className="mb-2">
      {events.slice(0, listedCount).map(event => (
        <ListRow
          key={event.id}
          title={localize(event.title).text}
          subtitle={formatStartTime(event.startsAt)}
        />
      ))}
      {unlistedCount > 0 && (
        <Text variant="small" color="onSurfaceMuted" className="px-4 py-3">
          {t('editor.unpublishWarning.more', { value: unlistedCount })}
        </Text>
      )}
    </Group>
  );
}

export function confirmVenueUnpublish(events: AffectedEvent[]): Promise<boolean> {
  return requestConfirmation({
    icon: EyeOff,
    title: t('editor.unpublishWarning.title'),
    message: t('editor.unpublishWarning.message'),
    details: <AffectedEventList events={events} />,
    confirmLabel: t('editor.unpublishWarning.confirm'),
    isDestructive: true,
  });
}
