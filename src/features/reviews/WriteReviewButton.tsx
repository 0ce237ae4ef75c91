import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useIsOffline } from '@/offline/connectivity';
import { useHasOwnReview } from './queries';
import { useOpenReviewEditor } from './useOpenReviewEditor';

interface WriteReviewButtonProps {
  venueId: string;
  /** For a screen whose main action this is. */
  isPrimary?: boolean;
}

export function WriteReviewButton({ venueId, isPrimary }: WriteReviewButtonProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const hasOwnReview = useHasOwnReview(venueId);
  const openEditor = useOpenReviewEditor();
  return (
    <Button
      isCompact={!isPrimary}
      variant={isPrimary ? 'primary' : 'secondary'}
      icon={SquarePen}
      label={hasOwnReview ? t('reviews.edit') : t('reviews.write')}
      isDisabled={isOffline}
      onPress={() => openEditor(venueId)}
      onDisabledPress={() => openEditor(venueId)}
      className="grow"
    />
  );
}
