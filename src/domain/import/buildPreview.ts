import type { Records } from '../record/types';
import type { ReportProgress } from '../task/mapChunks';
import { describeColumns } from './describeColumns';
import { detectColumnRoles } from './detectColumnRoles';
import { findHeaderRow } from './findHeaderRow';
import { planImport, type ImportPlan, type ImportRequest } from './planImport';
import { scaleProgress } from './progress';
import { readRows, type SheetReading } from './readRows';
import { rejectAmbiguousHolders } from './rejectAmbiguousHolders';
import { resolveLayout } from './resolveLayout';
import type { Column, ColumnRole, ImportChoices, Question, Worksheet } from './types';

export interface ImportPreview extends SheetReading, ImportRequest {
  rows: SheetReading['rows'];
  sheetIndex: number;
  headerRowIndex: number;
  columns: readonly Column[];
  columnRoles: readonly ColumnRole[];
  /** The import is blocked until this is empty. */
  openQuestions: readonly Question[];
  plan: ImportPlan;
}

/** Only Lanyard's own CSV has this header. */
const LANYARD_EXPORT_HEADER = 'Latest evidence version';
/** The fraction of the work that is done when the rows are read. */
const READ_FRACTION = 0.6;

/** Skips hidden sheets, and sheets such as instructions, which have no header. */
function findDataSheetIndex(worksheets: readonly Worksheet[]): number {
  if (worksheets.length === 1) return 0;
  const roleCounts = worksheets.map(({ rows, isHidden }) =>
    isHidden ? -1 : findHeaderRow(rows).roleCount,
  );
  return roleCounts.indexOf(Math.max(...roleCounts));
}

export function isAnswered({ kind }: Question, choices: ImportChoices): boolean {
  return kind !== 'expiryColumn' && choices[kind] !== undefined;
}

/** Reads a sheet as `choices` say and compares it with `records`. It changes nothing. */
export async function buildPreview(
  worksheets: readonly Worksheet[],
  choices: ImportChoices,
  records: Records,
  reportProgress: ReportProgress,
): Promise<ImportPreview> {
  const sheetIndex = choices.sheetIndex ?? findDataSheetIndex(worksheets);
  const sheetRows = worksheets[sheetIndex]?.rows ?? [];
  const headerRowIndex = choices.headerRowIndex ?? findHeaderRow(sheetRows).index;
  const columns = describeColumns(sheetRows, headerRowIndex);
  const columnRoles = choices.columnRoles ?? detectColumnRoles(columns, choices);
  const layout = resolveLayout(columns, columnRoles, choices);
  const sheetReading = await readRows(
    sheetRows,
    headerRowIndex,
    layout,
    choices,
    scaleProgress(reportProgress, 0, READ_FRACTION),
  );
  const reading = rejectAmbiguousHolders(sheetReading, records);
  const request = {
    rows: reading.rows,
    areRowsDistinct: columns.some(({ header }) => header === LANYARD_EXPORT_HEADER),
    renewalTargets: choices.renewalTargets,
  };
  return {
    ...reading,
    ...request,
    sheetIndex,
    headerRowIndex,
    columns,
    columnRoles,
    openQuestions: reading.questions.filter((question) => !isAnswered(question, choices)),
    plan: await planImport(request, records, scaleProgress(reportProgress, READ_FRACTION, 1)),
  };
}
