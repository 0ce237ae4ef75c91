import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { EditorEvent } from '@/api/generated/types.gen';
import { Button } from '@/components/ui/Button';
import { showToast } from '@/components/ui/toast';
import { AddDatesSheet } from './AddDatesSheet';

/** `event` is null while the form differs from the saved event, which is what the copies repeat. */
export function AddDatesButton({ event }: { event: EditorEvent | null }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        isCompact
        variant="secondary"
        icon={CalendarPlus}
        label={t('editor.event.addDates')}
        isDisabled={!event}
        onDisabledPress={() => showToast(t('editor.event.saveFirst'), { icon: CalendarPlus })}
        onPress={() => setIsOpen(true)}
        className="-mt-2"
      />
      {event && <AddDatesSheet event={event} isOpen={isOpen} onClose={() => setIsOpen(false)} />}
    </>
  );
}
