import { test as base, expect } from '@playwright/test';

const DEFAULT_CURRENT_DATE = '2027-01-10';

interface Fixtures {
  /** Opens the preview with these URL parameters. Without `scenario` it is a fresh install. */
  openApp(urlParameters?: Record<string, string>): Promise<void>;
  /** Opens the date field labelled `fieldLabel` and chooses `date` (`YYYY-MM-DD`). */
  pickDate(fieldLabel: string, date: string): Promise<void>;
  /** Enters `value` in the open date or time picker and confirms it. */
  submitPicker(value: string): Promise<void>;
  /** Console errors and uncaught errors. Any entry left at the end fails the test. */
  browserErrors: string[];
}

export const test = base.extend<Fixtures>({
  browserErrors: [
    async ({ page }, provide) => {
      const errors: string[] = [];
      page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
      page.on('console', (message) => {
        if (message.type() === 'error') errors.push(message.text());
      });
      await provide(errors);
      expect(errors, 'browser errors').toEqual([]);
    },
    { auto: true },
  ],

  openApp: async ({ page }, provide) => {
    await provide(async (urlParameters) => {
      const query = new URLSearchParams({ currentDate: DEFAULT_CURRENT_DATE, ...urlParameters });
      await page.goto(`/?${query}`);
      await page.getByRole('button').first().waitFor();
    });
  },

  submitPicker: async ({ page }, provide) => {
    await provide(async (value) => {
      const input = page.locator('input[type=date], input[type=time]');
      await input.fill(value);
      await page
        .getByRole('dialog')
        .filter({ has: input })
        .getByRole('button', { name: 'Done' })
        .click();
    });
  },

  pickDate: async ({ page, submitPicker }, provide) => {
    await provide(async (fieldLabel, date) => {
      await page.getByRole('button', { name: new RegExp(`^${fieldLabel},`) }).click();
      await submitPicker(date);
    });
  },
});

export { expect };
