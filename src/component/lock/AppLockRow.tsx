import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { setAppLockEnabled } from '../../store/lock/setAppLockEnabled';
import { selectRecords } from '../../store/selectors';
import { SwitchRow } from '../common/SwitchRow';
import { useToast } from '../common/toast/useToast';
import { useAppDispatch, useAppSelector } from '../hook/storeHooks';
import { useToastAction } from '../hook/useAction';
import { useLifecycleListener } from '../hook/useLifecycleListener';
import { useServices } from '../hook/useServices';

/** Checks again on each return to the app, as the user may have been in the device's settings. */
function useHasPasscode(): boolean {
  const { authenticator } = useServices();
  const [hasPasscode, setHasPasscode] = useState(true);
  const checkPasscode = (): void => {
    authenticator.isAvailable().then(setHasPasscode, () => undefined);
  };
  const handleMount = useEffectEvent(checkPasscode);
  useEffect(() => handleMount(), []);
  useLifecycleListener((event) => event === 'active' && checkPasscode());
  return hasPasscode;
}

function getSubtitle(isEnabled: boolean, hasPasscode: boolean): string {
  if (hasPasscode) return 'Face, fingerprint or passcode';
  return isEnabled
    ? 'Not locking until this device has a passcode again'
    : 'Needs a passcode on this device';
}

export function AppLockRow(): ReactElement {
  const dispatch = useAppDispatch();
  const runAction = useToastAction();
  const showToast = useToast();
  const isEnabled = useAppSelector((state) => selectRecords(state).device.isAppLockEnabled);
  const hasPasscode = useHasPasscode();
  const [isPending, setIsPending] = useState(false);

  async function changeAppLock(shouldEnable: boolean): Promise<void> {
    setIsPending(true);
    await runAction(async () => {
      if (!(await dispatch(setAppLockEnabled(shouldEnable)))) return;
      showToast({ message: shouldEnable ? 'App lock is on' : 'App lock is off' });
    });
    setIsPending(false);
  }

  return (
    <SwitchRow
      icon={LockKeyhole}
      title="App lock"
      subtitle={getSubtitle(isEnabled, hasPasscode)}
      value={isEnabled}
      disabled={isPending}
      onValueChange={changeAppLock}
    />
  );
}
