import { screen } from '@testing-library/react-native';
import { buildRecords } from '../../dev/sample/buildRecords';
import { listPendingTimes } from '../support/reminderSetup';
import { renderApp } from '../support/renderApp';
import { pickDate, press, typeText } from '../support/userActions';

test('acceptance check 6: an expiry in 45 days schedules four reminders and skips the 90-day one', async () => {
  const records = buildRecords({ isPro: true, holders: [{ name: 'Dana Ruiz' }] });
  const { services } = await renderApp({ records });

  await press('Add credential');
  await typeText('Title', 'Master electrician');
  await pickDate('Expiry date', '2027-02-24');
  await press('Save credential');

  expect(listPendingTimes(services)).toEqual([
    '2027-01-25 09:00',
    '2027-02-10 09:00',
    '2027-02-17 09:00',
    '2027-02-23 09:00',
  ]);
  await press(/^Master electrician/);
  expect(screen.getByLabelText('90 days before, Skipped · Nov 26, 2026')).toBeOnTheScreen();
  expect(screen.getByLabelText('30 days before, Next · Mon, Jan 25')).toBeOnTheScreen();
});
