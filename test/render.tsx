import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AdaptersContext } from '@/adapters/context';
import { NavigationShell } from '@/navigation/NavigationShell';
import type { RootStackParamList } from '@/navigation/types';
import { DataProvider } from '@/offline/DataProvider';
import { createMemoryAdapters } from './adapters/memoryAdapters';

const TestStack = createNativeStackNavigator();

/** Pass the adapters of an earlier render to simulate a restart. */
type RenderOptions = { adapters?: ReturnType<typeof createMemoryAdapters> };

async function renderShell(shell: ReactNode, { adapters = createMemoryAdapters() }: RenderOptions) {
  const result = render(
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <AdaptersContext value={adapters}>
          <DataProvider>{shell}</DataProvider>
        </AdaptersContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>,
  );
  // The providers render their children once the stored session has been read.
  await act(async () => {});
  return { ...result, adapters };
}

/** Renders one component as the only screen, inside the app's providers. */
export function renderWithProviders(element: ReactNode, options: RenderOptions = {}) {
  return renderShell(
    <NavigationShell>
      <TestStack.Navigator screenOptions={{ headerShown: false }}>
        <TestStack.Screen name="Test">{() => element}</TestStack.Screen>
      </TestStack.Navigator>
    </NavigationShell>,
    options,
  );
}

/** Renders the real navigator at a route: `renderApp('Tabs', { screen: 'Events' })`. */
export function renderApp<Name extends keyof RootStackParamList>(
  name: Name,
  params?: RootStackParamList[Name],
  options: RenderOptions = {},
) {
  // Loaded here, so that a component test doesn't evaluate every screen.
  const { RootNavigator } = jest.requireActual('@/navigation/RootNavigator');
  const routes = name === 'Tabs' ? [{ name, params }] : [{ name: 'Tabs' }, { name, params }];
  return renderShell(
    <NavigationShell initialState={{ routes }}>
      <RootNavigator />
    </NavigationShell>,
    options,
  );
}
