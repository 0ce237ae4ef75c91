import { create } from 'zustand';
import type { Session, User } from '@/api/generated/types.gen';

export type SessionState = {
  session: Session | null;
  /** The user whose data is on the device. It outlives an expired session, to keep drafts. */
  dataOwnerId: string | null;
};

export const useSessionStore = create<SessionState>(() => ({ session: null, dataOwnerId: null }));

/** Signs in. The data of a different previous user is deleted. */
export function startSession({ token, user }: Session): void {
  useSessionStore.setState({ session: { token, user }, dataOwnerId: user.id });
}

/** Signs out, which deletes the user's data from memory and from the device. */
export function endSession(): void {
  useSessionStore.setState({ session: null, dataOwnerId: null });
}

/** Drops a token that the server refused, and keeps the user's data for the next sign-in. */
export function expireSession(): void {
  useSessionStore.setState({ session: null });
}

export function updateSessionUser(user: User): void {
  const { session } = useSessionStore.getState();
  if (session?.user.id === user.id) useSessionStore.setState({ session: { ...session, user } });
}

export function getAuthorizationHeader(
  token = useSessionStore.getState().session?.token,
): string | null {
  return token ? `Bearer ${token}` : null;
}
