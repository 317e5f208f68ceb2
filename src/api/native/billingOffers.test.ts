import { selectOffer } from './billingOffers';
import { PRODUCT_IDS } from './productIds';

const RECURRING_PHASE = { formattedPrice: '4,99 €', isFree: false, period: 'P1M', cycleCount: 0 };
const DISCOUNT_PHASE = { formattedPrice: '0,99 €', isFree: false, period: 'P1M', cycleCount: 3 };
const TRIAL_PHASE = { formattedPrice: 'Free', isFree: true, period: 'P1W', cycleCount: 1 };

function createOffer(offerToken, ...introductoryPhases) {
  const phases = [...introductoryPhases, RECURRING_PHASE];
  return { productId: PRODUCT_IDS.monthly, offerToken, phases };
}

test('prefers the trial offer and reports its recurring price', () => {
  expect(selectOffer([createOffer('base'), createOffer('trial', TRIAL_PHASE)], 'monthly')).toEqual({
    offerToken: 'trial',
    billingPackage: {
      id: 'monthly',
      price: '4,99 €',
      trialEligible: true,
      trialPeriod: { count: 1, unit: 'week' },
    },
  });
});

test('reports no trial when the store returns only the base plan', () => {
  expect(selectOffer([createOffer('base')], 'monthly').billingPackage).toMatchObject({
    trialEligible: false,
    trialPeriod: null,
  });
});

test.each([
  ['a discount', [DISCOUNT_PHASE]],
  ['a trial followed by a discount', [TRIAL_PHASE, DISCOUNT_PHASE]],
  ['a trial with a mixed-unit period', [{ ...TRIAL_PHASE, period: 'P1W3D' }]],
])('prefers the base plan to %s', (_, phases) => {
  const offers = [createOffer('other', ...phases), createOffer('base')];
  expect(selectOffer(offers, 'monthly').offerToken).toBe('base');
});

test('still sells a product whose only offer is a discount', () => {
  expect(selectOffer([createOffer('', DISCOUNT_PHASE)], 'monthly').billingPackage).toMatchObject({
    price: '4,99 €',
    trialEligible: false,
  });
});

test.each([
  ['P14D', 1, { count: 14, unit: 'day' }],
  ['P1M', 2, { count: 2, unit: 'month' }],
  ['P1Y', 1, { count: 1, unit: 'year' }],
])('converts period %s with cycleCount %i', (period, cycleCount, expectedPeriod) => {
  const offers = [createOffer('trial', { ...TRIAL_PHASE, period, cycleCount })];
  expect(selectOffer(offers, 'monthly').billingPackage.trialPeriod).toEqual(expectedPeriod);
});

test('ignores the offers of another product', () => {
  expect(selectOffer([createOffer('base')], 'annual')).toBeNull();
});
