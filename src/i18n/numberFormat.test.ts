import { getFixedT } from 'i18next';
import { createNumberFormat } from './numberFormat';

const russianFormat = createNumberFormat(getFixedT('ru'));

it.each([
  [0.447, '450\u00a0м'],
  [0.998, '1\u00a0км'],
  [1.24, '1,2\u00a0км'],
  [64.4, '64\u00a0км'],
  [4321, '4\u00a0321\u00a0км'],
])('formats %s km as %s', (distanceKm, expectedText) => {
  expect(russianFormat.formatDistance(distanceKm)).toBe(expectedText);
});

it.each([
  ['ky', '4,0'],
  ['en', '4.0'],
])('formats a rating in %s as %s', (language, expectedText) => {
  expect(createNumberFormat(getFixedT(language)).formatRating(4)).toBe(expectedText);
});

it('keeps a price and its currency on one line', () => {
  expect(russianFormat.formatPrice(1500)).toBe('1\u00a0500\u00a0сом');
});

it.each([
  [0, '0\u00a0МБ'],
  [2000, '0,1\u00a0МБ'],
  [134_217_728, '128\u00a0МБ'],
])('formats %s bytes as %s', (byteCount, expectedText) => {
  expect(russianFormat.formatBytes(byteCount)).toBe(expectedText);
});
