import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { LockScreen } from './LockScreen';
import { useAppLock } from './useAppLock';
import { IsLockedContext } from './useIsLocked';

interface Props {
  isSystemUiOpen(): boolean;
  children: ReactNode;
}

/** Hides `children` while the app is locked. They stay mounted, so an open form keeps its draft. */
export function AppLockGate({ isSystemUiOpen, children }: Props): ReactElement {
  const { isLocked, unlock } = useAppLock(isSystemUiOpen);
  return (
    <IsLockedContext value={isLocked}>
      <View
        collapsable={false}
        aria-hidden={isLocked}
        style={[styles.content, isLocked && styles.hiddenContent]}
      >
        {children}
      </View>
      {isLocked && <LockScreen onUnlock={unlock} />}
    </IsLockedContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // Android lets a hardware keyboard focus a transparent view. On iOS, which does not,
  // `display: 'none'` would destroy the native screens.
  hiddenContent: Platform.select<ViewStyle>({
    ios: { opacity: 0, pointerEvents: 'none' },
    default: { display: 'none' },
  }),
});
