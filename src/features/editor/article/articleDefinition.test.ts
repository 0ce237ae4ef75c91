import { t } from 'i18next';
import '@/i18n/setup';
import { articleDefinition } from './articleDefinition';

function parseValues(changes: object) {
  const values = {
    ...articleDefinition.createValues(null),
    title: { ru: 'Манас', ky: '', en: '' },
    section: 'traditions',
    ...changes,
  };
  return articleDefinition.createSchema(t).safeParse(values);
}

it.each([
  ['a chronology entry without a year', { section: 'chronology' }, 'year'],
  ['the year 0', { year: '0' }, 'year'],
  ['a regional article without a region', { section: 'regions' }, 'region'],
  [
    'a published article without a Russian title',
    { title: { ru: '', ky: '', en: 'Manas' }, status: 'published' },
    'title.ru',
  ],
])('refuses %s', (_title, changes, expectedPath) => {
  expect(parseValues(changes).error?.issues.map(issue => issue.path.join('.'))).toEqual([
    expectedPath,
  ]);
});

it.each([
  ['201', true, -201],
  ['840', false, 840],
  ['', true, null],
])('sends the year "%s" with BCE %s as %s', (year, isBeforeCommonEra, expected) => {
  expect(parseValues({ year, isBeforeCommonEra }).data?.year).toBe(expected);
});
