import { loadRecords } from '../../api/repository/loadRecords';
import type { Services } from '../../api/Services';
import type { TaskQueue } from '../../api/TaskQueue';
import { syncNotifications } from './syncNotifications';

/** Reconciles from storage, for when no screen is mounted. It writes no record. */
export function reconcileInBackground(services: Services, queue: TaskQueue): Promise<void> {
  return queue.enqueue(async () => {
    const result = await loadRecords(services.keyValueStore);
    if (result.status !== 'loaded') return;
    await syncNotifications(services, result.records, { shouldRecreateTriggers: false });
  });
}
