import i18next, { type TFunction } from 'i18next';
import type { Language } from '@/api/generated/types.gen';
import { useSettingsStore } from '@/stores/settings';

/** Returns a hook that calls `createFormat` once per language, instead of once per component. */
export function createFormatHook<Format>(createFormat: (t: TFunction) => Format): () => Format {
  const formats: Partial<Record<Language, Format>> = {};
  return function useSelectedFormat() {
    const language = useSettingsStore(state => state.language);
    return (formats[language] ??= createFormat(i18next.getFixedT(language)));
  };
}
