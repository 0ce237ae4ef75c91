import { ArticleSection } from '@/api/generated/types.gen';
import { scenario } from './support/scenario';
import { scrollToElement } from './support/scrolling';
import { findSeededId } from './support/seed';

const ARTICLE_QUERIES = {
  article: 'Сулайман-Тоо',
  'article-without-image': 'Первое упоминание',
  'article-region': 'Нарын',
};

for (const section of Object.values(ArticleSection)) {
  scenario(section, async ({ page, app, t }) => {
    await app.open('/heritage');
    await page.getByRole('tab', { name: t(`articleSections.${section}`) }).tap();
    await page.getByRole('progressbar').waitFor({ state: 'hidden' });
  });
}

for (const section of [ArticleSection.CHRONOLOGY, ArticleSection.REGIONS]) {
  scenario(`${section}-scrolled`, async ({ page, app, t }) => {
    await app.open('/heritage');
    await page.getByRole('tab', { name: t(`articleSections.${section}`) }).tap();
    await page.getByRole('progressbar').waitFor({ state: 'hidden' });
    await page.getByRole('button').first().hover();
    await page.mouse.wheel(0, 700);
  });
}

scenario('loading', async ({ page, app, network }) => {
  await network.holdRequests('/articles');
  await app.open('/heritage');
  await page.getByRole('progressbar').waitFor();
});

scenario('empty', async ({ page, app, network, t }) => {
  await network.stubResponses('/articles', { items: [], nextCursor: null });
  await app.open('/heritage');
  await page.getByText(t('heritage.emptyTitle')).waitFor();
});

scenario('offline', async ({ page, app, network, t }) => {
  await network.disconnect();
  await app.open('/heritage');
  await page.getByText(t('loadError.offlineTitle')).waitFor();
});

for (const [title, query] of Object.entries(ARTICLE_QUERIES)) {
  scenario(title, async ({ page, app, t }) => {
    await app.open(`/articles/${await findSeededId('articles', query)}`);
    await page.getByRole('button', { name: t('common.share') }).waitFor();
  });
}

scenario('article-scrolled', async ({ page, app, t }) => {
  await app.open(`/articles/${await findSeededId('articles', ARTICLE_QUERIES.article)}`);
  await scrollToElement(
    page.getByRole('button', { name: t('photo.position', { position: 2, total: 2 }) }),
  );
});

scenario('article-region-venues', async ({ page, app, t }) => {
  await app.open(`/articles/${await findSeededId('articles', ARTICLE_QUERIES['article-region'])}`);
  await scrollToElement(page.getByRole('heading', { name: t('heritage.regionVenues') }));
});

scenario('article-linked-venue', async ({ page, app, t }) => {
  await app.open(`/articles/${await findSeededId('articles', ARTICLE_QUERIES.article)}`);
  await scrollToElement(page.getByRole('button', { name: t('venueTypes.monument') }));
});

scenario('article-error', async ({ page, app, network, t }) => {
  await network.failRequests(/^\/articles\/.+/);
  await app.open(`/articles/${await findSeededId('articles')}`);
  await page.getByRole('button', { name: t('common.retry') }).waitFor();
});
