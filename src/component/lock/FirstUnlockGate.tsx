import { useState, type ReactNode } from 'react';
import { useIsLocked } from './useIsLocked';

/**
 * Mounts `children` at the first unlock, and keeps them. A FlashList that mounts behind the lock on
 * Android measures each row as 0 points high, and so renders all of its rows.
 */
export function FirstUnlockGate({ children }: { children: ReactNode }): ReactNode {
  const isLocked = useIsLocked();
  const [hasUnlocked, setHasUnlocked] = useState(!isLocked);
  if (!isLocked && !hasUnlocked) setHasUnlocked(true);
  return hasUnlocked ? children : null;
}
