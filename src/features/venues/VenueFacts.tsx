import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Clock from 'lucide-react-native/icons/clock';
import Globe from 'lucide-react-native/icons/globe';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Venue } from '@/api/generated/types.gen';
import { TranslationBadge } from '@/components/ContentText';
import { formatWebsite } from '@/components/links/formatWebsite';
import { openLink } from '@/components/links/openLink';
import { showRouteMenu } from '@/components/links/showRouteMenu';
import { Group } from '@/components/ui/Group';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useLocalize } from '@/i18n/localize';
import { buildPhoneUrl } from './phoneUrl';
import { PositionRow } from './PositionRow';

const linkIcon = <Icon icon={ArrowUpRight} size="compact" color="onSurfaceMuted" />;

/** The address, opening hours, contacts and position. A blank field has no row. */
export function VenueFacts({ venue }: { venue: Venue }): ReactNode {
  const { t } = useTranslation();
  const localize = useLocalize();
  const { phone, website } = venue;
  const address = localize(venue.address);
  const hours = localize(venue.hours);
  return (
    <Group>
      {address.text !== '' && (
        <ListRow
          icon={MapPin}
          title={address.text}
          subtitle={t('venues.address')}
          hasChevron
          onPress={() => showRouteMenu(venue)}
        >
          {address.isFallback && <TranslationBadge />}
        </ListRow>
      )}
      {hours.text !== '' && (
        <ListRow icon={Clock} title={hours.text} subtitle={t('venues.hours')}>
          {hours.isFallback && <TranslationBadge />}
        </ListRow>
      )}
      {phone && (
        <ListRow
          role="link"
          icon={Phone}
          title={phone}
          subtitle={t('venues.phone')}
          trailing={linkIcon}
          onPress={() => openLink(buildPhoneUrl(phone))}
        />
      )}
      {website && (
        <ListRow
          role="link"
          icon={Globe}
          title={formatWebsite(website)}
          isTitleTruncated
          subtitle={t('venues.website')}
          trailing={linkIcon}
          onPress={() => openLink(website)}
        />
      )}
      <PositionRow position={venue} />
    </Group>
  );
}
