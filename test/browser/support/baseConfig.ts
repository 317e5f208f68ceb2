import type { PlaywrightTestConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const executablePath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => CHROMIUM_NAMES.map((name) => path.join(directory, name)))
    .find((candidate) => existsSync(candidate));
  if (executablePath === undefined) {
    throw new Error(`PATH contains none of: ${CHROMIUM_NAMES.join(', ')}.`);
  }
  return executablePath;
}

// Workers evaluate this module again, and inherit the value from the runner.
process.env.BROWSER_TEST_RUN_ID ??= String(process.pid);

export const PHONE_VIEWPORT = { width: 390, height: 844 };

export const baseConfig: PlaywrightTestConfig = {
  testMatch: '*.spec.ts',
  globalSetup: path.join(__dirname, 'startPreviewServer.ts'),
  outputDir: path.resolve(__dirname, '../../../test-results', process.env.BROWSER_TEST_RUN_ID),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: process.env.PREVIEW_URL,
    viewport: PHONE_VIEWPORT,
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
  },
};
