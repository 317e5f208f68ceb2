import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, type ReactNode } from 'react';
import {
  isSummaryEmpty,
  summarizeRecords,
  type RecordSummary,
} from '../../domain/backup/recordSummary';
import { formatCount } from '../../domain/text/formatCount';
import type { RestoreSource } from '../../store/backup/restoreActions';
import { Button } from '../common/Button';
import { ErrorBanner } from '../common/ErrorBanner';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { useOverlay } from '../common/overlay/useOverlay';
import { Screen } from '../common/Screen';
import { Section } from '../common/Section';
import { useAppSelector } from '../hook/storeHooks';
import { RestoreSourceDetails } from './RestoreSourceDetails';
import type { CancellableTask } from './useCancellableTask';

interface Props {
  header: ReactNode;
  task: CancellableTask;
  source: RestoreSource;
  onRestore(): Promise<void>;
  onChooseAgain(): void;
  onBackUp?(): void;
}

function describeSummary(summary: RecordSummary): string {
  return [
    formatCount(summary.holderCount, 'holder'),
    formatCount(summary.credentialCount, 'credential'),
    summary.templateCount > 0 && formatCount(summary.templateCount, 'template'),
    summary.fileCount > 0 && formatCount(summary.fileCount, 'evidence file'),
  ]
    .filter(Boolean)
    .join(', ');
}

export function RestorePreviewStep(props: Props): ReactNode {
  const { header, task, source, onRestore, onChooseAgain, onBackUp } = props;
  const { confirm } = useOverlay();
  const { status, records } = useAppSelector((state) => state.storage);
  const currentSummary = useMemo(() => summarizeRecords(records), [records]);
  const hasRecords = !isSummaryEmpty(currentSummary);

  async function confirmRestore(): Promise<void> {
    const answer = await confirm({
      title: 'Replace everything?',
      message: `What is in Lanyard now (${describeSummary(currentSummary)}) will be deleted. This cannot be undone.`,
      confirmLabel: 'Replace and restore',
      alternativeLabel: onBackUp && 'Back up first',
      isDestructive: true,
    });
    if (answer === 'confirm') await onRestore();
    if (answer === 'alternative') onBackUp?.();
  }

  return (
    <Screen
      header={header}
      footer={
        <>
          <ErrorBanner message={task.errorMessage} />
          <Button
            label="Restore these records"
            isLoading={task.isRunning}
            onPress={hasRecords ? confirmRestore : onRestore}
          />
          <Button variant="text" label="Choose another file" onPress={onChooseAgain} />
        </>
      }
    >
      <RestoreSourceDetails source={source} />
      <Section title="What it replaces">
        <ListGroup>
          {hasRecords ? (
            <ListRow
              icon={TriangleAlert}
              iconTone="expired"
              title="Everything in Lanyard now"
              subtitle={describeSummary(currentSummary)}
            />
          ) : status === 'unreadable' ? (
            <ListRow
              title="The records that cannot be opened"
              subtitle="What is left of them is kept on this device."
            />
          ) : (
            <ListRow title="Nothing" subtitle="Lanyard has no records yet." />
          )}
        </ListGroup>
      </Section>
    </Screen>
  );
}
