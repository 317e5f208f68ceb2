import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { clickButton, openTab } from '../browser/support/pageActions';

async function openPaywall(page: Page) {
  await openTab(page, 'Holders');
  await clickButton(page, 'Add holder');
}

async function openPlanner(page: Page, title: RegExp) {
  await page.getByRole('button', { name: title }).first().click();
  await clickButton(page, 'Planner');
}

test('paywall', async ({ page, openApp, capture }) => {
  await openApp({ scenario: 'single-holder' });
  await openPaywall(page);
  await expect(page.getByText('$4.99 / month')).toBeVisible();
  await capture('paywall');
  await clickButton(page, 'Restore');
  await page.getByRole('radio', { name: /Annual/ }).click();
  await expect(page.getByText('Nothing to restore')).toBeVisible();
  await capture('paywall-nothing-to-restore');
  for (const name of ['Terms', 'Privacy']) {
    await clickButton(page, name);
    await capture(`legal-${name.toLowerCase()}`);
    await clickButton(page, 'Close');
  }
  await page.evaluate("lanyardServices.billing.connection = 'unresponsive'");
  await clickButton(page, 'Subscribe');
  await capture('paywall-purchasing');
});

for (const [billing, text] of [
  ['pending', 'Waiting for approval'],
  ['cancelled', 'Purchase cancelled'],
  ['refused', 'The purchase was declined'],
] as const) {
  test(`purchase ${billing}`, async ({ page, openApp, capture }) => {
    await openApp({ scenario: 'single-holder', billing });
    await openPaywall(page);
    await clickButton(page, 'Start free trial');
    await expect(page.getByText(text)).toBeVisible();
    await capture(`paywall-${billing}`);
  });
}

test('store offline', async ({ page, openApp, capture }) => {
  await openApp({ scenario: 'single-holder', billing: 'offline' });
  await openPaywall(page);
  await expect(page.getByText('The plans could not be loaded')).toBeVisible();
  await capture('paywall-offline');
  await page.evaluate("lanyardServices.billing.connection = 'unresponsive'");
  await clickButton(page, 'Try again');
  await capture('paywall-loading');
});

test('plan settings', async ({ page, openApp, capture }) => {
  await openApp({ scenario: 'team', billing: 'expired' });
  await openTab(page, 'Settings');
  await expect(page.getByText('Lanyard Free')).toBeVisible();
  await capture('plan-over-limit');
  await clickButton(page, 'See Lanyard Pro');
  await clickButton(page, 'Subscribe');
  await expect(page.getByText('Welcome to Lanyard Pro')).toBeVisible();
  await capture('plan-pro');
});

test('planner', async ({ page, openApp, capture }) => {
  await openApp({ scenario: 'team' });
  await openPlanner(page, /^Master electrician/);
  await clickButton(page, 'Mark done');
  await expect(page.getByText('1 of 3 steps done')).toBeVisible();
  await capture('planner');
  await page.getByRole('checkbox', { name: 'Follow up' }).click();
  await clickButton(page, 'Mark done');
  await expect(page.getByText('All steps done')).toBeVisible();
  await capture('planner-all-done');
  await clickButton(page, 'Record renewal');
  await clickButton(page, 'Save renewal');
  await expect(page.getByText('These steps are for your next renewal')).toBeVisible();
  await capture('planner-renewed');
});

test('planner with long names', async ({ page, openApp, capture }) => {
  await openApp({ scenario: 'long-names' });
  await openPlanner(page, /^Commercial general/);
  await capture('planner-long-names');
});

test('no ad', async ({ page, openApp, capture }) => {
  await openApp({ scenario: 'single-holder', ad: 'failsToLoad' });
  await openPlanner(page, /^Basic life support/);
  await clickButton(page, /^Watch an ad/);
  await expect(page.getByText('No ad available now, try later')).toBeVisible();
  await capture('planner-no-ad');
  await page.evaluate("lanyardServices.adGate.outcome = 'neverLoads'");
  await clickButton(page, /^Watch an ad/);
  await capture('planner-loading-ad');
});

test('promotion', async ({ page, openApp, capture }) => {
  await openApp({ scenario: 'single-holder' });
  await openPlanner(page, /^Registered nurse/);
  await capture('planner-locked');
  await clickButton(page, /^Watch an ad/);
  for (const [slideIndex, title] of ['Know who is', 'Five reminders', 'Reports in'].entries()) {
    await page.getByRole('heading', { name: title }).waitFor();
    await page.evaluate("lanyardServices.appLifecycle.emit('inactive')");
    await capture(`promotion-${slideIndex + 1}`);
    await page.evaluate("lanyardServices.appLifecycle.emit('active')");
  }
  await clickButton(page, 'Close ad');
  await expect(page.getByText('Watch the ad to the end')).toBeVisible();
  await capture('planner-ad-dismissed');
});
