import type { AppLifecycle, LifecycleEvent } from '../src/api/AppLifecycle';
import { createListenerSet } from './listenerSet';

export interface FakeAppLifecycle extends AppLifecycle {
  emit(event: LifecycleEvent): void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const listeners = createListenerSet<LifecycleEvent>();
  let lastEvent: LifecycleEvent = 'active';
  return {
    isForeground: () => lastEvent !== 'background',
    subscribe: listeners.subscribe,
    emit(event) {
      lastEvent = event;
      listeners.emit(event);
    },
  };
}
