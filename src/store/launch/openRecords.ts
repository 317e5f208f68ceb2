import { loadRecords } from '../../api/repository/loadRecords';
import { EMPTY_RECORDS } from '../../domain/record/records';
import { loadBlocked, recordsLoaded } from '../storageSlice';
import type { AppThunk } from '../types';

export function openRecords(): AppThunk {
  return (dispatch, _, { services, queue }) =>
    queue.enqueue(async () => {
      const result = await loadRecords(services.keyValueStore);
      if (result.status === 'loaded') dispatch(recordsLoaded(result.records));
      else if (result.status === 'absent') dispatch(recordsLoaded(EMPTY_RECORDS));
      else dispatch(loadBlocked(result.status));
    });
}
