import type { ReactNode } from 'react';
import { BackupScreen } from '../../component/backup/BackupScreen';
import { RestoreScreen } from '../../component/backup/RestoreScreen';
import { RootStack } from '../rootStack';
import type { RootScreenProps } from '../routeTypes';

export type BackupRouteParams = { Backup: undefined; Restore: undefined };

function BackupRoute({ navigation }: RootScreenProps<'Backup'>): ReactNode {
  return <BackupScreen onBack={navigation.goBack} />;
}

function RestoreRoute({ navigation }: RootScreenProps<'Restore'>): ReactNode {
  return (
    <RestoreScreen
      onBack={navigation.goBack}
      onBackUp={() => navigation.navigate('Backup')}
      // A reset also clears the tabs' selections and filters, which name the replaced records.
      onRestored={() => navigation.reset({ index: 0, routes: [{ name: 'Tabs' }] })}
    />
  );
}

export function renderBackupRoutes(): ReactNode {
  return (
    <RootStack.Group>
      <RootStack.Screen name="Backup" component={BackupRoute} />
      <RootStack.Screen name="Restore" component={RestoreRoute} />
    </RootStack.Group>
  );
}
