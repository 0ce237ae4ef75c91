import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shortenName } from '@/components/shortenName';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen } from '@/components/ui/Screen';
import { VenueSchedule } from '@/features/events/venue/VenueSchedule';
import { useVenue } from '@/features/venues/useVenue';
import { useLocalize } from '@/i18n/localize';
import type { ScreenProps } from '@/navigation/types';

export function VenueEventsScreen({ route }: ScreenProps<'VenueEvents'>): ReactNode {
  const { t } = useTranslation();
  const localize = useLocalize();
  const { venueId } = route.params;
  const { summary } = useVenue(venueId);
  return (
    <Screen>
      <NavigationBar
        title={summary ? shortenName(localize(summary.name).text) : t('tabs.events')}
      />
      <VenueSchedule key={venueId} venueId={venueId} />
    </Screen>
  );
}
