import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Bell from 'lucide-react-native/icons/bell';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Column, Columns } from '../common/Columns';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Screen } from '../common/Screen';
import { TabHeader } from '../common/TabHeader';
import { useLayout } from '../common/useLayout';
import { SettingsGroup, type SettingsCallbacks, type SettingsGroupName } from './SettingsGroup';

const GROUPS: { name: SettingsGroupName; title: string; icon: LucideIcon }[] = [
  { name: 'plan', title: 'Plan', icon: BadgeCheck },
  { name: 'reminders', title: 'Dates and reminders', icon: Bell },
  { name: 'data', title: 'Backup and data', icon: HardDrive },
  { name: 'privacy', title: 'Privacy and terms', icon: Lock },
];

/** Every group in one list on a phone; the groups beside the selected one on a tablet. */
export function SettingsScreen(callbacks: SettingsCallbacks): ReactElement {
  const [selectedName, setSelectedName] = useState<SettingsGroupName>('plan');
  const header = <TabHeader title="Settings" />;

  if (useLayout() === 'phone') {
    return (
      <Screen hasBottomInset={false} header={header}>
        {GROUPS.map(({ name }) => (
          <SettingsGroup key={name} name={name} {...callbacks} />
        ))}
      </Screen>
    );
  }

  return (
    <Columns>
      <Column flex={1.3}>
        <Screen hasBottomInset={false} header={header}>
          <ListGroup>
            {GROUPS.map(({ name, title, icon }) => (
              <ListRow
                key={name}
                title={title}
                icon={icon}
                isSelected={name === selectedName}
                onPress={() => setSelectedName(name)}
              />
            ))}
          </ListGroup>
        </Screen>
      </Column>
      <Column flex={2.3} hasDivider>
        <Screen hasBottomInset={false} header={<View />}>
          <SettingsGroup name={selectedName} {...callbacks} />
        </Screen>
      </Column>
    </Columns>
  );
}
