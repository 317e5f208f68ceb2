import { useEffect } from 'react';
import { deletePendingFiles } from '../../store/deletePendingFiles';
import { useSnapshotWriter } from '../backup/useSnapshotWriter';
import { useAppDispatch } from '../hook/storeHooks';
import { useReminderSync } from '../reminder/useReminderSync';
import { useEntitlementRefresh } from '../tier/useEntitlementRefresh';
import { useClockRefresh } from './useClockRefresh';

/** The background work of the app. It is mounted only after the records have loaded. */
export function ReadyAppEffects(): null {
  const dispatch = useAppDispatch();
  useClockRefresh();
  useEntitlementRefresh();
  useReminderSync();
  useSnapshotWriter();
  useEffect(() => void dispatch(deletePendingFiles()), [dispatch]);
  return null;
}
