import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { blockUser, unblockUser } from '@/api/generated/sdk.gen';
import { invalidateOperations } from '@/api/invalidation';
import { getOperationKey } from '@/api/operations';
import { showErrorToast } from '@/components/errorMessages';
import { showToast } from '@/components/ui/toast';
import { useRequireConnection } from '@/components/useRequireConnection';
import { useOfflineStorage } from '@/offline/offlineStorage';
import { reportStorageFailure } from '@/offline/storage/failure';
import { isVenueReviewsName } from '@/offline/storage/names';

type BlockChange = { userId: string; name: string; isBlocked: boolean };

/** Returns a function that blocks or unblocks an author for the signed-in user. */
export function useSetBlocked(): (change: BlockChange) => void {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const requireConnection = useRequireConnection();
  const { files } = useOfflineStorage();

  /** Other venues would show the author's reviews from these copies, offline or until a refresh. */
  async function discardCachedReviews(): Promise<void> {
    queryClient.removeQueries({
      type: 'inactive',
      predicate: ({ queryKey }) => getOperationKey(queryKey)?._id === 'listVenueReviews',
    });
    await files.removeMatching(isVenueReviewsName).catch(reportStorageFailure);
  }

  const { mutate } = useMutation({
    mutationFn: ({ userId, isBlocked }: BlockChange) =>
      (isBlocked ? blockUser : unblockUser)({ path: { userId }, throwOnError: true }),
    onSuccess: async (_response, { name, isBlocked }) => {
      if (isBlocked) await discardCachedReviews();
      showToast(t(isBlocked ? 'reviews.block.done' : 'reviews.block.lifted', { name }));
      return invalidateOperations(queryClient, ['listVenueReviews', 'listBlockedUsers']);
    },
    onError: showErrorToast,
  });
  return requireConnection((change: BlockChange) => mutate(change));
}
