import { useMutation, useQueryClient } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { OwnReview } from '@/api/generated/types.gen';
import { showServerErrors } from '@/components/forms/showServerErrors';
import { showToast } from '@/components/ui/toast';
import { useRequireConnection } from '@/components/useRequireConnection';
import type { ReviewValues } from '../draft/reviewValues';
import { createReviewInput, hasChanges } from '../draft/reviewValues';
import { saveReview } from './saveReview';
import type { ReviewPhotoActions } from './useReviewPhotos';

type SubmitOptions = {
  form: UseFormReturn<ReviewValues>;
  photoActions: ReviewPhotoActions;
  venueId: string;
  reviewId: string | null;
  onSaved: () => Promise<void>;
  /** Called when the user turns out to have another review of the venue. */
  onConflict: (review: OwnReview) => void;
};

export function useSubmitReview({
  form,
  photoActions,
  venueId,
  reviewId,
  onSaved,
  onConflict,
}: SubmitOptions): { submitReview: () => void; isSubmitting: boolean } {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const requireConnection = useRequireConnection();

  async function uploadAndSave(isRetry: boolean): Promise<void> {
    if (!(await photoActions.uploadAllPhotos())) {
      return showToast(t('reviews.editor.uploadFailed'), { icon: CircleAlert });
    }
    const values = form.getValues();
    const body = createReviewInput(values);
    const result = await saveReview(queryClient, { venueId, reviewId, body });
    if (result.outcome === 'saved') return onSaved();
    if (result.outcome === 'conflict') {
      // An identical review comes from an earlier attempt whose response was lost.
      return hasChanges(values, result.review) ? onConflict(result.review) : onSaved();
    }
    photoActions.discardKeys(result.keys);
    const hasAllFiles = form.getValues('photos').length === values.photos.length;
    if (hasAllFiles && !isRetry) return uploadAndSave(true);
    showToast(t('reviews.editor.photoUnavailable'), { icon: CircleAlert });
  }

  const submission = useMutation({
    mutationFn: () => uploadAndSave(false),
    onError: error => showServerErrors(form, error),
  });

  return {
    submitReview: requireConnection(() => form.handleSubmit(() => submission.mutate())()),
    isSubmitting: submission.isPending,
  };
}
