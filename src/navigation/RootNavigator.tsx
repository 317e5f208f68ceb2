import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useTheme } from '../component/common/theme';
import { PaywallContext } from '../component/hook/usePaywall';
import { FreezeWhileLocked } from '../component/lock/FreezeWhileLocked';
import type { PaywallReason } from '../domain/tier/paywallReason';
import { RootStack } from './rootStack';
import { renderBackupRoutes } from './route/backupRoutes';
import { renderCredentialRoutes } from './route/credentialRoutes';
import { renderEvidenceRoutes } from './route/evidenceRoutes';
import { renderExportRoutes } from './route/exportRoutes';
import { renderHolderRoutes } from './route/holderRoutes';
import { renderImportRoutes } from './route/importRoutes';
import { renderReminderRoutes } from './route/reminderRoutes';
import { renderTemplateRoutes } from './route/templateRoutes';
import { renderTierRoutes } from './route/tierRoutes';
import { RouteLayout } from './RouteLayout';
import type { RootParams } from './routeTypes';
import { TabNavigator } from './TabNavigator';
import { useNotificationNavigation } from './useNotificationNavigation';

export function RootNavigator(): ReactNode {
  const { colors, isDark } = useTheme();
  const navigationRef = useNavigationContainerRef<RootParams>();
  const [isReady, setIsReady] = useState(false);
  useNotificationNavigation(navigationRef, isReady);
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, isDark]);
  const openPaywall = useCallback(
    (reason: PaywallReason) => navigationRef.navigate('Paywall', { reason }),
    [navigationRef],
  );

  return (
    <PaywallContext value={openPaywall}>
      <FreezeWhileLocked>
        <NavigationContainer
          ref={navigationRef}
          onReady={() => setIsReady(true)}
          theme={navigationTheme}
          documentTitle={{ enabled: false }}
        >
          <RootStack.Navigator
            screenOptions={{ headerShown: false }}
            screenLayout={({ children }) => <RouteLayout>{children}</RouteLayout>}
          >
            <RootStack.Screen name="Tabs" component={TabNavigator} />
            {renderCredentialRoutes()}
            {renderHolderRoutes()}
            {renderEvidenceRoutes()}
            {renderReminderRoutes()}
            {renderTierRoutes()}
            {renderTemplateRoutes()}
            {renderExportRoutes()}
            {renderImportRoutes()}
            {renderBackupRoutes()}
          </RootStack.Navigator>
        </NavigationContainer>
      </FreezeWhileLocked>
    </PaywallContext>
  );
}
