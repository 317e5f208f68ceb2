import { useState, type ReactElement } from 'react';
import { assignColumnRole } from '../../domain/import/assignColumnRole';
import type { ImportPreview } from '../../domain/import/buildPreview';
import { getColumnName } from '../../domain/import/describeColumns';
import type { Column, ColumnRole, ImportChoices } from '../../domain/import/types';
import { formatCount } from '../../domain/text/formatCount';
import { joinDetails } from '../../domain/text/joinDetails';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { useOverlay } from '../common/overlay/useOverlay';
import { RadioRow } from '../common/RadioRow';
import { Section } from '../common/Section';
import { COLUMN_ROLE_LABELS, describeCells } from './importText';
import { ListSheet } from './ListSheet';

const MAX_COLLAPSED_COLUMN_COUNT = 6;

const ROLE_DESCRIPTIONS: Partial<Record<ColumnRole, string>> = {
  holder: 'The person or company',
  title: 'The name of the credential',
  issueDate: 'Or the date a course was completed',
  credential: 'The header is the title, and each cell is its date',
  state: 'Such as Ready, Missing or Revoked',
};
const COLUMN_ROLES = Object.keys(COLUMN_ROLE_LABELS) as ColumnRole[];

interface Props {
  preview: ImportPreview;
  onChoose(choices: ImportChoices): void;
}

export function ColumnSection({ preview, onChoose }: Props): ReactElement {
  const { open } = useOverlay();
  const [isExpanded, setIsExpanded] = useState(false);
  const getRole = ({ index }: Column): ColumnRole => preview.columnRoles[index] ?? 'ignored';

  const columns = preview.columns.filter(
    ({ header, samples }) => header !== '' || samples.length > 0,
  );
  const isCollapsed = !isExpanded && columns.length > MAX_COLLAPSED_COLUMN_COUNT + 1;
  const usedColumns = columns.filter((column) => getRole(column) !== 'ignored');
  const visibleColumns = isCollapsed ? usedColumns.slice(0, MAX_COLLAPSED_COLUMN_COUNT) : columns;
  const ignoredCount = columns.length - usedColumns.length;

  async function chooseRole(column: Column): Promise<void> {
    const currentRole = getRole(column);
    const role = await open<ColumnRole>((close) => (
      <ListSheet
        title={getColumnName(column)}
        subtitle={describeCells(column.samples, currentRole) || 'This column is empty.'}
        items={COLUMN_ROLES}
        onClose={() => close()}
        renderRow={(option) => (
          <RadioRow
            title={COLUMN_ROLE_LABELS[option]}
            subtitle={ROLE_DESCRIPTIONS[option]}
            isSelected={option === currentRole}
            onPress={() => close(option)}
          />
        )}
      />
    ));
    if (role) onChoose({ columnRoles: assignColumnRole(preview.columnRoles, column.index, role) });
  }

  return (
    <Section title="Columns">
      <ListGroup>
        {visibleColumns.map((column) => (
          <ListRow
            key={column.index}
            title={getColumnName(column)}
            subtitle={column.header === '' ? describeCells(column.samples, getRole(column)) : null}
            value={COLUMN_ROLE_LABELS[getRole(column)]}
            onPress={() => chooseRole(column)}
          />
        ))}
        {isCollapsed && (
          <ListRow
            title={`Show all ${formatCount(columns.length, 'column')}`}
            subtitle={joinDetails(
              `${usedColumns.length} imported`,
              ignoredCount > 0 && `${ignoredCount} left out`,
            )}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListGroup>
    </Section>
  );
}
