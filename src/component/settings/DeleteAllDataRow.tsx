import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { formatCount } from '../../domain/text/formatCount';
import { selectHolders, selectRankedRows } from '../../store/selectors';
import { deleteAllData } from '../../store/settings/settingsActions';
import { ListRow } from '../common/ListRow';
import { useOverlay } from '../common/overlay/useOverlay';
import { useToast } from '../common/toast/useToast';
import { useAppDispatch, useAppSelector } from '../hook/storeHooks';
import { useToastAction } from '../hook/useAction';

export function DeleteAllDataRow(): ReactElement {
  const dispatch = useAppDispatch();
  const runAction = useToastAction();
  const showToast = useToast();
  const { confirm } = useOverlay();
  const holderCount = useAppSelector((state) => selectHolders(state).length);
  const credentialCount = useAppSelector((state) => selectRankedRows(state).length);

  async function confirmDeletion(): Promise<void> {
    const answer = await confirm({
      title: 'Delete all data?',
      message: `This deletes ${formatCount(holderCount, 'holder')} and ${formatCount(credentialCount, 'credential')}, with all evidence, templates and reminders, and cannot be undone. Your subscription and the backups you saved elsewhere stay.`,
      confirmLabel: 'Delete everything',
      isDestructive: true,
    });
    if (answer !== 'confirm') return;
    await dispatch(deleteAllData());
    showToast({ message: 'All data deleted' });
  }

  return (
    <ListRow
      isDestructive
      icon={Trash}
      title="Delete all data"
      onPress={() => runAction(confirmDeletion)}
    />
  );
}
