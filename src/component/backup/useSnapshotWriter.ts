import { writeSnapshot } from '../../store/backup/snapshotActions';
import { useAppDispatch } from '../hook/storeHooks';
import { useLifecycleListener } from '../hook/useLifecycleListener';

/** Mount it only while the storage status is `ready`. */
export function useSnapshotWriter(): void {
  const dispatch = useAppDispatch();
  useLifecycleListener((event) => {
    if (event === 'background') void dispatch(writeSnapshot());
  });
}
