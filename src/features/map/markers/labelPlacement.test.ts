import { doesLabelFit, groupByLatitude } from './labelPlacement';

// At zoom 15 on the equator, 0.001° is 23 dp.
const point = { id: 'point', lat: 0, lon: 0 };
const LONG_LABEL = 'Museum of Fine Arts and Crafts';

it.each([
  ['directly below', { lat: -0.002, lon: 0 }, LONG_LABEL, false],
  ['beside it, when long labels meet', { lat: -0.0005, lon: 0.004 }, LONG_LABEL, false],
  ['beside it, when short labels fit', { lat: -0.0005, lon: 0.004 }, 'Circus', true],
  ['at the lower edge of the label', { lat: -0.0029, lon: 0 }, LONG_LABEL, false],
  ['at the same latitude', { lat: 0, lon: 0.002 }, LONG_LABEL, false],
  ['above', { lat: 0.002, lon: 0 }, LONG_LABEL, true],
  ['far below', { lat: -0.004, lon: 0 }, LONG_LABEL, true],
  ['far to the side', { lat: -0.001, lon: -0.006 }, LONG_LABEL, true],
])('decides for a neighbor %s', (_, position, label, expected) => {
  const bands = groupByLatitude([point, { id: 'neighbor', ...position }]);

  expect(doesLabelFit(point, { bands, zoom: 15, getLabel: () => label })).toBe(expected);
});

it('shows no label below zoom 15', () => {
  const bands = groupByLatitude([point]);

  expect(doesLabelFit(point, { bands, zoom: 14.9, getLabel: () => 'Circus' })).toBe(false);
});
