import type { TFunction } from 'i18next';
import { z } from 'zod';
import { LogInRequestSchema, SignUpRequestSchema } from '@/api/generated/schemas.gen';
import { createTextSchema } from '@/components/forms/textSchema';

/** Catches typing errors only. The server validates the address, which may be in any script. */
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

const LIMITS = SignUpRequestSchema.properties;

export const MIN_PASSWORD_LENGTH = LIMITS.password.minLength;

export function createEmailSchema(t: TFunction): z.ZodString {
  return createTextSchema(t, LIMITS.email).regex(EMAIL_PATTERN, t('auth.invalidEmail'));
}

export function createDisplayNameSchema(t: TFunction): z.ZodString {
  return createTextSchema(t, LIMITS.displayName);
}

export function createNewPasswordSchema(t: TFunction): z.ZodString {
  return createTextSchema(t, LIMITS.password, { isTrimmed: false });
}

export function createEnteredPasswordSchema(t: TFunction): z.ZodString {
  return createTextSchema(t, LogInRequestSchema.properties.password, { isTrimmed: false });
}

export function createTermsSchema(t: TFunction): z.ZodBoolean {
  return z.boolean().refine(isAccepted => isAccepted, t('auth.terms.required'));
}
