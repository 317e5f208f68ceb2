import type { Page } from '@playwright/test';
import type { PreviewWindow } from '../browser/support/evidence';
import { expect, test } from './support/fixtures';
import { clickButton, openTab } from '../browser/support/pageActions';

async function openTemplate(page: Page, name: RegExp) {
  await openTab(page, 'Templates');
  await clickButton(page, name);
}

test('template detail and editor', async ({ page, openApp, capture }) => {
  await openApp({ scenario: 'team' });
  await openTab(page, 'Templates');
  await capture('template-list');
  await clickButton(page, /^Site crew/);
  await capture('template-detail');
  await page.getByRole('radio', { name: 'Holders' }).click();
  await capture('template-detail-holders');
  await clickButton(page, 'Edit template');
  await capture('template-form');
  await clickButton(page, /^Background check/);
  await page.getByLabel('Title', { exact: true }).fill('trade license');
  await clickButton(page, 'Done');
  await expect(page.getByText('Another requirement has this title')).toBeVisible();
  await capture('template-requirement-error');
  await clickButton(page, /^Remove/);
  await clickButton(page, 'Move General liability up');
  await clickButton(page, 'Save template');
  await page.getByRole('radio', { name: 'History' }).click();
  await capture('template-detail-history');
  await clickButton(page, 'Delete template');
  await capture('template-delete');
});

test('applying a template', async ({ page, openApp, capture }) => {
  await openApp({ scenario: 'team' });
  await openTemplate(page, /^Electrician/);
  await capture('template-form-starting-point');
  await clickButton(page, 'Save template');
  await clickButton(page, /^Electrician.*Version 1/);
  await clickButton(page, 'Apply to holders');
  await clickButton(page, 'Select all');
  await capture('template-apply-holders');
  await clickButton(page, 'Preview changes');
  await capture('template-apply-preview');
});

test('applying to many holders', async ({ page, openApp, capture }) => {
  await openApp({ scenario: 'large', credentialCount: '1000' });
  await openTemplate(page, /^From your credentials/);
  await page.getByLabel('Name', { exact: true }).fill('Night shift');
  await capture('template-form-common-titles');
  await clickButton(page, 'Save template');
  await clickButton(page, /^Night shift.*Version 1/);
  await clickButton(page, 'Apply to holders');
  await clickButton(page, 'Select all');
  await clickButton(page, 'Preview changes');
  await page.evaluate(() => {
    const { keyValueStore } = (window as PreviewWindow).lanyardServices;
    keyValueStore.setMany = () => new Promise(() => undefined);
  });
  await clickButton(page, /^Apply to \d+ holders/);
  await expect(page.getByText(/^Applying to/)).toBeVisible();
  await capture('template-apply-progress');
});

test('a template for credentials without one', async ({ page, openApp, capture }) => {
  await openApp({ scenario: 'single-holder', billing: 'pro' });
  await openTemplate(page, /^Nurse/);
  await clickButton(page, 'Add a requirement');
  await capture('template-requirement-suggestions');
  await clickButton(page, /^Advanced cardiac/);
  await page.getByRole('switch', { name: /^Needs evidence/ }).click();
  await clickButton(page, 'Add to template');
  await clickButton(page, 'Save template');
  await clickButton(page, /^Nurse.*Version 1/);
  await clickButton(page, 'Apply to holders');
  await clickButton(page, 'Select all');
  await clickButton(page, 'Preview changes');
  await capture('template-apply-missing-evidence');
  await page.getByText(/^Kept unchanged/).scrollIntoViewIfNeeded();
  await capture('template-apply-unmatched');
});

test('a holder on an older version', async ({ page, openApp, capture }) => {
  await openApp({ scenario: 'team' });
  await openTemplate(page, /^Site crew/);
  await page.getByRole('radio', { name: 'Holders' }).click();
  await clickButton(page, /Wes Tanaka/);
  await capture('template-holder-notice');
  await clickButton(page, 'Update to version 2');
  await capture('template-apply-one-holder');
});

test('templates on the free tier', async ({ page, openApp, capture }) => {
  await openApp({ scenario: 'single-holder' });
  await openTab(page, 'Templates');
  await capture('template-locked');
  await openApp({ scenario: 'team', billing: 'expired' });
  await openTab(page, 'Templates');
  await capture('template-read-only');
  await openTab(page, 'Holders');
  await capture('holders-free-tier');
});

test('the first template', async ({ page, openApp, capture }) => {
  await openApp({ billing: 'pro' });
  await openTab(page, 'Templates');
  await capture('template-list-empty');
  await openTab(page, 'Dashboard');
  await clickButton(page, 'Add your first holder');
  await clickButton(page, 'Template, No template');
  await capture('template-field-starting-points');
  await clickButton(page, /^Nurse/);
  await expect(page.getByText('Saving adds 5 missing credentials')).toBeVisible();
  await capture('template-field');
});

test('a template with long names', async ({ page, openApp, capture }) => {
  await openApp({ scenario: 'long-names' });
  await openTemplate(page, /^Regional/);
  await capture('template-long-names');
});
