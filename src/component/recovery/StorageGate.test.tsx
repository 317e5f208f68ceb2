import { screen } from '@testing-library/react-native';
import {
  createCrewStore,
  createTransferredServices,
  CREW_RECORDS,
  getPersistedBytes,
  saveBackup,
} from '../../../test/support/backupSupport';
import { renderApp } from '../../../test/support/renderApp';
import { emitLifecycleEvent, openTab, press } from '../../../test/support/userActions';
import { countEntries } from '../../domain/record/shardedCollection';
import { writeSnapshot } from '../../store/backup/snapshotActions';
import { setExpiringWindow } from '../../store/settings/settingsActions';

const RECOVERY_TITLE = 'Your records could not be opened';

async function createServicesWithValue(key: string, value: string) {
  const { run, services } = await createCrewStore();
  await run(setExpiringWindow(45));
  await run(writeSnapshot());
  services.keyValueStore.values.set(key, value);
  return services;
}

const createCorruptServices = () => createServicesWithValue('credentials/7', '{"cut off');

test.each([
  ['a new phone with files but no store', createTransferredServices, 'Welcome back'],
  ['a corrupt shard', createCorruptServices, RECOVERY_TITLE],
  ['a newer schema', () => createServicesWithValue('schemaVersion', '2'), 'Update the app'],
])('%s: launch, background and relaunch change nothing', async (_, createServices, text) => {
  const services = await createServices();
  const expectedBytes = getPersistedBytes(services);
  const expectedNotifications = new Map(services.notifier.pending);
  const { restart } = await renderApp({ services });
  await screen.findByText(text);
  await emitLifecycleEvent(services, 'background');
  await emitLifecycleEvent(services, 'active');
  await restart();
  await screen.findByText(text);
  expect(getPersistedBytes(services)).toEqual(expectedBytes);
  expect(services.notifier.pending).toEqual(expectedNotifications);
});

test('a newer schema offers only the update', async () => {
  await renderApp({ services: await createServicesWithValue('schemaVersion', '2') });
  expect(screen.getAllByRole('button')).toEqual([screen.getByLabelText('Update the app')]);
});

test('accepting the offer opens the restored records', async () => {
  await renderApp({ services: await createTransferredServices() });
  await press('Restore my records');
  expect(await screen.findByText('First aid')).toBeOnTheScreen();
});

test('a restore asks for the notification permission', async () => {
  const services = await createTransferredServices();
  services.notifier.permission = 'undetermined';
  await renderApp({ services });
  await press('Restore my records');
  await press('Continue');
  expect(services.notifier.pending.size).toBeGreaterThan(0);
});

test('a declined offer can still be restored from Settings', async () => {
  const { getStoredRecords } = await renderApp({ services: await createTransferredServices() });
  await press('Start over');
  await press('Start over');
  await openTab('Settings');
  await press(/^Restore from a backup/);
  await press(/^Automatic copy/);
  await press('Restore these records');
  await screen.findByText('Records restored');
  expect((await getStoredRecords()).credentials).toEqual(CREW_RECORDS.credentials);
});

test('Retry opens the records once the store can be read', async () => {
  const { services } = await createCrewStore();
  services.keyValueStore.shouldFailReads = true;
  await renderApp({ services });
  services.keyValueStore.shouldFailReads = false;
  await press('Retry');
  expect(await screen.findByText('First aid')).toBeOnTheScreen();
});

test('a Retry that fails says what to do next', async () => {
  await renderApp({ services: await createCorruptServices() });
  await press('Retry');
  expect(await screen.findByRole('alert')).toHaveTextContent(/still cannot be opened/);
});

test('the recovery screen restores the snapshot', async () => {
  await renderApp({ services: await createCorruptServices() });
  await press(/^Restore the automatic copy/);
  await press('Restore');
  expect(await screen.findByText('First aid')).toBeOnTheScreen();
});

test('the recovery screen restores a backup', async () => {
  const { services } = await renderApp({ services: await createCorruptServices() });
  const bytes = await saveBackup(await createCrewStore());
  services.filePicker.queuePick({ fileName: 'backup.zip', bytes });
  await press(/^Restore from a backup/);
  await press('Choose a backup file');
  await press('Restore these records');
  expect(await screen.findByText('First aid')).toBeOnTheScreen();
});

test('Start over writes nothing when it is not confirmed', async () => {
  const services = await createCorruptServices();
  const expectedBytes = getPersistedBytes(services);
  await renderApp({ services });
  await press(/^Start over/);
  await press('Cancel');
  expect(getPersistedBytes(services)).toEqual(expectedBytes);
});

test('a confirmed Start over opens an empty store', async () => {
  const { getStoredRecords } = await renderApp({ services: await createCorruptServices() });
  await press(/^Start over/);
  await press('Start over');
  expect(countEntries((await getStoredRecords()).credentials)).toBe(0);
});
