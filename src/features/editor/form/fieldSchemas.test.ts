import { t } from 'i18next';
import '@/i18n/setup';
import { getIntegerError, parseNumber } from './fieldSchemas';

it.each([
  ['42,8777', 42.8777],
  [' 1 500 ', 1500],
  ['', null],
  ['1e3', NaN],
  ['600 som', NaN],
])('parses "%s" as %s', (text, expected) => {
  expect(parseNumber(text)).toBe(expected);
});

it.each(['0', '5001', '1,000', '1.5', 'free'])(
  'refuses "%s" as a whole number from 1 to 5000',
  text => {
    expect(getIntegerError(t, text, { minimum: 1, maximum: 5000 })).toBe(
      'Enter a whole number from 1 to 5000',
    );
  },
);
