import { expect, test } from './support/fixtures';
import { clickButton, openTab } from './support/pageActions';

test('applies a starting point to 625 holders and shows it in the grid', async ({
  page,
  openApp,
}) => {
  await openApp({ scenario: 'large' });
  await openTab(page, 'Templates');
  await clickButton(page, /^Electrician/);
  await clickButton(page, 'Save template');
  await clickButton(page, /^Electrician.*Version 1/);
  await clickButton(page, 'Apply to holders');
  await clickButton(page, 'Select all');
  await clickButton(page, 'Preview changes');
  await expect(page.getByText('1,250 added as Missing')).toBeVisible();
  await clickButton(page, 'Apply to 625 holders');
  await expect(page.getByText('Template applied to 625 holders')).toBeVisible();

  await clickButton(page, 'Back');
  await openTab(page, 'Holders');
  await page.getByRole('radio', { name: 'Grid' }).click();

  await expect(page.getByLabel(/Electrical license: Missing$/).first()).toBeVisible();
});
