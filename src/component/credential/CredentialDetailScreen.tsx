import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CredentialRow } from '../../domain/credential/credentialRow';
import { listIdentifiers, redactIdentifiers } from '../../domain/credential/identifierMasking';
import { selectCredentialRow } from '../../store/selectors';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Column, Columns } from '../common/Columns';
import { DeletedRecordScreen } from '../common/DeletedRecordScreen';
import { IconButton } from '../common/IconButton';
import { NavigationBar } from '../common/NavigationBar';
import { Screen } from '../common/Screen';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { spacing } from '../common/theme';
import { useLayout } from '../common/useLayout';
import { EvidenceSection } from '../evidence/EvidenceSection';
import { useAppSelector } from '../hook/storeHooks';
import { useIdentifierReveal } from '../hook/useIdentifierReveal';
import { ReminderSection } from '../reminder/ReminderSection';
import { CredentialButtons } from './CredentialButtons';
import { CredentialCard } from './CredentialCard';
import { RenewalHistory } from './RenewalHistory';
import { useCredentialMenu } from './useCredentialMenu';

export interface CredentialDetailCallbacks {
  onEdit(): void;
  onRenew(): void;
  onOpenPlanner(): void;
  onAddEvidence(): void;
  onOpenEvidence(groupId: string): void;
  onEditReminders(): void;
  onOpenHolder(holderId: string): void;
}

interface Props extends CredentialDetailCallbacks {
  credentialId: string;
  /** Absent in the tablet workspace, where the detail is not a page of its own. */
  onBack?(): void;
}

function CredentialDetail({ row, ...props }: Props & { row: CredentialRow }): ReactElement {
  const { credentialId, onBack } = props;
  const layout = useLayout();
  const isPhone = layout === 'phone';
  const reveal = useIdentifierReveal();
  const openMenu = useCredentialMenu(row, { onOpenHolder: props.onOpenHolder, onDeleted: onBack });
  const hiddenIdentifiers = reveal.isRevealed ? [] : listIdentifiers(row.credential, row.periods);
  const redactText = (text: string): string => redactIdentifiers(text, hiddenIdentifiers);
  const hasBottomInset = onBack !== undefined;

  const header = (
    <NavigationBar
      onBack={onBack}
      leading={
        !onBack && (
          <Button
            variant="text"
            label={redactText(row.holder.name)}
            onPress={() => props.onOpenHolder(row.holder.id)}
            numberOfLines={1}
            style={styles.holderLink}
          />
        )
      }
      actions={
        <>
          <IconButton icon={Pencil} label="Edit credential" onPress={props.onEdit} />
          <IconButton icon={Ellipsis} label="More actions" onPress={openMenu} />
        </>
      }
    />
  );

  const evidenceAndReminders = (
    <>
      <EvidenceSection
        credentialId={credentialId}
        isRevealed={reveal.isRevealed}
        onAddEvidence={props.onAddEvidence}
        onOpenEvidence={props.onOpenEvidence}
      />
      <ReminderSection
        credentialId={credentialId}
        variant={isPhone ? 'summary' : 'list'}
        onEdit={props.onEditReminders}
      />
    </>
  );

  return (
    <Columns>
      <Column flex={layout === 'tabletWide' ? 1.3 : 1.15} label="Credential">
        <Screen header={header} hasBottomInset={hasBottomInset}>
          <View style={styles.summary}>
            <CredentialCard row={row} reveal={reveal} redactText={redactText} />
            <CredentialButtons row={row} {...props} />
          </View>
          {isPhone && evidenceAndReminders}
          <RenewalHistory row={row} isRevealed={reveal.isRevealed} redactText={redactText} />
          {row.credential.notes !== null && (
            <Section title="Notes">
              <Card>
                <Text selectable>{redactText(row.credential.notes)}</Text>
              </Card>
            </Section>
          )}
        </Screen>
      </Column>
      {!isPhone && (
        <Column flex={1} label="Evidence and reminders" hasDivider>
          <Screen header={<View />} hasBottomInset={hasBottomInset}>
            {evidenceAndReminders}
          </Screen>
        </Column>
      )}
    </Columns>
  );
}

/** One column on a phone, and two on a tablet. Another `credentialId` starts masked again. */
export function CredentialDetailScreen(props: Props): ReactElement {
  const row = useAppSelector((state) => selectCredentialRow(state, props.credentialId));
  if (!row) return <DeletedRecordScreen onBack={props.onBack} />;
  return <CredentialDetail key={props.credentialId} row={row} {...props} />;
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  holderLink: { flexShrink: 1, paddingHorizontal: 0 },
});
