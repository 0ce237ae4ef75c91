import type { ReactNode } from 'react';
import { RecordLoader } from '@/features/editor/form/RecordLoader';
import { venueApi } from '@/features/editor/records/recordApi';
import { VenueForm } from '@/features/editor/venue/VenueForm';
import type { ScreenProps } from '@/navigation/types';

export function VenueFormScreen({ route }: ScreenProps<'VenueForm'>): ReactNode {
  return (
    <RecordLoader id={route.params?.id} fetchRecord={venueApi.fetchRecord}>
      {venue => <VenueForm venue={venue} />}
    </RecordLoader>
  );
}
