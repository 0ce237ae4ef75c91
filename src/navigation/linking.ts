import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';
import { APP_LINK_PREFIX } from '@/components/links/shareLink';
import type { RootStackParamList } from './types';

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: [APP_LINK_PREFIX],
  // The default gives up after 150 ms, which drops the link on a slow phone's cold start.
  getInitialURL: () => Linking.getInitialURL(),
  config: {
    // A linked screen opens above the tabs, so that Back stays inside the app.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Map: '',
          Events: 'events',
          Heritage: 'heritage',
          Favorites: 'favorites',
          Profile: 'profile',
        },
      },
      Venue: 'venues/:venueId',
      VenueEvents: 'venues/:venueId/events',
      VenueReviews: 'venues/:venueId/reviews',
      ReviewEditor: 'venues/:venueId/review',
      Event: 'events/:eventId',
      Article: 'articles/:articleId',
      Tour: 'tours/:tourId',
      SignIn: 'sign-in',
      Settings: 'settings',
      About: 'about',
      Editor: 'editor',
      Moderation: 'editor/moderation',
      SuspendedAuthors: 'editor/suspended-authors',
      Spreadsheets: 'editor/spreadsheets/:kind',
      VenueForm: 'editor/venue/:id?',
      EventForm: 'editor/event/:id?',
      TourForm: 'editor/tour/:id?',
      ArticleForm: 'editor/article/:id?',
    },
  },
};
