import type { FileStore } from '../../api/FileStore';
import { loadRecords } from '../../api/repository/loadRecords';
import { readManifest } from '../../api/repository/recordFiles';
import { getSnapshotDirectory, listSnapshots } from '../../api/repository/snapshotFiles';
import { EMPTY_RECORDS } from '../../domain/record/records';
import { loadBlocked, recordsLoaded } from '../storageSlice';
import type { AppThunk } from '../types';

/** A snapshot that cannot be read counts as well, because later snapshots would replace it. */
async function hasSnapshotToOffer(fileStore: FileStore): Promise<boolean> {
  try {
    const [pathPrefix] = await listSnapshots(fileStore, getSnapshotDirectory(fileStore));
    if (pathPrefix === undefined) return false;
    return (await readManifest(fileStore, pathPrefix)).recordFiles.length > 0;
  } catch {
    return true;
  }
}

/** Sets the storage status. Never writes and never rejects. */
export function openRecords(): AppThunk {
  return (dispatch, _, { services, queue }) =>
    queue.enqueue(async () => {
      const result = await loadRecords(services.keyValueStore);
      if (result.status === 'loaded') {
        dispatch(recordsLoaded(result.records));
      } else if (result.status === 'absent' && !(await hasSnapshotToOffer(services.fileStore))) {
        dispatch(recordsLoaded(EMPTY_RECORDS));
      } else {
        dispatch(loadBlocked(result.status));
      }
    });
}
