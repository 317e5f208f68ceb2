import { createBilling } from './billing';
import { PRODUCT_IDS } from './productIds';
import NativeBilling from './spec/NativeBilling';

jest.mock('./spec/NativeBilling', () => ({
  __esModule: true,
  default: {
    queryOffers: jest.fn(),
    queryPurchases: jest.fn(),
    launchPurchase: jest.fn(),
    acknowledgePurchase: jest.fn(),
    syncPurchases: jest.fn(),
    onPurchasesChanged: jest.fn(),
  },
}));

const nativeBilling = jest.mocked(NativeBilling);
const NOW = Date.UTC(2027, 0, 10);
const STORE_ERROR = new Error('responseCode 12');
const PURCHASED_RESULT = { status: 'purchased', entitlement: { isPro: true, checkedAt: NOW } };

function createOffer(packageId, formattedPrice) {
  const phases = [{ formattedPrice, isFree: false, period: 'P1M', cycleCount: 0 }];
  return { productId: PRODUCT_IDS[packageId], offerToken: `${packageId}-offer`, phases };
}

function createPurchase(overrides = {}) {
  return {
    productId: PRODUCT_IDS.monthly,
    purchaseToken: 'token',
    state: 'purchased',
    isAcknowledged: true,
    ...overrides,
  };
}

function setOwnedPurchase(overrides = {}) {
  nativeBilling.queryPurchases.mockResolvedValue([createPurchase(overrides)]);
}

function setPurchaseResponse(outcome, ...purchases) {
  nativeBilling.launchPurchase.mockResolvedValue({ outcome, purchases });
}

let billing;

