import { screen } from '@testing-library/react-native';
import { buildRecords } from '../../dev/sample/buildRecords';
import { renderApp } from '../support/renderApp';
import { emitLifecycleEvent } from '../support/userActions';

const records = buildRecords({
  holders: [{ name: 'Dana', credentials: [{ title: 'License', expiryDate: '2027-01-30' }] }],
});

test('a credential expiring in 20 days is Expiring in the risk queue', async () => {
  await renderApp({ records });
  expect(screen.getByRole('button', { name: /^License.*Expiring, in 20 days$/ })).toBeOnTheScreen();
});

test('a credential expiring in 20 days is on the timeline', async () => {
  await renderApp({ records });
  expect(screen.getByRole('button', { name: 'Jan 24 – Jan 30, 1 expiry' })).toBeOnTheScreen();
});

test('it is Expired when the app returns to the foreground after its date', async () => {
  const { services } = await renderApp({ records });
  services.clock.advanceDays(21);
  await emitLifecycleEvent(services, 'active');
  expect(screen.getByRole('button', { name: /^License.*Expired, 1 day ago$/ })).toBeOnTheScreen();
});
