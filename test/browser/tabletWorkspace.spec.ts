import { expect, test } from './support/fixtures';

const LANDSCAPE = { width: 1194, height: 834 };
const PORTRAIT = { width: 834, height: 1194 };
const SPLIT_SCREEN = { width: 500, height: 834 };

const getColumn = (page, name) => page.getByRole('region', { name, exact: true });
const getDetailTitle = (page) => getColumn(page, 'Credential').getByRole('heading').first();

test.use({ viewport: LANDSCAPE });
test.beforeEach(({ openApp }) => openApp({ scenario: 'team' }));

for (const viewport of [LANDSCAPE, PORTRAIT]) {
  test(`all three columns are visible at ${viewport.width}×${viewport.height}`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport);
    for (const name of ['Risk queue', 'Credential', 'Evidence and reminders']) {
      await expect(getColumn(page, name)).toBeInViewport({ ratio: 0.99 });
    }
  });
}

test('the riskiest credential is selected at first', async ({ page }) => {
  await expect(getDetailTitle(page)).toHaveText('Forklift operator card');
});

test('the selection stays when a renewal moves it down the queue', async ({ page }) => {
  await page.getByRole('button', { name: 'Record renewal' }).click();
  await page.getByRole('button', { name: 'Save renewal' }).click();
  await expect(page.getByText('5 need attention')).toBeVisible();
  await expect(getDetailTitle(page)).toHaveText('Forklift operator card');
});

test('rotation and split screen keep the selection and an open form', async ({ page }) => {
  await page.getByRole('button', { name: /^Master electrician/ }).click();
  await page.getByRole('button', { name: 'Edit credential' }).click();
  await page.getByLabel('Title', { exact: true }).fill('Draft title');
  for (const viewport of [PORTRAIT, SPLIT_SCREEN, LANDSCAPE]) await page.setViewportSize(viewport);
  await page.getByRole('button', { name: 'Save credential' }).click();
  await expect(getDetailTitle(page)).toHaveText('Draft title');
});
