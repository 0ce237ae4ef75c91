import { useIsFocused } from '@react-navigation/native';
import { useSessionStore } from '@/stores/session';

const POLLING_INTERVAL_MS = 30_000;

interface PollingOptions {
  staleTime: number;
  refetchInterval: number | false;
  subscribed: boolean;
}

/**
 * Returns the query options for editors' data that live updates don't announce, such as reports.
 * The query refetches when its screen gains focus, and periodically while it has it.
 */
export function usePollingOptions(): PollingOptions {
  // Without a session, each poll would open the sign-in screen again.
  const isSignedIn = useSessionStore(state => state.session !== null);
  return {
    staleTime: 0,
    refetchInterval: isSignedIn && POLLING_INTERVAL_MS,
    subscribed: useIsFocused(),
  };
}
