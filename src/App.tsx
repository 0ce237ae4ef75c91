import '@/i18n/setup';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AdaptersContext, type Adapters } from '@/adapters/context';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { Splash } from '@/components/Splash';
import { NavigationShell } from '@/navigation/NavigationShell';
import { RootNavigator } from '@/navigation/RootNavigator';
import { DataProvider } from '@/offline/DataProvider';
import { restoreSettings } from '@/stores/settings';
import { fontAssets } from '@/theme/fonts';

void SplashScreen.preventAutoHideAsync();

export function App({ adapters }: { adapters: Adapters }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [areSettingsRestored, setAreSettingsRestored] = useState(false);
  const canRenderText = areSettingsRestored && (areFontsLoaded || fontError !== null);
  const [isNavigationReady, setIsNavigationReady] = useState(false);

  useEffect(() => {
    void restoreSettings().then(() => setAreSettingsRestored(true));
  }, []);

  useEffect(() => {
    if (canRenderText) SplashScreen.hide();
  }, [canRenderText]);

  if (!canRenderText) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <StatusBar style="light" />
          <ErrorBoundary>
            <AdaptersContext value={adapters}>
              <DataProvider>
                <NavigationShell onReady={() => setIsNavigationReady(true)}>
                  <RootNavigator />
                </NavigationShell>
              </DataProvider>
            </AdaptersContext>
            {!isNavigationReady && <Splash />}
          </ErrorBoundary>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
