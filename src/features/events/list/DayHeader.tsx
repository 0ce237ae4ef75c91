import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import type { Day } from '@/i18n/bishkekTime';
import { capitalizeText } from '@/i18n/capitalizeText';
import { useFormat } from '@/i18n/useFormat';
import { useEventFormat } from '../eventFormat';

interface DayHeaderProps {
  day: Day;
  today: Day;
  eventCount: number | null;
  /** The pinned copy lies outside the list's padding and repeats a header that is in the list. */
  isSticky: boolean;
}

export function DayHeader({ day, today, eventCount, isSticky }: DayHeaderProps): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { formatDay, formatWeekday } = useFormat();
  const relativeDay = useEventFormat().formatRelativeDay(day, today);
  const weekday = formatWeekday(day);
  const date = formatDay(day, today);
  return (
    <View
      aria-hidden={isSticky}
      className={clsx(
        'border-b pb-1.5 pt-3',
        !hasLargeText && 'flex-row items-baseline gap-2',
        isSticky ? 'border-border bg-background px-screenMargin' : 'border-transparent',
      )}
    >
      <Text role="heading" variant="heading2" className={hasLargeText ? undefined : 'flex-1'}>
        {relativeDay ?? capitalizeText(weekday)}
        <Text variant="small" color="onSurfaceMuted">
          {hasLargeText ? '\n' : '\u2002'}
          {relativeDay ? `${weekday}, ${date}` : date}
        </Text>
      </Text>
      {eventCount !== null && (
        <Text variant="small" color="onSurfaceMuted">
          {t('events.count', { count: eventCount })}
        </Text>
      )}
    </View>
  );
}
