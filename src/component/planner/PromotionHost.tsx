import { useEffect } from 'react';
import type { AdOutcome } from '../../api/AdGate';
import { isPromotionAdGate } from '../../api/promotionAdGate';
import { useOverlay } from '../common/overlay/useOverlay';
import { useServices } from '../hook/useServices';
import { PromotionScreen } from './PromotionScreen';

/** Presents the bundled promotion as an overlay. Any other `AdGate` presents its own ad. */
export function PromotionHost(): null {
  const { adGate } = useServices();
  const { open } = useOverlay();

  useEffect(() => {
    if (!isPromotionAdGate(adGate)) return;
    return adGate.registerPresenter(async () => {
      const outcome = await open<AdOutcome>((close) => <PromotionScreen onComplete={close} />);
      // Android's back button closes an overlay without a result.
      return outcome ?? 'dismissed';
    });
  }, [adGate, open]);

  return null;
}
