// Hermes has no Intl.PluralRules, and i18next would fall back to English plural forms.
import 'intl-pluralrules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { useSettingsStore } from '@/stores/settings';
import { resources } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof resources.ru;
  }
}

void i18next.use(initReactI18next).init({
  resources,
  lng: useSettingsStore.getState().language,
  fallbackLng: 'ru',
  // React renders translations as text, so HTML escaping would only corrupt them.
  interpolation: { escapeValue: false },
});

useSettingsStore.subscribe(({ language }) => {
  if (language !== i18next.language) void i18next.changeLanguage(language);
});
