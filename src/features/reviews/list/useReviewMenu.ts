import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import SquarePen from 'lucide-react-native/icons/square-pen';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import type { Review } from '@/api/generated/types.gen';
import { requestConfirmation, showMenu } from '@/components/ui/overlays';
import { useRequireConnection } from '@/components/useRequireConnection';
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

  async function reportReview(): Promise<void> {
    if (await requestSignIn('report')) onReport(review);
  }

  async function blockAuthor(): Promise<void> {
    if (!(await requestSignIn('report'))) return;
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
