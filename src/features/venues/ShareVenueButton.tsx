import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { VenueSummary } from '@/api/generated/types.gen';
import { shareLink } from '@/components/links/shareLink';
import { IconButton } from '@/components/ui/IconButton';
import { useLocalize } from '@/i18n/localize';

export function ShareVenueButton({ venue }: { venue: VenueSummary }): ReactNode {
  const { t } = useTranslation();
  const name = useLocalize()(venue.name).text;
  return (
    <IconButton
      variant="overlay"
      icon={Share2}
      label={t('common.share')}
      onPress={() => shareLink(name, `venues/${venue.id}`)}
    />
  );
}
