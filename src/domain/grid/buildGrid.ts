import type { CredentialRow } from '../credential/credentialRow';
import {
  getCredentialState,
  type CredentialState,
  type StateDates,
} from '../credential/credentialState';
import type { Holder, Template } from '../record/types';
import { getTitleKey, listCommonTitles } from '../template/commonTitles';
import { getLatestVersion, isOnOlderVersion } from '../template/templateVersions';

export interface GridColumn {
  key: string;
  title: string;
  /** True for a requirement: a holder without a cell in this column is not ready. */
  isRequired: boolean;
}

export interface GridCell {
  /** The riskiest credential of the cell. */
  row: CredentialRow;
  /** The state on the grid's date. */
  state: CredentialState | 'archived';
  credentialCount: number;
}

export interface GridRow {
  holder: Holder;
  /** Keyed by `GridColumn.key`. */
  cells: ReadonlyMap<string, GridCell>;
  /** The number of columns in which the holder is not ready. */
  problemCount: number;
  isOutdated: boolean;
  isReady: boolean;
}

export interface Grid {
  columns: GridColumn[];
  rows: GridRow[];
}

export interface GridSources {
  /** Null builds the columns from credential titles. */
  template: Template | null;
  holders: readonly Holder[];
  /** Riskiest first within each holder id. */
  rowsByHolder: ReadonlyMap<string, readonly CredentialRow[]>;
  dates: StateDates;
}

/** Collects every credential without a column of its own, so that the grid hides no problem. */
export const OTHER_COLUMN: GridColumn = { key: '', title: 'Other credentials', isRequired: false };

/** A cell with several credentials shows the one with the lowest rank. */
const STATE_RANKS = { expired: 0, missing: 1, archived: 2, expiring: 3, ready: 4 };

function listRequirementColumns(template: Template): GridColumn[] {
  return getLatestVersion(template).requirements.map(({ requirementKey, title }) => ({
    key: requirementKey,
    title,
    isRequired: true,
  }));
}

function listTitleColumns({ holders, rowsByHolder }: GridSources): GridColumn[] {
  const rows = holders.flatMap((holder) => rowsByHolder.get(holder.id) ?? []);
  return listCommonTitles(rows).map(({ key, title }) => ({ key, title, isRequired: false }));
}

function buildCells(
  rows: readonly CredentialRow[],
  getColumnKey: (row: CredentialRow) => string,
  dates: StateDates,
): Map<string, GridCell> {
  const cells = new Map<string, GridCell>();
  for (const row of rows) {
    if (row.isArchived && row.requirement === null) continue;
    // Missing does not depend on the date, so today's row answers it for any date.
    const state = row.isArchived
      ? 'archived'
      : getCredentialState(row.currentPeriod, row.state === 'missing', dates);
    const key = getColumnKey(row);
    const cell = cells.get(key);
    if (!cell) {
      cells.set(key, { row, state, credentialCount: 1 });
      continue;
    }
    cell.credentialCount += 1;
    if (STATE_RANKS[state] < STATE_RANKS[cell.state]) Object.assign(cell, { row, state });
  }
  return cells;
}

export function buildGrid(sources: GridSources): Grid {
  const { template, holders, rowsByHolder, dates } = sources;
  const columns = template ? listRequirementColumns(template) : listTitleColumns(sources);
  const requiredColumns = columns.filter((column) => column.isRequired);
  const columnKeys = new Set(columns.map((column) => column.key));

  function getColumnKey(row: CredentialRow): string {
    const key = template ? row.credential.requirementKey : getTitleKey(row);
    return key !== null && columnKeys.has(key) ? key : OTHER_COLUMN.key;
  }

  const rows = holders.map((holder): GridRow => {
    const cells = buildCells(rowsByHolder.get(holder.id) ?? [], getColumnKey, dates);
    const problemCount =
      [...cells.values()].filter((cell) => cell.state !== 'ready').length +
      requiredColumns.filter((column) => !cells.has(column.key)).length;
    return {
      holder,
      cells,
      problemCount,
      isOutdated: template !== null && isOnOlderVersion(holder, template),
      isReady: cells.size > 0 && problemCount === 0,
    };
  });
  const hasOtherCells = rows.some((row) => row.cells.has(OTHER_COLUMN.key));
  return { columns: hasOtherCells ? [...columns, OTHER_COLUMN] : columns, rows };
}
