import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { EMPTY_RECORDS } from '../domain/record/records';
import type { Records } from '../domain/record/types';

/** Only `ready` allows writes. `absent` means no store, with a snapshot that could replace it. */
export type StorageStatus = 'loading' | 'ready' | 'absent' | 'unreadable' | 'newerSchema';

export interface StorageState {
  status: StorageStatus;
  records: Records;
}

export const recordsLoaded = createAction<Records>('storage/recordsLoaded');
export const changeCommitted = createAction<Records>('storage/changeCommitted');
export const loadBlocked = createAction<Exclude<StorageStatus, 'ready'>>('storage/loadBlocked');

const INITIAL_STATE: StorageState = { status: 'loading', records: EMPTY_RECORDS };

// Not a slice: immer would walk and freeze every record on the first save.
export function storageReducer(state = INITIAL_STATE, action: UnknownAction): StorageState {
  if (recordsLoaded.match(action) || changeCommitted.match(action)) {
    return { status: 'ready', records: action.payload };
  }
  if (loadBlocked.match(action)) return { status: action.payload, records: EMPTY_RECORDS };
  return state;
}
