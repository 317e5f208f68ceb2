import type { PaywallReason } from '../tier/paywallReason';

/** The action needs Pro. Screens answer it by opening the paywall for `reason`. */
export class TierLimitError extends Error {
  readonly reason: PaywallReason;

  constructor(reason: PaywallReason) {
    super(`The free tier does not allow this action (reason=${reason}).`);
    this.reason = reason;
  }
}
