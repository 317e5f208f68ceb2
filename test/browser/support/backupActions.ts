import type { Page } from '@playwright/test';
import path from 'node:path';
import { clickButton, openTab } from './pageActions';

export const FIXTURE_BACKUP_PATH = path.resolve(__dirname, '../../fixture/version1/backup.zip');
export const FIXTURE_PASSPHRASE = 'correct horse';

export async function openSettingsRow(page: Page, name: RegExp): Promise<void> {
  await openTab(page, 'Settings');
  const isTablet = page.viewportSize()!.width >= 700;
  if (isTablet) await clickButton(page, 'Backup and data');
  await clickButton(page, name);
}

export async function chooseBackupFile(
  page: Page,
  file: string | { name: string; mimeType: string; buffer: Buffer },
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Choose a backup file');
  await (await fileChooser).setFiles(file);
}

export async function submitPassphrase(page: Page, passphrase: string): Promise<void> {
  await page.getByLabel('Passphrase', { exact: true }).fill(passphrase);
  await clickButton(page, 'Open backup');
}

export async function fillNewPassphrase(page: Page, passphrase: string): Promise<void> {
  await page.getByLabel('Passphrase', { exact: true }).fill(passphrase);
  await page.getByLabel('Passphrase again').fill(passphrase);
}

/** On the persistent preview: restores the fixture and backgrounds the app, which writes a snapshot. */
export async function restoreFixtureAndWriteSnapshot(page: Page): Promise<void> {
  await openSettingsRow(page, /^Restore from a backup/);
  await chooseBackupFile(page, FIXTURE_BACKUP_PATH);
  await submitPassphrase(page, FIXTURE_PASSPHRASE);
  await clickButton(page, 'Restore these records');
  await page.getByText('Records restored').waitFor();
  await page.evaluate(`lanyardServices.appLifecycle.emit('background')`);
  await page.waitForFunction(
    `!JSON.parse(lanyardServices.keyValueStore.values.get('device')).isSnapshotStale`,
  );
}

/** Relaunches the persistent preview with its files but without its store, as on a new phone. */
export async function reloadWithoutStore(page: Page): Promise<void> {
  await page.evaluate(`void indexedDB.deleteDatabase('lanyard-preview-values')`);
  await page.reload();
}
