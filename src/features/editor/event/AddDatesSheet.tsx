import { useMutation, useQueryClient } from '@tanstack/react-query';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { copyEventMutation } from '@/api/generated/@tanstack/react-query.gen';
import { EventCopiesSchema } from '@/api/generated/schemas.gen';
import type { EditorEvent } from '@/api/generated/types.gen';
import { invalidateEntityTypes } from '@/api/invalidation';
import { showErrorToast } from '@/components/errorMessages';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/toast';
import { useRequireConnection } from '@/components/useRequireConnection';
import { getNextDayInstant } from './eventTimes';
import { InstantField } from './InstantField';

const MAX_DATE_COUNT = EventCopiesSchema.properties.startTimes.maxItems;

interface AddDatesSheetProps {
  event: EditorEvent;
  isOpen: boolean;
  onClose: () => void;
}

/** Creates a copy of the saved `event` for each further performance. */
export function AddDatesSheet({ event, isOpen, onClose }: AddDatesSheetProps): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const requireConnection = useRequireConnection();
  const [editedTimes, setEditedTimes] = useState<string[] | null>(null);
  const startTimes = editedTimes ?? [getNextDayInstant(event.startsAt)];
  const { mutate, isPending } = useMutation({
    ...copyEventMutation(),
    onSuccess: ({ items }) => {
      onClose();
      setEditedTimes(null);
      const message =
        items.length > 0
          ? t('editor.event.datesAdded', { count: items.length })
          : t('editor.event.datesExist');
      showToast(message, { icon: CalendarPlus });
      void invalidateEntityTypes(queryClient, ['event']);
    },
    onError: showErrorToast,
  });

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('editor.event.addDates')}>
      <Text variant="small" color="onSurfaceVariant" className="mb-1">
        {t('editor.event.addDatesHint')}
      </Text>
      {startTimes.map((startTime, index) => (
        <View key={index} className="flex-row items-center">
          <View className="flex-1">
            <InstantField
              dayLabel={t('editor.event.numberedDay', { position: index + 1 })}
              timeLabel={t('editor.event.time')}
              value={startTime}
              onChange={instant =>
                setEditedTimes(
                  startTimes.map((time, timeIndex) => (timeIndex === index ? instant : time)),
                )
              }
            />
          </View>
          {startTimes.length > 1 && (
            <IconButton
              variant="plain"
              icon={X}
              color="onSurfaceMuted"
              label={t('editor.event.removeDate', { position: index + 1 })}
              onPress={() =>
                setEditedTimes(startTimes.filter((_time, timeIndex) => timeIndex !== index))
              }
              className="-mr-3"
            />
          )}
        </View>
      ))}
      <Button
        isCompact
        variant="secondary"
        icon={Plus}
        label={t('editor.event.anotherDate')}
        isDisabled={startTimes.length >= MAX_DATE_COUNT}
        onPress={() =>
          setEditedTimes([...startTimes, getNextDayInstant(startTimes.at(-1) ?? event.startsAt)])
        }
      />
      <Button
        label={t('editor.event.createCopies', { count: startTimes.length })}
        isBusy={isPending}
        onPress={requireConnection(() => mutate({ path: { id: event.id }, body: { startTimes } }))}
        className="mt-2"
      />
    </Sheet>
  );
}
