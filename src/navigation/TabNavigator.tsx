import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useAccountLanguageSync } from '@/features/auth/account/useAccountLanguageSync';
import { useResumeInterruptedReview } from '@/features/reviews/useResumeInterruptedReview';
import { EventsScreen } from '@/screens/EventsScreen';
import { FavoritesScreen } from '@/screens/FavoritesScreen';
import { HeritageScreen } from '@/screens/HeritageScreen';
import { MapScreen } from '@/screens/MapScreen';
import { ProfileScreen } from '@/screens/ProfileScreen';
import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  // The tabs stay mounted under every other screen.
  useAccountLanguageSync();
  useResumeInterruptedReview();
  return (
    <Tabs.Navigator tabBar={props => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Map" component={MapScreen} />
      <Tabs.Screen name="Events" component={EventsScreen} />
      <Tabs.Screen name="Heritage" component={HeritageScreen} />
      <Tabs.Screen name="Favorites" component={FavoritesScreen} />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}
