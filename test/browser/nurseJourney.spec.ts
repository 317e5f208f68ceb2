import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import {
  chooseBackupFile,
  fillNewPassphrase,
  openSettingsRow,
  submitPassphrase,
} from './support/backupActions';
import { chooseFile } from './support/evidence';
import { expect, test } from './support/fixtures';
import { clickButton } from './support/pageActions';

const PASSPHRASE = 'night shift 2027';

/** Title, category and expiry date. The current date is January 10, 2027. */
const CREDENTIALS = [
  ['Registered nurse license', 'License', '2027-01-30'],
  ['Basic life support', 'Certification', '2027-01-04'],
  ['Advanced cardiac life support', 'Certification', '2027-02-27'],
  ['Pediatric advanced life support', 'Certification', '2028-03-15'],
  ['Professional liability', 'Insurance', '2027-03-25'],
  ['TB screening', 'Other', '2027-02-06'],
  ['Flu vaccination', 'Other', '2027-10-01'],
  ['Patient privacy training', 'Training', '2027-07-19'],
  ['Hospital parking permit', 'Permit', '2027-11-06'],
] as const;

async function createPhoto(name: string, background: string) {
  const create = { width: 800, height: 500, channels: 3, background } as const;
  return { name, mimeType: 'image/jpeg', buffer: await sharp({ create }).jpeg().toBuffer() };
}

function listFireTimes(page: Page) {
  return page.evaluate(() =>
    [...window.lanyardServices.notifier.pending.values()]
      .map(({ fireAt }) => new Date(fireAt).toLocaleString('sv-SE'))
      .sort(),
  );
}

async function reinstallApp(page: Page) {
  await page.evaluate(async () => {
    for (const { name } of await indexedDB.databases()) indexedDB.deleteDatabase(name!);
  });
  await page.reload();
}

test('a nurse on the free tier tracks nine credentials and restores them on an empty install', async ({
  page,
  openApp,
  pickDate,
  submitPicker,
}) => {
  test.slow();
  const renewedCard = await createPhoto('renewed-card.jpg', '#2E9A62');
  await openApp({ permission: 'undetermined' });

  await test.step('enter nine credentials with evidence', async () => {
    await clickButton(page, 'Add your first holder');
    await page.getByLabel('Name', { exact: true }).fill('Maya Lindqvist');
    await clickButton(page, 'Save holder');
    for (const [index, [title, category, expiryDate]] of CREDENTIALS.entries()) {
      await clickButton(page, 'Add credential');
      await page.getByLabel('Title', { exact: true }).fill(title);
      await clickButton(page, category);
      await pickDate('Expiry date', expiryDate);
      await page.getByLabel('Number', { exact: true }).fill(`RN447234${index}`);
      await clickButton(page, /^Add evidence/);
      await chooseFile(page, /^Take a photo/, await createPhoto(`card-${index}.jpg`, '#2150C8'));
      await page.getByText(`card-${index}.jpg`).waitFor();
      await clickButton(page, 'Save credential');
      if (index === 0) await clickButton(page, 'Continue');
    }
    await expect(page.getByRole('heading', { name: '3 need attention' })).toBeVisible();
    await expect(page.getByRole('button', { name: '6 Ready' })).toBeVisible();
    // The expired credential has no reminder.
    await expect.poll(() => listFireTimes(page)).toHaveLength(8);
  });

  await test.step('move a reminder', async () => {
    await clickButton(page, /^Registered nurse license/);
    await clickButton(page, 'Edit reminders');
    await page.getByRole('radio', { name: /^7 days before/ }).click();
    await clickButton(page, /^Time of day/);
    await submitPicker('18:30');
    await clickButton(page, 'Done');
    await expect.poll(() => listFireTimes(page)).toContain('2027-01-23 18:30:00');
  });

  await test.step('unlock the planner with the promotion', async () => {
    await clickButton(page, 'Planner');
    await clickButton(page, /^Watch an ad/);
    await expect(page.getByRole('dialog', { name: 'Ad for Lanyard Pro' })).toBeVisible();
    await page.getByRole('button', { name: 'Mark done' }).click({ timeout: 60_000 });
    await expect(page.getByText('1 of 3 steps done')).toBeVisible();
  });

  await test.step('renew from the planner, with a new card', async () => {
    await clickButton(page, 'Record renewal');
    await clickButton(page, '2 years');
    await clickButton(page, /^Add the new evidence/);
    await chooseFile(page, /^Take a photo/, renewedCard);
    await page.getByText(renewedCard.name).waitFor();
    await clickButton(page, 'Save renewal');
    await expect.poll(() => listFireTimes(page)).toContain('2029-01-23 18:30:00');
    await clickButton(page, 'Done');
    await clickButton(page, 'Back');
    await expect(page.getByRole('heading', { name: '2 need attention' })).toBeVisible();
  });

  const expectedFireTimes = await listFireTimes(page);
  const backupPath = await test.step('back up', async () => {
    await openSettingsRow(page, /^Back up/);
    await fillNewPassphrase(page, PASSPHRASE);
    const download = page.waitForEvent('download');
    await clickButton(page, 'Save backup');
    await expect(page.getByText('Backup saved')).toBeVisible();
    return (await download).path();
  });

  await test.step('restore on an empty install', async () => {
    await reinstallApp(page);
    await clickButton(page, 'Restore a backup');
    await chooseBackupFile(page, backupPath);
    await submitPassphrase(page, PASSPHRASE);
    await expect(page.getByText('9 credentials')).toBeVisible();
    await expect(page.getByText('10 evidence files')).toBeVisible();
    await clickButton(page, 'Restore these records');
    await clickButton(page, 'Continue');
    await expect(page.getByRole('heading', { name: '2 need attention' })).toBeVisible();
    await expect.poll(() => listFireTimes(page)).toEqual(expectedFireTimes);
  });

  await test.step('find the history and the card', async () => {
    await clickButton(page, 'Search and filter');
    await page.getByRole('searchbox').fill('nurse');
    await clickButton(page, /^Registered nurse license/);
    await expect(page.getByText('Jan 30, 2027 – Jan 30, 2029')).toBeVisible();
    await expect(page.getByText('Until Jan 30, 2027')).toBeVisible();
    await clickButton(page, /^renewed-card\.jpg Version 2/);
    const download = page.waitForEvent('download');
    await clickButton(page, 'Share');
    expect(await readFile(await (await download).path())).toEqual(renewedCard.buffer);
  });
});
