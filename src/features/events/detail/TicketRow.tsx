import ExternalLink from 'lucide-react-native/icons/external-link';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatWebsite } from '@/components/links/formatWebsite';
import { openLink } from '@/components/links/openLink';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { IconTile } from './IconTile';

export function TicketRow({ url }: { url: string }): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  return (
    <ListRow
      role="link"
      leading={!hasLargeText && <IconTile icon={Ticket} />}
      title={t('events.tickets')}
      subtitle={formatWebsite(url).split('/')[0]}
      trailing={<Icon icon={ExternalLink} size="compact" color="onSurfaceMuted" />}
      onPress={() => openLink(url)}
    />
  );
}