beforeEach(() => {
  jest.useFakeTimers();
  Object.values(nativeBilling).forEach((method) => method.mockReset());
  nativeBilling.queryOffers.mockResolvedValue([
    createOffer('annual', '$39.99'),
    createOffer('monthly', '$4.99'),
  ]);
  nativeBilling.queryPurchases.mockResolvedValue([]);
  billing = createBilling({ getNow: () => NOW });
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

describe('getPackages', () => {
  test('returns monthly before annual with the store prices', async () => {
    expect(await billing.getPackages()).toMatchObject([
      { id: 'monthly', price: '$4.99' },
      { id: 'annual', price: '$39.99' },
    ]);
  });

  test('omits a product that the store omits', async () => {
    nativeBilling.queryOffers.mockResolvedValue([createOffer('annual', '$39.99')]);
    expect(await billing.getPackages()).toMatchObject([{ id: 'annual' }]);
  });

  test('rejects when the store omits both products', async () => {
    nativeBilling.queryOffers.mockResolvedValue([]);
    await expect(billing.getPackages()).rejects.toThrow('no offer');
  });
});

describe('getEntitlement', () => {
  test.each(Object.values(PRODUCT_IDS))('grants Pro for %s', async (productId) => {
    setOwnedPurchase({ productId });
    expect(await billing.getEntitlement()).toEqual({ isPro: true, checkedAt: NOW });
  });

  test('is free without a purchase', async () => {
    expect(await billing.getEntitlement()).toEqual({ isPro: false, checkedAt: NOW });
  });

  test.each([{ state: 'pending' }, { productId: 'other' }])('is free for %j', async (overrides) => {
    setOwnedPurchase(overrides);
    expect((await billing.getEntitlement()).isPro).toBe(false);
  });

  test('rejects on a store error', async () => {
    nativeBilling.queryPurchases.mockRejectedValue(STORE_ERROR);
    await expect(billing.getEntitlement()).rejects.toBe(STORE_ERROR);
  });

  test('rejects for an unverified transaction', async () => {
    setOwnedPurchase({ state: 'unverified' });
    await expect(billing.getEntitlement()).rejects.toThrow('verification');
  });

  test('rejects when the purchase cache is empty and the store is unreachable', async () => {
    nativeBilling.queryOffers.mockRejectedValue(STORE_ERROR);
    await expect(billing.getEntitlement()).rejects.toBe(STORE_ERROR);
  });

  test('grants Pro from the purchase cache when the store is unreachable', async () => {
    setOwnedPurchase();
    nativeBilling.queryOffers.mockRejectedValue(STORE_ERROR);
    expect((await billing.getEntitlement()).isPro).toBe(true);
  });
});

describe('purchase', () => {
  test('launches the offer of the chosen package', async () => {
    setPurchaseResponse('cancelled');
    await billing.purchase('annual');
    expect(nativeBilling.launchPurchase).toHaveBeenCalledWith(PRODUCT_IDS.annual, 'annual-offer');
  });

  test('grants Pro for a completed purchase', async () => {
    setPurchaseResponse('completed', createPurchase());
    expect(await billing.purchase('monthly')).toEqual(PURCHASED_RESULT);
  });

  test.each(['pending', 'cancelled', 'refused'])('reports outcome %s', async (outcome) => {
    setPurchaseResponse(outcome);
    expect(await billing.purchase('monthly')).toEqual({ status: outcome });
  });

  test('reports a completed flow with a pending payment as pending', async () => {
    setPurchaseResponse('completed', createPurchase({ state: 'pending' }));
    expect(await billing.purchase('monthly')).toEqual({ status: 'pending' });
  });

  test('rejects for an unverified transaction', async () => {
    setPurchaseResponse('completed', createPurchase({ state: 'unverified' }));
    await expect(billing.purchase('monthly')).rejects.toThrow('verification');
  });

  test.each(['purchased', 'pending'])('sells no second plan beside a %s one', async (state) => {
    setOwnedPurchase({ state });
    expect((await billing.purchase('annual')).status).toBe(state);
    expect(nativeBilling.launchPurchase).not.toHaveBeenCalled();
  });

  test('grants Pro when the store reports an active subscription as already owned', async () => {
    setOwnedPurchase();
    nativeBilling.queryPurchases.mockResolvedValueOnce([]);
    setPurchaseResponse('alreadyOwned');
    expect(await billing.purchase('monthly')).toEqual(PURCHASED_RESULT);
  });

  test('is refused when the owned subscription is on hold', async () => {
    setPurchaseResponse('alreadyOwned');
    expect(await billing.purchase('monthly')).toEqual({ status: 'refused' });
  });
});

describe('acknowledgement', () => {
  test('acknowledges a new purchase', async () => {
    setPurchaseResponse('completed', createPurchase({ isAcknowledged: false }));
    await billing.purchase('monthly');
    expect(nativeBilling.acknowledgePurchase.mock.calls).toEqual([['token']]);
  });

  test.each([{ isAcknowledged: true }, { isAcknowledged: false, state: 'pending' }])(
    'skips %j',
    async (overrides) => {
      setOwnedPurchase(overrides);
      await billing.getEntitlement();
      expect(nativeBilling.acknowledgePurchase).not.toHaveBeenCalled();
    },
  );

  describe('on a store error', () => {
    beforeEach(() => {
      setOwnedPurchase({ isAcknowledged: false });
      nativeBilling.acknowledgePurchase.mockRejectedValue(STORE_ERROR);
    });

    test('still grants Pro', async () => {
      expect((await billing.getEntitlement()).isPro).toBe(true);
    });

    test('retries until it succeeds', async () => {
      nativeBilling.acknowledgePurchase.mockRejectedValueOnce(STORE_ERROR).mockResolvedValueOnce();
      await billing.getEntitlement();
      await jest.runAllTimersAsync();
      expect(nativeBilling.acknowledgePurchase).toHaveBeenCalledTimes(2);
    });

    test('starts no second attempt while a retry is scheduled', async () => {
      await billing.getEntitlement();
      await billing.getEntitlement();
      expect(nativeBilling.acknowledgePurchase).toHaveBeenCalledTimes(1);
    });

    test('starts again at the next query after the last retry', async () => {
      await billing.getEntitlement();
      await jest.runAllTimersAsync();
      nativeBilling.acknowledgePurchase.mockClear();
      await billing.getEntitlement();
      expect(nativeBilling.acknowledgePurchase).toHaveBeenCalledTimes(1);
    });
  });
});

describe('restore', () => {
  test('returns the entitlement after synchronizing', async () => {
    nativeBilling.syncPurchases.mockImplementation(async () => setOwnedPurchase());
    expect((await billing.restore()).isPro).toBe(true);
  });

  test('rejects when synchronizing fails', async () => {
    nativeBilling.syncPurchases.mockRejectedValue(STORE_ERROR);
    await expect(billing.restore()).rejects.toBe(STORE_ERROR);
  });
});

describe('subscribe', () => {
  test('reports a late approval', () => {
    const listener = jest.fn();
    billing.subscribe(listener);
    const [emitPurchasesChanged] = nativeBilling.onPurchasesChanged.mock.lastCall;
    emitPurchasesChanged();
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('removes the native subscription on unsubscribe', () => {
    const remove = jest.fn();
    nativeBilling.onPurchasesChanged.mockReturnValue({ remove });
    const unsubscribe = billing.subscribe(jest.fn());
    unsubscribe();
    expect(remove).toHaveBeenCalledTimes(1);
  });
});
