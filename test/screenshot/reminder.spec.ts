import type { Page } from '@playwright/test';
import { test } from './support/fixtures';

async function openCredential(page: Page, title: string) {
  await page.getByRole('button', { name: 'Search and filter' }).click();
  await page.getByRole('searchbox').fill(title);
  await page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
  const heading = page.getByRole('heading', { name: /^Reminder/ });
  await heading.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

async function openSheet(page: Page) {
  await page.getByRole('button', { name: /^Edit reminders/ }).click();
  await page.getByRole('dialog', { name: 'Reminders' }).waitFor();
}

test('Pro reminders', async ({ page, openApp, capture, submitPicker }) => {
  await openApp({ scenario: 'team' });
  await openCredential(page, 'Master electrician');
  await capture('reminder-section-pro');
  await openSheet(page);
  const sheet = page.getByRole('dialog', { name: 'Reminders' });
  await sheet.getByRole('switch', { name: /^7 days before/ }).click();
  await sheet.getByRole('button', { name: /^Time of day/ }).click();
  await submitPicker('18:30');
  await sheet.getByRole('button', { name: /^Use the default/ }).waitFor();
  await capture('reminder-sheet-pro');
});

test('the free reminder', async ({ page, openApp, capture }) => {
  await openApp({ scenario: 'single-holder' });
  await openCredential(page, 'Advanced cardiac');
  await capture('reminder-section-free');
  await openSheet(page);
  await capture('reminder-sheet-free');
});

for (const [state, title] of Object.entries({
  'none-left': 'Registered nurse',
  'no-expiry': 'Nursing degree',
})) {
  test(`the state ${state}`, async ({ page, openApp, capture }) => {
    await openApp({ scenario: 'single-holder' });
    await openCredential(page, title);
    await capture(`reminder-section-${state}`);
  });
}

test('reminders in the next year', async ({ page, openApp, capture }) => {
  await openApp({ scenario: 'single-holder', currentDate: '2027-11-20' });
  await openCredential(page, 'Professional liability');
  await capture('reminder-section-next-year');
});

test('a long title without permission', async ({ page, openApp, capture }) => {
  await openApp({ scenario: 'long-names', permission: 'denied' });
  await openCredential(page, 'Commercial general');
  await capture('reminder-section-denied');
  await openSheet(page);
  await capture('reminder-sheet-denied');
});

for (const permission of ['undetermined', 'denied', 'channelBlocked', 'hibernation']) {
  test(`the ${permission} banner`, async ({ page, openApp, capture }) => {
    await openApp({ scenario: 'single-holder', permission });
    await page
      .getByRole('button', { name: /^(Open settings|Allow notifications)/ })
      .first()
      .waitFor();
    await capture(`reminder-banner-${permission}`);
  });
}

test('the permission prompt', async ({ page, openApp, capture }) => {
  await openApp({ scenario: 'single-holder', permission: 'undetermined' });
  await openCredential(page, 'Registered nurse');
  await page.getByRole('button', { name: 'Edit credential' }).click();
  await page.getByRole('button', { name: 'Save credential' }).click();
  await page.getByText('Get reminded in time').waitFor();
  await capture('reminder-permission-prompt');
});
