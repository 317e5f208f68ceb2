import { expect, test } from './support/fixtures';
import { clickButton } from './support/pageActions';

test('a new user tracks and renews a credential, and finds it after a restart', async ({
  page,
  openApp,
  pickDate,
}) => {
  await openApp({});

  await clickButton(page, 'Add your first holder');
  await page.getByLabel('Name', { exact: true }).fill('Dana Ruiz');
  await clickButton(page, 'Save holder');
  await clickButton(page, 'Add a credential');
  await page.getByLabel('Title', { exact: true }).fill('Master electrician');
  await pickDate('Expiry date', '2027-01-30');
  await clickButton(page, 'Save credential');
  await expect(page.getByRole('button', { name: 'Jan 24 – Jan 30, 1 expiry' })).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => window.lanyardServices.notifier.pending.size))
    .toBe(1);

  await clickButton(page, /^Master electrician.*Expiring/);
  await clickButton(page, 'Record renewal');
  await clickButton(page, 'Save renewal');
  await expect(page.getByText('Renewal recorded')).toBeVisible();

  await page.reload();
  await clickButton(page, /^Master electrician.*Ready/);
  await expect(page.getByText('Jan 30, 2027 – Jan 30, 2028')).toBeVisible();
  await expect(page.getByText('Until Jan 30, 2027')).toBeVisible();
});
