import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import type { CredentialRow } from '../../domain/credential/credentialRow';
import type { Holder } from '../../domain/record/types';
import { formatCount } from '../../domain/text/formatCount';
import { archiveHolder, deleteHolder } from '../../store/holder/holderActions';
import { useOverlay } from '../common/overlay/useOverlay';
import { useToast } from '../common/toast/useToast';
import { useAppDispatch } from '../hook/storeHooks';
import { useToastAction } from '../hook/useAction';
import { useArchiveAction } from '../hook/useArchiveAction';

interface HolderMenu {
  openMenu(): Promise<void>;
  setArchived(archived: boolean): Promise<void>;
}

export function useHolderMenu(
  holder: Holder,
  rows: readonly CredentialRow[],
  onDeleted?: () => void,
): HolderMenu {
  const dispatch = useAppDispatch();
  const { confirm, selectOption } = useOverlay();
  const showToast = useToast();
  const runAction = useToastAction();
  const setArchived = useArchiveAction('Holder', (archived) => archiveHolder(holder.id, archived));

  async function confirmDeletion(): Promise<void> {
    const evidenceCount = rows.reduce((count, row) => count + row.evidence.length, 0);
    const answer = await confirm({
      title: `Delete ${holder.name}?`,
      message: `This also deletes ${formatCount(rows.length, 'credential')} and ${formatCount(evidenceCount, 'evidence version')}, and cannot be undone.`,
      confirmLabel: 'Delete',
      alternativeLabel: holder.archived ? undefined : 'Archive instead',
      isDestructive: true,
    });
    if (answer === 'alternative') await setArchived(true);
    if (answer !== 'confirm') return;
    await dispatch(deleteHolder(holder.id));
    onDeleted?.();
    showToast({ message: 'Holder deleted' });
  }

  async function openMenu(): Promise<void> {
    const action = await selectOption({
      title: holder.name,
      options: [
        {
          label: holder.archived ? 'Unarchive' : 'Archive',
          icon: holder.archived ? ArchiveRestore : Archive,
          value: () => setArchived(!holder.archived),
        },
        { label: 'Delete', icon: Trash, isDestructive: true, value: confirmDeletion },
      ],
    });
    if (action) await runAction(action);
  }

  return { openMenu, setArchived };
}
