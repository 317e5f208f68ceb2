import type { Category } from '../record/types';
import type { ReportProgress } from '../task/mapChunks';
import { cacheByText } from '../text/cacheByText';
import { cleanLine, getCell, hasContent, NO_COLUMN } from './cellText';
import { createColumnReader, type ColumnReader } from './createColumnReader';
import { createRowChecker, hasCredential } from './createRowChecker';
import { createDateReader } from './DateReader';
import { inferCategory, isCategoryName } from './inferCategory';
import { MAX_COLUMN_COUNT } from './limits';
import { isDateText } from './parseDateText';
import { PeriodReader } from './PeriodReader';
import { forEachInChunks, scaleProgress } from './progress';
import { readIdentifier, readText, type TextReading } from './readText';
import type { SheetLayout } from './resolveLayout';
import type { Cells, ImportChoices, ImportRow, Question, RowError } from './types';

export interface SheetReading {
  rows: ImportRow[];
  errors: RowError[];
  /** Answered questions included. */
  questions: Question[];
  /** The rows that wait for an answer. */
  pendingCount: number;
  filledRowCount: number;
  holderCount: number;
  monthOnlyText: string | null;
}

/** The fraction of the work that is done when the date order is known. */
const DATE_ORDER_FRACTION = 0.25;
const TOTAL_LABELS = new Set(['total', 'total:', 'totals', 'subtotal', 'grand total']);

function readTitleCell(cell: string): TextReading & { category: Category } {
  return { ...readText(cell, 'title'), category: inferCategory(cell) };
}

function readCategoryCell(cell: string): Category | null {
  const category = inferCategory(cell);
  return category !== 'other' || isCategoryName(cell) ? category : null;
}

