import type { Language } from '@/api/generated/types.gen';

export const LANGUAGES: readonly Language[] = ['ru', 'ky', 'en'];

/** Each language in its own words, so that a user can find it from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  ru: 'Русский',
  ky: 'Кыргызча',
  en: 'English',
};

/** Returns the device's language if the app has it, else Russian. */
export function selectInitialLanguage(deviceLanguageCode: string | null | undefined): Language {
  return LANGUAGES.find(language => language === deviceLanguageCode) ?? 'ru';
}
