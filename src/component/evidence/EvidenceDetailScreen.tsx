import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { listGroupVersions } from '../../domain/evidence/evidenceGroups';
import { selectCredentialRow, selectIsPro } from '../../store/selectors';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ModalPage } from '../common/ModalPage';
import { useAppSelector } from '../hook/storeHooks';
import { EvidenceVersionPage } from './EvidenceVersionPage';

interface Props {
  credentialId: string;
  groupId: string;
  /** An earlier version to show. Without it, the screen follows the current version. */
  version?: number;
  onReplace(): void;
  onOpenVersion(version: number): void;
  onClose(): void;
}

export function EvidenceDetailScreen({
  credentialId,
  groupId,
  version,
  ...callbacks
}: Props): ReactElement {
  const row = useAppSelector((state) => selectCredentialRow(state, credentialId));
  const isPro = useAppSelector(selectIsPro);
  const versions = listGroupVersions(row?.evidence ?? [], groupId);
  const visibleVersions = isPro ? versions : versions.slice(0, 1);
  const evidence = visibleVersions.find(
    (item) => version === undefined || item.version === version,
  );

  if (row && evidence) return <EvidenceVersionPage row={row} evidence={evidence} {...callbacks} />;
  return (
    <ModalPage accessibilityLabel="Evidence" onClose={callbacks.onClose}>
      <EmptyState
        icon={FileX}
        iconTone="neutral"
        title="Not available"
        message="This evidence was deleted, or it is an earlier version that needs Lanyard Pro."
      >
        <Button label="Go back" onPress={callbacks.onClose} />
      </EmptyState>
    </ModalPage>
  );
}
