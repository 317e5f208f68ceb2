import { expect, test } from './support/fixtures';

const MAX_MOUNTED_ROW_COUNT = 40;
const getRows = (page) => page.getByLabel(/, (Expired|Missing|Expiring|Ready), /);

test.beforeEach(({ openApp }) => openApp({ scenario: 'large' }));

test('scrolling 5,000 credentials mounts at most 40 rows', async ({ page }) => {
  await getRows(page).first().hover();
  await page.mouse.wheel(0, 60_000);
  await expect(page.getByLabel(/, Ready, /).first()).toBeAttached();
  expect(await getRows(page).count()).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
});

test('searching 5,000 credentials mounts at most 40 rows', async ({ page }) => {
  await page.getByRole('button', { name: 'Search and filter' }).click();
  await page.getByRole('searchbox').pressSequentially('sahin fork');
  await expect(getRows(page).first()).toHaveAccessibleName(/^Forklift operator card, .*Şahin/);
  expect(await getRows(page).count()).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
});
