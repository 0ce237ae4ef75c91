import { useCallback } from 'react';
import type { Language, LocalizedText } from '@/api/generated/types.gen';
import { useSettingsStore } from '@/stores/settings';

const FALLBACK_ORDER: readonly Language[] = ['ru', 'en', 'ky'];

export interface Translation {
  /** Empty when the field is blank in every language. */
  text: string;
  /** Whether `text` is in another language than the selected one. */
  isFallback: boolean;
}

export function selectTranslation(localizedText: LocalizedText, language: Language): Translation {
  for (const candidate of [language, ...FALLBACK_ORDER]) {
    const text = localizedText[candidate]?.trim();
    if (text) return { text, isFallback: candidate !== language };
  }
  return { text: '', isFallback: false };
}

/** Returns a function that picks a content field's text for the selected language. */
export function useLocalize(): (localizedText: LocalizedText) => Translation {
  const language = useSettingsStore(state => state.language);
  return useCallback(localizedText => selectTranslation(localizedText, language), [language]);
}
