import type { AdGate, AdOutcome } from './AdGate';
import type { Unsubscribe } from './Unsubscribe';

/** A `show` call that has no outcome yet. */
export interface PromotionRequest {
  complete(outcome: AdOutcome): void;
}

/** An `AdGate` whose ad is the bundled promotion of Pro, which `PromotionHost` renders. */
export interface PromotionAdGate extends AdGate {
  getPendingRequest(): PromotionRequest | null;
  /** Reports each change of the pending request. */
  subscribe(listener: () => void): Unsubscribe;
}

export function isPromotionAdGate(adGate: AdGate): adGate is PromotionAdGate {
  return 'getPendingRequest' in adGate;
}

export function createPromotionAdGate(): PromotionAdGate {
  const listeners = new Set<() => void>();
  let pendingRequest: PromotionRequest | null = null;

  function setPendingRequest(request: PromotionRequest | null): void {
    pendingRequest = request;
    listeners.forEach((listener) => listener());
  }

  return {
    getPendingRequest: () => pendingRequest,

    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    async load() {
      if (listeners.size === 0) throw new Error('load() requires a mounted PromotionHost.');
    },

    show() {
      if (pendingRequest) return Promise.reject(new Error('show() is already in progress.'));
      return new Promise((resolve) => {
        const request: PromotionRequest = {
          complete(outcome) {
            if (pendingRequest === request) setPendingRequest(null);
            resolve(outcome);
          },
        };
        setPendingRequest(request);
      });
    },
  };
}
