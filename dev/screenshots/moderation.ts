import { scenario } from './support/scenario';

const EMPTY_PAGE = { items: [], nextCursor: null };

for (const queue of ['reported', 'few_reports', 'hidden'] as const) {
  scenario(queue.replace('_', '-'), async ({ page, app, t, editor }) => {
    await app.open('/editor/moderation', { session: editor });
    await page
      .getByRole('tab', { name: t(`moderation.queues.${queue}`) })
      .first()
      .tap();
    await page.getByRole('article').first().waitFor();
  });
}

scenario('empty', async ({ page, app, network, t, editor }) => {
  await network.stubResponses('/editor/reviews', EMPTY_PAGE);
  await network.stubResponses('/editor/reviews/counts', { reported: 0, fewReports: 0, hidden: 0 });
  await app.open('/editor/moderation', { session: editor });
  await page.getByText(t('moderation.empty.reported')).waitFor();
});

scenario('loading', async ({ page, app, network, editor }) => {
  await network.holdRequests(/^\/editor/);
  await app.open('/editor/moderation', { session: editor });
  await page.getByRole('progressbar').waitFor();
});

scenario('offline', async ({ page, app, network, t, editor }) => {
  await network.disconnect();
  await app.open('/editor/moderation', { session: editor });
  await page.getByRole('heading', { name: t('loadError.offlineTitle') }).waitFor();
});

scenario('suspension', async ({ page, app, t, editor }) => {
  await app.open('/editor/moderation', { session: editor });
  await page
    .getByRole('button', { name: t('common.moreActions') })
    .first()
    .tap();
  await page.getByRole('button', { name: t('moderation.suspension.action') }).tap();
  await page.getByText(t('moderation.suspension.title')).waitFor();
});

scenario('suspended-authors', async ({ page, app, network, t, editor, visitor }) => {
  const items = [{ id: visitor.user.id, displayName: 'Такси 24' }];
  await network.stubResponses('/editor/users/suspended', { ...EMPTY_PAGE, items });
  await app.open('/editor/suspended-authors', { session: editor });
  await page.getByText(t('moderation.suspension.liftShort')).waitFor();
});

scenario('suspended-authors-empty', async ({ page, app, network, t, editor }) => {
  await network.stubResponses('/editor/users/suspended', EMPTY_PAGE);
  await app.open('/editor/suspended-authors', { session: editor });
  await page.getByText(t('moderation.suspension.emptyTitle')).waitFor();
});
