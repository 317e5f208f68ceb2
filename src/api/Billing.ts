import type { Instant } from '../domain/date/types';
import type { Unsubscribe } from './Unsubscribe';

export type PackageId = 'monthly' | 'annual';

export interface BillingPackage {
  id: PackageId;
  /** The recurring price, formatted by the store. */
  price: string;
  trialEligible: boolean;
  /** The length of the free trial; null unless `trialEligible`. */
  trialPeriod: { count: number; unit: 'day' | 'week' | 'month' | 'year' } | null;
}

export interface StoreEntitlement {
  isPro: boolean;
  checkedAt: Instant;
}

export type PurchaseResult =
  | { status: 'purchased'; entitlement: StoreEntitlement }
  | { status: 'pending' | 'cancelled' | 'refused' };

/** A rejection means that the store gave no answer. It never means "not subscribed". */
export interface Billing {
  getPackages(): Promise<BillingPackage[]>;
  purchase(packageId: PackageId): Promise<PurchaseResult>;
  /** May prompt for the store account, so only the Restore button calls it. */
  restore(): Promise<StoreEntitlement>;
  getEntitlement(): Promise<StoreEntitlement>;
  openSubscriptionManagement(): Promise<void>;
  /** Reports a store event, such as an approved pending purchase or a refund. */
  subscribe(listener: () => void): Unsubscribe;
}
