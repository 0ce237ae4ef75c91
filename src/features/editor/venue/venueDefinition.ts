import type { TFunction } from 'i18next';
import { z } from 'zod';
import {
  LocalizedDescriptionSchema,
  LocalizedLineSchema,
  LocalizedTitleSchema,
  VenueCreateSchema,
} from '@/api/generated/schemas.gen';
import {
  ContentStatus,
  Region,
  VenueType,
  type EditorVenue,
  type VenueUpdate,
} from '@/api/generated/types.gen';
import { countCharacters } from '@/components/forms/textSchema';
import {
  createChoiceSchema,
  createLocalizedSchema,
  createPatternSchema,
  getTitleError,
  reportFieldError,
} from '../form/fieldSchemas';
import type { FormDefinition } from '../form/formDefinition';
import { EMPTY_TEXT } from '../form/translations';
import { venueApi, type RecordInput } from '../records/recordApi';
import { getCoordinateError, parseCoordinates, type CoordinateText } from './coordinateText';

const limits = VenueCreateSchema.properties;

export const MAX_PHOTO_COUNT = limits.photoKeys.maxItems;

type VenueInput = RecordInput<VenueUpdate>;

type VenueValues = Pick<
  EditorVenue,
  'name' | 'description' | 'address' | 'hours' | 'photoKeys' | 'status'
> & {
  type: VenueType | null;
  region: Region | null;
  position: CoordinateText;
  phone: string;
  website: string;
  /** One alias a line. */
  searchAliases: string;
};

function splitAliases(text: string): string[] {
  return text
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean);
}

function createAliasSchema(t: TFunction): z.ZodType<string, string> {
  const {
    maxItems,
    items: { maxLength },
  } = limits.searchAliases;
  return z.string().refine(
    text => {
      const aliases = splitAliases(text);
      return (
        aliases.length <= maxItems && aliases.every(alias => countCharacters(alias) <= maxLength)
      );
    },
    t('editor.venue.aliasLimits', { maxItems, maxLength }),
  );
}

function createSchema(t: TFunction): z.ZodType<VenueInput, VenueValues> {
  return z
    .object({
      name: createLocalizedSchema(t, LocalizedTitleSchema),
      description: createLocalizedSchema(t, LocalizedDescriptionSchema),
      type: createChoiceSchema(t, z.enum(VenueType)),
      position: z.object({ lat: z.string(), lon: z.string() }),
      photoKeys: z.array(z.string()),
      region: createChoiceSchema(t, z.enum(Region)),
      address: createLocalizedSchema(t, LocalizedLineSchema),
      hours: createLocalizedSchema(t, LocalizedLineSchema),
      phone: createPatternSchema(t, limits.phone.anyOf[0], t('editor.venue.phoneFormat')),
      website: createPatternSchema(t, limits.website.anyOf[0], t('editor.form.linkFormat')),
      searchAliases: createAliasSchema(t),
      status: z.enum(ContentStatus),
    })
    .superRefine(({ name, position, status }, context) => {
      reportFieldError(context, 'name.ru', getTitleError(t, name, status));
      const positionError = getCoordinateError(position);
      if (positionError)
        reportFieldError(context, 'position', t(`editor.venue.positionErrors.${positionError}`));
    })
    .transform(({ position, phone, website, searchAliases, ...fields }) => ({
      ...fields,
      ...parseCoordinates(position),
      phone: phone || null,
      website: website || null,
      searchAliases: splitAliases(searchAliases),
    }));
}

function createValues(venue: EditorVenue | null): VenueValues {
  return {
    name: venue?.name ?? EMPTY_TEXT,
    description: venue?.description ?? EMPTY_TEXT,
    type: venue?.type ?? null,
    position: { lat: String(venue?.lat ?? ''), lon: String(venue?.lon ?? '') },
    photoKeys: venue?.photoKeys ?? [],
    region: venue?.region ?? null,
    address: venue?.address ?? EMPTY_TEXT,
    hours: venue?.hours ?? EMPTY_TEXT,
    phone: venue?.phone ?? '',
    website: venue?.website ?? '',
    searchAliases: venue?.searchAliases.join('\n') ?? '',
    status: venue?.status ?? 'draft',
  };
}

export const venueDefinition: FormDefinition<EditorVenue, VenueValues, VenueInput> = {
  kind: 'venues',
  api: venueApi,
  createSchema,
  createValues,
  listTexts: ({ name, description, address, hours }) => [name, description, address, hours],
};
