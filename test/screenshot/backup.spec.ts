import { readFileSync } from 'node:fs';
import {
  chooseBackupFile,
  fillNewPassphrase,
  FIXTURE_BACKUP_PATH,
  FIXTURE_PASSPHRASE,
  openSettingsRow,
  reloadWithoutStore,
  restoreFixtureAndWriteSnapshot,
  submitPassphrase,
} from '../browser/support/backupActions';
import { test } from './support/fixtures';
import { clickButton } from '../browser/support/pageActions';

const DELETE_ONE_EVIDENCE_FILE = `lanyardServices.fileStore.deletePath(
  [...lanyardServices.fileStore.files.keys()].find((path) => path.includes('/evidence/')))`;

test('backup', async ({ page, openApp, capture }) => {
  await openApp({ scenario: 'team' });
  await openSettingsRow(page, /^Back up/);
  await capture('backup-form');
  await page.getByLabel('Passphrase', { exact: true }).fill('short');
  await clickButton(page, 'Save backup');
  await capture('backup-form-errors');
  await page.getByRole('switch', { name: /^Protect with a passphrase/ }).click();
  await page.evaluate(`lanyardServices.fileStore.capacityByteCount = 0`);
  await clickButton(page, 'Save backup');
  await page.getByText(/out of storage/).waitFor();
  await capture('backup-unencrypted-disk-full');

  await page.evaluate(`lanyardServices.fileStore.capacityByteCount = 2 ** 30`);
  await page.evaluate(DELETE_ONE_EVIDENCE_FILE);
  await clickButton(page, 'Save backup');
  await page.getByText('Backup saved').waitFor();
  await capture('backup-saved');
  await clickButton(page, 'Done');
  await page.getByText(/^Last backup/).scrollIntoViewIfNeeded();
  await capture('backup-settings-section');
});

test('backup progress', async ({ page, openApp, capture }) => {
  await openApp({ scenario: 'team' });
  await page.evaluate(`void (lanyardServices.zipArchive.createZip = (_, __, { onProgress }) =>
    new Promise(() => setInterval(() => onProgress(0.6), 20)))`);
  await openSettingsRow(page, /^Back up/);
  await fillNewPassphrase(page, FIXTURE_PASSPHRASE);
  await clickButton(page, 'Save backup');
  await page.locator('[role=progressbar][aria-valuenow="60"]').waitFor();
  await capture('backup-progress');
});

test('backup without records', async ({ page, openApp, capture }) => {
  await openApp();
  await openSettingsRow(page, /^Back up/);
  await capture('backup-empty');
});

test('backup suggestion', async ({ page, openApp, capture }) => {
  await openApp();
  await restoreFixtureAndWriteSnapshot(page);
  await page.evaluate(`{
    const { keyValueStore, clock } = lanyardServices;
    const device = { ...JSON.parse(keyValueStore.values.get('device')), firstUnsavedChangeAt: clock.getNow() };
    keyValueStore.setMany({ device: JSON.stringify(device) });
  }`);
  await openApp({ currentDate: '2027-02-20' });
  await page.getByText('Time for a backup').waitFor();
  await capture('backup-suggestion');
});

test('restore', async ({ page, openApp, capture }) => {
  await openApp({ scenario: 'single-holder' });
  await openSettingsRow(page, /^Restore from a backup/);
  await capture('restore-choose');
  const mimeType = 'application/zip';
  await chooseBackupFile(page, { name: 'notes.zip', mimeType, buffer: Buffer.from('notes') });
  await page.getByText(/not a Lanyard backup/).waitFor();
  await capture('restore-foreign-file');

  const name = 'lanyard-backup-2027-01-10 (copy from the office computer, do not delete).zip';
  await chooseBackupFile(page, { name, mimeType, buffer: readFileSync(FIXTURE_BACKUP_PATH) });
  await submitPassphrase(page, 'wrong horse');
  await page.getByText(/does not open this backup/).waitFor();
  await capture('restore-wrong-passphrase');
  await submitPassphrase(page, FIXTURE_PASSPHRASE);
  await page.getByText('What it holds').waitFor();
  await capture('restore-preview');
  await clickButton(page, 'Restore these records');
  await capture('restore-confirmation');
});

test('snapshot offer', async ({ page, openApp, capture }) => {
  await openApp();
  await restoreFixtureAndWriteSnapshot(page);
  await page.evaluate(DELETE_ONE_EVIDENCE_FILE);
  await reloadWithoutStore(page);
  await page.getByText('Welcome back').waitFor();
  await capture('recovery-snapshot-offer');
  await clickButton(page, 'Start over');
  await capture('recovery-start-over');
  await clickButton(page, 'Start over');
  await openSettingsRow(page, /^Restore from a backup/);
  await page.getByText('Automatic copy').waitFor();
  await capture('restore-declined-snapshot');
});

test('unreadable store', async ({ page, openApp, capture }) => {
  await openApp();
  await restoreFixtureAndWriteSnapshot(page);
  await page.evaluate(`lanyardServices.keyValueStore.setMany({ 'credentials/0': '{"' })`);
  await page.reload();
  await page.getByText('Restore the automatic copy').waitFor();
  await capture('recovery-options');
  await clickButton(page, 'Retry');
  await page.getByText(/still cannot be opened/).waitFor();
  await capture('recovery-retry-failed');
  await clickButton(page, /^Restore the automatic copy/);
  await capture('recovery-snapshot-confirmation');
});

test('newer schema', async ({ openApp, capture }) => {
  await openApp({ storage: 'newerSchema' });
  await capture('recovery-update-required');
});
