import { useCallback, useEffect, useState } from 'react';
import type { BillingPackage } from '../../api/Billing';
import { loadPackages } from '../../store/tier/entitlementActions';
import { useAppDispatch } from '../hook/storeHooks';

type PackagesState =
  { status: 'loading' } | { status: 'failed' } | { status: 'loaded'; packages: BillingPackage[] };

export type PackagesQuery = PackagesState & { reloadPackages(): void };

/** Loads the plans on mount. `reloadPackages` is for a retry after a failure. */
export function usePackages(): PackagesQuery {
  const dispatch = useAppDispatch();
  const [state, setState] = useState<PackagesState>({ status: 'loading' });

  const requestPackages = useCallback(() => {
    dispatch(loadPackages()).then(
      (packages) => setState({ status: 'loaded', packages }),
      () => setState({ status: 'failed' }),
    );
  }, [dispatch]);
  useEffect(requestPackages, [requestPackages]);

  function reloadPackages(): void {
    setState({ status: 'loading' });
    requestPackages();
  }
  return { ...state, reloadPackages };
}
