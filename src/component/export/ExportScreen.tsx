import Share from 'lucide-react-native/icons/share';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import type { CalendarDate } from '../../domain/date/types';
import { EXPORT_FORMATS, type ExportOptions } from '../../domain/export/exportOptions';
import type { ExportType } from '../../domain/record/types';
import type { ExportProgress } from '../../store/export/exportJob';
import { selectActiveHolders, selectIsPro } from '../../store/selectors';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ErrorBanner } from '../common/ErrorBanner';
import { NavigationBar } from '../common/NavigationBar';
import { ProgressView } from '../common/ProgressView';
import { Screen } from '../common/Screen';
import { useAppSelector } from '../hook/storeHooks';
import { useOpenPaywall } from '../hook/usePaywall';
import { ExportOptionFields } from './ExportOptionFields';
import { ExportResult } from './ExportResult';
import { LockedExportFormats } from './LockedExportFormats';
import { RecentExports } from './RecentExports';
import { useExport } from './useExport';

const STEP_LABELS: Record<ExportProgress['step'], string> = {
  preparing: 'Gathering credentials',
  printing: 'Creating the PDF',
  copying: 'Adding evidence files',
  compressing: 'Creating the ZIP file',
};

interface Props {
  /** Defaults to every active holder. */
  initialHolderIds?: readonly string[];
  initialAsOfDate?: CalendarDate;
  onBack(): void;
  onAddHolder(): void;
}

export function ExportScreen({
  initialHolderIds,
  initialAsOfDate,
  onBack,
  onAddHolder,
}: Props): ReactElement {
  const isPro = useAppSelector(selectIsPro);
  const hasActiveHolder = useAppSelector((state) => selectActiveHolders(state).length > 0);
  const openPaywall = useOpenPaywall();
  const { progress, result, errorMessage, startExport, cancelExport, shareExport, clearResult } =
    useExport();
  const [options, setOptions] = useState<ExportOptions>({
    type: 'pdf',
    holderIds: initialHolderIds ?? null,
    isMasked: true,
    includesTemplateVersions: true,
    asOfDate: initialAsOfDate ?? null,
  });
  const header = <NavigationBar title="Export" onBack={onBack} />;

  function changeOptions(changes: Partial<ExportOptions>): void {
    setOptions((previous) => ({ ...previous, ...changes }));
  }

  function selectLockedFormat(type: ExportType): void {
    changeOptions({ type });
    openPaywall('export');
  }

  if (result) {
    const footer = (
      <>
        <Button label="Share" icon={Share} onPress={() => shareExport(result)} />
        <Button label="Make another export" variant="text" onPress={clearResult} />
      </>
    );
    return (
      <Screen header={header} footer={footer}>
        <ExportResult result={result} />
      </Screen>
    );
  }

  if (progress) {
    return (
      <Screen header={header}>
        <ProgressView
          label={STEP_LABELS[progress.step]}
          fraction={progress.fraction}
          onCancel={cancelExport}
        />
      </Screen>
    );
  }

  if (!isPro) {
    const footer = <Button label="See Lanyard Pro" onPress={() => openPaywall('export')} />;
    return (
      <Screen header={header} footer={footer}>
        <LockedExportFormats onSelect={selectLockedFormat} />
        <RecentExports />
      </Screen>
    );
  }

  if (!hasActiveHolder && options.holderIds === null) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={Users}
          title="Nothing to export yet"
          message="Add a holder and their credentials, then come back for a report."
        >
          <Button label="Add a holder" onPress={onAddHolder} />
        </EmptyState>
      </Screen>
    );
  }

  const { noun, fixedMasking } = EXPORT_FORMATS[options.type];
  const isMasked = fixedMasking ?? options.isMasked;
  const exportLabel = isMasked ? `Export ${noun}` : 'Export with full numbers';
  const footer = (
    <>
      <ErrorBanner message={errorMessage} />
      <Button label={exportLabel} icon={Share} onPress={() => startExport(options)} />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <ExportOptionFields options={options} onChange={changeOptions} />
      <RecentExports />
    </Screen>
  );
}
