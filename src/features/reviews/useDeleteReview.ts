import { useMutation, useQueryClient } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '@/adapters/context';
import { isNotFoundError } from '@/api/errors';
import { deleteReviewMutation } from '@/api/generated/@tanstack/react-query.gen';
import type { Review } from '@/api/generated/types.gen';
import { showErrorToast } from '@/components/errorMessages';
import { requestConfirmation } from '@/components/ui/overlays';
import { showToast } from '@/components/ui/toast';
import { useRequireConnection } from '@/components/useRequireConnection';
import { createDraftStorage } from './draft/draftStorage';
import { invalidateOwnReview } from './queries';

/** Returns a function that deletes the user's review and its draft, after a confirmation. */
export function useDeleteReview(onDeleted?: () => void): (review: Review) => void {
  const { t } = useTranslation();
  const { fileStore } = useAdapters();
  const queryClient = useQueryClient();
  const requireConnection = useRequireConnection();
  const deletion = useMutation(deleteReviewMutation());

  return requireConnection(async ({ id, userId, venueId }: Review) => {
    const isConfirmed = await requestConfirmation({
      icon: Trash,
      title: t('reviews.deletion.title'),
      message: t('reviews.deletion.message'),
      confirmLabel: t('reviews.deletion.action'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await deletion.mutateAsync({ path: { id } });
    } catch (error) {
      // A 404 means that an earlier attempt or another device has deleted the review.
      if (!isNotFoundError(error)) return showErrorToast(error);
    }
    await createDraftStorage(fileStore, userId, venueId).clear();
    invalidateOwnReview(queryClient, venueId);
    showToast(t('reviews.deletion.done'), { icon: Trash });
    onDeleted?.();
  });
}
