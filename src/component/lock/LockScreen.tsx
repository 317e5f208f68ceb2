import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ErrorBanner } from '../common/ErrorBanner';
import { IconTile } from '../common/IconTile';
import { Screen } from '../common/Screen';
import { useAndroidBack } from '../common/useAndroidBack';
import { useLifecycleListener } from '../hook/useLifecycleListener';
import { useServices } from '../hook/useServices';

const FAILURE_MESSAGE = 'Lanyard could not confirm it was you. Try again, or use your passcode.';

/** Prompts by itself once each time the user comes back; after a cancel, only the button does. */
export function LockScreen({ onUnlock }: { onUnlock(): void }): ReactElement {
  const { appLifecycle, authenticator } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  const isPromptDue = useRef(true);
  const isPromptOpen = useRef(false);

  async function requestUnlock(): Promise<void> {
    if (isPromptOpen.current) return;
    isPromptDue.current = false;
    isPromptOpen.current = true;
    setHasFailed(false);
    const result = await authenticator.authenticate('Unlock Lanyard').catch(() => 'failed');
    isPromptOpen.current = false;
    // Without a device passcode nothing can be verified, and refusing would lose the user's data.
    if (result === 'authenticated' || result === 'unavailable') onUnlock();
    else setHasFailed(result === 'failed');
  }

  const handleMount = useEffectEvent(() => {
    Keyboard.dismiss();
    if (isPromptDue.current && appLifecycle.isForeground()) void requestUnlock();
  });
  useEffect(() => handleMount(), []);

  useLifecycleListener((event) => {
    if (event === 'background' && !isPromptOpen.current) isPromptDue.current = true;
    if (event === 'active' && isPromptDue.current) void requestUnlock();
  });

  useAndroidBack(true, () => BackHandler.exitApp());

  return (
    <View role="dialog" aria-modal aria-label="Lanyard is locked" style={StyleSheet.absoluteFill}>
      <Screen>
        <EmptyState
          illustration={<IconTile icon={LockKeyhole} tone="accent" size={96} />}
          title="Lanyard is locked"
          message="Unlock with your face, fingerprint or device passcode."
        >
          <ErrorBanner message={hasFailed ? FAILURE_MESSAGE : null} />
          <Button label="Unlock" onPress={requestUnlock} />
        </EmptyState>
      </Screen>
    </View>
  );
}
