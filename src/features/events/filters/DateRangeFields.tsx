import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DateTimeField } from '@/components/dateTime/DateTimeField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import type { Day } from '@/i18n/bishkekTime';
import {
  changeStartDay,
  DATE_PRESETS,
  getLatestEndDay,
  resolveDayRange,
  type DateFilter,
} from './dayRange';
import { updateFilters } from './filterStore';

export function DateRangeFields({ value, today }: { value: DateFilter; today: Day }): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const fieldClassName = hasLargeText ? undefined : 'flex-1';
  const range = resolveDayRange(value, today);
  return (
    <View className="gap-2">
      <View className={hasLargeText ? 'gap-2' : 'flex-row gap-2'}>
        <DateTimeField
          mode="date"
          label={t('events.filters.from')}
          value={range.startDay}
          minimumDay={today}
          maximumDay={getLatestEndDay(today)}
          onChange={startDay => updateFilters({ dates: changeStartDay(range, startDay) })}
          className={fieldClassName}
        />
        <DateTimeField
          mode="date"
          label={t('events.filters.to')}
          value={range.endDay}
          minimumDay={range.startDay}
          maximumDay={getLatestEndDay(range.startDay)}
          onChange={endDay => updateFilters({ dates: { ...range, endDay } })}
          className={fieldClassName}
        />
      </View>
      <SegmentedControl
        label={t('events.filters.dates')}
        options={DATE_PRESETS.map(preset => ({
          value: preset,
          label: t(`events.presets.${preset}`),
        }))}
        value={typeof value === 'string' ? value : null}
        onChange={preset => preset && updateFilters({ dates: preset })}
      />
    </View>
  );
}
