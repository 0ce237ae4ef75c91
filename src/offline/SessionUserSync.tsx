import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getMeOptions } from '@/api/generated/@tanstack/react-query.gen';
import { updateSessionUser, useSessionStore } from '@/stores/session';

/** Keeps the stored user current: a role, a suspension or a name can change elsewhere. */
export function SessionUserSync(): null {
  const isSignedIn = useSessionStore(state => state.session !== null);
  const { data: user } = useQuery({ ...getMeOptions(), enabled: isSignedIn });
  useEffect(() => {
    if (user) updateSessionUser(user);
  }, [user]);
  return null;
}
