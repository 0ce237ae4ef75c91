import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Language } from '@/api/generated/types.gen';
import { selectInitialLanguage } from '@/i18n/languages';

interface Settings {
  language: Language;
  hasSeenTourHint: boolean;
}

/** Device settings. They survive sign-out and Clear offline data. */
export const useSettingsStore = create<Settings>()(
  persist(
    (): Settings => ({
      language: selectInitialLanguage(getLocales()[0]?.languageCode),
      hasSeenTourHint: false,
    }),
    {
      name: 'settings',
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
);

export function setLanguage(language: Language): void {
  useSettingsStore.setState({ language });
}

/** Resolves once the stored settings apply. After a failed read, the defaults apply. */
export async function restoreSettings(): Promise<void> {
  await useSettingsStore.persist.rehydrate();
}
