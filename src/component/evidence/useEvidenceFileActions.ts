import { useRef } from 'react';
import type { CredentialRow } from '../../domain/credential/credentialRow';
import { getEvidenceTitle } from '../../domain/evidence/describeEvidence';
import type { Evidence } from '../../domain/record/types';
import { openEvidenceFile, shareEvidenceFile } from '../../store/evidence/evidenceFileActions';
import { useOverlay } from '../common/overlay/useOverlay';
import { useAppDispatch } from '../hook/storeHooks';
import { useToastAction } from '../hook/useAction';
import { createRedactor } from './createRedactor';

interface EvidenceFileActions {
  openFile(): void;
  shareFile(): void;
}

/** The names that leave the app are redacted, also while the screen shows the identifiers. */
export function useEvidenceFileActions(
  row: CredentialRow,
  evidence: Evidence,
): EvidenceFileActions {
  const dispatch = useAppDispatch();
  const runAction = useToastAction();
  const { confirm } = useOverlay();
  const isOpening = useRef(false);
  const redactText = createRedactor(row);
  const { file } = evidence;

  async function shareFile(): Promise<void> {
    if (file === null) return;
    const nameParts = [row.holder.name, row.credential.title, evidence.label];
    const baseName = redactText(nameParts.filter(Boolean).join(' - '));
    await runAction(
      () => dispatch(shareEvidenceFile(file, baseName)),
      'The file could not be shared. Try again.',
    );
  }

  async function offerSharing(): Promise<void> {
    const answer = await confirm({
      title: 'No app can open this file',
      message: 'Share it to open it in another app or on another device.',
      confirmLabel: 'Share',
    });
    if (answer === 'confirm') await shareFile();
  }

  async function openFile(): Promise<void> {
    if (file === null || isOpening.current) return;
    isOpening.current = true;
    await runAction(async () => {
      const title = redactText(getEvidenceTitle(evidence));
      if ((await dispatch(openEvidenceFile(file, title))) === 'unsupported') await offerSharing();
    }, 'The file could not be opened. Try again, or share it.');
    isOpening.current = false;
  }

  return { openFile, shareFile };
}
