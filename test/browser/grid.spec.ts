import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { openTab } from './support/pageActions';

async function openGrid(page: Page) {
  await openTab(page, 'Holders');
  await page.getByRole('radio', { name: 'Grid' }).click();
}

test('renders only the rows near the viewport at 5,000 credentials', async ({ page, openApp }) => {
  await openApp({ scenario: 'large' });
  await openGrid(page);
  await expect(page.getByText(/of 625 are ready/)).toBeVisible();
  const cells = page.locator('[aria-label*=", Trade license: "]');
  await cells.first().hover();

  await page.mouse.wheel(0, 100_000);

  await expect(page.locator('[aria-label^="Søren Walsh"]').first()).toBeInViewport();
  expect(await cells.count()).toBeLessThan(40);
});

test('keeps the names and the header in place while it scrolls', async ({ page, openApp }) => {
  await openApp({ scenario: 'team' });
  await openGrid(page);
  await page.getByLabel(/^Dana Ruiz, Trade license/).hover();

  await page.mouse.wheel(0, 2000);
  await page.mouse.wheel(2000, 0);

  await expect(page.getByLabel(/^Wes Tanaka, Background check/)).toBeInViewport();
  await expect(page.getByLabel(/^Wes Tanaka, Subcontractor, Older version/)).toBeInViewport({
    ratio: 0.9,
  });
  await expect(page.getByText('Background check', { exact: true }).last()).toBeInViewport();
});
