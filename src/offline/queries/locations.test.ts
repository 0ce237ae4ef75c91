import { locateList } from './locations';

it.each([
  ['listVenues', undefined, 'list-catalog.json'],
  ['listEvents', { lat: 42.877, lon: 74.604, startsInRange: true }, 'list-events-true.json'],
  ['listEvents', { category: undefined }, 'list-events-all.json'],
  ['listEvents', { venueId: 'v1', limit: 10 }, 'events-v1.json'],
  ['listArticles', { section: 'unesco' }, 'list-articles-unesco.json'],
  ['listFavorites', undefined, 'list-user-u1-listFavorites.json'],
] as const)('stores %s with %j as %s', (_id, query, expected) => {
  expect(locateList({ _id, query }, 'u1')?.name).toBe(expected);
});

it.each([
  ['listEvents', { isFree: true }],
  ['listEvents', { startDate: '2027-01-16' }],
  ['listMyReviews', { venueId: 'v1' }],
  ['searchVenues', { q: 'tash' }],
  ['listEditorVenues', undefined],
  ['listModerationReviews', undefined],
] as const)('does not store %s with %j', (_id, query) => {
  expect(locateList({ _id, query }, 'u1')).toBeNull();
});

it('does not store favorites for a guest', () => {
  expect(locateList({ _id: 'listFavorites' }, null)).toBeNull();
});
