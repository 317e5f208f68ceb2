import { expect, test } from './support/fixtures';
import { openTab } from '../browser/support/pageActions';

test('first launch', async ({ page, openApp, capture, pickDate }) => {
  await openApp({});
  await expect(page.getByText('Know what expires')).toBeVisible();
  await capture('dashboard-welcome');
  await openTab(page, 'Holders');
  await capture('holders-empty');
  await openTab(page, 'Dashboard');
  await page.getByRole('button', { name: 'Add your first holder' }).click();
  await page.getByRole('button', { name: 'Save holder' }).click();
  await expect(page.getByText('Enter a name.')).toBeVisible();
  await capture('holder-form-error');
  await page.getByLabel('Name', { exact: true }).fill('Dana Ruiz');
  await page.getByRole('button', { name: 'Save holder' }).click();
  await expect(page.getByText('Add your first credential')).toBeVisible();
  await capture('dashboard-no-credentials');
  await page.getByRole('button', { name: 'Add a credential' }).click();
  await page.getByLabel('Title', { exact: true }).fill('General liability');
  await page.getByLabel('Number', { exact: true }).fill('HM208841');
  await pickDate('Issue date', '2026-08-19');
  await page.getByRole('button', { name: '1 year' }).click();
  await capture('credential-form');
  await page.getByRole('button', { name: 'Close' }).click();
  await capture('credential-form-discard');
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await page.getByRole('button', { name: 'Save credential' }).click();
  await expect(page.getByText('All ready')).toBeVisible();
  await capture('dashboard-all-ready');
});

test('dashboard', async ({ page, openApp, capture }) => {
  await openApp({ scenario: 'team' });
  await expect(page.getByText('6 need attention')).toBeVisible();
  await capture('dashboard');
  await page.getByRole('button', { name: '3 Expiring' }).click();
  await page.getByRole('button', { name: /^Jan 24 – Jan 30/ }).click();
  await capture('dashboard-filtered');
  await page.getByRole('button', { name: 'Search and filter' }).click();
  await page.getByRole('searchbox').fill('tomas');
  await capture('dashboard-search');
  await page.getByRole('searchbox').fill('scuba');
  await capture('dashboard-no-results');
  await page.getByRole('button', { name: 'Holder', exact: true }).click();
  await capture('dashboard-holder-filter');
});

test('large dashboard', async ({ page, openApp, capture }) => {
  await openApp({ scenario: 'large' });
  await expect(page.getByText('need attention')).toBeVisible();
  await capture('dashboard-large');
});

test('credential', async ({ page, openApp, capture, pickDate }) => {
  await openApp({ scenario: 'team' });
  await page.getByRole('button', { name: /^Master electrician/ }).click();
  await capture('credential');
  await page.getByRole('button', { name: 'Show number' }).click();
  await capture('credential-revealed');
  await page.getByRole('button', { name: 'Record renewal' }).click();
  await capture('renewal');
  await pickDate('New issue date', '2026-01-02');
  await page.getByRole('button', { name: /^New issuer or number/ }).click();
  await capture('renewal-earlier-expiry');
  await page.getByRole('button', { name: 'Save renewal' }).click();
  await expect(page.getByText('Renewal recorded')).toBeVisible();
  await capture('credential-expired');
  await page.getByRole('button', { name: 'More actions' }).click();
  await capture('credential-menu');
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await capture('credential-delete');
  await page.getByRole('button', { name: 'Archive instead' }).click();
  await expect(page.getByText('This credential is archived')).toBeVisible();
  await capture('credential-archived');
});

test('placeholder', async ({ page, openApp, capture }) => {
  await openApp({ scenario: 'team', storage: 'full' });
  await page.getByRole('button', { name: /^Background check, Priya Nair/ }).click();
  await capture('credential-placeholder');
  await page.getByRole('button', { name: 'Add details' }).click();
  await page.getByRole('button', { name: 'Save credential' }).click();
  await expect(page.getByText('out of storage')).toBeVisible();
  await capture('credential-form-save-failed');
});

test('holders', async ({ page, openApp, capture }) => {
  await openApp({ scenario: 'team' });
  await openTab(page, 'Holders');
  await capture('holders');
  await page.getByRole('button', { name: /Electrician.*1 expired/ }).click();
  await capture('holder');
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await capture('holder-delete');
  await page.getByRole('button', { name: 'Archive instead' }).click();
  await expect(page.getByText('Dana Ruiz is archived').last()).toBeVisible();
  await capture('holder-archived');
});

test('settings', async ({ page, openApp, capture, isTablet }) => {
  await openApp({ scenario: 'single-holder' });
  await openTab(page, 'Settings');
  await capture('settings');
  if (isTablet) await page.getByRole('button', { name: 'Dates and reminders' }).click();
  await page.getByRole('button', { name: /^Expiring window/ }).click();
  await page.getByLabel('Days', { exact: true }).fill('120');
  await page.getByRole('button', { name: 'Save' }).click();
  await capture('settings-expiring-window');
  await page.getByRole('button', { name: 'Close' }).click();
  if (isTablet) await page.getByRole('button', { name: 'Privacy and terms' }).click();
  await page.getByText('It gives no legal advice').scrollIntoViewIfNeeded();
  await capture('settings-privacy');
  if (isTablet) await page.getByRole('button', { name: 'Backup and data' }).click();
  await page.getByRole('button', { name: 'Delete all data' }).click();
  await capture('settings-delete-all');
});

test('long names', async ({ page, openApp, capture }) => {
  await openApp({ scenario: 'long-names' });
  await openTab(page, 'Holders');
  await capture('holders-long-names');
  await openTab(page, 'Dashboard');
  await capture('dashboard-long-names');
  await page.getByRole('button', { name: /^Commercial general/ }).click();
  await capture('credential-long-names');
});
