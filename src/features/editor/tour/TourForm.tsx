import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { EditorTour, EditorVenue } from '@/api/generated/types.gen';
import { FormControl } from '../form/FormControl';
import { FormLayout } from '../form/FormLayout';
import { useRecordForm } from '../form/useRecordForm';
import { VenueField } from '../form/VenueField';
import { ScenesField } from './ScenesField';
import { tourDefinition } from './tourDefinition';

export function TourForm({ tour }: { tour: EditorTour | null }): ReactNode {
  const { t } = useTranslation();
  const [selectedSceneId, setSelectedSceneId] = useState<string | null>(null);
  const recordForm = useRecordForm(tourDefinition, tour, { onFieldErrors: selectInvalidScene });
  const {
    form: { control, getValues },
    record,
  } = recordForm;

  function selectInvalidScene(paths: string[]): void {
    const scene = getValues('scenes').find((_scene, index) =>
      paths.some(path => path.startsWith(`scenes.${index}.`)),
    );
    if (scene) setSelectedSceneId(scene.id);
  }

  function getVenueError({ tourId }: EditorVenue): string | undefined {
    return tourId && tourId !== record?.id ? t('errors.tour_exists') : undefined;
  }

  // A new tour starts with its venue. An existing one opens on its scenes.
  const venueField = (
    <FormControl control={control} name="venueId">
      {field => (
        <VenueField {...field} savedName={record?.venueName} getVenueError={getVenueError} />
      )}
    </FormControl>
  );

  return (
    <FormLayout recordForm={recordForm} hasPinnedTabs={false}>
      {!tour && venueField}
      <FormControl control={control} name="scenes">
        {field => (
          <ScenesField
            {...field}
            recordForm={recordForm}
            selectedId={selectedSceneId}
            onSelect={setSelectedSceneId}
          />
        )}
      </FormControl>
      {tour && venueField}
    </FormLayout>
  );
}
