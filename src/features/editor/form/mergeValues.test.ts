import { mergeValues } from './mergeValues';

const BASE = { name: { ru: 'а', en: 'a' }, keys: ['1', '2'] };

it.each([
  ['takes a remote change to an untouched value', {}, { keys: ['2'] }, { keys: ['2'] }],
  ['keeps a local change', { keys: [] }, {}, { keys: [] }],
  [
    'prefers the local side of a conflict',
    { name: { ru: 'б', en: 'a' } },
    { name: { ru: 'в', en: 'a' } },
    { name: { ru: 'б', en: 'a' } },
  ],
  [
    'keeps the items that each side added',
    { keys: ['1', '2', '3'] },
    { keys: ['1', '2', '4'] },
    { keys: ['1', '2', '3', '4'] },
  ],
  ['drops the items that each side removed', { keys: ['1'] }, { keys: ['2'] }, { keys: [] }],
  [
    'appends a remote item to the local order',
    { keys: ['2', '1'] },
    { keys: ['3', '1', '2'] },
    { keys: ['2', '1', '3'] },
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

describe('items with an id', () => {
  const hall = { id: 'hall', title: 'Hall', yaw: 0 };
  const yard = { id: 'yard', title: 'Yard', yaw: 0 };

  it('merges the properties of one item', () => {
    expect(mergeValues([hall], [{ ...hall, title: 'Lobby' }], [{ ...hall, yaw: 90 }])).toEqual([
      { id: 'hall', title: 'Lobby', yaw: 90 },
    ]);
  });

  it('keeps a local edit in the remote order', () => {
    expect(mergeValues([hall, yard], [{ ...hall, yaw: 90 }, yard], [yard, hall])).toEqual([
      yard,
      { id: 'hall', title: 'Hall', yaw: 90 },
    ]);
  });

  it('keeps a locally edited item that the remote side removed', () => {
    expect(mergeValues([hall], [{ ...hall, yaw: 90 }], [])).toEqual([
      { id: 'hall', title: 'Hall', yaw: 90 },
    ]);
  });
});
