import fs from 'node:fs';
import path from 'node:path';
import type { TestInfo } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';
import type { Language } from '@/api/generated/types.gen';
import { resources } from '@/i18n/resources';
import { expectAccessible } from '../../../e2e/support/accessibility';
import { browserTest } from '../../../e2e/support/browserFixtures';
import type { Account } from '../../../e2e/support/factories/accounts';
import { repositoryRoot } from '../../services/paths';
import { captureStableFrame, trackPendingRequests } from './capture';
import { prepareDemoAccount } from './seed';

export interface ScenarioOptions {
  language: Language;
  safeAreaInsets: { top: number; bottom: number };
}

interface ScenarioFixtures {
  t: TFunction;
  visitor: Account;
  editor: Account;
  finalScreenshot: void;
}

function saveScreenshot({ file, title, project }: TestInfo, image: Buffer): void {
  const directory = path.join(repositoryRoot, 'screenshots', path.parse(file).name);
  fs.mkdirSync(directory, { recursive: true });
  fs.writeFileSync(path.join(directory, `${title}.${project.name}.png`), image);
}

/**
 * Declares steps that lead to one screen. That screen is checked with axe and saved as
 * `screenshots/<file>/<title>.<language>-<width>.png`.
 */
export const scenario = browserTest.extend<ScenarioOptions & ScenarioFixtures>({
  language: ['en', { option: true }],
  safeAreaInsets: [{ top: 0, bottom: 0 }, { option: true }],
  t: async ({ language }, provide) =>
    provide(
      await createInstance().init({
        lng: language,
        resources,
        interpolation: { escapeValue: false },
      }),
    ),
  visitor: async ({ language }, provide) => provide(await prepareDemoAccount('visitor', language)),
  editor: async ({ language }, provide) => provide(await prepareDemoAccount('editor', language)),
  finalScreenshot: [
    async ({ page, network, safeAreaInsets }, provide, testInfo) => {
      const devTools = await page.context().newCDPSession(page);
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
      const pendingRequests = trackPendingRequests(page);
      await provide();
      const image = await captureStableFrame(page, () =>
        [...pendingRequests].some(request => !network.isHeld(request)),
      );
      saveScreenshot(testInfo, image);
      await expectAccessible(page);
    },
    { auto: true },
  ],
});
