import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Holder } from '../../domain/record/types';
import { selectHolder, selectHolderRows } from '../../store/selectors';
import { ArchivedBanner } from '../common/ArchivedBanner';
import { Button } from '../common/Button';
import { DeletedRecordScreen } from '../common/DeletedRecordScreen';
import { IconButton } from '../common/IconButton';
import { NavigationBar } from '../common/NavigationBar';
import { Screen } from '../common/Screen';
import { Text } from '../common/Text';
import { spacing } from '../common/theme';
import { CredentialList } from '../credential/CredentialList';
import { useRequestDocuments } from '../export/useRequestDocuments';
import { useAppSelector } from '../hook/storeHooks';
import { HolderTemplateSection } from '../template/HolderTemplateSection';
import { HolderCard } from './HolderCard';
import { useHolderMenu } from './useHolderMenu';

export interface HolderDetailCallbacks {
  onEdit(): void;
  onExport(): void;
  onAddCredential(): void;
  onOpenCredential(credentialId: string): void;
  onApplyTemplate(templateId: string): void;
}

interface Props extends HolderDetailCallbacks {
  holderId: string;
  /** Absent beside the list on a tablet. */
  onBack?(): void;
}

function HolderDetail({ holder, onBack, ...props }: Props & { holder: Holder }): ReactElement {
  const rankedRows = useAppSelector((state) => selectHolderRows(state, holder.id));
  const requestDocuments = useRequestDocuments();
  const { openMenu, setArchived } = useHolderMenu(holder, rankedRows, onBack);
  const rows = useMemo(
    () => [...rankedRows].sort((left, right) => Number(left.isArchived) - Number(right.isArchived)),
    [rankedRows],
  );
  const needsAttention = rows.some((row) => !row.isArchived && row.state !== 'ready');

  const navigationBar = (
    <NavigationBar
      onBack={onBack}
      actions={
        <>
          <IconButton icon={Share} label="Export this holder" onPress={props.onExport} />
          <IconButton icon={Pencil} label="Edit holder" onPress={props.onEdit} />
          <IconButton icon={Ellipsis} label="More actions" onPress={openMenu} />
        </>
      }
    />
  );

  const summary = (
    <View style={styles.summary}>
      <HolderCard holder={holder} />
      {holder.archived && (
        <ArchivedBanner subject={holder.name} onUnarchive={() => setArchived(false)} />
      )}
      {needsAttention && (
        <Button
          variant="secondary"
          icon={Send}
          label="Request documents"
          onPress={() => requestDocuments(holder.id)}
        />
      )}
      <HolderTemplateSection holderId={holder.id} onApplyTemplate={props.onApplyTemplate} />
    </View>
  );

  return (
    <Screen
      isScrollable={false}
      hasBottomInset={onBack !== undefined}
      header={navigationBar}
      footer={
        !holder.archived && (
          <Button icon={Plus} label="Add a credential" onPress={props.onAddCredential} />
        )
      }
    >
      <CredentialList
        rows={rows}
        header={summary}
        emptyContent={
          <Text tone="secondary" align="center" style={styles.emptyText}>
            Add a license, policy or certificate to start tracking it.
          </Text>
        }
        isHolderShown={false}
        onOpenCredential={props.onOpenCredential}
      />
    </Screen>
  );
}

export function HolderDetailScreen(props: Props): ReactElement {
  const holder = useAppSelector((state) => selectHolder(state, props.holderId));
  if (!holder) return <DeletedRecordScreen onBack={props.onBack} />;
  return <HolderDetail key={holder.id} holder={holder} {...props} />;
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  emptyText: { padding: spacing.xxl },
});
