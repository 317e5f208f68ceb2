import type { BillingPackage, PackageId } from '../Billing';
import { PRODUCT_IDS } from './productIds';
import type { StoreOffer } from './spec/NativeBilling';

type TrialPeriod = NonNullable<BillingPackage['trialPeriod']>;

const PERIOD_PATTERN = /^P(\d+)([DWMY])$/;
const PERIOD_UNITS: Record<string, TrialPeriod['unit']> = {
  D: 'day',
  W: 'week',
  M: 'month',
  Y: 'year',
};

export interface PackageOffer {
  billingPackage: BillingPackage;
  offerToken: string;
}

/** Returns null unless `offer` is one free phase followed by the recurring price. */
function getTrialPeriod({ phases }: StoreOffer): TrialPeriod | null {
  const [firstPhase] = phases;
  if (phases.length !== 2 || !firstPhase?.isFree) return null;
  const [, unitCount, designator = ''] = PERIOD_PATTERN.exec(firstPhase.period) ?? [];
  const unit = PERIOD_UNITS[designator];
  return unit ? { count: Number(unitCount) * firstPhase.cycleCount, unit } : null;
}

/**
 * Prefers a free trial, then the plain recurring price: the two sets of terms that the paywall can
 * state. Returns null when the store has no offer for `packageId`.
 */
export function selectOffer(offers: StoreOffer[], packageId: PackageId): PackageOffer | null {
  const productOffers = offers.filter(({ productId }) => productId === PRODUCT_IDS[packageId]);
  const offer =
    productOffers.find((productOffer) => getTrialPeriod(productOffer) !== null) ??
    productOffers.find(({ phases }) => phases.length === 1) ??
    productOffers[0];
  const recurringPhase = offer?.phases[offer.phases.length - 1];
  if (!offer || !recurringPhase) return null;
  const trialPeriod = getTrialPeriod(offer);
  return {
    offerToken: offer.offerToken,
    billingPackage: {
      id: packageId,
      price: recurringPhase.formattedPrice,
      trialEligible: trialPeriod !== null,
      trialPeriod,
    },
  };
}
