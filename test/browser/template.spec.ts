import { expect, test } from './support/fixtures';

test('applies a starting point to 625 holders and shows it in the grid', async ({
  page,
  openApp,
}) => {
  const pressButton = (name: string | RegExp) => page.getByRole('button', { name }).last().click();
  await openApp({ scenario: 'large' });
  await page.getByRole('tab', { name: 'Templates' }).click();
  await pressButton(/^Electrician/);
  await pressButton('Save template');
  await pressButton(/^Electrician.*Version 1/);
  await pressButton('Apply to holders');
  await pressButton('Select all');
  await pressButton('Preview changes');
  await expect(page.getByText('1,250 added as Missing')).toBeVisible();
  await pressButton('Apply to 625 holders');
  await expect(page.getByText('Template applied to 625 holders')).toBeVisible();

  await pressButton('Back');
  await page.getByRole('tab', { name: 'Holders' }).click();
  await page.getByRole('radio', { name: 'Grid' }).click();

  await expect(page.getByLabel(/Electrical license: Missing$/).first()).toBeVisible();
});
