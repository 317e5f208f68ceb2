import type { Unsubscribe } from './Unsubscribe';

/**
 * iOS emits `inactive`. Android emits `background` whenever paused, pickers included, and `blur`
 * whenever another window takes the focus, the app's own modals included. `active` can repeat.
 */
export type LifecycleEvent = 'active' | 'inactive' | 'blur' | 'background';

export interface AppLifecycle {
  isForeground(): boolean;
  subscribe(listener: (event: LifecycleEvent) => void): Unsubscribe;
}
