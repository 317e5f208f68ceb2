import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useOverlay } from './overlay/useOverlay';

/**
 * Asks before the current route is removed while `isDirty`. Returns `allowLeave`, which
 * skips the question; call it just before closing the route after a successful save.
 */
export function useDiscardGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const { confirm } = useOverlay();
  const isLeaveAllowed = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (!isLeaveAllowed.current) {
      const answer = await confirm({
        title: 'Discard changes?',
        message: 'What you entered has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      });
      if (answer !== 'confirm') return;
    }
    navigation.dispatch(data.action);
  });

  return useCallback(() => {
    isLeaveAllowed.current = true;
  }, []);
}
