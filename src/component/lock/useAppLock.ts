import { useRef, useState } from 'react';
import { MILLISECONDS_PER_MINUTE } from '../../domain/date/localTime';
import type { Instant } from '../../domain/date/types';
import { selectRecords } from '../../store/selectors';
import { useAppSelector } from '../hook/storeHooks';
import { useLifecycleListener } from '../hook/useLifecycleListener';
import { useServices } from '../hook/useServices';

/** The longest time behind the app's own picker or viewer that does not lock it. */
const SYSTEM_UI_TIMEOUT_MILLISECONDS = 2 * MILLISECONDS_PER_MINUTE;

interface AppLock {
  isLocked: boolean;
  unlock(): void;
}

export function useAppLock(isSystemUiOpen: () => boolean): AppLock {
  const { clock } = useServices();
  const isStorageReady = useAppSelector((state) => state.storage.status === 'ready');
  const isEnabled = useAppSelector((state) => selectRecords(state).device.isAppLockEnabled);
  const [isLocked, setIsLocked] = useState<boolean | null>(null);
  const backgroundedAt = useRef<Instant | null>(null);

  // Set while rendering, so that the first commit that has records also has the lock.
  if (isLocked === null && isStorageReady) setIsLocked(isEnabled);

  useLifecycleListener((event) => {
    if (!isEnabled) {
      backgroundedAt.current = null;
    } else if (event === 'background') {
      if (isSystemUiOpen()) backgroundedAt.current ??= clock.getNow();
      else setIsLocked(true);
    } else if (event === 'active' && backgroundedAt.current !== null) {
      const elapsedMilliseconds = clock.getNow() - backgroundedAt.current;
      backgroundedAt.current = null;
      // A negative time means that the clock was set back, so the real time is unknown.
      if (elapsedMilliseconds < 0 || elapsedMilliseconds > SYSTEM_UI_TIMEOUT_MILLISECONDS) {
        setIsLocked(true);
      }
    }
  });

  return { isLocked: isLocked === true, unlock: () => setIsLocked(false) };
}
