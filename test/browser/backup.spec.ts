import {
  chooseBackupFile,
  fillNewPassphrase,
  openSettingsRow,
  reloadWithoutStore,
  restoreFixtureAndWriteSnapshot,
  submitPassphrase,
} from './support/backupActions';
import { expect, test } from './support/fixtures';
import { clickButton } from './support/pageActions';

test('an encrypted backup restores on a fresh install and survives a reload', async ({
  page,
  openApp,
}) => {
  await openApp({ scenario: 'team' });
  const attentionHeading = page.getByRole('heading', { name: /^\d+ need attention/ });
  const expectedHeading = await attentionHeading.innerText();
  await openSettingsRow(page, /^Back up/);
  await fillNewPassphrase(page, 'crew passphrase');
  const download = page.waitForEvent('download');
  await clickButton(page, 'Save backup');
  const backupPath = await (await download).path();

  await openApp();
  await openSettingsRow(page, /^Restore from a backup/);
  await chooseBackupFile(page, backupPath);
  await submitPassphrase(page, 'crew passphrase');
  await clickButton(page, 'Restore these records');
  await page.getByText('Records restored').waitFor();
  await page.reload();
  await expect(attentionHeading).toHaveText(expectedHeading);
});

test('a new phone with files but no store restores the snapshot', async ({ page, openApp }) => {
  await openApp();
  await restoreFixtureAndWriteSnapshot(page);
  await reloadWithoutStore(page);
  await clickButton(page, 'Restore my records');
  await expect(page.getByText('First aid')).toBeVisible();
});
