import { expect, test } from './support/fixtures';
import { openTab } from './support/pageActions';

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

test('a new day that begins behind the app lock mounts at most 40 rows', async ({ page }) => {
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: /^App lock/ }).click();
  await page.getByText('App lock is on').waitFor();
  await openTab(page, 'Dashboard');
  await page.evaluate(() => window.lanyardServices.appLifecycle.emit('background'));
  await page.getByText('Lanyard is locked').waitFor();
  await page.evaluate(() => {
    const { appLifecycle, authenticator, clock } = window.lanyardServices;
    authenticator.result = 'cancelled';
    clock.advanceDays(1);
    appLifecycle.emit('active');
  });
  await page.getByRole('button', { name: 'Unlock' }).click({ trial: true });
  expect(await getRows(page).count()).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);

  await page.evaluate(() => (window.lanyardServices.authenticator.result = 'authenticated'));
  await page.getByRole('button', { name: 'Unlock' }).click();
  await expect(page.getByText('Monday, January 11')).toBeVisible();
  expect(await getRows(page).count()).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
});
