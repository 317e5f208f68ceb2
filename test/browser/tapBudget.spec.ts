import { expect, test } from './support/fixtures';

// The budget is 8 taps, not counting typing, the date picker and the system's permission prompt.
test('the first credential has a reminder 6 taps after a fresh install', async ({
  page,
  openApp,
  submitPicker,
}) => {
  const tapButton = (name) => page.getByRole('button', { name }).click();
  await openApp({ permission: 'undetermined' });

  await tapButton('Add your first holder');
  await expect(page.getByLabel('Name', { exact: true })).toBeFocused();
  await page.keyboard.type('Maya Lindqvist');
  await tapButton('Save holder');
  await tapButton('Add a credential');
  await expect(page.getByLabel('Title', { exact: true })).toBeFocused();
  await page.keyboard.type('Registered nurse license');
  await tapButton(/^Expiry date/);
  await submitPicker('2027-06-30');
  await tapButton('Save credential');
  await tapButton('Continue');

  await expect
    .poll(() => page.evaluate(() => window.lanyardServices.notifier.pending.size))
    .toBe(1);
});

test('a renewal takes 3 taps from the dashboard', async ({ page, openApp }) => {
  await openApp({ scenario: 'single-holder' });

  for (const name of [/^Registered nurse license/, 'Record renewal', 'Save renewal']) {
    await expect(page.getByRole('button', { name })).toBeInViewport();
    await page.getByRole('button', { name }).click();
  }

  await expect(page.getByText('Expires Jan 30, 2029')).toBeVisible();
});
