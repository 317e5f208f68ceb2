import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type PricingPhase = {
  formattedPrice: string;
  isFree: boolean;
  /** An ISO 8601 duration, such as `P1W`. */
  period: string;
  /** The number of periods; 0 for the phase that recurs until cancellation. */
  cycleCount: number;
};

/** One way to buy a product, for which the store account is eligible. */
export type StoreOffer = {
  productId: string;
  /** Selects the offer on Google Play. Empty on iOS, where StoreKit applies the trial itself. */
  offerToken: string;
  /** In billing order. The last one recurs. */
  phases: PricingPhase[];
};

export type StorePurchase = {
  productId: string;
  purchaseToken: string;
  /** `unverified` means that StoreKit could not validate the transaction's signature. */
  state: 'purchased' | 'pending' | 'unverified';
  /** Always true on iOS, where the native module finishes each verified transaction. */
  isAcknowledged: boolean;
};

export type PurchaseResponse = {
  outcome: 'completed' | 'pending' | 'cancelled' | 'refused' | 'alreadyOwned';
  /** Empty unless `outcome` is `completed`. */
  purchases: StorePurchase[];
};

/** StoreKit 2 on iOS and Play Billing on Android. Each promise rejects on a store error. */
export interface Spec extends TurboModule {
  /** Omits the products that the store does not know. */
  queryOffers(productIds: string[]): Promise<StoreOffer[]>;
  /** Includes subscriptions in a grace period; excludes expired and refunded ones. */
  queryPurchases(): Promise<StorePurchase[]>;
  launchPurchase(productId: string, offerToken: string): Promise<PurchaseResponse>;
  acknowledgePurchase(purchaseToken: string): Promise<void>;
  /** Prompts for the App Store account on iOS. Does nothing on Android. */
  syncPurchases(): Promise<void>;
  openSubscriptionManagement(): Promise<void>;
  /** Emits for a change that is not the response to `launchPurchase`. */
  readonly onPurchasesChanged: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('LanyardBilling');
