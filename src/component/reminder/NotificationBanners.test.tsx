import { act, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/createFakeServices';
import type { FakeNotifier } from '../../../dev/notifier.fake';
import { buildRecords } from '../../../dev/sample/buildRecords';
import { listPendingTimes } from '../../../test/support/reminderSetup';
import { renderApp, waitForIdle } from '../../../test/support/renderApp';
import { emitLifecycleEvent, pickDate, press, typeText } from '../../../test/support/userActions';

function renderDashboard(state: Partial<FakeNotifier>, expiryDate: string | null = '2027-06-01') {
  const services = createFakeServices();
  Object.assign(services.notifier, state);
  const holders = [{ name: 'Dana', credentials: [{ title: 'CPR', expiryDate }] }];
  return renderApp({ services, records: buildRecords({ holders }) });
}

describe('the dashboard banner', () => {
  test.each([
    [{ permission: 'denied' }, 'Notifications are off', 'notification'],
    [{ permission: 'channelBlocked' }, 'Reminders are blocked', 'notification'],
    [{ canHibernate: true }, 'Keep reminders running', 'hibernation'],
  ] as const)('for %j links to the settings', async (state, title, expectedSettings) => {
    const { services } = await renderDashboard(state);
    expect(screen.getByText(title)).toBeOnTheScreen();
    await press('Open settings');
    expect(services.notifier.openedSettings).toEqual([expectedSettings]);
  });

  test('is absent when nothing expires', async () => {
    await renderDashboard({ permission: 'denied' }, null);
    expect(screen.queryByText('Notifications are off')).toBeNull();
  });

  test('requests a permission that was never requested', async () => {
    const { services } = await renderDashboard({ permission: 'undetermined' });
    await press('Allow notifications');
    expect(listPendingTimes(services)).toEqual(['2027-05-02 09:00']);
  });

  test('about hibernation stays dismissed after a restart', async () => {
    const { restart } = await renderDashboard({ canHibernate: true });
    await press('Dismiss');
    await restart();
    expect(screen.queryByText('Keep reminders running')).toBeNull();
  });

  test('retries a reminder that could not be scheduled', async () => {
    const { services } = await renderDashboard({});
    services.notifier.pending.clear();
    const schedule = jest.spyOn(services.notifier, 'schedule').mockRejectedValue(new Error('No.'));
    await emitLifecycleEvent(services, 'active');
    schedule.mockRestore();
    await press('Try again');
    expect(listPendingTimes(services)).toEqual(['2027-05-02 09:00']);
    expect(screen.queryByText('Some reminders are not set')).toBeNull();
  });
});

describe('the first save with an expiry date', () => {
  async function saveCredential() {
    const app = await renderDashboard({ permission: 'undetermined' }, null);
    await press('Add credential');
    await typeText('Title', 'Permit');
    await pickDate('Expiry date', '2027-06-01');
    await press('Save credential');
    return app;
  }

  test('explains notifications before the system prompt', async () => {
    const { services } = await saveCredential();
    expect(services.notifier.permission).toBe('undetermined');
    await press('Continue');
    expect(listPendingTimes(services)).toEqual(['2027-05-02 09:00']);
  });

  test('does not ask again after "Not now"', async () => {
    await saveCredential();
    await press('Not now');
    await press(/^Permit/);
    await press('Edit credential');
    await press('Save credential');
    expect(screen.queryByText('Get reminded in time')).toBeNull();
  });
});

describe('the open app reconciles', () => {
  test('after a delivery', async () => {
    const { services } = await renderDashboard({});
    const listPending = jest.spyOn(services.notifier, 'listPending');
    services.clock.setNow('2027-05-02T09:00-05:00');
    act(() => void services.notifier.deliverDue());
    await waitForIdle();
    expect(listPending).toHaveBeenCalled();
  });

  test('after a change of time zone', async () => {
    const { services } = await renderDashboard({});
    services.clock.setTimeZone('Pacific/Auckland');
    await emitLifecycleEvent(services, 'active');
    expect(listPendingTimes(services)).toEqual(['2027-05-02 09:00']);
  });
});
