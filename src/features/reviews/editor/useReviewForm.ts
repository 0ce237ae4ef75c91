import { zodResolver } from '@hookform/resolvers/zod';
import Check from 'lucide-react-native/icons/check';
import FileX from 'lucide-react-native/icons/file-x';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { OwnReview } from '@/api/generated/types.gen';
import { playSuccessHaptic } from '@/components/ui/haptics';
import { requestConfirmation } from '@/components/ui/overlays';
import { showToast } from '@/components/ui/toast';
import type { ReviewValues } from '../draft/reviewValues';
import { createReviewSchema, getReviewValues, mergeReviewPhotos } from '../draft/reviewValues';
import { useDraftAutosave } from '../draft/useDraftAutosave';
import { useDeleteReview } from '../useDeleteReview';
import { useCloseEditor } from './useCloseEditor';
import type { InitialState, ValuesOrigin } from './useInitialState';
import type { EditorContext, ReviewPhotoActions } from './useReviewPhotos';
import { useReviewPhotos } from './useReviewPhotos';
import { useSubmitReview } from './useSubmitReview';

type ReviewFormState = {
  form: UseFormReturn<ReviewValues>;
  /** The published review that the form changes. */
  review: OwnReview | null;
  origin: ValuesOrigin;
  photoActions: ReviewPhotoActions;
  isSubmitting: boolean;
  submitReview: () => void;
  deleteReview: (review: OwnReview) => void;
  discardDraft: () => Promise<void>;
};

export function useReviewForm(initialState: InitialState, context: EditorContext): ReviewFormState {
  const { t } = useTranslation();
  const [review, setReview] = useState(initialState.review);
  const [origin, setOrigin] = useState(initialState.origin);
  const form = useForm<ReviewValues>({
    defaultValues: initialState.values,
    resolver: zodResolver(createReviewSchema(t)),
  });
  const closeEditor = useCloseEditor(useDraftAutosave(form, context.storage, review));
  const photoActions = useReviewPhotos(form, context);
  const deleteReview = useDeleteReview(closeEditor);

  async function finishSubmission(): Promise<void> {
    await context.storage.clear();
    playSuccessHaptic();
    showToast(review ? t('reviews.editor.updated') : t('reviews.editor.published'), {
      icon: Check,
    });
    closeEditor();
  }

  function adoptExistingReview(existingReview: OwnReview): void {
    const { photos } = mergeReviewPhotos(form.getValues(), existingReview);
    form.setValue('photos', photos, { shouldValidate: true });
    setReview(existingReview);
    setOrigin('conflict');
    showToast(t('errors.review_exists'));
  }

  async function discardDraft(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: FileX,
      title: t('reviews.editor.discardTitle'),
      message: t('unsavedChanges.message'),
      confirmLabel: t('unsavedChanges.discard'),
      cancelLabel: t('unsavedChanges.keepEditing'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    form.getValues('photos').forEach(photo => photoActions.removePhoto(photo.id));
    form.reset(getReviewValues(review));
    setOrigin(null);
  }

  const submission = useSubmitReview({
    form,
    photoActions,
    venueId: context.venueId,
    reviewId: review?.id ?? null,
    onSaved: finishSubmission,
    onConflict: adoptExistingReview,
  });

  return { form, review, origin, photoActions, deleteReview, discardDraft, ...submission };
}
