import { screen } from '@testing-library/react-native';
import { buildRecords, type CredentialSample } from '../../../dev/sample/buildRecords';
import { listPendingTimes } from '../../../test/support/reminderSetup';
import { PHONE_SIZE, renderApp, TABLET_SIZE } from '../../../test/support/renderApp';
import { completePicker, openTab, pickDate, press } from '../../../test/support/userActions';

function renderCredential(
  fields: Partial<CredentialSample>,
  isPro = false,
  windowSize = PHONE_SIZE,
) {
  const credentials = [{ title: 'CPR', expiryDate: '2027-01-30', ...fields }];
  const records = buildRecords({ isPro, holders: [{ name: 'Dana', credentials }] });
  return renderApp({ records, windowSize });
}

async function openCredential(...options: Parameters<typeof renderCredential>) {
  const app = await renderCredential(...options);
  await press(/^CPR/);
  return app;
}

test.each([
  [{ expiryDate: null }, 'This credential does not expire.'],
  [{ isPlaceholder: true }, 'They start when you add an expiry date.'],
  [{}, 'The 30-day reminder had already passed, so yours comes 14 days before.'],
  [{ expiryDate: '2027-01-10' }, /^No reminder is left before it expires/],
  [{ expiryDate: '2027-01-01' }, 'No reminder is left. Recording a renewal sets new ones.'],
])('explains the reminders of %j', async (fields, expectedText) => {
  await openCredential(fields);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('says that the reminders of an archived credential are paused', async () => {
  await openCredential({});
  await press('More actions');
  await press(/^Archive/);
  expect(screen.getByText('Paused while archived')).toBeOnTheScreen();
});

test('a switch in the tablet column cancels its reminder', async () => {
  const { services } = await openCredential({}, true, TABLET_SIZE);
  await press(/^7 days before/, 'switch');
  expect(screen.getByRole('switch', { name: /^7 days before/ })).not.toBeChecked();
  expect(listPendingTimes(services)).toEqual(['2027-01-16 09:00', '2027-01-29 09:00']);
});

test('a failed save leaves the switch on and shows an error', async () => {
  const { services } = await openCredential({}, true, TABLET_SIZE);
  services.keyValueStore.shouldFailWrites = true;
  await press(/^7 days before/, 'switch');
  expect(screen.getByRole('switch', { name: /^7 days before/ })).toBeChecked();
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
});

test('the free tier is offered Pro for more reminders', async () => {
  await openCredential({});
  await press('Edit reminders');
  await press(/^Get all five reminders/);
  expect(await screen.findByRole('button', { name: /^Restore/ })).toBeOnTheScreen();
});

test('the sheet sets a time for the credential, and returns to the default', async () => {
  const { services } = await openCredential({});
  await press('Edit reminders');
  await press(/^Time of day/);
  await completePicker('18:30');
  expect(listPendingTimes(services)).toEqual(['2027-01-16 18:30']);
  await press(/^Use the default/);
  expect(listPendingTimes(services)).toEqual(['2027-01-16 09:00']);
});

test('Settings changes the default time', async () => {
  const { services } = await renderCredential({});
  await openTab('Settings');
  await press(/^Reminder time/);
  await completePicker('07:15');
  expect(listPendingTimes(services)).toEqual(['2027-01-16 07:15']);
});

test('the renewal sheet previews the first reminder of the new expiry date', async () => {
  await openCredential({}, true);
  await press('Record renewal');
  await pickDate('New expiry date', '2028-01-30');
  expect(screen.getByText('Next reminder Nov 1, 2027')).toBeOnTheScreen();
});
