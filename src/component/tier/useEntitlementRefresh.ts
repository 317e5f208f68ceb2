import { useEffect } from 'react';
import { refreshEntitlement } from '../../store/tier/entitlementActions';
import { useAppDispatch } from '../hook/storeHooks';
import { useServices } from '../hook/useServices';

/**
 * Asks the store at launch, on foreground and on a store event. Only the latest foreground request
 * counts, so a call that times out while the app is suspended cannot end Pro.
 */
export function useEntitlementRefresh(): void {
  const dispatch = useAppDispatch();
  const { appLifecycle, billing } = useServices();

  useEffect(() => {
    let abortController = new AbortController();

    function restartRefresh(): void {
      abortController.abort();
      abortController = new AbortController();
      if (appLifecycle.isForeground()) void dispatch(refreshEntitlement(abortController.signal));
    }

    restartRefresh();
    const unsubscribeFromStore = billing.subscribe(restartRefresh);
    const unsubscribeFromLifecycle = appLifecycle.subscribe((event) => {
      if (event === 'active') restartRefresh();
      if (event === 'background') abortController.abort();
    });
    return () => {
      abortController.abort();
      unsubscribeFromStore();
      unsubscribeFromLifecycle();
    };
  }, [appLifecycle, billing, dispatch]);
}
