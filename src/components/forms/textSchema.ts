import type { TFunction } from 'i18next';
import { z } from 'zod';

/** Counts Unicode code points after trimming, as the server does. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

/** The shape of a string property in `@/api/generated/schemas.gen`. */
interface LengthLimits {
  minLength?: number;
  maxLength?: number;
}

/** Builds a form rule with translated messages from the limits that the server declares. */
export function createTextSchema(
  t: TFunction,
  { minLength = 0, maxLength = Infinity }: LengthLimits,
  { isTrimmed } = { isTrimmed: true },
): z.ZodString {
  const tooShortMessage =
    minLength > 1 ? t('validation.minLength', { count: minLength }) : t('fieldErrors.required');
  return (isTrimmed ? z.string().trim() : z.string())
    .refine(text => Array.from(text).length >= minLength, tooShortMessage)
    .refine(
      text => Array.from(text).length <= maxLength,
      t('validation.maxLength', { count: maxLength }),
    );
}
