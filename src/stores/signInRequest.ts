import { create } from 'zustand';
import { useSessionStore } from './session';

export type SignInReason = 'favorite' | 'review' | 'report' | 'sessionExpired';

type SignInRequest = {
  reason?: SignInReason;
  /** Named in the text of the `favorite` reason. */
  venueName?: string;
};

/** The navigator opens the sign-in screen when `request` is set. */
export const useSignInRequestStore = create<{ request: SignInRequest | null }>(() => ({
  request: null,
}));

function isSignedIn(): boolean {
  return useSessionStore.getState().session !== null;
}

/** Asks a guest to sign in, and resolves to whether a session exists once the screen closes. */
export async function requestSignIn(reason?: SignInReason, venueName?: string): Promise<boolean> {
  if (isSignedIn()) return true;
  useSignInRequestStore.setState(({ request }) => ({ request: request ?? { reason, venueName } }));
  return new Promise(resolve => {
    const unsubscribe = useSignInRequestStore.subscribe(({ request }) => {
      if (request) return;
      unsubscribe();
      resolve(isSignedIn());
    });
  });
}

/** Resolves every pending `requestSignIn`. Call it when the sign-in screen closes. */
export function settleSignInRequest(): void {
  useSignInRequestStore.setState({ request: null });
}
