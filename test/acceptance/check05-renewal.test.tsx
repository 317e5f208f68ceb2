import { screen } from '@testing-library/react-native';
import { buildRecords } from '../../dev/sample/buildRecords';
import { renderApp } from '../support/renderApp';
import { pickDate, press } from '../support/userActions';

const credential = { title: 'Forklift card', issueDate: '2026-01-30', expiryDate: '2027-01-30' };
const records = buildRecords({ holders: [{ name: 'Dana', credentials: [credential] }] });

async function openRenewal() {
  const app = await renderApp({ records });
  await press(/^Forklift card/);
  await press('Record renewal');
  return app;
}

test('the history shows both periods', async () => {
  await openRenewal();
  await press('Save renewal');
  expect(screen.getByText('Jan 30, 2027 – Jan 30, 2028')).toBeOnTheScreen();
  expect(screen.getByText('Jan 30, 2026 – Jan 30, 2027')).toBeOnTheScreen();
});

test('the state is Ready', async () => {
  await openRenewal();
  await press('Save renewal');
  expect(screen.getByText('Ready')).toBeOnTheScreen();
});

test('the reminder is rebuilt from the new date', async () => {
  const { services } = await openRenewal();
  await press('Save renewal');
  const fireTimes = [...services.notifier.pending.values()].map(({ fireAt }) => fireAt);
  expect(fireTimes).toEqual([Date.parse('2027-12-31T09:00:00-06:00')]);
});

test('an expiry earlier than the previous one shows a warning', async () => {
  await openRenewal();
  await pickDate('New issue date', '2026-01-02');
  expect(screen.getByText('This ends earlier than the current period')).toBeOnTheScreen();
});

test('Undo is withdrawn when a form opens on the renewed dates', async () => {
  await openRenewal();
  await press('Save renewal');
  await press('Edit credential');
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('Undo in the toast removes the renewal', async () => {
  await openRenewal();
  await press('Save renewal');
  await press('Undo');
  expect(screen.getByText('Expires Jan 30, 2027')).toBeOnTheScreen();
});
