import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import type { CredentialRow } from '../../domain/credential/credentialRow';
import { listGroupVersions } from '../../domain/evidence/evidenceGroups';
import type { Evidence } from '../../domain/record/types';
import { deleteEvidenceVersion } from '../../store/evidence/evidenceActions';
import { IconButton } from '../common/IconButton';
import { useOverlay } from '../common/overlay/useOverlay';
import { useToast } from '../common/toast/useToast';
import { useAppDispatch } from '../hook/storeHooks';
import { useToastAction } from '../hook/useAction';

interface Props {
  row: CredentialRow;
  evidence: Evidence;
  onDeleted(): void;
}

function describeDeletion(row: CredentialRow, evidence: Evidence): string {
  const [current, previous] = listGroupVersions(row.evidence, evidence.groupId);
  const isLastRequired = row.requirement?.evidenceRequired && row.evidence.length === 1;
  return [
    evidence.file && 'Its file is removed from Lanyard.',
    evidence === current && previous && `Version ${previous.version} becomes the current one.`,
    isLastRequired && 'This credential needs evidence, so it becomes Missing.',
    'This cannot be undone.',
  ]
    .filter(Boolean)
    .join(' ');
}

export function DeleteVersionButton({ row, evidence, onDeleted }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const runAction = useToastAction();
  const showToast = useToast();
  const { confirm } = useOverlay();
  const isOnlyVersion = listGroupVersions(row.evidence, evidence.groupId).length === 1;
  const subject = isOnlyVersion ? 'this evidence' : `version ${evidence.version}`;

  async function confirmDeletion(): Promise<void> {
    const answer = await confirm({
      title: `Delete ${subject}?`,
      message: describeDeletion(row, evidence),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (answer !== 'confirm') return;
    await runAction(async () => {
      await dispatch(deleteEvidenceVersion(row.credential.id, evidence.id));
      showToast({
        message: isOnlyVersion ? 'Evidence deleted' : `Version ${evidence.version} deleted`,
      });
      onDeleted();
    });
  }

  return <IconButton icon={Trash2} label={`Delete ${subject}`} onPress={confirmDeletion} />;
}
