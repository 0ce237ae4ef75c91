import Eye from 'lucide-react-native/icons/eye';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { FormScrollView } from '@/components/forms/FormScrollView';
import { FormTextField } from '@/components/forms/FormTextField';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Note } from '@/components/ui/Note';
import { useIsOffline } from '@/offline/connectivity';
import { useSessionStore } from '@/stores/session';
import { MAX_TEXT_LENGTH } from '../draft/reviewValues';
import { EditorNotices } from './EditorNotices';
import { PhotosField } from './PhotosField';
import { RatingInput } from './RatingInput';
import type { InitialState } from './useInitialState';
import { useReviewForm } from './useReviewForm';
import type { EditorContext } from './useReviewPhotos';
import { VenueCard } from './VenueCard';

interface ReviewFormProps {
  initialState: InitialState;
  context: EditorContext;
}

export function ReviewForm({ initialState, context }: ReviewFormProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const name = useSessionStore(state => state.session?.user.displayName);
  const { form, review, origin, photoActions, isSubmitting, ...actions } = useReviewForm(
    initialState,
    context,
  );
  const isHidden = review?.status === 'hidden';
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { errors, submitCount } = form.formState;
  const hasMessageAtTop = origin === 'conflict' || errors.rating !== undefined;

  useEffect(() => {
    if (hasMessageAtTop) scrollRef.current?.scrollTo({ y: 0 });
  }, [hasMessageAtTop, submitCount]);

  return (
    <>
      <NavigationBar
        isClose
        title={t('reviews.editor.title')}
        trailing={
          review && (
            <IconButton
              icon={Trash}
              color="danger"
              label={t('reviews.deletion.action')}
              disabled={isSubmitting}
              onPress={() => actions.deleteReview(review)}
            />
          )
        }
      />
      <FormScrollView
        ref={scrollRef}
        footer={
          <ActionBar>
            <Button
              label={review ? t('common.save') : t('reviews.editor.submit')}
              isBusy={isSubmitting || photoActions.encodingCount > 0}
              isDisabled={isOffline}
              onPress={actions.submitReview}
              onDisabledPress={actions.submitReview}
              className="flex-1"
            />
          </ActionBar>
        }
      >
        <EditorNotices review={review} origin={origin} onDiscard={actions.discardDraft} />
        <VenueCard venueId={context.venueId} knownVenue={review?.venue}>
          <RatingInput control={form.control} isDisabled={isSubmitting} />
        </VenueCard>
        <FormTextField
          control={form.control}
          name="text"
          label={t('reviews.editor.text')}
          placeholder={t('reviews.editor.placeholder')}
          counterLimit={MAX_TEXT_LENGTH}
          readOnly={isSubmitting}
          multiline
        />
        <PhotosField
          control={form.control}
          actions={photoActions}
          isPrivate={isHidden}
          isSubmitting={isSubmitting}
        />
        {name && !isHidden && <Note icon={Eye} text={t('reviews.editor.visibility', { name })} />}
      </FormScrollView>
    </>
  );
}
