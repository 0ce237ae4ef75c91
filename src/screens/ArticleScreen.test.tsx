import { screen } from '@testing-library/react-native';
import type { Article } from '@/api/generated/types.gen';
import { useMapFiltersStore } from '@/stores/mapFilters';
import { createPage, matchPath, mockApi } from '../../test/api';
import { createArticle } from '../../test/factories/articles';
import { createText, createVenueSummary } from '../../test/factories/venues';
import { renderApp } from '../../test/render';
import { pressButton } from '../../test/userActions';

async function renderArticle(overrides: Partial<Article>) {
  const article = createArticle('Article title', overrides);
  mockApi.onGet(matchPath(`/articles/${article.id}`)).reply(200, article);
  await renderApp('Article', { articleId: article.id });
  await screen.findByRole('heading', { name: 'Article title' });
}

it('shows a subheading as a heading, without its marker', async () => {
  await renderArticle({ body: createText('The lead\n\n## Under the dome\n\nThirty rooms.') });

  expect(screen.getByRole('heading', { name: 'Under the dome' })).toBeOnTheScreen();
});

it('shows the year and region above the title', async () => {
  await renderArticle({ section: 'chronology', year: -201, region: 'naryn' });

  expect(screen.getByText('201 BCE · Naryn Region')).toBeOnTheScreen();
});

it('marks a body that falls back to Russian once', async () => {
  await renderArticle({ body: { ru: 'Лид\nПервый абзац\nВторой абзац', ky: '', en: ' ' } });

  expect(screen.getByText('Второй абзац')).toBeOnTheScreen();
  expect(screen.getAllByText('not translated')).toHaveLength(1);
});

it('marks a topic that falls back to Russian', async () => {
  await renderArticle({ section: 'traditions', topic: { ru: 'Ремесло', ky: '', en: '' } });

  expect(screen.getByText('not translated')).toBeOnTheScreen();
});

it('links to its venue', async () => {
  await renderArticle({ venue: createVenueSummary() });

  expect(screen.getByRole('button', { name: /History Museum/ })).toBeOnTheScreen();
});

it('offers no region actions outside the Regions section', async () => {
  await renderArticle({ section: 'unesco', region: 'naryn' });

  expect(screen.queryByText('Show on the map')).not.toBeOnTheScreen();
  expect(screen.queryByText('Save for offline')).not.toBeOnTheScreen();
});

describe("a region's article", () => {
  const listVenueNames = () => screen.getAllByText(/^Site \d$/).map(text => text.props.children);

  beforeEach(async () => {
    const venues = [1, 2, 3, 4, 5, 6, 7].map(number =>
      createVenueSummary({
        name: createText(`Site ${number}`),
        region: number === 7 ? 'talas' : 'naryn',
        reviewCount: number,
      }),
    );
    mockApi.onGet(matchPath('/venues')).reply(200, createPage(venues));
    await renderArticle({ section: 'regions', region: 'naryn' });
    await screen.findByRole('heading', { name: 'Places to visit' });
  });

  it("lists the region's five most reviewed venues", () => {
    expect(listVenueNames()).toEqual(['Site 6', 'Site 5', 'Site 4', 'Site 3', 'Site 2']);
  });

  it('lists the remaining venues on Show more', async () => {
    await pressButton('Show more');

    expect(listVenueNames()).toHaveLength(6);
  });

  it('opens the map on the region', async () => {
    await pressButton('Show on the map');

    expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
    expect(useMapFiltersStore.getState().region).toBe('naryn');
  });

  it('offers to save the region for offline use', () => {
    expect(screen.getByRole('button', { name: /Save for offline/ })).toBeOnTheScreen();
  });
});
