import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import User from 'lucide-react-native/icons/user';
import type { CredentialRow } from '../../domain/credential/credentialRow';
import { getRedactedTitle } from '../../domain/credential/identifierMasking';
import { formatCount } from '../../domain/text/formatCount';
import {
  archiveCredential,
  deleteCredential,
  undoLastRenewal,
} from '../../store/credential/credentialActions';
import { useOverlay } from '../common/overlay/useOverlay';
import { useToast } from '../common/toast/useToast';
import { useAppDispatch } from '../hook/storeHooks';
import { useToastAction } from '../hook/useAction';
import { useArchiveAction } from '../hook/useArchiveAction';

interface Callbacks {
  onOpenHolder(holderId: string): void;
  onDeleted?(): void;
}

function describeDeletion({ periods, evidence, requirement, holder }: CredentialRow): string {
  const contents = [
    periods.length > 1 && formatCount(periods.length - 1, 'renewal'),
    evidence.length > 0 && formatCount(evidence.length, 'evidence version'),
  ]
    .filter(Boolean)
    .join(' and ');
  const contentsNote = contents && `This also deletes its ${contents}. `;
  const placeholderNote = requirement
    ? ` ${holder.name}’s template requires it, so it will show as Missing.`
    : '';
  return `${contentsNote}It cannot be undone.${placeholderNote}`;
}

/** Returns a function that opens the menu of less frequent actions on `row`. */
export function useCredentialMenu(row: CredentialRow, callbacks: Callbacks): () => Promise<void> {
  const dispatch = useAppDispatch();
  const { confirm, selectOption } = useOverlay();
  const showToast = useToast();
  const runAction = useToastAction();
  const { id, archived } = row.credential;
  const setArchived = useArchiveAction('Credential', (value) => archiveCredential(id, value));
  const title = getRedactedTitle(row.credential, row.periods);

  async function confirmUndo(): Promise<void> {
    const answer = await confirm({
      title: 'Undo the last renewal?',
      message: 'The previous dates, issuer and number become current again. Evidence is kept.',
      confirmLabel: 'Undo renewal',
    });
    if (answer !== 'confirm') return;
    await dispatch(undoLastRenewal(id));
    showToast({ message: 'Renewal undone' });
  }

  async function confirmDeletion(): Promise<void> {
    const answer = await confirm({
      title: `Delete ${title}?`,
      message: describeDeletion(row),
      confirmLabel: 'Delete',
      alternativeLabel: archived ? undefined : 'Archive instead',
      isDestructive: true,
    });
    if (answer === 'alternative') await setArchived(true);
    if (answer !== 'confirm') return;
    await dispatch(deleteCredential(id));
    callbacks.onDeleted?.();
    showToast({ message: 'Credential deleted' });
  }

  return async () => {
    const undoOption = { label: 'Undo last renewal', icon: Undo, value: confirmUndo };
    const action = await selectOption<() => Promise<void>>({
      title,
      options: [
        {
          label: `Go to ${row.holder.name}`,
          icon: User,
          value: async () => callbacks.onOpenHolder(row.holder.id),
        },
        ...(row.periods.length > 1 ? [undoOption] : []),
        {
          label: archived ? 'Unarchive' : 'Archive',
          icon: archived ? ArchiveRestore : Archive,
          value: () => setArchived(!archived),
        },
        { label: 'Delete', icon: Trash, isDestructive: true, value: confirmDeletion },
      ],
    });
    if (action) await runAction(action);
  };
}
