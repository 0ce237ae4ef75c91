import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { BackButton } from '@/components/ui/NavigationBar';
import { SignInPanel } from '@/features/auth/SignInPanel';
import type { ScreenProps } from '@/navigation/types';
import { useSessionStore } from '@/stores/session';
import { settleSignInRequest } from '@/stores/signInRequest';

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>): ReactNode {
  const isSignedIn = useSessionStore(state => state.session !== null);
  // A code starts the session on the screen above, which may still ask for a new password.
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isSignedIn && isFocused) navigation.goBack();
  }, [isSignedIn, isFocused, navigation]);
  useEffect(() => settleSignInRequest, []);

  return (
    <SignInPanel
      initialMode={route.params?.mode}
      barButton={<BackButton variant="overlay" isClose />}
    />
  );
}
