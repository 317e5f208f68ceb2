import type {
  BillingPackage,
  PackageId,
  PurchaseResult,
  StoreEntitlement,
} from '../../api/Billing';
import { rejectAfterTimeout } from '../../api/rejectAfterTimeout';
import { UserFacingError } from '../../domain/error/UserFacingError';
import type { RecordsDraft } from '../../domain/record/RecordsDraft';
import type { Entitlement } from '../../domain/record/types';
import { applyStoreFailure, applyStoreReply } from '../../domain/tier/entitlementChanges';
import { commitChange } from '../commitChange';
import { selectRecords } from '../selectors';
import type { AppThunk } from '../types';

const QUERY_TIMEOUT_MILLISECONDS = 15_000;
/** Includes the time that the user spends in the store's sign-in prompt. */
const RESTORE_TIMEOUT_MILLISECONDS = 120_000;

const SAVE_FAILED_MESSAGE =
  'The store answered, but your plan could not be saved on this device. Free up some storage, then restore your purchases. You will not be charged twice.';

/** Ignores a "not subscribed" reply whose request predates the stored entitlement. */
function applyReplyUnlessStale(
  draft: RecordsDraft,
  reply: StoreEntitlement,
  entitlementAtRequest: Entitlement,
): void {
  const isStale = !reply.isPro && draft.records.entitlement !== entitlementAtRequest;
  if (!isStale) applyStoreReply(draft, reply);
}

/** Commits the result of a purchase or restore, which the user is waiting for. */
function commitStoreResult(apply: (draft: RecordsDraft) => void): AppThunk {
  return (dispatch) =>
    dispatch(commitChange({ apply })).catch((error: unknown) => {
      throw new UserFacingError(SAVE_FAILED_MESSAGE, { cause: error });
    });
}

/** Changes nothing once `signal` is aborted. Never rejects: the next refresh retries the write. */
export function refreshEntitlement(signal: AbortSignal): AppThunk {
  return async (dispatch, getState, { services: { billing } }) => {
    const entitlementAtRequest = selectRecords(getState()).entitlement;
    const reply = await rejectAfterTimeout(
      billing.getEntitlement(),
      QUERY_TIMEOUT_MILLISECONDS,
    ).catch(() => null);

    function apply(draft: RecordsDraft): void {
      if (signal.aborted) return;
      if (reply === null) applyStoreFailure(draft);
      else applyReplyUnlessStale(draft, reply, entitlementAtRequest);
    }
    await dispatch(commitChange({ apply })).catch(() => undefined);
  };
}

export function loadPackages(): AppThunk<BillingPackage[]> {
  return (_, __, { services: { billing } }) =>
    rejectAfterTimeout(billing.getPackages(), QUERY_TIMEOUT_MILLISECONDS);
}

/** Has no timeout, because the user can stay in the store's purchase sheet for any time. */
export function purchasePackage(packageId: PackageId): AppThunk<PurchaseResult['status']> {
  return async (dispatch, _, { services: { billing } }) => {
    const result = await billing.purchase(packageId);
    if (result.status === 'purchased') {
      await dispatch(commitStoreResult((draft) => applyStoreReply(draft, result.entitlement)));
    }
    return result.status;
  };
}

export function restorePurchases(): AppThunk<'restored' | 'nothingToRestore'> {
  return async (dispatch, getState, { services: { billing } }) => {
    const entitlementAtRequest = selectRecords(getState()).entitlement;
    const reply = await rejectAfterTimeout(billing.restore(), RESTORE_TIMEOUT_MILLISECONDS);
    await dispatch(
      commitStoreResult((draft) => applyReplyUnlessStale(draft, reply, entitlementAtRequest)),
    );
    return reply.isPro ? 'restored' : 'nothingToRestore';
  };
}
