import { expect, test } from './support/fixtures';
import { openTab } from './support/pageActions';

test('the bundled promotion unlocks the planner', async ({ page, openApp }) => {
  await openApp({ scenario: 'single-holder' });
  await page.getByRole('button', { name: /^Registered nurse license/ }).click();
  await page.getByRole('button', { name: 'Planner' }).click();

  await page.getByRole('button', { name: /^Watch an ad/ }).click();
  await expect(page.getByRole('dialog', { name: 'Ad for Lanyard Pro' })).toBeVisible();
  await page.getByRole('button', { name: 'Mark done' }).click();

  await expect(page.getByText('1 of 3 steps done')).toBeVisible();
});

test('a draft over the free limit saves after a purchase', async ({ page, openApp }) => {
  await openApp({ scenario: 'team', billing: 'expired' });
  await openTab(page, 'Holders');
  await page.getByRole('button', { name: /Electrician.*1 expired/ }).click();
  await page.getByRole('button', { name: 'Add a credential' }).click();
  await page.getByLabel('Title', { exact: true }).fill('Scaffold permit');
  await page.getByRole('button', { name: 'Save credential' }).click();

  await page.getByRole('button', { name: 'Subscribe' }).click();
  await expect(page.getByLabel('Title', { exact: true })).toHaveValue('Scaffold permit');
  await page.getByRole('button', { name: 'Save credential' }).click();

  await expect(page.getByText('Credential saved')).toBeVisible();
});
