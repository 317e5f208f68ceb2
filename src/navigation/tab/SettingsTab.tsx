import type { ReactNode } from 'react';
import { SettingsScreen } from '../../component/settings/SettingsScreen';
import type { TabScreenProps } from '../routeTypes';

export function SettingsTab({ navigation }: TabScreenProps<'Settings'>): ReactNode {
  return (
    <SettingsScreen
      onBackUp={() => navigation.navigate('Backup')}
      onRestore={() => navigation.navigate('Restore')}
      onImport={() => navigation.navigate('Import')}
      onOpenLegal={(page) => navigation.navigate('Legal', { page })}
    />
  );
}
