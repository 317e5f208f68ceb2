import { cleanLine, getCell, isFilledCell, isFilledRow, NO_COLUMN, quoteText } from './cellText';
import { DateReader } from './DateReader';
import { inferCategory, isCategoryName } from './inferCategory';
import { MAX_COLUMN_COUNT } from './limits';
import { cacheByText } from '../export/cacheByText';
import { PeriodReader } from './PeriodReader';
import { readIdentifier, readText, type TextReading } from './readText';
import type { CredentialLayout, SheetLayout } from './resolveLayout';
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

const EXTRA_CELLS_MESSAGE =
  'It has more cells than the header. Put quotation marks around text that contains the separator';

function hasCredential(cells: Cells, layout: CredentialLayout): boolean {
  return (
    isFilledCell(getCell(cells, layout.expiryDateIndex)) ||
    isFilledCell(getCell(cells, layout.issueDateIndex)) ||
    isFilledCell(getCell(cells, layout.identifierIndex))
  );
}

/** Reads each row below the header into credentials, or into an error that names the cause. */
export function readRows(
  sheetRows: readonly Cells[],
  headerRowIndex: number,
  layout: SheetLayout,
  choices: ImportChoices,
): SheetReading {
  const { roles, credentials, isGrid } = layout;
  const holderIndex = roles.indexOf('holder');
  const firstNameIndex = roles.indexOf('firstName');
  const lastNameIndex = roles.indexOf('lastName');
  const roleLabelIndex = roles.indexOf('roleLabel');
  const titleIndex = roles.indexOf('title');
  const categoryIndex = roles.indexOf('category');
  const issuerIndex = roles.indexOf('issuer');
  const notesIndex = roles.indexOf('notes');
  const hasNameParts = firstNameIndex !== NO_COLUMN || lastNameIndex !== NO_COLUMN;
  const hasHolderColumn = holderIndex !== NO_COLUMN || hasNameParts;
  const headerRow = sheetRows[headerRowIndex];

  const readHolder = cacheByText((cell) => readText(cell, 'name'));
  const readRoleLabel = cacheByText((cell) => readText(cell, 'roleLabel'));
  const readIssuer = cacheByText((cell) => readText(cell, 'issuer'));
  const readNotes = cacheByText((cell) => readText(cell, 'notes'));
  const readTitle = cacheByText((cell) => ({
    ...readText(cell, 'title'),
    category: inferCategory(cell),
  }));
  const readCategory = cacheByText((cell) => {
    const category = inferCategory(cell);
    return category !== 'other' || isCategoryName(cell) ? category : '';
  });
  const dateIndexes = credentials.flatMap((item) => [item.expiryDateIndex, item.issueDateIndex]);
  const dateReader = new DateReader(sheetRows, headerRowIndex + 1, dateIndexes, choices.dateOrder);
  const periodReader = new PeriodReader(dateReader, layout, choices);

  const rows: ImportRow[] = [];
  const errors: RowError[] = [];
  const holderKeys = new Set<string>();
  let pendingCount = 0;
  let filledRowCount = 0;

  function getHolderCell(cells: Cells): string {
    if (holderIndex !== NO_COLUMN) return getCell(cells, holderIndex);
    if (hasNameParts) return `${getCell(cells, firstNameIndex)} ${getCell(cells, lastNameIndex)}`;
    return choices.holderName ?? '';
  }

  /** Returns an error message, or null after it has added or deferred the credential. */
  function addCredential(
    cells: Cells,
    rowNumber: number,
    holder: TextReading,
    credential: CredentialLayout,
    credentialIndex: number,
  ): string | null {
    const title = readTitle(credential.fixedTitle ?? getCell(cells, titleIndex));
    if (title.text === '' && titleIndex !== NO_COLUMN) return 'The title is empty';
    const roleLabel = readRoleLabel(getCell(cells, roleLabelIndex));
    const issuer = readIssuer(getCell(cells, issuerIndex));
    const notes = readNotes(getCell(cells, notesIndex));
    const number = readIdentifier(getCell(cells, credential.identifierIndex));
    const errorMessage =
      title.errorMessage ??
      roleLabel.errorMessage ??
      issuer.errorMessage ??
      notes.errorMessage ??
      number.errorMessage;
    if (errorMessage !== null) return errorMessage;

    const period = periodReader.read(cells, credential, title);
    if (period.kind === 'error') return period.message;
    if (period.kind === 'pending' || layout.isIncomplete) {
      pendingCount += 1;
      return null;
    }
    rows.push({
      id: rowNumber * MAX_COLUMN_COUNT + credentialIndex,
      rowNumber,
      holderName: holder.text,
      holderKey: holder.key,
      roleLabel: roleLabel.text || null,
      title: title.text,
      titleKey: title.key,
      category: readCategory(getCell(cells, categoryIndex)) || title.category,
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

  function findRowProblem(cells: Cells, holder: TextReading): string | null {
    if (
      headerRow &&
      cells.length > headerRow.length &&
      isFilledRow(cells.slice(headerRow.length))
    ) {
      return EXTRA_CELLS_MESSAGE;
    }
    if (holder.text === '' && hasHolderColumn) return 'The holder’s name is empty';
    if (isGrid && !credentials.some((credential) => hasCredential(cells, credential))) {
      return `${quoteText(holder.text)} has no dates`;
    }
    return holder.errorMessage;
  }

  /** A printed report repeats its header on each page. */
  function isRepeatedHeader(cells: Cells): boolean {
    if (!headerRow || cells[0] !== headerRow[0]) return false;
    return cells.every((cell, index) => cleanLine(cell) === cleanLine(getCell(headerRow, index)));
  }

  function addRow(cells: Cells, rowNumber: number): void {
    const holder = readHolder(getHolderCell(cells));
    const problem = findRowProblem(cells, holder);
    if (problem !== null) {
      errors.push({ rowNumber, message: problem });
      return;
    }
    if (holder.text !== '') holderKeys.add(holder.key);
    credentials.forEach((credential, index) => {
      if (isGrid && !hasCredential(cells, credential)) return;
      const message = addCredential(cells, rowNumber, holder, credential, index);
      if (message === null) return;
      errors.push({
        rowNumber,
        message: isGrid ? `${credential.fixedTitle}: ${message}` : message,
      });
    });
  }

  sheetRows.forEach((cells, rowIndex) => {
    if (rowIndex <= headerRowIndex || !isFilledRow(cells) || isRepeatedHeader(cells)) return;
    filledRowCount += 1;
    addRow(cells, rowIndex + 1);
  });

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
