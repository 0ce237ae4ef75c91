import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { blockUser, unblockUser } from '@/api/generated/sdk.gen';
import { invalidateOperations } from '@/api/invalidation';
import { showErrorToast } from '@/components/errorMessages';
import { showToast } from '@/components/ui/toast';
import { useRequireConnection } from '@/components/useRequireConnection';

type BlockChange = { userId: string; name: string; isBlocked: boolean };

/** Returns a function that blocks or unblocks an author for the signed-in user. */
export function useSetBlocked(): (change: BlockChange) => void {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const requireConnection = useRequireConnection();
  const { mutate } = useMutation({
    mutationFn: ({ userId, isBlocked }: BlockChange) =>
      (isBlocked ? blockUser : unblockUser)({ path: { userId }, throwOnError: true }),
    onSuccess: (_response, { name, isBlocked }) => {
      showToast(t(isBlocked ? 'reviews.block.done' : 'reviews.block.lifted', { name }));
      return invalidateOperations(queryClient, ['listVenueReviews', 'listBlockedUsers']);
    },
    onError: showErrorToast,
  });
  return requireConnection((change: BlockChange) => mutate(change));
}
