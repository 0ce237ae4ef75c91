import type { SecureStorage } from '@/adapters/secureStorage';
import type { SessionState } from '@/stores/session';
import { useSessionStore } from '@/stores/session';

const SESSION_KEY = 'session';

export async function restoreSession(secureStorage: SecureStorage): Promise<void> {
  const text = await secureStorage.getItem(SESSION_KEY);
  if (text === null) return;
  const { session, dataOwnerId }: SessionState = JSON.parse(text);
  useSessionStore.setState({ session, dataOwnerId });
}

export function saveSession(secureStorage: SecureStorage, state: SessionState): Promise<void> {
  return state.dataOwnerId === null
    ? secureStorage.removeItem(SESSION_KEY)
    : secureStorage.setItem(SESSION_KEY, JSON.stringify(state));
}
