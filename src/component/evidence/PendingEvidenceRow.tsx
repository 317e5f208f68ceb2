import Camera from 'lucide-react-native/icons/camera';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import type { CredentialRow } from '../../domain/credential/credentialRow';
import {
  describeFile,
  getEvidenceTitle,
  getFileTitle,
} from '../../domain/evidence/describeEvidence';
import { getNextVersion, listCurrentEvidence } from '../../domain/evidence/evidenceGroups';
import type { Evidence } from '../../domain/record/types';
import { joinDetails } from '../../domain/text/joinDetails';
import type { PendingEvidence } from '../../store/evidence/prepareEvidence';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { useOverlay } from '../common/overlay/useOverlay';
import { useToastAction } from '../hook/useAction';
import { createRedactor } from './createRedactor';
import { FILE_SOURCE_OPTIONS, PICK_FAILED_MESSAGE } from './fileSources';
import { FileThumbnail } from './FileThumbnail';
import { useEvidencePicker } from './useEvidencePicker';

interface Props {
  /** The credential being renewed; absent for a new credential. */
  row?: CredentialRow;
  value: PendingEvidence | null;
  onChange(value: PendingEvidence | null): void;
}

/** A new file replaces an earlier file, so metadata-only groups count only when there is none. */
function listReplaceableEvidence(evidence: readonly Evidence[]): Evidence[] {
  const currentEvidence = listCurrentEvidence(evidence);
  const fileEvidence = currentEvidence.filter((item) => item.file !== null);
  return fileEvidence.length > 0 ? fileEvidence : currentEvidence;
}

function describeNextVersion(current: Evidence | undefined): string | null {
  return current ? `becomes version ${getNextVersion(current)}` : null;
}

/**
 * Picks a file that the surrounding form saves. It deletes the temporary file when it unmounts,
 * so it must stay mounted until the save.
 */
export function PendingEvidenceRow({ row, value, onChange }: Props): ReactElement {
  const { selectOption } = useOverlay();
  const runAction = useToastAction();
  const pickFile = useEvidencePicker(value?.file ?? null);
  const [isPicking, setIsPicking] = useState(false);
  const redactText = row ? createRedactor(row) : (text: string): string => text;
  const candidates = listReplaceableEvidence(row?.evidence ?? []);

  /** Resolves with null for a new group, and with undefined on cancel. */
  async function selectGroupId(): Promise<string | null | undefined> {
    if (candidates.length <= 1) return candidates[0]?.groupId ?? null;
    return selectOption<string | null>({
      title: 'What does it replace?',
      subtitle: 'Earlier versions are kept.',
      options: [
        ...candidates.map((evidence) => ({
          value: evidence.groupId,
          label: redactText(getEvidenceTitle(evidence)),
          description: `Becomes version ${getNextVersion(evidence)}`,
          icon: RefreshCw,
        })),
        { value: null, label: 'Nothing, add it separately', icon: Plus },
      ],
    });
  }

  async function attachFile(): Promise<void> {
    const groupId = await selectGroupId();
    if (groupId === undefined) return;
    const source = await selectOption({ title: 'Add evidence', options: FILE_SOURCE_OPTIONS });
    if (source === undefined) return;
    setIsPicking(true);
    await runAction(async () => {
      const file = await pickFile(source);
      if (file) onChange({ groupId, file, label: null, reference: null, note: null, seenOn: null });
    }, PICK_FAILED_MESSAGE);
    setIsPicking(false);
  }

  if (!value?.file) {
    const onlyCandidate = candidates.length === 1 ? candidates[0] : undefined;
    return (
      <ListRow
        icon={Camera}
        title={row ? 'Add the new evidence' : 'Add evidence'}
        subtitle={joinDetails('Optional', describeNextVersion(onlyCandidate) ?? 'a photo or a PDF')}
        disabled={isPicking}
        onPress={attachFile}
      />
    );
  }
  const replaced = candidates.find((evidence) => evidence.groupId === value.groupId);
  return (
    <ListRow
      leading={<FileThumbnail path={value.file.path} mimeType={value.file.mimeType} />}
      title={redactText(replaced?.label ?? getFileTitle(value.file))}
      subtitle={joinDetails(describeFile(value.file), describeNextVersion(replaced))}
      disabled={isPicking}
      onPress={attachFile}
      action={
        <IconButton
          variant="plain"
          icon={X}
          label="Remove the new evidence"
          onPress={() => onChange(null)}
        />
      }
    />
  );
}
