import type { TFunction } from 'i18next';
import { z } from 'zod';
import type { EventStatus, Language, LocalizedText } from '@/api/generated/types.gen';
import { createTextSchema } from '@/components/forms/textSchema';
import { isPublicStatus } from '../records/status';
import { hasTranslation } from './translations';

/** Rules that the four forms share. Their limits come from the server's OpenAPI schemas. */

type TextSchema = z.ZodType<string, string>;

interface NumberLimits {
  minimum: number;
  maximum: number;
}

export function createLocalizedSchema(
  t: TFunction,
  { properties }: { properties: Record<Language, { maxLength: number }> },
): z.ZodType<LocalizedText, LocalizedText> {
  return z.object({
    ru: createTextSchema(t, properties.ru),
    ky: createTextSchema(t, properties.ky),
    en: createTextSchema(t, properties.en),
  });
}

/** A control that starts with nothing chosen and must not stay so. */
export function createChoiceSchema<Value extends string>(
  t: TFunction,
  schema: z.ZodType<Value, Value>,
): z.ZodType<Value, Value | null> {
  return schema
    .nullable()
    .refine((value): value is Value => value !== null, t('editor.form.choiceRequired'));
}

/** A text that is blank or matches the server's `pattern`. */
export function createPatternSchema(
  t: TFunction,
  limits: { maxLength: number; pattern: string },
  message: string,
): TextSchema {
  return createTextSchema(t, limits).refine(
    text => !text || new RegExp(limits.pattern).test(text),
    message,
  );
}

/** Returns why `text` is neither blank nor a whole number within the limits, or null. */
export function getIntegerError(
  t: TFunction,
  text: string,
  { minimum, maximum }: NumberLimits,
): string | null {
  const value = parseNumber(text);
  // A separator is refused, because `1,000` would read as 1.
  if (value === null || (!/[.,]/.test(text) && value >= minimum && value <= maximum)) return null;
  return t('editor.form.integerRange', { minimum, maximum });
}

/** Reads a typed number, with a decimal comma or point. A blank text is null, any other NaN. */
export function parseNumber(text: string): number | null {
  const digits = text.replace(/\s/g, '').replace(',', '.');
  if (!digits) return null;
  return /^-?\d+(\.\d*)?$/.test(digits) ? Number(digits) : NaN;
}

/** Reports `message` at the dotted `path`. A null message means that the field is valid. */
export function reportFieldError(
  context: z.RefinementCtx,
  path: string,
  message: string | null,
): void {
  if (message) context.addIssue({ code: 'custom', path: path.split('.'), message });
}

/** Returns why `title` cannot be saved with `status`, or null when it can. */
export function getTitleError(
  t: TFunction,
  title: LocalizedText,
  status: EventStatus,
): string | null {
  if (!hasTranslation(title)) return t('fieldErrors.required');
  return isPublicStatus(status) && !title.ru.trim() ? t('editor.form.russianRequired') : null;
}
