import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { useLayout } from '../component/common/useLayout';
import { useAppStore } from '../component/hook/storeHooks';
import { useServices } from '../component/hook/useServices';
import { useIsLocked } from '../component/lock/useIsLocked';
import { selectCredentialRow } from '../store/selectors';
import type { RootParams } from './routeTypes';

/**
 * Opens what a tapped notification is about. The tap waits for the app lock, and for an open form
 * or sheet to close, so that it neither bypasses the one nor discards the other.
 */
export function useNotificationNavigation(
  navigationRef: NavigationContainerRefWithCurrent<RootParams>,
  isNavigationReady: boolean,
): void {
  const { notifier } = useServices();
  const store = useAppStore();
  const isLocked = useIsLocked();
  const isPhone = useLayout() === 'phone';
  const [pendingTap, setPendingTap] = useState<{ credentialId: string | null } | null>(null);
  const [isModalOpen, setIsModalOpen] = useState(false);

  useEffect(
    () => notifier.subscribeToTaps((credentialId) => setPendingTap({ credentialId })),
    [notifier],
  );

  useEffect(
    () =>
      navigationRef.addListener('options', ({ data }) => {
        const options: NativeStackNavigationOptions = data.options;
        setIsModalOpen(options.presentation !== undefined);
      }),
    [navigationRef],
  );

  useEffect(() => {
    if (!pendingTap || !isNavigationReady || isLocked || isModalOpen) return;
    setPendingTap(null);
    const { credentialId: tappedId } = pendingTap;
    const row = tappedId === null ? undefined : selectCredentialRow(store.getState(), tappedId);
    const credentialId = row?.credential.id;
    if (credentialId !== undefined && isPhone) {
      navigationRef.navigate('CredentialDetail', { credentialId });
    } else {
      navigationRef.navigate(
        'Tabs',
        { screen: 'Dashboard', params: { credentialId } },
        { pop: true },
      );
    }
  }, [pendingTap, isNavigationReady, isLocked, isModalOpen, isPhone, navigationRef, store]);
}
