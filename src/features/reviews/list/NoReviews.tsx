import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';

/** A venue with ratings has an empty list when the user has blocked all of its authors. */
export function NoReviews({ hasRatings }: { hasRatings: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      isCompact
      icon={MessageSquareText}
      title={hasRatings ? t('reviews.allBlockedTitle') : t('reviews.emptyTitle')}
      message={hasRatings ? t('reviews.allBlockedMessage') : t('reviews.emptyMessage')}
    />
  );
}
