import type { ReactNode } from 'react';
import { EventForm } from '@/features/editor/event/EventForm';
import { RecordLoader } from '@/features/editor/form/RecordLoader';
import { eventApi } from '@/features/editor/records/recordApi';
import type { ScreenProps } from '@/navigation/types';

export function EventFormScreen({ route }: ScreenProps<'EventForm'>): ReactNode {
  const { id, duplicateOfId } = route.params ?? {};
  return (
    <RecordLoader id={id ?? duplicateOfId} fetchRecord={eventApi.fetchRecord}>
      {event => <EventForm event={event} isDuplicate={duplicateOfId !== undefined} />}
    </RecordLoader>
  );
}
