import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Map: undefined;
  Events: undefined;
  Heritage: undefined;
  Favorites: undefined;
  Profile: undefined;
};

export type SignInMode = 'signIn' | 'signUp';

/** A form route edits the record with `id`, or creates one without it. */
type FormParams = { id?: string };

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Venue: { venueId: string };
  VenueEvents: { venueId: string };
  VenueReviews: { venueId: string };
  Event: { eventId: string };
  Article: { articleId: string };
  Tour: { tourId: string; venueId?: string };
  ReviewEditor: { venueId: string; hasPendingPicker?: boolean };
  SignIn: { mode?: SignInMode } | undefined;
  EmailCode: { email: string; isPasswordReset: boolean };
  DisplayName: undefined;
  Password: undefined;
  Settings: undefined;
  About: undefined;
  Editor: undefined;
  Moderation: undefined;
  SuspendedAuthors: undefined;
  Spreadsheets: { kind: 'venues' | 'events' };
  VenueForm: FormParams;
  EventForm: FormParams & { duplicateOfId?: string };
  TourForm: FormParams;
  ArticleForm: FormParams;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation is typed by merging this interface.
    interface RootParamList extends RootStackParamList {}
  }
}
