import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { NotificationPermission } from '../../api/Notifier';

/** What the last reconciliation found. */
export interface NotificationStatus {
  /** Null until the system has answered. */
  permission: NotificationPermission | null;
  isHibernationEnabled: boolean;
  hasSchedulingError: boolean;
}

export interface NotificationState extends NotificationStatus {
  isReconcileRequested: boolean;
  /** True once every pending notification has been created again since launch. */
  hasRecreatedTriggers: boolean;
}

const INITIAL_STATE: NotificationState = {
  permission: null,
  isHibernationEnabled: false,
  hasSchedulingError: false,
  isReconcileRequested: false,
  hasRecreatedTriggers: false,
};

const notificationSlice = createSlice({
  name: 'notification',
  initialState: INITIAL_STATE,
  reducers: {
    reconcileRequested(state) {
      state.isReconcileRequested = true;
    },
    reconcileStarted(state) {
      state.isReconcileRequested = false;
    },
    reconcileFinished(state, { payload }: PayloadAction<NotificationStatus>) {
      Object.assign(state, payload);
      state.hasRecreatedTriggers = payload.permission === 'granted' && !payload.hasSchedulingError;
    },
  },
});

export const { reconcileRequested, reconcileStarted, reconcileFinished } =
  notificationSlice.actions;
export const notificationReducer = notificationSlice.reducer;
