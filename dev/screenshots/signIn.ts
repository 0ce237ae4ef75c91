import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { getButton, getField } from '../../e2e/support/locators';
import type { Network } from '../../e2e/support/Network';
import { scenario } from './support/scenario';

const EMAIL = 'aigerim@example.kg';

async function enterCode(page: Page, network: Network, t: TFunction, code: string): Promise<void> {
  await network.stubResponses('/auth/code/request', { resendAfterSeconds: 60 });
  await getField(page, t('auth.email')).fill(EMAIL);
  await getButton(page, t('auth.code.request')).tap();
  await getField(page, t('auth.code.label')).fill(code);
}

scenario.beforeEach(({ app }) => app.open('/sign-in'));

scenario('sign-in', async ({ page, t }) => {
  await getField(page, t('auth.email')).waitFor();
});

scenario('sign-in-error', async ({ page, network, t }) => {
  await network.failRequests('/auth/login', { status: 401, code: 'invalid_credentials' });
  await getField(page, t('auth.email')).fill(EMAIL);
  await getField(page, t('auth.password.label')).fill('password');
  await getButton(page, t('auth.signIn')).tap();
  await page.getByRole('alert').waitFor();
});

scenario('sign-up', async ({ page, t }) => {
  await page.getByRole('radio', { name: t('auth.modes.signUp') }).tap();
});

scenario('sign-up-errors', async ({ page, t }) => {
  await page.getByRole('radio', { name: t('auth.modes.signUp') }).tap();
  await getButton(page, t('auth.signUp')).tap();
  await page.getByText(t('auth.terms.required')).waitFor();
});

scenario('code', ({ page, network, t }) => enterCode(page, network, t, '4827'));

scenario('code-error', async ({ page, network, t }) => {
  await network.failRequests('/auth/code/verify', { status: 401, code: 'invalid_code' });
  await enterCode(page, network, t, '482701');
  await page.getByRole('alert').waitFor();
});

scenario('code-retry', async ({ page, network, t }) => {
  await network.failRequests('/auth/code/verify', { status: 503, code: 'service_unavailable' });
  await enterCode(page, network, t, '482701');
  await getButton(page, t('common.retry')).waitFor();
});

scenario('code-sign-up', async ({ page, network, t }) => {
  await network.stubResponses('/auth/code/verify', { signupToken: 'token' });
  await enterCode(page, network, t, '482701');
  await page.getByRole('checkbox').waitFor();
});

scenario('code-new-password', async ({ page, network, t, visitor: { token, user } }) => {
  await network.stubResponses('/auth/code/verify', { token, user, mustSetPassword: true });
  await enterCode(page, network, t, '482701');
  await getField(page, t('auth.password.new')).waitFor();
});
