import { saveRecords } from '../api/repository/saveRecords';
import { RecordsDraft } from '../domain/record/RecordsDraft';
import { listKeyedEntries } from '../domain/record/shardedCollection';
import { changeCommitted } from './storageSlice';
import { readTime } from './timeSlice';
import type { AppThunk } from './types';

function didSucceed(operation: Promise<void>): Promise<boolean> {
  return operation.then(
    () => true,
    () => false,
  );
}

/** Never rejects. A deletion that fails stays pending, and is retried after each save and launch. */
export function deletePendingFiles(): AppThunk {
  return (dispatch, getState, { services, queue }) =>
    queue.enqueue(async () => {
      const { fileStore, keyValueStore, clock, createId } = services;
      const previous = getState().storage.records;
      const draft = new RecordsDraft(previous, readTime(clock), createId);
      for (const [key, path] of listKeyedEntries(previous.pendingFileDeletions)) {
        if (await didSucceed(fileStore.deletePath(`${fileStore.documentsDirectory}/${path}`))) {
          draft.remove('pendingFileDeletions', key);
        }
      }
      if (draft.records === previous) return;
      if (await didSucceed(saveRecords(keyValueStore, previous, draft.records))) {
        dispatch(changeCommitted(draft.records));
      }
    });
}
