import { useMemo, type ReactElement } from 'react';
import { filterSelectedHolders } from '../../domain/export/exportContent';
import type { ExportOptions } from '../../domain/export/exportOptions';
import { formatCount, formatNumber } from '../../domain/text/formatCount';
import { joinDetails } from '../../domain/text/joinDetails';
import { selectActiveHolders, selectHolders, selectRowsByHolder } from '../../store/selectors';
import { ListRow } from '../common/ListRow';
import { useOverlay } from '../common/overlay/useOverlay';
import { useAppSelector } from '../hook/storeHooks';
import { ExportHolderSheet } from './ExportHolderSheet';

interface Props {
  holderIds: ExportOptions['holderIds'];
  onChange(holderIds: ExportOptions['holderIds']): void;
}

export function ExportHoldersRow({ holderIds, onChange }: Props): ReactElement {
  const { open } = useOverlay();
  const allHolders = useAppSelector(selectHolders);
  const activeHolders = useAppSelector(selectActiveHolders);
  const rowsByHolder = useAppSelector(selectRowsByHolder);
  const holders = useMemo(
    () => filterSelectedHolders(allHolders, holderIds),
    [allHolders, holderIds],
  );
  const credentialCount = useMemo(
    () =>
      holders
        .flatMap(({ id }) => rowsByHolder.get(id) ?? [])
        .filter((row) => !row.credential.archived).length,
    [holders, rowsByHolder],
  );
  const holderCount = formatNumber(holders.length);
  const countLabel =
    isEveryActiveHolder(holders.map(({ id }) => id)) && holders.length > 1
      ? `All ${holderCount}`
      : `${holderCount} selected`;

  function isEveryActiveHolder(ids: readonly string[]): boolean {
    const activeIds = new Set(activeHolders.map(({ id }) => id));
    return ids.length === activeIds.size && ids.every((id) => activeIds.has(id));
  }

  async function chooseHolders(): Promise<void> {
    const chosenIds = await open<string[]>((close) => (
      <ExportHolderSheet initialHolderIds={holders.map(({ id }) => id)} onClose={close} />
    ));
    if (chosenIds === undefined) return;
    onChange(isEveryActiveHolder(chosenIds) ? null : chosenIds);
  }

  return (
    <ListRow
      title="Holders"
      subtitle={joinDetails(
        holders.length === 1 && holders[0]?.name,
        formatCount(credentialCount, 'credential'),
      )}
      value={countLabel}
      onPress={chooseHolders}
    />
  );
}
