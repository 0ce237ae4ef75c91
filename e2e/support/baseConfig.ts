import { execFileSync } from 'node:child_process';
import type { PlaywrightTestConfig } from '@playwright/test';
import { BROWSER_API_URL, ports, previewUrl } from './stack/settings';

const hostResolverRules = [
  `MAP ${new URL(BROWSER_API_URL).hostname} 127.0.0.1:${ports.api}`,
  'MAP * ~NOTFOUND',
  'EXCLUDE 127.0.0.1',
];

function findChromium(): string {
  try {
    return execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  } catch {
    throw new Error('No `chromium` on PATH. Install Chromium, or set CHROMIUM_PATH to it.');
  }
}

/** What the tests, the screenshots and the benchmark have in common: one phone, one server. */
export const baseConfig = {
  workers: 1,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: previewUrl,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-US',
    // A zone far from Bishkek exposes any date that is computed in the device's own zone.
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 20_000,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      args: [
        `--host-resolver-rules=${hostResolverRules.join(', ')}`,
        '--disable-background-networking',
        '--no-proxy-server',
      ],
    },
  },
} satisfies PlaywrightTestConfig;
