import { act, screen } from '@testing-library/react-native';
import { buildRecords } from '../../dev/sample/buildRecords';
import { renderApp, waitForIdle } from '../../test/support/renderApp';
import { press } from '../../test/support/userActions';

const records = buildRecords({
  holders: [{ name: 'Dana', credentials: [{ title: 'Forklift card', expiryDate: '2027-01-30' }] }],
});

async function tapReminder({ clock, notifier }) {
  const [notification] = notifier.pending.values();
  clock.setNow(notification.fireAt);
  await act(async () => {
    notifier.deliverDue();
    notifier.tap(notification.id);
  });
  await waitForIdle();
}

const queryRenewalButton = () => screen.queryByRole('button', { name: 'Record renewal' });

test('a tap opens the credential', async () => {
  const { services } = await renderApp({ records });
  await tapReminder(services);
  expect(queryRenewalButton()).toBeOnTheScreen();
});

test('a tap that launches the app opens the credential', async () => {
  const { services } = await renderApp({ records });
  screen.unmount();
  await tapReminder(services);
  await renderApp({ services });
  expect(queryRenewalButton()).toBeOnTheScreen();
});

test('a tap waits until an open form is closed', async () => {
  const { services } = await renderApp({ records });
  await press('Add credential');
  await tapReminder(services);
  expect(queryRenewalButton()).toBeNull();
  await press('Close');
  expect(queryRenewalButton()).toBeOnTheScreen();
});
