import { useState, type ReactElement } from 'react';
import type { RowGroup } from '../../domain/import/groupRows';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { useOverlay } from '../common/overlay/useOverlay';
import { describeRowDetails, describeStoredCredential, getRowTitle } from './importText';
import { ListSheet } from './ListSheet';

type RenewalTargets = ReadonlyMap<number, string>;

interface Props {
  groups: readonly RowGroup[];
  initialTargets: RenewalTargets | undefined;
  onClose(targets: RenewalTargets): void;
}

export function SameTitleSheet({ groups, initialTargets, onClose }: Props): ReactElement {
  const { selectOption } = useOverlay();
  const [targets, setTargets] = useState<RenewalTargets>(initialTargets ?? new Map());

  async function chooseTarget({ latestRow: row, alternatives }: RowGroup): Promise<void> {
    const credentialId = await selectOption<string | null>({
      title: getRowTitle(row),
      subtitle: describeRowDetails(row),
      selectedValue: targets.get(row.id) ?? null,
      options: [
        { value: null, label: 'Add as a new credential', description: 'Both stay on the list' },
        ...alternatives.map((stored) => ({
          value: stored.credential.id,
          label: 'Record as a renewal of',
          description: describeStoredCredential(stored),
        })),
      ],
    });
    if (credentialId === undefined) return;
    // Only one row can renew a credential.
    const otherTargets = [...targets].filter(
      ([id, target]) => id !== row.id && target !== credentialId,
    );
    const nextTargets = new Map(otherTargets);
    setTargets(credentialId === null ? nextTargets : nextTargets.set(row.id, credentialId));
  }

  return (
    <ListSheet
      title="Same title, different number"
      subtitle="The number or issuer does not match. Each is added as new unless you mark it as a renewal."
      items={groups}
      onClose={() => onClose(targets)}
      footer={<Button label="Done" onPress={() => onClose(targets)} />}
      renderRow={(group) => (
        <ListRow
          title={getRowTitle(group.latestRow)}
          subtitle={describeRowDetails(group.latestRow)}
          value={targets.has(group.latestRow.id) ? 'Renewal' : 'New'}
          onPress={() => chooseTarget(group)}
        />
      )}
    />
  );
}
