import type { ReactNode } from 'react';
import { RecordLoader } from '@/features/editor/form/RecordLoader';
import { tourApi } from '@/features/editor/records/recordApi';
import { TourForm } from '@/features/editor/tour/TourForm';
import type { ScreenProps } from '@/navigation/types';

export function TourFormScreen({ route }: ScreenProps<'TourForm'>): ReactNode {
  return (
    <RecordLoader id={route.params?.id} fetchRecord={tourApi.fetchRecord}>
      {tour => <TourForm tour={tour} />}
    </RecordLoader>
  );
}
