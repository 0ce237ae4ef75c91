import type { NetInfoState } from '@react-native-community/netinfo';
import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { API_URL, REQUEST_TIMEOUT_MS } from '@/api/config';

const OFFLINE_CHECK_INTERVAL_MS = 3000;

function subscribeToConnectivity(listener: () => void): () => void {
  return onlineManager.subscribe(listener);
}

function isOffline(): boolean {
  return !onlineManager.isOnline();
}

/** True when the API is unreachable, even with a signal. Unknown reachability is not offline. */
export function useIsOffline(): boolean {
  return useSyncExternalStore(subscribeToConnectivity, isOffline);
}

/** Makes NetInfo's check of the API the source of TanStack Query's online state. */
export function watchConnectivity(): () => void {
  let hasFailedCheck = false;

  // Android reports its own verdict as `isInternetReachable` despite `useNativeReachability`, and
  // NetInfo emits no event for a check whose result is unchanged. So a pass is recorded here.
  async function recordCheck(response: Response): Promise<boolean> {
    hasFailedCheck = response.status !== 200;
    onlineManager.setOnline(!hasFailedCheck);
    return !hasFailedCheck;
  }

  NetInfo.configure({
    reachabilityUrl: `${API_URL}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: recordCheck,
    reachabilityShortTimeout: OFFLINE_CHECK_INTERVAL_MS,
    reachabilityRequestTimeout: REQUEST_TIMEOUT_MS,
    useNativeReachability: false,
  });
  // Removes the library's default source, the browser's `online` event.
  onlineManager.setEventListener(() => undefined);

  return NetInfo.addEventListener(({ isConnected, isInternetReachable }: NetInfoState) => {
    // NetInfo reports null whenever it starts a check, which must not hide the banner meanwhile.
    if (isConnected === false) hasFailedCheck = false;
    else if (isInternetReachable === false) hasFailedCheck = true;
    onlineManager.setOnline(isConnected !== false && !hasFailedCheck);
  });
}

/** Checks the API now. While online, NetInfo would otherwise check only once a minute. */
export function checkConnectivity(): void {
  if (!isOffline()) void NetInfo.refresh();
}
