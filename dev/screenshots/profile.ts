import { CONFIRMATION_WORDS } from '@/features/auth/account/confirmationWord';
import { getButton, getField } from '../../e2e/support/locators';
import { scenario } from './support/scenario';

scenario('profile-guest', async ({ page, app, t }) => {
  await app.open('/profile');
  await getField(page, t('auth.email')).waitFor();
});

scenario('profile-guest-sign-up', async ({ page, app, t }) => {
  await app.open('/profile');
  await page.getByRole('radio', { name: t('auth.modes.signUp') }).tap();
});

scenario('profile', async ({ page, app, t, visitor }) => {
  await app.open('/profile', { session: visitor });
  await page.getByText(t('profile.counts.photoCount'), { exact: true }).waitFor();
});

scenario('profile-editor', async ({ page, app, t, editor }) => {
  await app.open('/profile', { session: editor });
  await page.getByText(t('profile.editor.subtitle')).waitFor();
});

scenario('profile-loading', async ({ page, app, network, visitor }) => {
  await network.holdRequests(/^\/me\/.+/);
  await app.open('/profile', { session: visitor });
  await page.getByText(visitor.email).waitFor();
});

scenario('profile-empty', async ({ page, app, network, t, visitor }) => {
  await network.stubResponses('/me/statistics', {
    favoriteCount: 0,
    reviewCount: 0,
    photoCount: 0,
  });
  await network.stubResponses('/me/reviews', { items: [], nextCursor: null });
  await app.open('/profile', { session: visitor });
  await getButton(page, t('reviews.own.findVenue')).waitFor();
});

scenario('profile-error', async ({ page, app, network, t, visitor }) => {
  await network.failRequests(/^\/me\/.+/);
  await app.open('/profile', { session: visitor });
  await getButton(page, t('common.retry')).waitFor();
});

scenario('profile-offline', async ({ page, app, network, t, visitor }) => {
  await network.disconnect();
  await app.open('/profile', { session: visitor });
  await page.getByText(t('connection.offline')).waitFor();
});

scenario('profile-suspended-long-text', async ({ page, app, network, t, visitor }) => {
  await network.stubResponses('/me', {
    ...visitor.user,
    displayName: 'Абдымомунова Айчүрөк Жумагазыевна-Шамшиева',
    email: 'abdymomunova.aichurok.zhumagazyevna@example.kg',
    isSuspended: true,
  });
  await app.open('/profile', { session: visitor });
  await page.getByText(t('profile.suspendedHint')).waitFor();
});

scenario('settings-guest', async ({ page, app }) => {
  await app.open('/settings');
  await page.getByRole('radiogroup').waitFor();
});

scenario('settings-account', async ({ page, app, t, visitor }) => {
  await app.open('/settings', { session: visitor });
  await getButton(page, t('profile.about.title')).scrollIntoViewIfNeeded();
});

scenario('display-name', async ({ page, app, t, visitor }) => {
  await app.open('/settings', { session: visitor });
  await page.getByRole('button', { name: visitor.user.displayName }).tap();
  await getButton(page, t('common.save')).waitFor();
});

scenario('password', async ({ page, app, t, visitor }) => {
  await app.open('/settings', { session: visitor });
  await getButton(page, t('auth.password.change')).tap();
  await getButton(page, t('auth.password.save')).waitFor();
});

scenario('password-unset', async ({ page, app, network, t, visitor }) => {
  await network.stubResponses('/me', { ...visitor.user, hasPassword: false });
  await app.open('/settings', { session: visitor });
  await getButton(page, t('auth.password.set')).tap();
  await getButton(page, t('auth.code.request')).waitFor();
});

scenario('sign-out', async ({ page, app, t, visitor }) => {
  await app.open('/settings', { session: visitor });
  await getButton(page, t('auth.signOut.action')).tap();
  await page.getByRole('dialog').waitFor();
});

scenario('delete-account', async ({ page, app, t, language, visitor }) => {
  await app.open('/settings', { session: visitor });
  await getButton(page, t('auth.deletion.action')).tap();
  await page.getByRole('textbox').fill(CONFIRMATION_WORDS[language]);
});

scenario('about', async ({ page, app, t }) => {
  await app.open('/about');
  await page.getByText(t('profile.about.description')).waitFor();
});

scenario('about-credits', async ({ page, app }) => {
  await app.open('/about');
  await page.getByRole('link', { name: /Lucide/ }).scrollIntoViewIfNeeded();
});
