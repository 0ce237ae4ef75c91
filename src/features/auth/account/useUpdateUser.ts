import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { getMeQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { updateMe } from '@/api/generated/sdk.gen';
import type { User, UserUpdate } from '@/api/generated/types.gen';
import { updateSessionUser, useSessionStore } from '@/stores/session';

export function useUpdateUser(): UseMutationResult<User, Error, UserUpdate> {
  const queryClient = useQueryClient();
  return useMutation({
    // Updates run in order, so that the last choice is the one that the server keeps.
    scope: { id: 'updateMe' },
    mutationFn: async (body: UserUpdate) => (await updateMe({ body, throwOnError: true })).data,
    onSuccess: user => {
      if (useSessionStore.getState().dataOwnerId !== user.id) return;
      queryClient.setQueryData(getMeQueryKey(), user);
      updateSessionUser(user);
    },
  });
}
