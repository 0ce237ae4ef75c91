import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import SquarePen from 'lucide-react-native/icons/square-pen';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import type { Review } from '@/api/generated/types.gen';
import { requestConfirmation, showMenu } from '@/components/ui/overlays';
import { showToast } from '@/components/ui/toast';
import { useRequireConnection } from '@/components/useRequireConnection';
import { useSessionStore } from '@/stores/session';
import { requestSignIn } from '@/stores/signInRequest';
import { useDeleteReview } from '../useDeleteReview';
import { useOpenReviewEditor } from '../useOpenReviewEditor';
import { useSetBlocked } from '../useSetBlocked';

type ReviewMenu = { showAuthorMenu: () => void; showReaderMenu: () => void };

export function useReviewMenu(review: Review, onReport: (review: Review) => void): ReviewMenu {
  const { t } = useTranslation();
  const requireConnection = useRequireConnection();
  const openEditor = useOpenReviewEditor();
  const deleteReview = useDeleteReview();
  const setBlocked = useSetBlocked();
  const { userId, authorName: name } = review;

  /** A guest may turn out to be the author, who can neither report nor block themselves. */
  async function requestReaderSignIn(): Promise<boolean> {
    if (!(await requestSignIn('report'))) return false;
    const isAuthor = useSessionStore.getState().dataOwnerId === userId;
    if (isAuthor) showToast(t('reviews.ownReviewNotice'));
    return !isAuthor;
  }

  async function reportReview(): Promise<void> {
    if (await requestReaderSignIn()) onReport(review);
  }

  async function blockAuthor(): Promise<void> {
    if (!(await requestReaderSignIn())) return;
    const isConfirmed = await requestConfirmation({
      icon: Ban,
      title: t('reviews.block.title'),
      message: t('reviews.block.message', { name }),
      confirmLabel: t('reviews.block.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) setBlocked({ userId, name, isBlocked: true });
  }

  return {
    showAuthorMenu: () =>
      showMenu({
        title: t('reviews.editor.title'),
        actions: [
          { label: t('common.edit'), icon: SquarePen, onPress: () => openEditor(review.venueId) },
          {
            label: t('common.delete'),
            icon: Trash,
            isDestructive: true,
            onPress: () => deleteReview(review),
          },
        ],
      }),
    showReaderMenu: () =>
      showMenu({
        title: name,
        actions: [
          {
            label: t('reviews.report.action'),
            icon: Flag,
            onPress: requireConnection(reportReview),
          },
          {
            label: t('reviews.block.action'),
            icon: Ban,
            isDestructive: true,
            onPress: requireConnection(blockAuthor),
          },
        ],
      }),
  };
}
