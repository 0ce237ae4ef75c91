import { formatWebsite } from './formatWebsite';

it.each([
  ['https://www.museum.kg/', 'museum.kg'],
  ['http://museum.kg/ru/visit', 'museum.kg/ru/visit'],
  ['https://instagram.com/museum/?igsh=abc#top', 'instagram.com/museum'],
])('shows %s as %s', (website, expected) => {
  expect(formatWebsite(website)).toBe(expected);
});
