import type { Language } from '@/api/generated/types.gen';

/** The Kyrgyz word has no ң, ө or ү, which a Russian keyboard lacks. */
export const CONFIRMATION_WORDS: Record<Language, string> = {
  ru: 'УДАЛИТЬ',
  ky: 'ЖОЮУ',
  en: 'DELETE',
};

/** Returns the word in the other script, for a phone that lacks the keyboard of `language`. */
export function getAlternativeWord(language: Language): string {
  return CONFIRMATION_WORDS[language === 'en' ? 'ru' : 'en'];
}

export function isConfirmationWord(text: string): boolean {
  return Object.values(CONFIRMATION_WORDS).includes(text.trim().toUpperCase());
}
