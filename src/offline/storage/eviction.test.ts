import { selectEvictions } from './eviction';

const entries = [
  { name: 'newest', byteCount: 10, viewedAt: 3 },
  { name: 'oldest', byteCount: 20, viewedAt: 1 },
  { name: 'middle', byteCount: 30, viewedAt: 2 },
];

it.each([
  ['nothing at exactly the limits', { maxByteCount: 60, maxCount: 3 }, []],
  ['the least recently viewed over the count', { maxByteCount: 60, maxCount: 2 }, ['oldest']],
  ['as many as the byte limit needs', { maxByteCount: 39 }, ['oldest', 'middle']],
  [
    'the next entry in place of a pinned one',
    { maxByteCount: 59, isPinned: (name: string) => name === 'oldest' },
    ['middle'],
  ],
  ['nothing when everything is pinned', { maxByteCount: 0, isPinned: () => true }, []],
])('evicts %s', (_description, rules, expected) => {
  expect(selectEvictions(entries, rules)).toEqual(expected);
});
