import { expect, test } from './support/fixtures';

test('a new user tracks and renews a credential, and finds it after a restart', async ({
  page,
  openApp,
  pickDate,
}) => {
  const pressButton = (name) => page.getByRole('button', { name }).click();
  await openApp({});

  await pressButton('Add your first holder');
  await page.getByLabel('Name', { exact: true }).fill('Dana Ruiz');
  await pressButton('Save holder');
  await pressButton('Add a credential');
  await page.getByLabel('Title', { exact: true }).fill('Master electrician');
  await pickDate('Expiry date', '2027-01-30');
  await pressButton('Save credential');
  await expect(page.getByRole('button', { name: 'Jan 24 – Jan 30, 1 expiry' })).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => window.lanyardServices.notifier.pending.size))
    .toBe(1);

  await pressButton(/^Master electrician.*Expiring/);
  await pressButton('Record renewal');
  await pressButton('Save renewal');
  await expect(page.getByText('Renewal recorded')).toBeVisible();

  await page.reload();
  await pressButton(/^Master electrician.*Ready/);
  await expect(page.getByText('Jan 30, 2027 – Jan 30, 2028')).toBeVisible();
  await expect(page.getByText('Until Jan 30, 2027')).toBeVisible();
});
