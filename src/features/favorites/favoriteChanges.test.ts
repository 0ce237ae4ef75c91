import { createVenueSummary } from '../../../test/factories/venues';
import { applyFavoriteChange } from './favoriteChanges';

it.each([
  ['puts an added venue first', 'c', true, ['c', 'a', 'b']],
  ['keeps the position of a venue that is added again', 'b', true, ['a', 'b']],
  ['drops a removed venue', 'a', false, ['b']],
  ['ignores the removal of an unknown venue', 'c', false, ['a', 'b']],
])('%s', (_, venueId, isFavorite, expectedIds) => {
  const items = ['a', 'b'].map(id => ({ venue: createVenueSummary({ id }), isAvailable: true }));

  const result = applyFavoriteChange(items, {
    venue: createVenueSummary({ id: venueId }),
    isFavorite,
  });

  expect(result.map(item => item.venue.id)).toEqual(expectedIds);
});
