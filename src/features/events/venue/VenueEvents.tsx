import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TextButton } from '@/components/ui/TextButton';
import { useNow } from '@/components/useNow';
import { getBishkekDay } from '@/i18n/bishkekTime';
import { EventCarousel } from '../EventCarousel';
import { hasEnded } from '../eventTime';
import { RetryNote } from '../RetryNote';
import { TimeZoneNote } from '../TimeZoneNote';
import { useEventPages } from '../useEventPages';

/** A full-width section with a venue's next events. Most venues have none, and then it is absent. */
export function VenueEvents({ venueId }: { venueId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const pages = useEventPages({ venueId });
  const events = pages.data?.filter(event => !hasEnded(event, now)) ?? [];

  if (pages.isLoadingError) {
    return (
      <View className="px-screenMargin">
        <RetryNote text={t('events.loadFailed')} onRetry={pages.refetch} />
      </View>
    );
  }
  if (events.length === 0) return null;
  return (
    <View className="gap-1 pt-4">
      <SectionHeader
        title={t('events.atVenue')}
        className="px-screenMargin"
        trailing={
          events.length > 1 && (
            <TextButton
              label={pages.hasNextPage ? t('common.all') : `${t('common.all')} ${events.length}`}
              onPress={() => navigation.navigate('VenueEvents', { venueId })}
              className="items-end"
            />
          )
        }
      />
      <EventCarousel isVenueHidden events={events} today={getBishkekDay(now)} />
      <View className="px-screenMargin">
        <TimeZoneNote now={now} />
      </View>
    </View>
  );
}
