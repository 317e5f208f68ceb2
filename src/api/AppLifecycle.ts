import type { Unsubscribe } from './Unsubscribe';

/** iOS emits `inactive`. Android emits `blur`, and `background` whenever paused, pickers included. */
export type LifecycleEvent = 'active' | 'inactive' | 'blur' | 'background';

export interface AppLifecycle {
  isForeground(): boolean;
  subscribe(listener: (event: LifecycleEvent) => void): Unsubscribe;
}
