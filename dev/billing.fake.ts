import type { Billing, BillingPackage, PackageId, StoreEntitlement } from '../src/api/Billing';
import type { Clock } from '../src/api/Clock';
import { createListenerSet } from './listenerSet';

export interface FakeBilling extends Billing {
  /** What the store reports. Assigning it emits no store event. */
  isPro: boolean;
  isTrialEligible: boolean;
  /** Store calls reject while `offline`, and never settle while `unresponsive`. */
  connection: 'online' | 'offline' | 'unresponsive';
  purchaseOutcome: 'purchased' | 'pending' | 'cancelled' | 'refused';
  /** The argument of each `purchase` call. */
  readonly purchaseRequests: PackageId[];
  managementOpenCount: number;
  /** Sets `isPro` and notifies subscribers, as an approved purchase or a refund does. */
  emitStoreEvent(isPro: boolean): void;
}

export function createFakeBilling(clock: Clock): FakeBilling {
  const listeners = createListenerSet();

  async function connectToStore(): Promise<void> {
    if (billing.connection === 'offline') throw new Error('No answer (connection=offline).');
    if (billing.connection === 'unresponsive') await new Promise(() => {});
  }

  async function getEntitlement(): Promise<StoreEntitlement> {
    await connectToStore();
    return { isPro: billing.isPro, checkedAt: clock.getNow() };
  }

  function createPackage(id: PackageId, price: string, trialEligible: boolean): BillingPackage {
    return {
      id,
      price,
      trialEligible,
      trialPeriod: trialEligible ? { count: 7, unit: 'day' } : null,
    };
  }

  const billing: FakeBilling = {
    isPro: false,
    isTrialEligible: true,
    connection: 'online',
    purchaseOutcome: 'purchased',
    purchaseRequests: [],
    managementOpenCount: 0,
    getEntitlement,
    restore: getEntitlement,
    subscribe: listeners.subscribe,

    async getPackages() {
      await connectToStore();
      return [
        createPackage('monthly', '$4.99', billing.isTrialEligible),
        createPackage('annual', '$39.99', false),
      ];
    },

    async purchase(packageId) {
      billing.purchaseRequests.push(packageId);
      await connectToStore();
      if (billing.purchaseOutcome !== 'purchased') return { status: billing.purchaseOutcome };
      billing.isPro = true;
      billing.isTrialEligible = false;
      return { status: 'purchased', entitlement: await getEntitlement() };
    },

    async openSubscriptionManagement() {
      billing.managementOpenCount += 1;
    },

    emitStoreEvent(isPro) {
      billing.isPro = isPro;
      listeners.emit();
    },
  };
  return billing;
}
