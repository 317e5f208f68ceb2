import { useEffect, useState } from 'react';
import { getUserMessage } from '../../domain/error/UserFacingError';
import { openLatestSnapshot, type OpenedSnapshot } from '../../store/backup/snapshotActions';
import { useAppDispatch } from '../hook/storeHooks';

const FAILURE_MESSAGE = 'The automatic copy on this device could not be read.';

interface SnapshotLookup {
  snapshot: OpenedSnapshot | null;
  errorMessage: string | null;
}

/** Returns null until the first lookup ends. It looks again when `attemptCount` changes. */
export function useLatestSnapshot(attemptCount: number): SnapshotLookup | null {
  const dispatch = useAppDispatch();
  const [lookup, setLookup] = useState<SnapshotLookup | null>(null);
  useEffect(() => {
    const controller = new AbortController();
    void dispatch(openLatestSnapshot({ signal: controller.signal }))
      .then(
        (snapshot) => ({ snapshot, errorMessage: null }),
        (error) => ({ snapshot: null, errorMessage: getUserMessage(error, FAILURE_MESSAGE) }),
      )
      .then((result) => !controller.signal.aborted && setLookup(result));
    return () => controller.abort();
  }, [dispatch, attemptCount]);
  return lookup;
}
