import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EventCategory } from '@/api/generated/types.gen';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { useRequestLocation } from '@/components/useRequestLocation';
import { useRequireConnection } from '@/components/useRequireConnection';
import type { Day } from '@/i18n/bishkekTime';
import { useFormat } from '@/i18n/useFormat';
import { eventCategoryStyles } from '@/theme/categories';
import { resolveDayRange } from './dayRange';
import { DEFAULT_FILTERS, NEARBY_RADIUS_KM, type EventFilters } from './eventFilters';
import { updateFilters } from './filterStore';

interface FilterChipsProps {
  filters: EventFilters;
  today: Day;
  onOpenSheet: () => void;
}

/** The filters that take one tap: this weekend, nearby, free, and the category. */
export function FilterChips({ filters, today, onOpenSheet }: FilterChipsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDayRange, formatDistance } = useFormat();
  const requestLocation = useRequestLocation();
  const requireConnection = useRequireConnection();
  const applyFilters = requireConnection(updateFilters);

  const { dates, radiusKm, isFreeOnly } = filters;
  const { startDay, endDay } = resolveDayRange(dates, today);
  const isWeekend = dates === 'weekend';
  const hasOtherDates = !isWeekend && dates !== DEFAULT_FILTERS.dates;

  async function toggleNearby(): Promise<void> {
    if (radiusKm !== null) updateFilters({ radiusKm: null });
    else if (await requestLocation()) updateFilters({ radiusKm: NEARBY_RADIUS_KM });
  }

  return (
    <View>
      <ChipRow>
        <Chip
          icon={CalendarDays}
          iconColor="accent"
          label={hasOtherDates ? formatDayRange(startDay, endDay) : t('events.filters.dates')}
          isLabelHidden={!hasOtherDates}
          isApplied={hasOtherDates}
          onPress={onOpenSheet}
        />
        {!hasOtherDates && (
          <Chip
            isToggle
            label={t('events.presets.weekend')}
            isApplied={isWeekend}
            onPress={() => applyFilters({ dates: isWeekend ? DEFAULT_FILTERS.dates : 'weekend' })}
          />
        )}
        <Chip
          isToggle
          label={radiusKm === null ? t('events.filters.nearby') : formatDistance(radiusKm)}
          isApplied={radiusKm !== null}
          onPress={requireConnection(toggleNearby)}
        />
        <Chip
          isToggle
          label={t('events.filters.freeChip')}
          isApplied={isFreeOnly}
          onPress={() => applyFilters({ isFreeOnly: !isFreeOnly })}
        />
      </ChipRow>
      <ChipRow>
        <Chip
          label={t('common.all')}
          isSelected={filters.category === null}
          onPress={() => applyFilters({ category: null })}
        />
        {Object.values(EventCategory).map(category => (
          <Chip
            key={category}
            label={t(`events.categories.${category}`)}
            icon={eventCategoryStyles[category].icon}
            iconColor={eventCategoryStyles[category].color}
            isSelected={filters.category === category}
            onPress={() => applyFilters({ category })}
          />
        ))}
      </ChipRow>
    </View>
  );
}
