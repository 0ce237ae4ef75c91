import type { Language, LocalizedText } from '@/api/generated/types.gen';
import { LANGUAGES } from '@/i18n/languages';

export const EMPTY_TEXT: LocalizedText = { ru: '', ky: '', en: '' };

export function hasTranslation(text: LocalizedText): boolean {
  return LANGUAGES.some(language => text[language].trim());
}

/** A language is missing when it lacks a text that another language has, or when all are blank. */
export function listMissingLanguages(texts: LocalizedText[]): Language[] {
  const startedTexts = texts.filter(hasTranslation);
  return LANGUAGES.filter(
    language => startedTexts.length === 0 || startedTexts.some(text => !text[language].trim()),
  );
}

/** Returns the language that a field path such as `name.ky` ends in. */
export function getPathLanguage(path: string): Language | undefined {
  return LANGUAGES.find(language => path.endsWith(`.${language}`));
}
