import { createVenueSummary } from '../../../../test/factories/venues';
import { matchVenues } from './matchVenues';

const venues = [
  { ru: 'Таш-Рабат', ky: 'Таш-Рабат', en: 'Tash Rabat' },
  { ru: 'Узген', ky: 'Өзгөн', en: '' },
  { ru: 'Молодёжный театр', ky: '', en: '' },
  { ru: 'Галерея «100%»', ky: '', en: '' },
].map(name => createVenueSummary({ name }));

it.each([
  ['tash', ['Таш-Рабат']],
  ['ташрабат', ['Таш-Рабат']],
  ['RABAT tash', ['Таш-Рабат']],
  ['озгон', ['Узген']],
  ['молодежный', ['Молодёжный театр']],
  ['галерея "100', ['Галерея «100%»']],
  ['%', ['Галерея «100%»']],
  ['.*', []],
  ['(\\[', []],
  ['tash театр', []],
])('finds for %j the venues %j', (text, expectedNames) => {
  expect(matchVenues(venues, text).map(venue => venue.name.ru)).toEqual(expectedNames);
});
