import { expect, test } from './support/fixtures';

test('team grid', async ({ page, openApp, capture }) => {
  await openApp({ scenario: 'team' });
  await page.getByRole('tab', { name: 'Holders' }).click();
  await page.getByRole('radio', { name: 'Grid' }).click();
  const cell = page.getByRole('button', { name: /^Dana Ruiz, Background check/ });
  await expect(cell).toBeAttached();
  await capture('grid');
  await page.getByRole('button', { name: 'Only with problems' }).click();
  await cell.scrollIntoViewIfNeeded();
  await capture('grid-problems-scrolled');
  await page.getByRole('button', { name: 'As of today' }).click();
  await capture('grid-as-of');
  await page.getByRole('button', { name: /^In 60 days/ }).click();
  await capture('grid-forecast');
});

test('grid with long names and without a template', async ({ page, openApp, capture }) => {
  await openApp({ scenario: 'long-names' });
  await page.getByRole('tab', { name: 'Holders' }).click();
  await page.getByRole('radio', { name: 'Grid' }).click();
  await capture('grid-by-title');
  await page.getByRole('button', { name: /^Template,/ }).click();
  await capture('grid-template-picker');
  await page.getByRole('button', { name: /^Regional/ }).click();
  await capture('grid-long-names');
});

test('grid without holders', async ({ page, openApp, capture }) => {
  await openApp({ billing: 'pro' });
  await page.getByRole('tab', { name: 'Holders' }).click();
  await page.getByRole('radio', { name: 'Grid' }).click();
  await capture('grid-empty');
});

test('grid in a low window', async ({ page, openApp, capture }) => {
  await page.setViewportSize({ width: 667, height: 375 });
  await openApp({ scenario: 'team' });
  await page.getByRole('tab', { name: 'Holders' }).click();
  await page.getByRole('radio', { name: 'Grid' }).click();
  await page.getByRole('button', { name: /^Elif Şahin, Trade license/ }).scrollIntoViewIfNeeded();
  await capture('grid-low-window');
});
