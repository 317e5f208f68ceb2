import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { AdOutcome } from '../../api/AdGate';
import { loadAd, saveAdUnlock } from '../../store/planner/plannerActions';
import { useAppDispatch } from '../hook/storeHooks';
import { useFormAction } from '../hook/useAction';
import { useServices } from '../hook/useServices';

type AdResult = AdOutcome | 'unavailable';

interface AdUnlock {
  isPending: boolean;
  /** Stays `earned` after a failed save, so that a retry does not play the ad again. */
  adResult: AdResult | null;
  errorMessage: string | null;
  startUnlock(): void;
}

export function useAdUnlock(credentialId: string): AdUnlock {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { adGate } = useServices();
  const { runAction, isPending, errorMessage } = useFormAction();
  const [adResult, setAdResult] = useState<AdResult | null>(null);

  /** Resolves with null when the user left the planner while the ad was loading. */
  async function playAd(): Promise<AdResult | null> {
    setAdResult(null);
    try {
      await dispatch(loadAd());
      return navigation.isFocused() ? await adGate.show() : null;
    } catch {
      return 'unavailable';
    }
  }

  async function unlockPlanner(): Promise<void> {
    const result = adResult === 'earned' ? adResult : await playAd();
    setAdResult(result);
    if (result === 'earned') await dispatch(saveAdUnlock(credentialId));
  }

  return { isPending, adResult, errorMessage, startUnlock: () => void runAction(unlockPlanner) };
}
