import type { TFunction } from 'i18next';
import { z } from 'zod';
import { LocalizedTitleSchema } from '@/api/generated/schemas.gen';
import { ContentStatus, type EditorTour, type TourUpdate } from '@/api/generated/types.gen';
import {
  createChoiceSchema,
  createLocalizedSchema,
  getTitleError,
  reportFieldError,
} from '../form/fieldSchemas';
import type { FormDefinition } from '../form/formDefinition';
import type { RecordForm } from '../form/useRecordForm';
import { tourApi, type RecordInput } from '../records/recordApi';
import { removeDanglingHotspots } from './scenes';

type TourInput = RecordInput<TourUpdate>;

type TourValues = Pick<EditorTour, 'scenes' | 'status'> & { venueId: string | null };

export type TourRecordForm = RecordForm<EditorTour, TourValues, TourInput>;

function createSchema(t: TFunction): z.ZodType<TourInput, TourValues> {
  const sceneSchema = z.object({
    id: z.string(),
    title: createLocalizedSchema(t, LocalizedTitleSchema),
    panoramaKey: z.string(),
    initialYaw: z.number(),
    hotspots: z.array(z.object({ toSceneId: z.string(), yaw: z.number(), pitch: z.number() })),
  });
  return z
    .object({
      venueId: createChoiceSchema(t, z.string()),
      scenes: z.array(sceneSchema),
      status: z.enum(ContentStatus),
    })
    .superRefine(({ scenes, status }, context) => {
      if (status === 'published' && scenes.length === 0)
        reportFieldError(context, 'scenes', t('editor.tour.sceneRequired'));
      scenes.forEach(({ title }, index) => {
        reportFieldError(context, `scenes.${index}.title.ru`, getTitleError(t, title, status));
      });
    });
}

export const tourDefinition: FormDefinition<EditorTour, TourValues, TourInput> = {
  kind: 'tours',
  api: tourApi,
  createSchema,
  createValues: tour => ({
    venueId: tour?.venueId ?? null,
    scenes: tour?.scenes ?? [],
    status: tour?.status ?? 'draft',
  }),
  normalizeValues: values => ({ ...values, scenes: removeDanglingHotspots(values.scenes) }),
  listTexts: ({ scenes }) => scenes.map(scene => scene.title),
};
