import { createContext, useContext } from 'react';
import type { PaywallReason, ProFeature } from '../../domain/tier/paywallReason';
import { selectIsPro } from '../../store/selectors';
import { useAppSelector } from './storeHooks';

type OpenPaywall = (reason: PaywallReason) => void;

export const PaywallContext = createContext<OpenPaywall | null>(null);

export function useOpenPaywall(): OpenPaywall {
  const openPaywall = useContext(PaywallContext);
  if (!openPaywall) throw new Error('useOpenPaywall requires a PaywallContext provider.');
  return openPaywall;
}

/** Returns a function that runs `action` on Pro, and otherwise opens the paywall for `feature`. */
export function useProGate(): (feature: ProFeature, action: () => void) => void {
  const isPro = useAppSelector(selectIsPro);
  const openPaywall = useOpenPaywall();
  return (feature, action) => (isPro ? action() : openPaywall(feature));
}
