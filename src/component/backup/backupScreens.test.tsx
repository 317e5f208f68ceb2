import { screen } from '@testing-library/react-native';
import { strToU8 } from 'fflate';
import { buildRecords } from '../../../dev/sample/buildRecords';
import {
  createCrewStore,
  createOtherDeviceServices,
  CREW_RECORDS,
  listFilesUnder,
  PASSPHRASE,
  saveBackup,
} from '../../../test/support/backupSupport';
import { findHolder } from '../../../test/support/recordLookup';
import { renderApp, waitForIdle } from '../../../test/support/renderApp';
import { emitLifecycleEvent, openTab, press, typeText } from '../../../test/support/userActions';
import { setExpiringWindow } from '../../store/settings/settingsActions';

const ARCHIVE_TIMEOUT = { timeout: 20_000 };

async function openBackupScreen() {
  const app = await renderApp({ services: (await createCrewStore()).services });
  await openTab('Settings');
  await press(/^Back up/);
  return app;
}

async function submitPassphrase(passphrase: string, confirmation = passphrase) {
  await typeText('Passphrase', passphrase);
  await typeText('Passphrase again', confirmation);
  await press('Save backup');
}

async function chooseBackupFile(bytes: Uint8Array) {
  const records = buildRecords({ holders: [{ name: 'Omar', credentials: [{ title: 'Permit' }] }] });
  const app = await renderApp({ records, services: createOtherDeviceServices() });
  app.services.filePicker.queuePick({ fileName: 'backup.zip', bytes });
  await openTab('Settings');
  await press(/^Restore from a backup/);
  await press('Choose a backup file');
  return app;
}

async function previewCrewBackup() {
  const app = await chooseBackupFile(await saveBackup(await createCrewStore()));
  await screen.findByText('What it holds', {}, ARCHIVE_TIMEOUT);
  return app;
}

async function renderWithUnsavedChange(dayCount: number) {
  const { run, services } = await createCrewStore();
  await run(setExpiringWindow(45));
  services.clock.advanceDays(dayCount);
  return renderApp({ services });
}

describe('backup', () => {
  test('Settings shows the date of a saved backup', async () => {
    await openBackupScreen();
    await submitPassphrase(PASSPHRASE);
    await screen.findByText('Backup saved', {}, ARCHIVE_TIMEOUT);
    await press('Done');
    expect(screen.getByText(/^Last backup Jan 10, 2027/)).toBeOnTheScreen();
  });

  test('a passphrase is required by default', async () => {
    await openBackupScreen();
    await press('Save backup');
    expect(await screen.findByText('Enter a passphrase.')).toBeOnTheScreen();
  });

  test('a mistyped confirmation saves nothing', async () => {
    const { services } = await openBackupScreen();
    await submitPassphrase(PASSPHRASE, 'correct house');
    await screen.findByText(/two passphrases are different/);
    expect(services.filePicker.savedDocuments).toEqual([]);
  });

  test('a failure is shown and keeps the passphrase', async () => {
    const { services } = await openBackupScreen();
    services.filePicker.saveOutcome = new Error('EIO');
    await submitPassphrase(PASSPHRASE);
    await screen.findByText(/could not be saved/, {}, ARCHIVE_TIMEOUT);
    expect(screen.getByLabelText('Passphrase')).toHaveDisplayValue(PASSPHRASE);
  });

  test('Cancel returns to the form and saves nothing', async () => {
    const { services } = await openBackupScreen();
    let finishZip = () => {};
    const { createZip } = services.zipArchive;
    const zipGate = new Promise<void>((resolve) => (finishZip = resolve));
    services.zipArchive.createZip = (...parameters) => zipGate.then(() => createZip(...parameters));
    await submitPassphrase(PASSPHRASE);
    await screen.findByText('Packing the backup…');
    await press('Cancel');
    finishZip();
    await screen.findByText('Save backup', {}, ARCHIVE_TIMEOUT);
    expect(services.filePicker.savedDocuments).toEqual([]);
  });
});

describe('restore', () => {
  test('the preview shows what the backup holds and what it replaces', async () => {
    await previewCrewBackup();
    expect(screen.getByText('3 credentials')).toBeOnTheScreen();
    expect(screen.getByText('1 holder, 1 credential')).toBeOnTheScreen();
  });

  test('a confirmed restore replaces the records', async () => {
    const { getStoredRecords } = await previewCrewBackup();
    await press('Restore these records');
    await press('Replace and restore');
    await screen.findByText('Records restored');
    expect((await getStoredRecords()).holders).toEqual(CREW_RECORDS.holders);
  });

  test('a restore that is not confirmed keeps the records', async () => {
    const { getStoredRecords } = await previewCrewBackup();
    await press('Restore these records');
    await press('Cancel');
    expect(findHolder(await getStoredRecords(), 'Omar')).toBeDefined();
  });

  test('leaving the preview deletes the extracted files', async () => {
    const { services } = await previewCrewBackup();
    await press('Back');
    await waitForIdle();
    expect(listFilesUnder(services, 'temporary')).toEqual([]);
  });

  test('a wrong passphrase can be corrected without picking the file again', async () => {
    await chooseBackupFile(await saveBackup(await createCrewStore(), PASSPHRASE));
    await screen.findByLabelText('Passphrase');
    await typeText('Passphrase', 'wrong horse');
    await press('Open backup');
    await screen.findByText(/does not open this backup/, {}, ARCHIVE_TIMEOUT);
    await typeText('Passphrase', PASSPHRASE);
    await press('Open backup');
    expect(await screen.findByText('What it holds', {}, ARCHIVE_TIMEOUT)).toBeOnTheScreen();
  });

  test('a foreign file is named as such', async () => {
    await chooseBackupFile(strToU8('Name,Expiry'));
    expect(await screen.findByRole('alert')).toHaveTextContent(/not a Lanyard backup/);
  });
});

describe('suggestion', () => {
  test('it is absent on the 30th day after a change', async () => {
    await renderWithUnsavedChange(30);
    expect(screen.queryByText('Time for a backup')).toBeNull();
  });

  test('on the 31st day it leads to the backup screen', async () => {
    await renderWithUnsavedChange(31);
    await press('Back up now');
    expect(screen.getByText('Save backup')).toBeOnTheScreen();
  });

  test('a dismissal lasts through a restart', async () => {
    const { restart } = await renderWithUnsavedChange(31);
    await press('Dismiss');
    await restart();
    expect(screen.queryByText('Time for a backup')).toBeNull();
  });
});

test('going to the background after a change writes a snapshot', async () => {
  const { services } = await renderWithUnsavedChange(0);
  await emitLifecycleEvent(services, 'background');
  expect(listFilesUnder(services, 'snapshot')).toContainEqual(expect.stringMatching(/manifest/));
});
