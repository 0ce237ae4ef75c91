import { mergeValues } from './mergeValues';

const BASE = { name: { ru: 'а', en: 'a' }, keys: ['1', '2'] };

it.each([
  ['takes a remote change to an untouched value', {}, { keys: ['2'] }, { keys: ['2'] }],
  ['keeps a local change', { keys: [] }, {}, { keys: [] }],
  [
    'prefers the local side of a conflict',
    { keys: ['2', '1'] },
    { keys: ['3'] },
    { keys: ['2', '1'] },
  ],
  [
    'merges the languages of one text',
    { name: { ru: 'б', en: 'a' } },
    { name: { ru: 'а', en: 'b' } },
    { name: { ru: 'б', en: 'b' } },
  ],
])('%s', (_title, local, remote, expected) => {
  expect(mergeValues(BASE, { ...BASE, ...local }, { ...BASE, ...remote })).toEqual({
    ...BASE,
    ...expected,
  });
});
