import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type InitialState,
  type Theme,
} from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectionStatusBar } from '@/components/ConnectionStatusBar';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { ToastHost } from '@/components/ui/ToastHost';
import { useLocationTracking } from '@/stores/location';
import { useSignInRequestStore } from '@/stores/signInRequest';
import { colors } from '@/theme/tokens';
import { linking } from './linking';
import type { RootStackParamList } from './types';

const theme: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, card: colors.background },
};

interface NavigationShellProps {
  /** The root navigator. */
  children: ReactNode;
  /** Replaces the state that a launch link would give. */
  initialState?: InitialState;
  onReady?: () => void;
}

/** The navigation container, with what shows around or above every screen. */
export function NavigationShell({ children, ...containerProps }: NavigationShellProps): ReactNode {
  const { t } = useTranslation();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const isSignInRequested = useSignInRequestStore(state => state.request !== null);
  useLocationTracking();

  useEffect(() => {
    if (isSignInRequested) navigationRef.navigate('SignIn');
  }, [isSignInRequested, navigationRef]);

  return (
    <ConnectionStatusBar>
      <NavigationContainer
        ref={navigationRef}
        theme={theme}
        linking={linking}
        documentTitle={{ formatter: () => t('app.name') }}
        {...containerProps}
      >
        <OverlayHost>{children}</OverlayHost>
      </NavigationContainer>
      <ToastHost />
    </ConnectionStatusBar>
  );
}
