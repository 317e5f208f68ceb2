import type { Page } from '@playwright/test';
import { chooseFile, type PreviewWindow } from '../browser/support/evidence';
import { test } from './support/fixtures';
import { clickButton, openTab } from '../browser/support/pageActions';

const PDF_FILE = {
  name: 'Renewal certificate ME7712345.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.7\n'.padEnd(340_000)),
};

async function showEvidenceSection(page: Page, title: RegExp) {
  await page.getByRole('button', { name: title }).first().click();
  await page
    .getByRole('heading', { name: 'Evidence', exact: true })
    .evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
}

test('viewing evidence', async ({ page, openApp, capture }) => {
  await openApp({ scenario: 'team' });
  await showEvidenceSection(page, /Master electrician/);
  await capture('evidence-section');
  await clickButton(page, /^License card/);
  await capture('evidence-photo');
  await clickButton(page, 'View full screen');
  await capture('evidence-viewer');
  await clickButton(page, 'Zoom in');
  await capture('evidence-viewer-zoomed');
  await clickButton(page, 'Close');
  await clickButton(page, /^Version 1/);
  await capture('evidence-earlier-version');
  await clickButton(page, 'Delete version 1');
  await capture('evidence-delete');
});

test('adding evidence', async ({ page, openApp, capture, pickDate }) => {
  await openApp({ scenario: 'team' });
  await showEvidenceSection(page, /Workers’ compensation/);
  await capture('evidence-required');
  await clickButton(page, 'Add evidence');
  await capture('evidence-sources');
  await chooseFile(page, /^Choose a document/, { ...PDF_FILE, buffer: Buffer.from('text') });
  await page.getByRole('alert').waitFor();
  await capture('evidence-refused');
  await clickButton(page, /^Details only/);
  await clickButton(page, 'Save evidence');
  await capture('evidence-details-empty');
  await page.getByLabel('Reference').fill('CERT-554410');
  await page
    .getByLabel('Note')
    .fill('The broker showed the original on site. A copy is to follow.');
  await pickDate('Original seen', '2027-01-08');
  await clickButton(page, 'Save evidence');
  await clickButton(page, /^Original seen No file/);
  await capture('evidence-details');
});

test('replacing evidence on the free tier', async ({ page, openApp, capture }) => {
  await openApp({ scenario: 'single-holder' });
  await clickButton(page, /Registered nurse license/);
  await clickButton(page, /^License card/);
  await clickButton(page, 'Replace');
  await chooseFile(page, /^Choose a document/, { ...PDF_FILE, name: 'License RN4472345.pdf' });
  await page.getByLabel('Name').waitFor();
  await capture('evidence-picked');
  await clickButton(page, 'Save evidence');
  await page.getByText('Open PDF').waitFor();
  await capture('evidence-pdf-free');
  await page.evaluate(() => {
    (window as PreviewWindow).lanyardServices.documentViewer.outcome = 'unsupported';
  });
  await clickButton(page, 'Open PDF');
  await capture('evidence-unsupported');
});

test('evidence in a renewal', async ({ page, openApp, capture }) => {
  await openApp({ scenario: 'team' });
  await clickButton(page, /Master electrician/);
  await clickButton(page, 'Record renewal');
  await clickButton(page, /^Add the new evidence/);
  await capture('evidence-renewal-sources');
  await chooseFile(page, /^Choose a document/, PDF_FILE);
  await page.getByRole('button', { name: 'Remove the new evidence' }).waitFor();
  await capture('evidence-renewal-picked');
  await clickButton(page, 'Save renewal');
  await page.getByText('From before this renewal').scrollIntoViewIfNeeded();
  await capture('evidence-after-renewal');
});

test('a missing file with a long name', async ({ page, openApp, capture }) => {
  await openApp({ scenario: 'long-names' });
  await page.evaluate(() => (window as PreviewWindow).lanyardServices.fileStore.files.clear());
  await showEvidenceSection(page, /Commercial general liability/);
  await capture('evidence-missing-row');
  await clickButton(page, /^Certificate of insurance/);
  await capture('evidence-missing');
  await clickButton(page, 'Replace');
  const buffer = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic');
  await chooseFile(page, /^Choose a photo/, { name: 'a.heic', mimeType: 'image/heic', buffer });
  await clickButton(page, 'Save evidence');
  await page.getByText('Open photo').waitFor();
  await capture('evidence-undecodable');
});

test('the app lock', async ({ page, openApp, capture, isTablet }) => {
  await openApp({ scenario: 'single-holder' });
  await openTab(page, 'Settings');
  if (isTablet) await clickButton(page, 'Privacy and terms');
  await page.getByRole('switch', { name: /^App lock/ }).click();
  await page.getByText('App lock is on').waitFor();
  await capture('lock-setting');
  await page.evaluate(() => {
    const { appLifecycle, authenticator } = (window as PreviewWindow).lanyardServices;
    authenticator.result = 'failed';
    appLifecycle.emit('background');
  });
  await capture('lock-screen');
  await clickButton(page, 'Unlock');
  await capture('lock-failed');
});
