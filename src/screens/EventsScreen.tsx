import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useCallback, useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { Screen, ScreenHeader } from '@/components/ui/Screen';
import { useNow } from '@/components/useNow';
import { useRequireConnection } from '@/components/useRequireConnection';
import { hasActiveFilters } from '@/features/events/filters/eventFilters';
import { FilterChips } from '@/features/events/filters/FilterChips';
import { FilterSheet } from '@/features/events/filters/FilterSheet';
import { useEventFilters } from '@/features/events/filters/filterStore';
import { EventFeed } from '@/features/events/list/EventFeed';
import { getBishkekDay } from '@/i18n/bishkekTime';
import { useIsOffline } from '@/offline/connectivity';

export function EventsScreen(): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const today = getBishkekDay(now);
  const filters = useEventFilters(today);
  // The tapped chip is drawn first, and the list follows in a background render.
  const feedFilters = useDeferredValue(filters);
  const isOffline = useIsOffline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const showSheet = useCallback(() => setIsSheetOpen(true), []);
  const openSheet = useRequireConnection()(showSheet);
  if (isOffline && isSheetOpen) setIsSheetOpen(false);

  return (
    <Screen>
      <ScreenHeader
        title={t('tabs.events')}
        trailing={
          <IconButton
            icon={SlidersHorizontal}
            label={t('events.filters.title')}
            color={hasActiveFilters(filters) ? 'accentLight' : 'onSurface'}
            onPress={openSheet}
          />
        }
      />
      <FilterChips filters={filters} today={today} onOpenSheet={openSheet} />
      <EventFeed filters={feedFilters} now={now} onChangeDates={showSheet} />
      <FilterSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        filters={filters}
        today={today}
      />
    </Screen>
  );
}
