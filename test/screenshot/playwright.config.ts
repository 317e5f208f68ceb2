import { defineConfig } from '@playwright/test';
import { baseConfig, PHONE_VIEWPORT } from '../browser/support/baseConfig';

export default defineConfig(baseConfig, {
  use: { deviceScaleFactor: 2 },
  projects: [
    { name: 'phone-light', use: { viewport: PHONE_VIEWPORT } },
    { name: 'phone-dark', use: { viewport: PHONE_VIEWPORT, colorScheme: 'dark' } },
    { name: 'phone-narrow', use: { viewport: { width: 320, height: 640 } } },
    { name: 'tablet-landscape', use: { viewport: { width: 1194, height: 834 } } },
    {
      name: 'tablet-portrait-dark',
      use: { viewport: { width: 834, height: 1194 }, colorScheme: 'dark' },
    },
  ],
});
