import { requestDocuments } from '../../store/export/requestDocuments';
import { useToast } from '../common/toast/useToast';
import { useAppDispatch } from '../hook/storeHooks';
import { useToastAction } from '../hook/useAction';

/** Returns a function that shares a message listing a holder's expired, missing and expiring credentials. */
export function useRequestDocuments(): (holderId: string) => Promise<void> {
  const dispatch = useAppDispatch();
  const runAction = useToastAction();
  const showToast = useToast();
  return (holderId) =>
    runAction(async () => {
      const isShared = await dispatch(requestDocuments(holderId));
      if (!isShared) showToast({ message: 'Nothing is expired, missing or expiring.' });
    }, 'The message could not be shared. Try again.');
}
