import { configureStore, type EnhancedStore } from '@reduxjs/toolkit';
import type { Services } from '../api/Services';
import { TaskQueue } from '../api/TaskQueue';
import { lastImportReducer } from './import/lastImportSlice';
import { notificationReducer } from './reminder/notificationSlice';
import { storageReducer } from './storageSlice';
import { readTime, timeReducer } from './timeSlice';
import type { AppDispatch, RootState, ThunkContext } from './types';

export type AppStore = EnhancedStore<RootState> & { dispatch: AppDispatch };

export function createStore(services: Services, queue = new TaskQueue()): AppStore {
  const context: ThunkContext = { services, queue };
  return configureStore({
    reducer: {
      storage: storageReducer,
      time: timeReducer,
      notification: notificationReducer,
      lastImport: lastImportReducer,
    },
    preloadedState: { time: readTime(services.clock) },
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // Both development checks walk every record on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
