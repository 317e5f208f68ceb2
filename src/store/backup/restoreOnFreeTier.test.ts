import {
  createOtherDeviceServices,
  restoreBackupBytes,
  saveBackup,
} from '../../../test/support/backupSupport';
import { createReminderStore, listPendingTimes } from '../../../test/support/reminderSetup';
import { createTestStore } from '../../../test/support/testStore';

test('a free reminder that fell due before the restore moves to the next offset', async () => {
  const credentials = [{ title: 'Card', expiryDate: '2027-03-01' }];
  const backupBytes = await saveBackup(await createReminderStore({ credentials }));
  const services = createOtherDeviceServices();
  services.clock.setNow('2027-02-03T12:00-06:00');

  await restoreBackupBytes(await createTestStore({ services }), backupBytes);

  expect(listPendingTimes(services)).toEqual(['2027-02-15 09:00']);
});
