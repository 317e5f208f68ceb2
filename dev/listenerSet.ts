import type { Unsubscribe } from '../src/api/Unsubscribe';

interface ListenerSet<Event> {
  subscribe(listener: (event: Event) => void): Unsubscribe;
  emit(event: Event): void;
  hasListeners(): boolean;
}

export function createListenerSet<Event = void>(): ListenerSet<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit: (event) => [...listeners].forEach((listener) => listener(event)),
    hasListeners: () => listeners.size > 0,
  };
}
