import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { DISCLAIMER } from '../../domain/disclaimer';
import { BackupSection } from '../backup/BackupSection';
import { Card } from '../common/Card';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { AppLockRow } from '../lock/AppLockRow';
import { DefaultReminderTimeRow } from '../reminder/DefaultReminderTimeRow';
import { NotificationBanners } from '../reminder/NotificationBanners';
import { PlanSection } from '../tier/PlanSection';
import { DeleteAllDataRow } from './DeleteAllDataRow';
import { ExpiringWindowRow } from './ExpiringWindowRow';

export type SettingsGroupName = 'plan' | 'reminders' | 'data' | 'privacy';

export interface SettingsCallbacks {
  onBackUp(): void;
  onRestore(): void;
  onImport(): void;
  onOpenLegal(page: 'terms' | 'privacy'): void;
}

export function SettingsGroup(
  props: SettingsCallbacks & { name: SettingsGroupName },
): ReactElement {
  switch (props.name) {
    case 'plan':
      return <PlanSection />;
    case 'reminders':
      return (
        <Section title="Dates and reminders">
          <NotificationBanners />
          <ListGroup>
            <DefaultReminderTimeRow />
            <ExpiringWindowRow />
          </ListGroup>
        </Section>
      );
    case 'data':
      return (
        <>
          <BackupSection
            onBackUp={props.onBackUp}
            onRestore={props.onRestore}
            onImport={props.onImport}
          />
          <ListGroup>
            <DeleteAllDataRow />
          </ListGroup>
        </>
      );
    case 'privacy':
      return (
        <>
          <Section title="Privacy and terms">
            <ListGroup>
              <AppLockRow />
              <ListRow
                icon={ShieldCheck}
                title="Privacy"
                onPress={() => props.onOpenLegal('privacy')}
              />
              <ListRow icon={FileText} title="Terms" onPress={() => props.onOpenLegal('terms')} />
            </ListGroup>
          </Section>
          <Section title="Disclaimer">
            <Card>
              <Text tone="secondary">{DISCLAIMER}</Text>
            </Card>
          </Section>
        </>
      );
  }
}
