import type {
  Billing,
  BillingPackage,
  PackageId,
  PurchaseResult,
  StoreEntitlement,
} from '../Billing';
import type { Clock } from '../Clock';
import { createAcknowledger } from './billingAcknowledgement';
import { selectOffer } from './billingOffers';
import { PRODUCT_IDS } from './productIds';
import NativeBilling, { type StorePurchase } from './spec/NativeBilling';

type SubscriptionState = 'active' | 'pending' | 'none';

const PACKAGE_IDS: PackageId[] = ['monthly', 'annual'];
const PRO_PRODUCT_IDS = Object.values(PRODUCT_IDS);

/** Throws for an unverified transaction, which proves neither a subscription nor its absence. */
function getSubscriptionState(proPurchases: StorePurchase[]): SubscriptionState {
  const states = proPurchases.map(({ state }) => state);
  if (states.includes('purchased')) return 'active';
  if (states.includes('unverified')) throw new Error('The store transaction failed verification.');
  return states.includes('pending') ? 'pending' : 'none';
}

async function getPackages(): Promise<BillingPackage[]> {
  const offers = await NativeBilling.queryOffers(PRO_PRODUCT_IDS);
  const packages = PACKAGE_IDS.flatMap((id) => selectOffer(offers, id)?.billingPackage ?? []);
  if (packages.length === 0) {
    throw new Error(`The store has no offer for ${PRO_PRODUCT_IDS.join(' or ')}.`);
  }
  return packages;
}

export function createBilling(clock: Clock): Billing {
  const acknowledgePurchases = createAcknowledger();

  function processPurchases(purchases: StorePurchase[]): SubscriptionState {
    const proPurchases = purchases.filter(({ productId }) => PRO_PRODUCT_IDS.includes(productId));
    acknowledgePurchases(proPurchases);
    return getSubscriptionState(proPurchases);
  }

  async function querySubscriptionState(): Promise<SubscriptionState> {
    return processPurchases(await NativeBilling.queryPurchases());
  }

  function toPurchaseResult(state: SubscriptionState): PurchaseResult {
    if (state === 'none') throw new Error('The purchase flow ended without a Pro purchase.');
    if (state === 'pending') return { status: 'pending' };
    return { status: 'purchased', entitlement: { isPro: true, checkedAt: clock.getNow() } };
  }

  async function getEntitlement(): Promise<StoreEntitlement> {
    const isPro = (await querySubscriptionState()) === 'active';
    // Both stores list purchases from a cache, which misses a renewal made while the device was
    // offline. The product query fails when the store is unreachable, so that is not a downgrade.
    if (!isPro) await NativeBilling.queryOffers(PRO_PRODUCT_IDS);
    return { isPro, checkedAt: clock.getNow() };
  }

  async function purchase(packageId: PackageId): Promise<PurchaseResult> {
    // Google Play would sell the second plan to a subscriber, and bill both.
    const existingState = await querySubscriptionState();
    if (existingState !== 'none') return toPurchaseResult(existingState);

    const productId = PRODUCT_IDS[packageId];
    const offer = selectOffer(await NativeBilling.queryOffers([productId]), packageId);
    if (!offer) throw new Error(`The store has no offer for ${productId}.`);
    const { outcome, purchases } = await NativeBilling.launchPurchase(productId, offer.offerToken);
    if (outcome === 'completed') return toPurchaseResult(processPurchases(purchases));
    if (outcome !== 'alreadyOwned') return { status: outcome };

    // A subscription that is paused or on hold is owned, but grants nothing.
    const ownedState = await querySubscriptionState();
    return ownedState === 'none' ? { status: 'refused' } : toPurchaseResult(ownedState);
  }

  return {
    getPackages,
    getEntitlement,
    purchase,
    async restore() {
      await NativeBilling.syncPurchases();
      return getEntitlement();
    },
    openSubscriptionManagement: () => NativeBilling.openSubscriptionManagement(),
    subscribe(listener) {
      const subscription = NativeBilling.onPurchasesChanged(() => listener());
      return () => subscription.remove();
    },
  };
}
