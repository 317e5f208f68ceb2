import { useMemo, useState, type ReactElement } from 'react';
import type { Holder } from '../../domain/record/types';
import { formatCount } from '../../domain/text/formatCount';
import { joinDetails } from '../../domain/text/joinDetails';
import { selectHolders } from '../../store/selectors';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { HolderChecklist } from '../holder/HolderChecklist';
import { useAppSelector } from '../hook/storeHooks';

interface Props {
  initialHolderIds: readonly string[];
  /** Receives no `holderIds` when the sheet is dismissed. */
  onClose(holderIds?: string[]): void;
}

function describeHolder({ archived, roleLabel }: Holder): string {
  return joinDetails(archived && 'Archived', roleLabel);
}

export function ExportHolderSheet({ initialHolderIds, onClose }: Props): ReactElement {
  const allHolders = useAppSelector(selectHolders);
  const [selectedIds, setSelectedIds] = useState(() => new Set(initialHolderIds));
  const holders = useMemo(() => {
    const initialIds = new Set(initialHolderIds);
    return allHolders.filter((holder) => !holder.archived || initialIds.has(holder.id));
  }, [allHolders, initialHolderIds]);

  const footer = (
    <Button
      label={
        selectedIds.size === 0
          ? 'Choose a holder'
          : `Include ${formatCount(selectedIds.size, 'holder')}`
      }
      disabled={selectedIds.size === 0}
      onPress={() => onClose([...selectedIds])}
    />
  );
  return (
    <Sheet title="Holders" isScrollable={false} footer={footer} onClose={() => onClose()}>
      <HolderChecklist
        holders={holders}
        selectedIds={selectedIds}
        describeHolder={describeHolder}
        onChange={setSelectedIds}
      />
    </Sheet>
  );
}
