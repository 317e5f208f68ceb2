import NativeBilling, { type StorePurchase } from './spec/NativeBilling';

const RETRY_DELAYS_MILLISECONDS = [2_000, 10_000, 60_000];

/**
 * Google Play refunds a purchase that is not acknowledged within three days. The returned function
 * acknowledges in the background. If every retry fails, the next query returns the purchase as
 * unacknowledged and starts again.
 */
export function createAcknowledger(): (purchases: StorePurchase[]) => void {
  const inFlightTokens = new Set<string>();

  async function acknowledgeToken(purchaseToken: string, retryCount: number): Promise<void> {
    inFlightTokens.add(purchaseToken);
    try {
      await NativeBilling.acknowledgePurchase(purchaseToken);
    } catch {
      const delay = RETRY_DELAYS_MILLISECONDS[retryCount];
      if (delay !== undefined) {
        setTimeout(() => acknowledgeToken(purchaseToken, retryCount + 1), delay);
        return;
      }
    }
    inFlightTokens.delete(purchaseToken);
  }

  return (purchases) => {
    for (const { state, isAcknowledged, purchaseToken } of purchases) {
      if (state === 'purchased' && !isAcknowledged && !inFlightTokens.has(purchaseToken)) {
        void acknowledgeToken(purchaseToken, 0);
      }
    }
  };
}
