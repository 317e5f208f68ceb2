import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { Services } from '../api/Services';
import type { TaskQueue } from '../api/TaskQueue';
import type { CompletedImport } from './import/lastImportSlice';
import type { NotificationState } from './reminder/notificationSlice';
import type { StorageState } from './storageSlice';
import type { TimeState } from './timeSlice';

export interface RootState {
  storage: StorageState;
  time: TimeState;
  notification: NotificationState;
  lastImport: CompletedImport | null;
}

export interface ThunkContext {
  services: Services;
  /** Serializes every write to records, evidence files and pending notifications. */
  queue: TaskQueue;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Promise<Result>,
  RootState,
  ThunkContext,
  UnknownAction
>;
