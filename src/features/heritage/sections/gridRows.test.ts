import { Region } from '@/api/generated/types.gen';
import { createArticle } from '../../../../test/factories/articles';
import { createLeadGrid, createRegionGrid } from './gridRows';

const regionArticles = Object.values(Region).map(region => createArticle(region, { region }));

it.each([
  [0, []],
  [1, [1]],
  [4, [1, 2, 1]],
])('lays out %i articles in rows of %j', (articleCount, expectedLengths) => {
  const rows = createLeadGrid(regionArticles.slice(0, articleCount), 2);
  expect(rows.map(row => row.articles.length)).toEqual(expectedLengths);
});

it('puts the two cities first, then one wide region and the rest in columns', () => {
  const rows = createRegionGrid(regionArticles.toReversed(), 3);
  expect(rows.map(row => [row.heading, row.articles.length])).toEqual([
    ['cities', 2],
    ['provinces', 1],
    [undefined, 3],
    [undefined, 3],
  ]);
});
