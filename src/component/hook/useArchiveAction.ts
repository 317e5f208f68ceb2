import type { AppThunk } from '../../store/types';
import { useToast } from '../common/toast/useToast';
import { useAppDispatch } from './storeHooks';
import { useToastAction } from './useAction';

/** Returns a function that archives or unarchives a record, and offers Undo after archiving. */
export function useArchiveAction(
  recordLabel: string,
  createThunk: (archived: boolean) => AppThunk,
): (archived: boolean) => Promise<void> {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const runAction = useToastAction();

  function setArchived(archived: boolean): Promise<void> {
    return runAction(async () => {
      await dispatch(createThunk(archived));
      showToast({
        message: `${recordLabel} ${archived ? 'archived' : 'unarchived'}`,
        action: archived ? { label: 'Undo', onPress: () => setArchived(false) } : undefined,
      });
    });
  }
  return setArchived;
}
