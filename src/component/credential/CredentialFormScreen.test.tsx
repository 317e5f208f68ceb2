import { fireEvent, screen } from '@testing-library/react-native';
import { buildRecords } from '../../../dev/sample/buildRecords';
import { chooseDocument } from '../../../test/support/evidenceActions';
import { findCredential } from '../../../test/support/recordLookup';
import { renderApp, waitForIdle } from '../../../test/support/renderApp';
import { press, typeText } from '../../../test/support/userActions';
import { countEntries } from '../../domain/record/shardedCollection';

async function openNewCredentialForm() {
  const app = await renderApp({ records: buildRecords({ holders: [{ name: 'Dana' }] }) });
  await press('Add a credential');
  return app;
}

async function openEditForm(credential) {
  const holders = [{ name: 'Dana', credentials: [{ title: 'Policy', ...credential }] }];
  const app = await renderApp({ records: buildRecords({ holders }) });
  await press(/^Policy/);
  await press('Edit credential');
  return app;
}

test('an empty title gets a message at its field', async () => {
  await openNewCredentialForm();
  await press('Save credential');
  expect(screen.getByText('Enter a title.')).toBeOnTheScreen();
});

test('a term fills both dates from today', async () => {
  await openNewCredentialForm();
  await press('2 years');
  expect(screen.getByRole('button', { name: 'Expiry date, Jan 10, 2029' })).toBeOnTheScreen();
});

test('a failed write shows an error and keeps the form', async () => {
  const { services } = await openNewCredentialForm();
  await typeText('Title', 'Forklift card');
  services.keyValueStore.shouldFailWrites = true;
  await press('Save credential');
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Forklift card');
});

test('two quick presses save one credential', async () => {
  const { getStoredRecords } = await openNewCredentialForm();
  await typeText('Title', 'Forklift card');
  const saveButton = screen.getByRole('button', { name: 'Save credential' });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await waitForIdle();
  expect(countEntries((await getStoredRecords()).credentials)).toBe(1);
});

test('a new credential is saved with its evidence', async () => {
  const { services } = await openNewCredentialForm();
  await typeText('Title', 'Forklift card');
  await press(/^Add evidence/);
  await chooseDocument(services, 'card.pdf');
  await press('Save credential');
  await press(/^Forklift card/);
  expect(screen.getByRole('button', { name: 'card.pdf' })).toHaveTextContent(/Version 1/);
});

test('a retry after the evidence failed to save keeps one credential', async () => {
  const { services, getStoredRecords } = await openNewCredentialForm();
  await typeText('Title', 'Forklift card');
  await press(/^Add evidence/);
  await chooseDocument(services, 'card.pdf');
  jest.spyOn(services.fileStore, 'copyFile').mockRejectedValueOnce(new Error('EIO'));
  await press('Save credential');
  expect(screen.getByText(/could not be saved, so nothing changed/)).toBeOnTheScreen();

  await press('Save credential');

  const { credentials, evidence } = await getStoredRecords();
  expect([countEntries(credentials), countEntries(evidence)]).toEqual([1, 1]);
});

test('saving a form with a masked number keeps the real one', async () => {
  const { getStoredRecords } = await openEditForm({ identifier: 'ABC12345' });
  await typeText('Title', 'Renamed');
  await press('Save credential');
  expect(findCredential(await getStoredRecords(), 'Renamed').identifier).toBe('ABC12345');
});

test('renaming a placeholder leaves it Missing', async () => {
  await openEditForm({ isPlaceholder: true });
  await typeText('Title', 'Renamed');
  await press('Save credential');
  expect(screen.getByText('Missing')).toBeOnTheScreen();
});

test('choosing "No expiry" makes a placeholder Ready', async () => {
  await openEditForm({ isPlaceholder: true });
  await press('No expiry');
  await press('Save credential');
  expect(screen.getByText('Ready')).toBeOnTheScreen();
});
