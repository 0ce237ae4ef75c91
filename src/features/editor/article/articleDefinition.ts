import type { TFunction } from 'i18next';
import { z } from 'zod';
import {
  ArticleCreateSchema,
  LocalizedBodySchema,
  LocalizedTitleSchema,
} from '@/api/generated/schemas.gen';
import {
  ArticleSection,
  ContentStatus,
  Region,
  type ArticleUpdate,
  type EditorArticle,
} from '@/api/generated/types.gen';
import {
  createChoiceSchema,
  createLocalizedSchema,
  getIntegerError,
  getTitleError,
  parseNumber,
  reportFieldError,
} from '../form/fieldSchemas';
import type { FormDefinition } from '../form/formDefinition';
import { EMPTY_TEXT } from '../form/translations';
import { articleApi, type RecordInput } from '../records/recordApi';

const limits = ArticleCreateSchema.properties;

export const MAX_IMAGE_COUNT = limits.imageKeys.maxItems;

type ArticleInput = RecordInput<ArticleUpdate>;

type ArticleValues = Pick<
  EditorArticle,
  'title' | 'topic' | 'body' | 'region' | 'imageKeys' | 'venueId' | 'status'
> & {
  section: ArticleSection | null;
  /** Without a sign, because a phone's numeric keypad may have no minus key. */
  year: string;
  isBeforeCommonEra: boolean;
};

function createSchema(t: TFunction): z.ZodType<ArticleInput, ArticleValues> {
  const yearLimits = limits.year.anyOf[0];
  return z
    .object({
      title: createLocalizedSchema(t, LocalizedTitleSchema),
      section: createChoiceSchema(t, z.enum(ArticleSection)),
      topic: createLocalizedSchema(t, LocalizedTitleSchema),
      body: createLocalizedSchema(t, LocalizedBodySchema),
      imageKeys: z.array(z.string()),
      year: z.string(),
      isBeforeCommonEra: z.boolean(),
      region: z.enum(Region).nullable(),
      venueId: z.string().nullable(),
      status: z.enum(ContentStatus),
    })
    .superRefine(({ title, section, year, isBeforeCommonEra, region, status }, context) => {
      reportFieldError(context, 'title.ru', getTitleError(t, title, status));
      const maximum = isBeforeCommonEra ? -yearLimits.minimum : yearLimits.maximum;
      reportFieldError(context, 'year', getIntegerError(t, year, { minimum: 1, maximum }));
      if (section === 'chronology' && !year.trim())
        reportFieldError(context, 'year', t('editor.article.yearRequired'));
      if (section === 'regions' && !region)
        reportFieldError(context, 'region', t('editor.form.choiceRequired'));
    })
    .transform(({ year, isBeforeCommonEra, ...fields }) => {
      const unsignedYear = parseNumber(year);
      return { ...fields, year: unsignedYear && isBeforeCommonEra ? -unsignedYear : unsignedYear };
    });
}

function createValues(article: EditorArticle | null): ArticleValues {
  const year = article?.year ?? 0;
  return {
    title: article?.title ?? EMPTY_TEXT,
    section: article?.section ?? null,
    topic: article?.topic ?? EMPTY_TEXT,
    body: article?.body ?? EMPTY_TEXT,
    imageKeys: article?.imageKeys ?? [],
    year: year === 0 ? '' : String(Math.abs(year)),
    isBeforeCommonEra: year < 0,
    region: article?.region ?? null,
    venueId: article?.venueId ?? null,
    status: article?.status ?? 'draft',
  };
}

export const articleDefinition: FormDefinition<EditorArticle, ArticleValues, ArticleInput> = {
  kind: 'articles',
  api: articleApi,
  createSchema,
  createValues,
  listTexts: ({ title, topic, body }) => [title, topic, body],
};
