/* eslint-disable @typescript-eslint/no-require-imports -- `getComponent` defers a screen's modules until it opens. */
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { AboutScreen } from '@/screens/AboutScreen';
import { ArticleScreen } from '@/screens/ArticleScreen';
import { EventScreen } from '@/screens/EventScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { VenueScreen } from '@/screens/VenueScreen';
import { VenueEventsScreen } from '@/screens/VenueEventsScreen';
import { VenueReviewsScreen } from '@/screens/VenueReviewsScreen';
import { useSessionStore } from '@/stores/session';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactNode {
  // An expired session keeps the editor's routes, so that an open form survives the new sign-in.
  const hasEditorRoutes = useSessionStore(({ session, dataOwnerId }) =>
    session ? session.user.role === 'editor' : dataOwnerId !== null,
  );
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Venue" component={VenueScreen} />
      <Stack.Screen name="VenueEvents" component={VenueEventsScreen} />
      <Stack.Screen name="VenueReviews" component={VenueReviewsScreen} />
      <Stack.Screen name="Event" component={EventScreen} />
      <Stack.Screen name="Article" component={ArticleScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen
        name="EmailCode"
        getComponent={() => require('@/screens/EmailCodeScreen').EmailCodeScreen}
      />
      <Stack.Screen
        name="DisplayName"
        getComponent={() => require('@/screens/DisplayNameScreen').DisplayNameScreen}
      />
      <Stack.Screen
        name="Password"
        getComponent={() => require('@/screens/PasswordScreen').PasswordScreen}
      />
      {/* A native modal presentation would cover the sheets and toasts on iOS. */}
      <Stack.Group screenOptions={{ animation: 'slide_from_bottom', gestureEnabled: false }}>
        <Stack.Screen name="Tour" getComponent={() => require('@/screens/TourScreen').TourScreen} />
        <Stack.Screen
          name="ReviewEditor"
          getComponent={() => require('@/screens/ReviewEditorScreen').ReviewEditorScreen}
        />
        <Stack.Screen
          name="SignIn"
          getComponent={() => require('@/screens/SignInScreen').SignInScreen}
        />
      </Stack.Group>
      {hasEditorRoutes && (
        <Stack.Group>
          <Stack.Screen
            name="Editor"
            getComponent={() => require('@/screens/EditorScreen').EditorScreen}
          />
          <Stack.Screen
            name="Moderation"
            getComponent={() => require('@/screens/ModerationScreen').ModerationScreen}
          />
          <Stack.Screen
            name="SuspendedAuthors"
            getComponent={() => require('@/screens/SuspendedAuthorsScreen').SuspendedAuthorsScreen}
          />
          <Stack.Screen
            name="Spreadsheets"
            getComponent={() => require('@/screens/SpreadsheetsScreen').SpreadsheetsScreen}
          />
          <Stack.Screen
            name="VenueForm"
            getComponent={() => require('@/screens/VenueFormScreen').VenueFormScreen}
          />
          <Stack.Screen
            name="EventForm"
            getComponent={() => require('@/screens/EventFormScreen').EventFormScreen}
          />
          <Stack.Screen
            name="TourForm"
            getComponent={() => require('@/screens/TourFormScreen').TourFormScreen}
          />
          <Stack.Screen
            name="ArticleForm"
            getComponent={() => require('@/screens/ArticleFormScreen').ArticleFormScreen}
          />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
