import { defineConfig } from '@playwright/test';
import { baseConfig } from './e2e/support/baseConfig';

export default defineConfig(baseConfig, {
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  use: { screenshot: 'only-on-failure' },
});
