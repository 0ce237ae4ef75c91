import ru from './locales/ru.json';
import ruMap from './locales/ru/map.json';
import ruVenues from './locales/ru/venues.json';
import ruEvents from './locales/ru/events.json';
import ruHeritage from './locales/ru/heritage.json';
import ruTours from './locales/ru/tours.json';
import ruAuth from './locales/ru/auth.json';
import ruProfile from './locales/ru/profile.json';
import ruFavorites from './locales/ru/favorites.json';
import ruReviews from './locales/ru/reviews.json';
import ruModeration from './locales/ru/moderation.json';
import ruEditor from './locales/ru/editor.json';
import ruOffline from './locales/ru/offline.json';
import ky from './locales/ky.json';
import kyMap from './locales/ky/map.json';
import kyVenues from './locales/ky/venues.json';
import kyEvents from './locales/ky/events.json';
import kyHeritage from './locales/ky/heritage.json';
import kyTours from './locales/ky/tours.json';
import kyAuth from './locales/ky/auth.json';
import kyProfile from './locales/ky/profile.json';
import kyFavorites from './locales/ky/favorites.json';
import kyReviews from './locales/ky/reviews.json';
import kyModeration from './locales/ky/moderation.json';
import kyEditor from './locales/ky/editor.json';
import kyOffline from './locales/ky/offline.json';
import en from './locales/en.json';
import enMap from './locales/en/map.json';
import enVenues from './locales/en/venues.json';
import enEvents from './locales/en/events.json';
import enHeritage from './locales/en/heritage.json';
import enTours from './locales/en/tours.json';
import enAuth from './locales/en/auth.json';
import enProfile from './locales/en/profile.json';
import enFavorites from './locales/en/favorites.json';
import enReviews from './locales/en/reviews.json';
import enModeration from './locales/en/moderation.json';
import enEditor from './locales/en/editor.json';
import enOffline from './locales/en/offline.json';

export const resources = {
  ru: {
    translation: {
      ...ru,
      map: ruMap,
      venues: ruVenues,
      events: ruEvents,
      heritage: ruHeritage,
      tours: ruTours,
      auth: ruAuth,
      profile: ruProfile,
      favorites: ruFavorites,
      reviews: ruReviews,
      moderation: ruModeration,
      editor: ruEditor,
      offline: ruOffline,
    },
  },
  ky: {
    translation: {
      ...ky,
      map: kyMap,
      venues: kyVenues,
      events: kyEvents,
      heritage: kyHeritage,
      tours: kyTours,
      auth: kyAuth,
      profile: kyProfile,
      favorites: kyFavorites,
      reviews: kyReviews,
      moderation: kyModeration,
      editor: kyEditor,
      offline: kyOffline,
    },
  },
  en: {
    translation: {
      ...en,
      map: enMap,
      venues: enVenues,
      events: enEvents,
      heritage: enHeritage,
      tours: enTours,
      auth: enAuth,
      profile: enProfile,
      favorites: enFavorites,
      reviews: enReviews,
      moderation: enModeration,
      editor: enEditor,
      offline: enOffline,
    },
  },
};
