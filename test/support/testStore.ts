import { createFakeServices, type FakeServices } from '../../dev/createFakeServices';
import { storeRecords } from '../../dev/sample/storeRecords';
import { TaskQueue } from '../../src/api/TaskQueue';
import type { Records } from '../../src/domain/record/types';
import { createStore } from '../../src/store/createStore';
import { openRecords } from '../../src/store/launch/openRecords';
import type { AppThunk } from '../../src/store/types';

export type TestStore = Awaited<ReturnType<typeof createTestStore>>;

/** Opens the real store on fake services. `restart` resolves with a new one on the same services. */
export async function createTestStore(
  options: { records?: Records; services?: FakeServices } = {},
) {
  const { records, services = createFakeServices() } = options;
  if (records) await storeRecords(services, records);
  const queue = new TaskQueue();
  const store = createStore(services, queue);

  async function run<Result>(thunk: AppThunk<Result>): Promise<Result> {
    try {
      return await store.dispatch(thunk);
    } finally {
      await queue.waitUntilIdle();
    }
  }

  await run(openRecords());
  return {
    store,
    services,
    queue,
    run,
    getRecords: () => store.getState().storage.records,
    restart: () => createTestStore({ services }),
  };
}
