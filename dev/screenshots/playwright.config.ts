import { defineConfig } from '@playwright/test';
import { baseConfig } from '../../e2e/support/baseConfig';
import type { ScenarioOptions } from './support/scenario';

const LANGUAGES = ['ru', 'ky', 'en'] as const;

const PHONES = [
  { viewport: { width: 390, height: 844 }, safeAreaInsets: { top: 47, bottom: 34 } },
  { viewport: { width: 360, height: 640 }, safeAreaInsets: { top: 24, bottom: 0 } },
];

export default defineConfig<ScenarioOptions>(baseConfig, {
  testMatch: '*.ts',
  testIgnore: ['playwright.config.ts', 'support/**'],
  globalSetup: './support/globalSetup.ts',
  use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
  projects: LANGUAGES.flatMap(language =>
    PHONES.map(phone => ({
      name: `${language}-${phone.viewport.width}`,
      use: { ...phone, language, locale: language, timezoneId: 'Asia/Bishkek' },
    })),
  ),
});
