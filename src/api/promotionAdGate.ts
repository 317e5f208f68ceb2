import type { AdGate, AdOutcome } from './AdGate';
import type { Unsubscribe } from './Unsubscribe';

type PresentPromotion = () => Promise<AdOutcome>;

/** An `AdGate` whose ad is the bundled promotion of Pro. `PromotionHost` is its presenter. */
interface PromotionAdGate extends AdGate {
  registerPresenter(presentPromotion: PresentPromotion): Unsubscribe;
}

export function isPromotionAdGate(adGate: AdGate): adGate is PromotionAdGate {
  return 'registerPresenter' in adGate;
}

export function createPromotionAdGate(): PromotionAdGate {
  let presenter: PresentPromotion | null = null;

  function requirePresenter(): PresentPromotion {
    if (presenter === null) throw new Error('The promotion requires a mounted PromotionHost.');
    return presenter;
  }

  return {
    registerPresenter(presentPromotion) {
      presenter = presentPromotion;
      return () => {
        if (presenter === presentPromotion) presenter = null;
      };
    },
    async load() {
      requirePresenter();
    },
    async show() {
      const presentPromotion = requirePresenter();
      return presentPromotion();
    },
  };
}
