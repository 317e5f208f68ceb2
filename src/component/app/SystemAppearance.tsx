import { useEffect, type ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { useTheme } from '../common/theme';
import { useAppSelector } from '../hook/storeHooks';
import { useServices } from '../hook/useServices';

/** Matches the status bar to the theme, and removes the launch screen once the store is read. */
export function SystemAppearance(): ReactNode {
  const { isDark } = useTheme();
  const { splashScreen } = useServices();
  const isLoading = useAppSelector((state) => state.storage.status === 'loading');

  useEffect(() => {
    if (!isLoading) void splashScreen.hide();
  }, [isLoading, splashScreen]);

  return <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />;
}
