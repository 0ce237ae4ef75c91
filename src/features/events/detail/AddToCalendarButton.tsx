import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import type { CalendarEntry } from '@/adapters/calendar';
import { useAdapters } from '@/adapters/context';
import { APP_LINK_PREFIX } from '@/components/links/shareLink';
import { Button } from '@/components/ui/Button';
import { showToast } from '@/components/ui/toast';
import { useLocalize } from '@/i18n/localize';
import type { KnownEvent } from './useEvent';

export function AddToCalendarButton({ event }: { event: KnownEvent }): ReactNode {
  const { t } = useTranslation();
  const { calendar } = useAdapters();
  const localize = useLocalize();
  const [isOpening, setIsOpening] = useState(false);

  function createEntry(): CalendarEntry {
    const locationParts = [event.venue.name, event.venue.address].map(
      part => part && localize(part).text,
    );
    const noteParts = [
      event.description && localize(event.description).text,
      event.ticketUrl,
      `${APP_LINK_PREFIX}events/${event.id}`,
    ];
    return {
      title: localize(event.title).text,
      startDate: new Date(event.startsAt),
      endDate: new Date(event.endsAt),
      location: locationParts.filter(Boolean).join(', '),
      notes: noteParts.filter(Boolean).join('\n\n'),
    };
  }

  async function addToCalendar(): Promise<void> {
    setIsOpening(true);
    try {
      if ((await calendar.openAddEventDialog(createEntry())) === 'denied') {
        showToast(t('events.calendar.denied'), {
          action: { label: t('common.openSettings'), onPress: () => Linking.openSettings() },
        });
      }
    } catch {
      showToast(t('events.calendar.failed'));
    }
    setIsOpening(false);
  }

  return (
    <Button
      variant="secondary"
      icon={CalendarPlus}
      label={t('events.calendar.add')}
      isBusy={isOpening}
      onPress={addToCalendar}
      className="shrink grow"
    />
  );
}
