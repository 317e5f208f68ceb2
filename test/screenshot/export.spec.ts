import type { Page } from '@playwright/test';
import type { FakeServices } from '../../dev/createFakeServices';
import { test } from './support/fixtures';
import { openTab } from '../browser/support/pageActions';

type PreviewWindow = { lanyardServices: FakeServices };

async function openExport(page: Page) {
  await openTab(page, 'Holders');
  await page.getByRole('button', { name: 'Export', exact: true }).click();
}

test('options, result and history', async ({ page, openApp, capture, submitPicker }) => {
  await openApp({ scenario: 'team' });
  await openExport(page);
  await capture('export-pdf');

  await page.getByRole('button', { name: /^As of/ }).click();
  await submitPicker('2027-03-01');
  await page.getByRole('switch', { name: /^Mask numbers/ }).click();
  await capture('export-forecast');

  await page.getByRole('radio', { name: /^CSV register/ }).click();
  await page.getByRole('button', { name: 'Export with full numbers' }).click();
  await page.getByText('Your CSV register is ready').waitFor();
  await capture('export-result');

  await page.getByRole('button', { name: 'Make another export' }).click();
  await page.getByRole('radio', { name: /^Calendar file/ }).click();
  await page.getByText(/All holders/).scrollIntoViewIfNeeded();
  await capture('export-history');
});

test('holder selection with long names', async ({ page, openApp, capture }) => {
  await openApp({ scenario: 'long-names' });
  await openExport(page);
  await page.getByRole('button', { name: /^Holders/ }).click();
  await page.getByRole('button', { name: 'Deselect all' }).click();
  await page.getByRole('checkbox').first().click();
  await capture('export-holders');

  await page.getByRole('searchbox', { name: 'Search holders' }).last().fill('zzz');
  await capture('export-holders-no-matches');

  await page.getByRole('button', { name: 'Include 1 holder' }).click();
  await capture('export-long-name');
});

test('evidence package with missing files', async ({ page, openApp, capture }) => {
  await openApp({ scenario: 'team' });
  await openExport(page);
  await page.getByRole('radio', { name: /^Evidence package/ }).click();
  await capture('export-package');

  await page.evaluate(() =>
    (window as unknown as PreviewWindow).lanyardServices.fileStore.files.clear(),
  );
  await page.getByRole('button', { name: 'Export with full numbers' }).click();
  await page.getByText(/not on this device/).waitFor();
  await capture('export-missing-files');
});

test('progress and failure', async ({ page, openApp, capture }) => {
  await openApp({ scenario: 'team', storage: 'full' });
  await openExport(page);
  await page.evaluate(() => {
    const { pdfRenderer } = (window as unknown as PreviewWindow).lanyardServices;
    pdfRenderer.renderPdf = () => new Promise(() => undefined);
  });
  await page.getByRole('button', { name: 'Export PDF report' }).click();
  await page.getByText('Creating the PDF').waitFor();
  await capture('export-progress');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('radio', { name: /^CSV register/ }).click();
  await page.getByRole('button', { name: 'Export CSV register' }).click();
  await page.getByText(/out of storage/).waitFor();
  await capture('export-error');
});

test('locked on the free tier', async ({ page, openApp, capture }) => {
  await openApp({ scenario: 'single-holder' });
  await openExport(page);
  await capture('export-locked');
});

test('without holders', async ({ page, openApp, capture }) => {
  await openApp({ billing: 'pro' });
  await openExport(page);
  await page.getByText('Nothing to export yet').waitFor();
  await capture('export-empty');
});
