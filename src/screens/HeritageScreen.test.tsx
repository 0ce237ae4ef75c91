import { screen, userEvent } from '@testing-library/react-native';
import type { Article } from '@/api/generated/types.gen';
import { createPage, matchPath, mockApi, setOffline } from '../../test/api';
import { createArticle } from '../../test/factories/articles';
import { createText, createVenueSummary } from '../../test/factories/venues';
import { renderApp } from '../../test/render';
import { installLargeText } from '../../test/textSize';

async function renderSection(tabName: string, articles: Article[]) {
  mockApi
    .onGet(matchPath('/articles'))
    .reply(({ url }) => [
      200,
      createPage(articles.filter(({ section }) => url?.includes(`section=${section}`))),
    ]);
  const result = await renderApp('Tabs', { screen: 'Heritage' });
  await userEvent.press(screen.getByRole('tab', { name: tabName }));
  return result;
}

it('shows the year in which each site was inscribed', async () => {
  await renderSection('UNESCO', [
    createArticle('Sulaiman-Too', { year: 2009 }),
    createArticle('Silk Roads', { year: 2014 }),
  ]);

  expect(await screen.findByText('Inscribed 2009')).toBeOnTheScreen();
  expect(screen.getByText('Inscribed 2014')).toBeOnTheScreen();
});

it('shows a negative year of the chronology as BCE', async () => {
  await renderSection('Chronology', [
    createArticle('First mention', { section: 'chronology', year: -201 }),
  ]);

  expect(await screen.findByText('201')).toBeOnTheScreen();
  expect(screen.getByText('BCE')).toBeOnTheScreen();
});

it("shows a tradition's topic", async () => {
  await renderSection('Traditions', [
    createArticle('Shyrdak', { section: 'traditions', topic: createText('Craft') }),
  ]);

  expect(await screen.findByText('Craft')).toBeOnTheScreen();
});

it('marks a topic that falls back to Russian', async () => {
  await renderSection('Traditions', [
    createArticle('Shyrdak', { section: 'traditions', topic: { ru: 'Ремесло', ky: '', en: '' } }),
  ]);

  expect(await screen.findByText('Ремесло')).toBeOnTheScreen();
  expect(screen.getByText('not translated')).toBeOnTheScreen();
});

it("counts a region's venues", async () => {
  const regions = ['naryn', 'naryn', 'talas'] as const;
  mockApi
    .onGet(matchPath('/venues'))
    .reply(200, createPage(regions.map(region => createVenueSummary({ region }))));

  await renderSection('Regions', [createArticle('Naryn', { section: 'regions', region: 'naryn' })]);

  expect(await screen.findByText('2 places')).toBeOnTheScreen();
});

it('marks a title that falls back to Russian', async () => {
  await renderSection('UNESCO', [createArticle('', { title: { ru: 'Суяб', ky: '', en: '' } })]);

  expect(await screen.findByText('Суяб')).toBeOnTheScreen();
  expect(screen.getByText('not translated')).toBeOnTheScreen();
});

it('says that a section is empty', async () => {
  await renderSection('Traditions', []);

  expect(await screen.findByText('No articles here yet')).toBeOnTheScreen();
});

it('shows an opened section after an offline restart', async () => {
  const { adapters } = await renderSection('UNESCO', [createArticle('Sulaiman-Too')]);
  await screen.findByText('Sulaiman-Too');
  screen.unmount();
  setOffline(true);

  await renderApp('Tabs', { screen: 'Heritage' }, { adapters });

  expect(await screen.findByText('Sulaiman-Too')).toBeOnTheScreen();
});

describe('in large text', () => {
  installLargeText();

  it("shows a chronology entry's year above its title", async () => {
    await renderSection('Chronology', [
      createArticle('First mention', { section: 'chronology', year: -201 }),
    ]);

    expect(await screen.findByText('201 BCE')).toBeOnTheScreen();
  });
});
