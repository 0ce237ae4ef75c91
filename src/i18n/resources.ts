import en from './locales/en.json';
import ky from './locales/ky.json';
import ru from './locales/ru.json';

export const resources = {
  ru: { translation: ru },
  ky: { translation: ky },
  en: { translation: en },
};
