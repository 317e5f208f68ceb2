import { useAppStore } from '../../component/hook/storeHooks';
import { canAddHolder } from '../../domain/tier/tierPolicy';
import { selectRecords } from '../../store/selectors';
import type { Navigate } from '../routeTypes';

/** Opens the holder form, or the paywall at the free tier's limit. */
export function useAddHolder(navigate: Navigate, isFromHoldersTab: boolean): () => void {
  const store = useAppStore();
  return () => {
    if (canAddHolder(selectRecords(store.getState()))) navigate('HolderForm', { isFromHoldersTab });
    else navigate('Paywall', { reason: 'holderLimit' });
  };
}
