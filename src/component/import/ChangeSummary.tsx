import Copy from 'lucide-react-native/icons/copy';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, type ReactElement } from 'react';
import type { ImportPreview } from '../../domain/import/buildPreview';
import type { PlannedRow } from '../../domain/import/planImport';
import type { ImportChoices } from '../../domain/import/types';
import { formatCount, formatNumber } from '../../domain/text/formatCount';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { useOverlay } from '../common/overlay/useOverlay';
import { Section } from '../common/Section';
import { describePlannedRow, getRowTitle } from './importText';
import { ListSheet } from './ListSheet';
import { CHANGE_DISPLAYS, SKIP_DISPLAYS } from './outcomes';
import { SameTitleSheet } from './SameTitleSheet';

const RETITLED_EXPLANATION =
  'If the number is the holder’s and not the credential’s, leave its column out to add these as new.';

interface Props {
  preview: ImportPreview;
  onChoose(choices: ImportChoices): void;
}

export function ChangeSummary({ preview, onChoose }: Props): ReactElement {
  const { open } = useOverlay();
  const { plan, errors, pendingCount } = preview;
  const [firstError] = errors;
  const sameTitleGroups = useMemo(
    () =>
      plan.plannedRows
        .filter(({ row, group }) => group.alternatives.length > 0 && row === group.latestRow)
        .map(({ group }) => group),
    [plan],
  );
  const retitledRenewals = useMemo(
    () =>
      plan.plannedRows.filter(
        ({ row, outcome, group }) =>
          outcome === 'renewed' && group.target !== null && group.target.titleKey !== row.titleKey,
      ),
    [plan],
  );
  const retitledTitle = `${formatCount(retitledRenewals.length, 'renewal')} under another title`;
  const errorRowCount = useMemo(
    () => new Set(errors.map((error) => error.rowNumber)).size,
    [errors],
  );
  const errorsTitle = `${formatCount(errorRowCount, 'row')} to fix`;

  function showRows(items: readonly PlannedRow[], title: string, explanation: string): void {
    void open((close) => (
      <ListSheet
        title={title}
        subtitle={explanation}
        items={items}
        onClose={close}
        renderRow={(planned) => (
          <ListRow
            title={getRowTitle(planned.row)}
            subtitle={describePlannedRow(planned)}
            value={`Row ${planned.row.rowNumber}`}
          />
        )}
      />
    ));
  }

  function showErrors(): void {
    void open((close) => (
      <ListSheet
        title={errorsTitle}
        subtitle="These are left out, and the rest can be imported now. Fix them in the file and import it again."
        items={errors}
        onClose={close}
        renderRow={({ rowNumber, message }) => (
          <ListRow title={`Row ${rowNumber}`} subtitle={message} />
        )}
      />
    ));
  }

  async function chooseRenewals(): Promise<void> {
    const renewalTargets = await open<ImportChoices['renewalTargets']>((close) => (
      <SameTitleSheet
        groups={sameTitleGroups}
        initialTargets={preview.renewalTargets}
        onClose={close}
      />
    ));
    if (renewalTargets) onChoose({ renewalTargets });
  }

  const outcomeRows = [...CHANGE_DISPLAYS, ...SKIP_DISPLAYS]
    .filter(({ outcome }) => plan.outcomeCounts[outcome] > 0)
    .map(({ outcome, icon, tone, formatTitle, explanation }) => {
      const title = formatTitle(plan.outcomeCounts[outcome]);
      const hasNewHolders = outcome === 'new' && plan.newHolderCount > 0;
      return (
        <ListRow
          key={outcome}
          icon={icon}
          iconTone={tone}
          title={title}
          subtitle={hasNewHolders ? formatCount(plan.newHolderCount, 'new holder') : null}
          onPress={() =>
            showRows(
              plan.plannedRows.filter((row) => row.outcome === outcome),
              title,
              explanation,
            )
          }
        />
      );
    });

  return (
    <Section title="What will change">
      <ListGroup>
        {outcomeRows}
        {sameTitleGroups.length > 0 && (
          <ListRow
            icon={Copy}
            iconTone="accent"
            title={`${formatNumber(sameTitleGroups.length)} with a different number`}
            subtitle="Same title. Choose new or renewal"
            onPress={chooseRenewals}
          />
        )}
        {retitledRenewals.length > 0 && (
          <ListRow
            icon={TriangleAlert}
            iconTone="expiring"
            title={retitledTitle}
            subtitle="Only the number matches. Check before you import"
            onPress={() => showRows(retitledRenewals, retitledTitle, RETITLED_EXPLANATION)}
          />
        )}
        {pendingCount > 0 && (
          <ListRow
            icon={CircleQuestionMark}
            iconTone="expiring"
            title={`${formatNumber(pendingCount)} waiting for your answer`}
          />
        )}
        {firstError && (
          <ListRow
            icon={TriangleAlert}
            iconTone="expired"
            title={errorsTitle}
            subtitle={`Row ${firstError.rowNumber}: ${firstError.message}`}
            onPress={showErrors}
          />
        )}
        {preview.filledRowCount === 0 && (
          <ListRow title="No rows below the header" subtitle="Choose another header row or file." />
        )}
      </ListGroup>
    </Section>
  );
}
