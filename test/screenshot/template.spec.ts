import type { Page } from '@playwright/test';
import type { PreviewWindow } from '../browser/support/evidence';
import { expect, test } from './support/fixtures';

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).last().click();

async function openTemplate(page: Page, name: RegExp) {
  await page.getByRole('tab', { name: 'Templates' }).click();
  await pressButton(page, name);
}

test('template detail and editor', async ({ page, openApp, capture }) => {
  await openApp({ scenario: 'team' });
  await page.getByRole('tab', { name: 'Templates' }).click();
  await capture('template-list');
  await pressButton(page, /^Site crew/);
  await capture('template-detail');
  await page.getByRole('radio', { name: 'Holders' }).click();
  await capture('template-detail-holders');
  await pressButton(page, 'Edit template');
  await capture('template-form');
  await pressButton(page, /^Background check/);
  await page.getByLabel('Title', { exact: true }).fill('trade license');
  await pressButton(page, 'Done');
  await expect(page.getByText('Another requirement has this title')).toBeVisible();
  await capture('template-requirement-error');
  await pressButton(page, /^Remove/);
  await pressButton(page, 'Move General liability up');
  await pressButton(page, 'Save template');
  await page.getByRole('radio', { name: 'History' }).click();
  await capture('template-detail-history');
  await pressButton(page, 'Delete template');
  await capture('template-delete');
});

test('applying a template', async ({ page, openApp, capture }) => {
  await openApp({ scenario: 'team' });
  await openTemplate(page, /^Electrician/);
  await capture('template-form-starting-point');
  await pressButton(page, 'Save template');
  await pressButton(page, /^Electrician.*Version 1/);
  await pressButton(page, 'Apply to holders');
  await pressButton(page, 'Select all');
  await capture('template-apply-holders');
  await pressButton(page, 'Preview changes');
  await capture('template-apply-preview');
});

test('applying to many holders', async ({ page, openApp, capture }) => {
  await openApp({ scenario: 'large', credentialCount: '1000' });
  await openTemplate(page, /^From your credentials/);
  await page.getByLabel('Name', { exact: true }).fill('Night shift');
  await capture('template-form-common-titles');
  await pressButton(page, 'Save template');
  await pressButton(page, /^Night shift.*Version 1/);
  await pressButton(page, 'Apply to holders');
  await pressButton(page, 'Select all');
  await pressButton(page, 'Preview changes');
  await page.evaluate(() => {
    const { keyValueStore } = (window as PreviewWindow).lanyardServices;
    keyValueStore.setMany = () => new Promise(() => undefined);
  });
  await pressButton(page, /^Apply to \d+ holders/);
  await expect(page.getByText(/^Applying to/)).toBeVisible();
  await capture('template-apply-progress');
});

test('a template for credentials without one', async ({ page, openApp, capture }) => {
  await openApp({ scenario: 'single-holder', billing: 'pro' });
  await openTemplate(page, /^Nurse/);
  await pressButton(page, 'Add a requirement');
  await capture('template-requirement-suggestions');
  await pressButton(page, /^Advanced cardiac/);
  await page.getByRole('switch', { name: /^Needs evidence/ }).click();
  await pressButton(page, 'Add to template');
  await pressButton(page, 'Save template');
  await pressButton(page, /^Nurse.*Version 1/);
  await pressButton(page, 'Apply to holders');
  await pressButton(page, 'Select all');
  await pressButton(page, 'Preview changes');
  await capture('template-apply-missing-evidence');
  await page.getByText(/^Kept unchanged/).scrollIntoViewIfNeeded();
  await capture('template-apply-unmatched');
});

test('a holder on an older version', async ({ page, openApp, capture }) => {
  await openApp({ scenario: 'team' });
  await openTemplate(page, /^Site crew/);
  await page.getByRole('radio', { name: 'Holders' }).click();
  await pressButton(page, /Wes Tanaka/);
  await capture('template-holder-notice');
  await pressButton(page, 'Update to version 2');
  await capture('template-apply-one-holder');
});

test('templates on the free tier', async ({ page, openApp, capture }) => {
  await openApp({ scenario: 'single-holder' });
  await page.getByRole('tab', { name: 'Templates' }).click();
  await capture('template-locked');
  await openApp({ scenario: 'team', billing: 'expired' });
  await page.getByRole('tab', { name: 'Templates' }).click();
  await capture('template-read-only');
  await page.getByRole('tab', { name: 'Holders' }).click();
  await capture('holders-free-tier');
});

test('the first template', async ({ page, openApp, capture }) => {
  await openApp({ billing: 'pro' });
  await page.getByRole('tab', { name: 'Templates' }).click();
  await capture('template-list-empty');
  await page.getByRole('tab', { name: 'Dashboard' }).click();
  await pressButton(page, 'Add your first holder');
  await pressButton(page, 'Template, No template');
  await capture('template-field-starting-points');
  await pressButton(page, /^Nurse/);
  await expect(page.getByText('Saving adds 5 missing credentials')).toBeVisible();
  await capture('template-field');
});

test('a template with long names', async ({ page, openApp, capture }) => {
  await openApp({ scenario: 'long-names' });
  await openTemplate(page, /^Regional/);
  await capture('template-long-names');
});
