import { useEffect, useEffectEvent } from 'react';
import { useLayout } from '../../component/common/useLayout';

/**
 * Returns the id to show beside a list on a tablet, and undefined on a phone. Without a valid
 * `selectedId` it selects `firstId`, so the selection stays when a save reorders the list.
 */
export function useTabletSelection(
  selectedId: string | undefined,
  firstId: string | undefined,
  onSelect: (id: string) => void,
): string | undefined {
  const shownId = useLayout() === 'phone' ? undefined : (selectedId ?? firstId);
  const handleSelect = useEffectEvent(onSelect);

  useEffect(() => {
    if (shownId !== undefined && shownId !== selectedId) handleSelect(shownId);
  }, [shownId, selectedId]);

  return shownId;
}