/** Reads each row below the header into credentials, or into an error that names the cause. */
export async function readRows(
  sheetRows: readonly Cells[],
  headerRowIndex: number,
  layout: SheetLayout,
  choices: ImportChoices,
  reportProgress: ReportProgress,
): Promise<SheetReading> {
  const { roles, credentials, isGrid } = layout;
  const holderIndex = roles.indexOf('holder');
  const firstNameIndex = roles.indexOf('firstName');
  const lastNameIndex = roles.indexOf('lastName');
  const titleIndex = roles.indexOf('title');
  const hasNameParts = firstNameIndex !== NO_COLUMN || lastNameIndex !== NO_COLUMN;
  const headerRow = sheetRows[headerRowIndex];

  const readName = cacheByText((cell) => readText(cell, 'name'));
  const readHolder: ColumnReader<TextReading> = hasNameParts
    ? (cells) => readName(`${getCell(cells, firstNameIndex)} ${getCell(cells, lastNameIndex)}`)
    : createColumnReader(holderIndex, readName, choices.holderName);
  const createTextReader = (role: 'roleLabel' | 'issuer' | 'notes'): ColumnReader<TextReading> =>
    createColumnReader(roles.indexOf(role), (cell) => readText(cell, role));
  const readRoleLabel = createTextReader('roleLabel');
  const readIssuer = createTextReader('issuer');
  const readNotes = createTextReader('notes');
  const readCategory = createColumnReader(roles.indexOf('category'), readCategoryCell);
  const checkRow = createRowChecker(layout, headerRow);
  const hasCachedContent = cacheByText(hasContent);
  const dateIndexes = credentials.flatMap((item) => [item.expiryDateIndex, item.issueDateIndex]);
  const dateReader = await createDateReader(
    sheetRows,
    headerRowIndex + 1,
    dateIndexes,
    choices.dateOrder,
    scaleProgress(reportProgress, 0, DATE_ORDER_FRACTION),
  );
  const periodReader = new PeriodReader(dateReader, layout, choices);

  const credentialReaders = credentials.map((credential, index) => ({
    ...credential,
    index,
    readTitle: createColumnReader(titleIndex, readTitleCell, credential.fixedTitle ?? ''),
    readPeriod: periodReader.createReader(credential),
  }));

  const rows: ImportRow[] = [];
  const errors: RowError[] = [];
  const holderKeys = new Set<string>();
  let pendingCount = 0;
  let filledRowCount = 0;

  /** Returns an error message, or null after it has added or deferred the credential. */
  function addCredential(
    cells: Cells,
    rowNumber: number,
    holder: TextReading,
    credential: (typeof credentialReaders)[number],
  ): string | null {
    const title = credential.readTitle(cells);
    if (title.text === '' && titleIndex !== NO_COLUMN) return 'The title is empty';
    const roleLabel = readRoleLabel(cells);
    const issuer = readIssuer(cells);
    const notes = readNotes(cells);
    const number = readIdentifier(getCell(cells, credential.identifierIndex));
    const errorMessage =
      title.errorMessage ??
      roleLabel.errorMessage ??
      issuer.errorMessage ??
      notes.errorMessage ??
      number.errorMessage;
    if (errorMessage !== null) return errorMessage;

    const period = credential.readPeriod(cells, title);
    if (period.kind === 'error') return period.message;
    if (period.kind === 'pending' || layout.isIncomplete) {
      pendingCount += 1;
      return null;
    }
    rows.push({
      id: rowNumber * MAX_COLUMN_COUNT + credential.index,
      rowNumber,
      holderName: holder.text,
      holderKey: holder.key,
      roleLabel: roleLabel.text || null,
      title: title.text,
      titleKey: title.key,
      category: readCategory(cells) ?? title.category,
      issuer: issuer.text || null,
      issuerKey: issuer.key,
      identifier: number.identifier,
      maskedIdentifier: number.maskedIdentifier,
      notes: notes.text || null,
      dates: period.dates,
      isPlaceholder: period.isPlaceholder,
    });
    return null;
  }

  /** A printed report repeats its header on each page. */
  function isRepeatedHeader(cells: Cells): boolean {
    if (!headerRow || cells[0] !== headerRow[0]) return false;
    return cells.every((cell, index) => cleanLine(cell) === cleanLine(getCell(headerRow, index)));
  }

  /** A holder can be named Total too, but then the row has a date. */
  function isTotalRow(cells: Cells, holder: TextReading): boolean {
    return TOTAL_LABELS.has(holder.key) && !cells.some(isDateText);
  }

  function addRow(cells: Cells, rowIndex: number): void {
    if (rowIndex <= headerRowIndex || !cells.some(hasCachedContent) || isRepeatedHeader(cells)) {
      return;
    }
    const holder = readHolder(cells);
    if (isTotalRow(cells, holder)) return;
    const rowNumber = rowIndex + 1;
    filledRowCount += 1;
    const problem = checkRow(cells, rowNumber, holder);
    if (problem !== null) {
      errors.push({ rowNumber, message: problem });
      return;
    }
    if (holder.text !== '') holderKeys.add(holder.key);
    credentialReaders.forEach((credential) => {
      if (isGrid && !hasCredential(cells, credential)) return;
      const message = addCredential(cells, rowNumber, holder, credential);
      if (message === null) return;
      errors.push({
        rowNumber,
        message: isGrid ? `${credential.fixedTitle}: ${message}` : message,
      });
    });
  }

  await forEachInChunks(
    sheetRows,
    scaleProgress(reportProgress, DATE_ORDER_FRACTION, 1),
    addRow,
    credentials.length,
  );

  const dateQuestions = dateReader.question ? [dateReader.question] : [];
  return {
    rows,
    errors,
    questions: [...layout.questions, ...dateQuestions, ...periodReader.listQuestions()],
    pendingCount: credentials.length === 0 ? filledRowCount - errors.length : pendingCount,
    filledRowCount,
    holderCount: holderKeys.size,
    monthOnlyText: dateReader.monthOnlyText,
  };
}
