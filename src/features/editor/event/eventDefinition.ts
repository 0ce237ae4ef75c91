import { isAfter } from 'date-fns/isAfter';
import type { TFunction } from 'i18next';
import { z } from 'zod';
import {
  EventCreateSchema,
  LocalizedDescriptionSchema,
  LocalizedTitleSchema,
} from '@/api/generated/schemas.gen';
import {
  EventCategory,
  EventStatus,
  type EditorEvent,
  type EventUpdate,
} from '@/api/generated/types.gen';
import {
  createChoiceSchema,
  createLocalizedSchema,
  createPatternSchema,
  getIntegerError,
  getTitleError,
  parseNumber,
  reportFieldError,
} from '../form/fieldSchemas';
import type { FormDefinition } from '../form/formDefinition';
import { EMPTY_TEXT } from '../form/translations';
import { eventApi, type RecordInput } from '../records/recordApi';
import { createDefaultTimes, type EventTimes } from './eventTimes';

const limits = EventCreateSchema.properties;

type EventInput = RecordInput<EventUpdate>;

type EventValues = Pick<
  EditorEvent,
  'title' | 'description' | 'isFree' | 'posterKey' | 'status'
> & {
  venueId: string | null;
  category: EventCategory | null;
  times: EventTimes;
  priceKgs: string;
  ticketUrl: string;
  ageLimit: string;
};

function createSchema(t: TFunction): z.ZodType<EventInput, EventValues> {
  return z
    .object({
      title: createLocalizedSchema(t, LocalizedTitleSchema),
      description: createLocalizedSchema(t, LocalizedDescriptionSchema),
      category: createChoiceSchema(t, z.enum(EventCategory)),
      venueId: createChoiceSchema(t, z.string()),
      times: z
        .object({ startsAt: z.string(), endsAt: z.string() })
        .refine(
          ({ startsAt, endsAt }) => isAfter(endsAt, startsAt),
          t('fieldErrors.ends_before_start'),
        ),
      isFree: z.boolean(),
      priceKgs: z.string(),
      ticketUrl: createPatternSchema(t, limits.ticketUrl.anyOf[0], t('editor.form.linkFormat')),
      ageLimit: z.string(),
      posterKey: z.string().nullable(),
      status: z.enum(EventStatus),
    })
    .superRefine(({ title, isFree, priceKgs, ageLimit, status }, context) => {
      reportFieldError(context, 'title.ru', getTitleError(t, title, status));
      // A free event hides its price field, so an error there could not be corrected.
      if (!isFree)
        reportFieldError(
          context,
          'priceKgs',
          getIntegerError(t, priceKgs, limits.priceKgs.anyOf[0]),
        );
      reportFieldError(context, 'ageLimit', getIntegerError(t, ageLimit, limits.ageLimit.anyOf[0]));
    })
    .transform(({ times, priceKgs, ticketUrl, ageLimit, ...fields }) => ({
      ...fields,
      ...times,
      priceKgs: fields.isFree ? null : parseNumber(priceKgs),
      ticketUrl: ticketUrl || null,
      ageLimit: parseNumber(ageLimit),
    }));
}

function createValues(event: EditorEvent | null): EventValues {
  const { startsAt, endsAt } = event ?? createDefaultTimes(new Date());
  return {
    title: event?.title ?? EMPTY_TEXT,
    description: event?.description ?? EMPTY_TEXT,
    category: event?.category ?? null,
    venueId: event?.venueId ?? null,
    times: { startsAt, endsAt },
    isFree: event?.isFree ?? false,
    priceKgs: String(event?.priceKgs ?? ''),
    ticketUrl: event?.ticketUrl ?? '',
    ageLimit: String(event?.ageLimit ?? ''),
    posterKey: event?.posterKey ?? null,
    status: event?.status ?? 'draft',
  };
}

export const eventDefinition: FormDefinition<EditorEvent, EventValues, EventInput> = {
  kind: 'events',
  api: eventApi,
  createSchema,
  createValues,
  listTexts: ({ title, description }) => [title, description],
};
