import { focusManager, onlineManager } from '@tanstack/react-query';
import type { SecureStorage } from '@/adapters/secureStorage';
import { getApiError } from '@/api/errors';
import { logOut } from '@/api/generated/sdk.gen';
import { reportStorageFailure } from './storage/failure';

/** The tokens of sessions that have ended on the device and are still valid on the server. */
const PENDING_TOKENS_KEY = 'pendingRevocations';

/** The device signs out whether or not the server is reached, so the wait is short. */
const SIGN_OUT_TIMEOUT_MS = 3000;

async function readPendingTokens(secureStorage: SecureStorage): Promise<string[]> {
  return JSON.parse((await secureStorage.getItem(PENDING_TOKENS_KEY)) ?? '[]');
}

async function updatePendingTokens(
  secureStorage: SecureStorage,
  update: (tokens: string[]) => string[],
): Promise<void> {
  const tokens = update(await readPendingTokens(secureStorage));
  if (tokens.length === 0) await secureStorage.removeItem(PENDING_TOKENS_KEY);
  else await secureStorage.setItem(PENDING_TOKENS_KEY, JSON.stringify(tokens));
}

/** Resolves to whether the session is now invalid on the server. */
function sendRevocation(request: { sessionToken: string; timeout?: number }): Promise<boolean> {
  return logOut(request).then(
    () => true,
    error => getApiError(error).code === 'unauthenticated',
  );
}

/** Revokes the session of `sessionToken` now, or else leaves it to `watchPendingRevocations`. */
export async function revokeSession(
  secureStorage: SecureStorage,
  sessionToken: string,
): Promise<void> {
  if (await sendRevocation({ sessionToken, timeout: SIGN_OUT_TIMEOUT_MS })) return;
  await updatePendingTokens(secureStorage, tokens => [...tokens, sessionToken]).catch(
    reportStorageFailure,
  );
}

async function sendPendingRevocations(secureStorage: SecureStorage): Promise<void> {
  for (const sessionToken of await readPendingTokens(secureStorage)) {
    if (!(await sendRevocation({ sessionToken }))) return;
    await updatePendingTokens(secureStorage, tokens =>
      tokens.filter(token => token !== sessionToken),
    );
  }
}

/** Repeats the failed revocations at once, on reconnection and on a return to the foreground. */
export function watchPendingRevocations(secureStorage: SecureStorage): () => void {
  function sendWhenActive(): void {
    if (!onlineManager.isOnline() || !focusManager.isFocused()) return;
    sendPendingRevocations(secureStorage).catch(reportStorageFailure);
  }

  sendWhenActive();
  const unsubscribers = [
    onlineManager.subscribe(sendWhenActive),
    focusManager.subscribe(sendWhenActive),
  ];
  return () => unsubscribers.forEach(unsubscribe => unsubscribe());
}
