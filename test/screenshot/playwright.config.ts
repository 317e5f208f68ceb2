import { defineConfig } from '@playwright/test';
import { baseConfig, PHONE_VIEWPORT } from '../browser/support/baseConfig';
import type { ScreenshotOptions } from './support/fixtures';

export default defineConfig<ScreenshotOptions>(baseConfig, {
  use: { deviceScaleFactor: 2 },
  projects: [
    { name: 'phone-light', use: { viewport: PHONE_VIEWPORT } },
    { name: 'phone-dark', use: { viewport: PHONE_VIEWPORT, colorScheme: 'dark' } },
    { name: 'phone-narrow', use: { viewport: { width: 320, height: 640 } } },
    { name: 'phone-large-text', use: { viewport: PHONE_VIEWPORT, fontScale: 2 } },
    { name: 'tablet-landscape', use: { viewport: { width: 1194, height: 834 } } },
    {
      name: 'tablet-portrait-dark',
      use: { viewport: { width: 834, height: 1194 }, colorScheme: 'dark' },
    },
  ],
});
