import { fireEvent, screen, within } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/createFakeServices';
import { buildRecords } from '../../dev/sample/buildRecords';
import { listPendingTimes } from '../support/reminderSetup';
import { renderApp, waitForIdle } from '../support/renderApp';
import { emitLifecycleEvent, press } from '../support/userActions';

async function openRemindersWithoutPermission() {
  const services = createFakeServices();
  services.notifier.permission = 'denied';
  const credentials = [{ title: 'Master electrician', expiryDate: '2027-06-01' }];
  await renderApp({
    services,
    records: buildRecords({ holders: [{ name: 'Dana', credentials }] }),
  });
  await press(/^Master electrician/);
  await press('Edit reminders');
  return { services, sheet: within(screen.getByLabelText('Reminders')) };
}

describe('acceptance check 11: notification permission is denied', () => {
  it('shows a banner that links to the system settings', async () => {
    const { services, sheet } = await openRemindersWithoutPermission();
    expect(sheet.getByText('Notifications are off')).toBeOnTheScreen();

    fireEvent.press(sheet.getByRole('button', { name: 'Open settings' }));
    await waitForIdle();

    expect(services.notifier.openedSettings).toEqual(['notification']);
  });

  it('saves a choice, and schedules it once permission is granted', async () => {
    const { services, sheet } = await openRemindersWithoutPermission();
    await press(/^7 days before/, 'radio');
    expect(listPendingTimes(services)).toEqual([]);

    services.notifier.permission = 'granted';
    await emitLifecycleEvent(services, 'active');

    expect(listPendingTimes(services)).toEqual(['2027-05-25 09:00']);
    expect(sheet.queryByText('Notifications are off')).toBeNull();
  });
});
