import { buildPhoneUrl, formatWebsite } from './contacts';

it('removes the separators from a phone link', () => {
  expect(buildPhoneUrl('+996 (312) 00-00-00')).toBe('tel:+996312000000');
});

it.each([
  ['https://www.museum.kg/', 'museum.kg'],
  ['http://museum.kg/ru/visit', 'museum.kg/ru/visit'],
  ['https://instagram.com/museum/?igsh=abc#top', 'instagram.com/museum'],
])('shows %s as %s', (website, expected) => {
  expect(formatWebsite(website)).toBe(expected);
});
