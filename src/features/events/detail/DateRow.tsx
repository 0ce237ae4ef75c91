import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { getBishkekDay, getBishkekTime, type Day } from '@/i18n/bishkekTime';
import { capitalizeText } from '@/i18n/capitalizeText';
import { joinDetails, useFormat } from '@/i18n/useFormat';
import { useEventFormat } from '../eventFormat';
import { getLastDay, isMultiDay, type EventSpan } from '../eventTime';
import { TimeZoneNote } from '../TimeZoneNote';

function DateTile({ day }: { day: Day }): ReactNode {
  const { formatShortMonth } = useFormat();
  return (
    <View
      aria-hidden
      className="h-12 w-12 items-center justify-center rounded-tile bg-accentSurface pb-1"
    >
      <Text variant="heading2" color="accentLight" allowFontScaling={false} className="-mb-0.5">
        {parseISO(day).getDate()}
      </Text>
      <Text variant="overline" color="accentLight" allowFontScaling={false}>
        {formatShortMonth(day)}
      </Text>
    </View>
  );
}

export function DateRow({ event, now }: { event: EventSpan; now: Date }): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { formatDay, formatDayRange, formatWeekday } = useFormat();
  const { formatDuration, formatRelativeDay } = useEventFormat();
  const today = getBishkekDay(now);
  const firstDay = getBishkekDay(event.startsAt);
  const start = getBishkekTime(event.startsAt);
  const end = getBishkekTime(event.endsAt);

  const texts = isMultiDay(event)
    ? {
        title: formatDayRange(firstDay, getLastDay(event)),
        subtitle: t('events.startAndEndTimes', { start, end }),
      }
    : {
        title: `${capitalizeText(formatWeekday(firstDay))}, ${start}–${end}`,
        subtitle: joinDetails(
          formatRelativeDay(firstDay, today),
          formatDay(firstDay, today),
          formatDuration(event),
        ),
      };
  return (
    <ListRow leading={!hasLargeText && <DateTile day={firstDay} />} {...texts}>
      <TimeZoneNote now={now} />
    </ListRow>
  );
}
