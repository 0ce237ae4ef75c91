import { useEffect } from 'react';
import { useIsOffline } from '@/offline/connectivity';
import { useSessionStore } from '@/stores/session';
import { useSettingsStore } from '@/stores/settings';
import { useUpdateUser } from './useUpdateUser';

/** Saves the device's language to the account. A failed save repeats on reconnection or restart. */
export function useAccountLanguageSync(): void {
  const language = useSettingsStore(state => state.language);
  const accountLanguage = useSessionStore(state => state.session?.user.language);
  const isOffline = useIsOffline();
  const { mutate } = useUpdateUser();
  useEffect(() => {
    if (accountLanguage && accountLanguage !== language && !isOffline) mutate({ language });
  }, [accountLanguage, language, isOffline, mutate]);
}
