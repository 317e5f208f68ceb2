import { createContext, useContext } from 'react';

export const IsLockedContext = createContext<boolean | null>(null);

export function useIsLocked(): boolean {
  const isLocked = useContext(IsLockedContext);
  if (isLocked === null) throw new Error('useIsLocked requires an AppLockGate ancestor.');
  return isLocked;
}
