import type { ReactNode } from 'react';
import { Freeze } from 'react-freeze';
import { Platform } from 'react-native';
import { useIsLocked } from './useIsLocked';

/**
 * Defers the renders of `children` until the app is unlocked. Except on iOS, the lock removes their
 * layout, and a FlashList that renders without one measures 0-point rows and mounts all of them.
 */
export function FreezeWhileLocked({ children }: { children: ReactNode }): ReactNode {
  const isLocked = useIsLocked();
  return <Freeze freeze={isLocked && Platform.OS !== 'ios'}>{children}</Freeze>;
}
