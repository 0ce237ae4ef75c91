import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DateTimeField } from '@/components/dateTime/DateTimeField';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { createBishkekInstant, getBishkekDay, getBishkekTime } from '@/i18n/bishkekTime';

interface InstantFieldProps {
  dayLabel: string;
  timeLabel: string;
  /** An ISO 8601 instant, shown and edited in Bishkek time. */
  value: string;
  onChange: (instant: string) => void;
}

export function InstantField({
  dayLabel,
  timeLabel,
  value,
  onChange,
}: InstantFieldProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const day = getBishkekDay(value);
  const time = getBishkekTime(value);
  return (
    <View className={clsx('grow gap-2', !hasLargeText && 'flex-row')}>
      <DateTimeField
        mode="date"
        label={dayLabel}
        value={day}
        onChange={newDay => onChange(createBishkekInstant(newDay, time))}
        className={clsx(!hasLargeText && 'flex-1')}
      />
      <DateTimeField
        mode="time"
        label={timeLabel}
        value={time}
        onChange={newTime => onChange(createBishkekInstant(day, newTime))}
        className={clsx(!hasLargeText && 'w-2/5')}
      />
    </View>
  );
}
