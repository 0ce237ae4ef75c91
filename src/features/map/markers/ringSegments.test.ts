import { getRingSegments } from './ringSegments';

it('divides the ring by the share of each type', () => {
  const types = ['theater', 'museum', 'theater', 'theater'] as const;

  expect(getRingSegments(types.map(type => ({ type })))).toEqual([
    { type: 'museum', start: 0, length: 0.25 },
    { type: 'theater', start: 0.25, length: 0.75 },
  ]);
});
