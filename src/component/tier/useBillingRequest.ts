import { useState } from 'react';
import type { PackageId, PurchaseResult } from '../../api/Billing';
import { purchasePackage, restorePurchases } from '../../store/tier/entitlementActions';
import type { AppThunk } from '../../store/types';
import { useAppDispatch } from '../hook/storeHooks';
import { useFormAction } from '../hook/useAction';
import { STORE_NAME } from './storeName';

type RequestKind = 'purchase' | 'restore';
export type BillingOutcome = PurchaseResult['status'] | 'restored' | 'nothingToRestore';

export interface BillingRequest {
  pendingKind: RequestKind | null;
  /** The store's answer to the last request. */
  outcome: BillingOutcome | null;
  errorMessage: string | null;
  startPurchase(packageId: PackageId): void;
  startRestore(): void;
}

const NO_ANSWER_MESSAGE = `Lanyard got no answer from ${STORE_NAME}. Check your connection and try again.`;

/** Runs one purchase or restore at a time. */
export function useBillingRequest(): BillingRequest {
  const dispatch = useAppDispatch();
  const { runAction, isPending, errorMessage } = useFormAction();
  const [lastKind, setLastKind] = useState<RequestKind | null>(null);
  const [outcome, setOutcome] = useState<BillingOutcome | null>(null);

  function startRequest(kind: RequestKind, thunk: AppThunk<BillingOutcome>): void {
    void runAction(async () => {
      setLastKind(kind);
      setOutcome(null);
      setOutcome(await dispatch(thunk));
    }, NO_ANSWER_MESSAGE);
  }

  return {
    pendingKind: isPending ? lastKind : null,
    outcome,
    errorMessage,
    startPurchase: (packageId) => startRequest('purchase', purchasePackage(packageId)),
    startRestore: () => startRequest('restore', restorePurchases()),
  };
}
