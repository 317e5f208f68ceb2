import type { BillingPackage, PackageId } from '../../api/Billing';
import { formatCount } from '../../domain/text/formatCount';
import { STORE_NAME } from './storeName';

const PLANS: Record<PackageId, { name: string; period: string }> = {
  annual: { name: 'Annual', period: 'year' },
  monthly: { name: 'Monthly', period: 'month' },
};

interface PackageDescription {
  name: string;
  summary: string;
  price: string;
  actionLabel: string;
  /** The trial, the later price, the renewal and how to cancel, which both stores require. */
  terms: string;
}

export function describePackage({ id, price, trialPeriod }: BillingPackage): PackageDescription {
  const { name, period } = PLANS[id];
  const plan = { name, price: `${price} / ${period}` };
  const renewal = `automatically at ${price} a ${period} until you cancel in ${STORE_NAME}.`;
  if (trialPeriod === null) {
    return {
      ...plan,
      summary: `Billed once a ${period}`,
      actionLabel: 'Subscribe',
      terms: `Renews ${renewal}`,
    };
  }
  const trialLength = formatCount(trialPeriod.count, trialPeriod.unit);
  return {
    ...plan,
    summary: `First ${trialPeriod.count === 1 ? trialPeriod.unit : trialLength} free`,
    actionLabel: 'Start free trial',
    terms: `Free for ${trialLength}, then renews ${renewal}`,
  };
}
