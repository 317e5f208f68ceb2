import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_COLUMN_COUNT, MAX_FILE_BYTE_COUNT, MAX_ROW_COUNT } from '../../domain/import/limits';
import { formatByteCount } from '../../domain/text/formatByteCount';
import { formatCount, formatNumber } from '../../domain/text/formatCount';
import { selectUndoableImport } from '../../store/import/importActions';
import type { CompletedImport } from '../../store/import/lastImportSlice';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { spacing } from '../common/theme';
import { useAppSelector } from '../hook/storeHooks';
import { ExampleTable } from './ExampleTable';
import { ImportPage } from './ImportPage';

const LIST_EXAMPLE = [
  ['Employee', 'Certificate', 'Valid until'],
  ['Dana', 'First aid', '3/15/28'],
  ['Dana', 'Forklift', '11/30/28'],
  ['Omar', 'First aid', '6/21/29'],
];
const GRID_EXAMPLE = [
  ['Name', 'First aid', 'Forklift'],
  ['Dana', '3/15/28', '11/30/28'],
  ['Omar', '6/21/29', ''],
];

interface Props {
  onBack(): void;
  onChooseFile(): void;
  onUndo(completed: CompletedImport): void;
}

export function IntroStep({ onBack, onChooseFile, onUndo }: Props): ReactElement {
  const lastImport = useAppSelector(selectUndoableImport);
  return (
    <ImportPage
      onBack={onBack}
      footer={<Button icon={FileUp} label="Choose a file" onPress={onChooseFile} />}
    >
      {lastImport && (
        <Banner
          tone="accent"
          title={`${formatCount(lastImport.changeCount, 'credential')} imported`}
          message="You can undo this until your next change."
          actionLabel="Undo the last import"
          onAction={() => onUndo(lastImport)}
        />
      )}
      <View style={styles.introduction}>
        <Text role="heading" variant="heading">
          Bring in the list you have
        </Text>
        <Text tone="secondary">
          Lanyard matches your columns and shows what will change before anything is saved. The file
          stays on this device.
        </Text>
      </View>
      <Section title="One row per credential">
        <ExampleTable
          label="Example with columns for the employee, certificate and expiry date"
          rows={LIST_EXAMPLE}
        />
      </Section>
      <Section title="Or one row per holder">
        <ExampleTable
          label="Example with a name column and a date column for each credential"
          rows={GRID_EXAMPLE}
        />
      </Section>
      <Text variant="caption" tone="secondary" style={styles.limits}>
        {`CSV or Excel (XLSX), up to ${formatByteCount(MAX_FILE_BYTE_COUNT)}, ${formatNumber(MAX_ROW_COUNT)} rows and ${MAX_COLUMN_COUNT} columns. Numbers, issuers, issue dates and notes come in too.`}
      </Text>
    </ImportPage>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs, paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  limits: { paddingHorizontal: spacing.xs },
});
