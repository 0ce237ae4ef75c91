import Ban from 'lucide-react-native/icons/ban';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FilePen from 'lucide-react-native/icons/file-pen';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Review } from '@/api/generated/types.gen';
import { ReviewRatingLine } from '@/components/reviews/ReviewRatingLine';
import { ReviewText } from '@/components/reviews/ReviewText';
import { ActionNote } from '@/components/ui/ActionNote';
import { Note } from '@/components/ui/Note';
import { TextButton } from '@/components/ui/TextButton';
import { useSessionStore } from '@/stores/session';
import type { ValuesOrigin } from './useInitialState';

const NOTICE_CLASSES = 'rounded-control bg-accentSurface px-3.5';

interface EditorNoticesProps {
  review: Review | null;
  origin: ValuesOrigin;
  onDiscard: () => void;
}

/** What the author should know before saving. */
export function EditorNotices({ review, origin, onDiscard }: EditorNoticesProps): ReactNode {
  const { t } = useTranslation();
  const isSuspended = useSessionStore(state => state.session?.user.isSuspended);
  const noticeProps = { color: 'accentLight', className: `${NOTICE_CLASSES} py-3` } as const;

  return (
    <>
      {isSuspended && <Note icon={Ban} text={t('reviews.editor.suspended')} {...noticeProps} />}
      {review?.status === 'hidden' && (
        <Note icon={EyeOff} text={t('reviews.editor.hidden')} {...noticeProps} />
      )}
      {origin === 'draft' && (
        <View className={NOTICE_CLASSES}>
          <ActionNote
            icon={FilePen}
            text={t('reviews.editor.draftRestored')}
            actionLabel={t('reviews.editor.discard')}
            onPress={onDiscard}
          />
        </View>
      )}
      {origin === 'conflict' && review && (
        <View className={`${NOTICE_CLASSES} gap-1.5 pt-3`}>
          <Note icon={Info} color="accentLight" text={t('reviews.editor.conflict')} />
          <ReviewRatingLine review={review} />
          <ReviewText text={review.text} />
          <TextButton
            label={t('reviews.editor.keepPublished')}
            onPress={onDiscard}
            className="py-2.5"
          />
        </View>
      )}
    </>
  );
}
