import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import fc from 'fast-check';
import { shiftDay } from '@/i18n/bishkekTime';
import { changeStartDay, resolveDayRange } from './dayRange';

it.each([
  ['today', '2027-01-11', '2027-01-11', '2027-01-11'],
  ['tomorrow', '2027-12-31', '2028-01-01', '2028-01-01'],
  ['weekend', '2027-01-11', '2027-01-16', '2027-01-17'],
  ['weekend', '2027-01-15', '2027-01-16', '2027-01-17'],
  ['weekend', '2027-01-16', '2027-01-16', '2027-01-17'],
  ['weekend', '2027-01-17', '2027-01-17', '2027-01-17'],
  ['month', '2027-03-11', '2027-03-11', '2027-04-10'],
  ['month', '2027-05-14', '2027-05-14', '2027-06-13'],
] as const)('resolves %s on %s to the days from %s to %s', (preset, today, startDay, endDay) => {
  expect(resolveDayRange(preset, today)).toEqual({ startDay, endDay });
});

it('starts a picked range today once its first day has passed', () => {
  expect(resolveDayRange({ startDay: '2027-01-10', endDay: '2027-01-20' }, '2027-01-11')).toEqual({
    startDay: '2027-01-11',
    endDay: '2027-01-20',
  });
});

it.each([
  ['2027-06-10', '2028-05-01'],
  ['2028-06-01', '2028-06-01'],
  ['2027-01-11', '2028-01-11'],
])('ends the range that now starts on %s on %s', (startDay, endDay) => {
  const range = { startDay: '2027-06-01', endDay: '2028-05-01' };
  expect(changeStartDay(range, startDay)).toEqual({ startDay, endDay });
});

it('never produces a reversed range or one longer than 366 days', () => {
  const days = fc.integer({ min: 0, max: 800 }).map(offset => shiftDay('2027-01-11', offset));
  fc.assert(
    fc.property(days, days, (previousEndDay, startDay) => {
      const range = changeStartDay({ startDay: '2027-01-11', endDay: previousEndDay }, startDay);
      const dayCount = differenceInCalendarDays(parseISO(range.endDay), parseISO(startDay)) + 1;
      expect(dayCount).toBeGreaterThanOrEqual(1);
      expect(dayCount).toBeLessThanOrEqual(366);
    }),
    { seed: 20270111 },
  );
});
