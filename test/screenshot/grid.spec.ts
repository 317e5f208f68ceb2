import { chooseFile } from '../browser/support/evidence';
import { expect, test } from './support/fixtures';
import { clickButton, openTab } from '../browser/support/pageActions';

test('team grid', async ({ page, openApp, capture }) => {
  await openApp({ scenario: 'team' });
  await openTab(page, 'Holders');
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
  await openTab(page, 'Holders');
  await page.getByRole('radio', { name: 'Grid' }).click();
  await capture('grid-by-title');
  await page.getByRole('button', { name: /^Template,/ }).click();
  await capture('grid-template-picker');
  await page.getByRole('button', { name: /^Regional/ }).click();
  await capture('grid-long-names');
});

test('grid without problems', async ({ page, openApp, capture }) => {
  await openApp({ billing: 'pro' });
  await page.getByRole('button', { name: 'Import a spreadsheet' }).click();
  await chooseFile(page, /^Choose a file/, {
    name: 'crew.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from('Employee,Certificate,Expires\nDana Ruiz,First aid,2029-01-30'),
  });
  await page.addLocatorHandler(page.getByRole('button', { name: 'Not now' }), (button) =>
    button.click(),
  );
  await clickButton(page, 'Import 1 credential');
  await clickButton(page, 'Done');
  await openTab(page, 'Holders');
  await page.getByRole('radio', { name: 'Grid' }).click();
  await clickButton(page, 'Only with problems');
  await expect(page.getByText('No problems')).toBeVisible();
  await capture('grid-no-problems');
});

test('grid without holders', async ({ page, openApp, capture }) => {
  await openApp({ billing: 'pro' });
  await openTab(page, 'Holders');
  await page.getByRole('radio', { name: 'Grid' }).click();
  await capture('grid-empty');
});

test('grid in a low window', async ({ page, openApp, capture }) => {
  await page.setViewportSize({ width: 667, height: 375 });
  await openApp({ scenario: 'team' });
  await openTab(page, 'Holders');
  await page.getByRole('radio', { name: 'Grid' }).click();
  await page.getByRole('button', { name: /^Elif Şahin, Trade license/ }).scrollIntoViewIfNeeded();
  await capture('grid-low-window');
});
