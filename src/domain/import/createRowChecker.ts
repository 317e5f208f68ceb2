import { cleanLine, getCell, isFilledCell, isFilledRow, NO_COLUMN, quoteText } from './cellText';
import type { TextReading } from './readText';
import type { CredentialLayout, SheetLayout } from './resolveLayout';
import type { Cells } from './types';

const EXTRA_CELLS_MESSAGE =
  'It has more cells than the header. Put quotation marks around text that contains the separator';

/** Returns the error message of a row that is unusable as a whole, or null. */
type RowChecker = (cells: Cells, rowNumber: number, holder: TextReading) => string | null;

export function hasCredential(cells: Cells, layout: CredentialLayout): boolean {
  return (
    isFilledCell(getCell(cells, layout.expiryDateIndex)) ||
    isFilledCell(getCell(cells, layout.issueDateIndex)) ||
    isFilledCell(getCell(cells, layout.identifierIndex))
  );
}

/** Call the checker in the order of the rows. */
export function createRowChecker(layout: SheetLayout, headerRow: Cells | undefined): RowChecker {
  const { credentials, isGrid, hasHolderColumn, employeeIdIndex } = layout;
  const firstRowsByHolder = new Map<string, { employeeId: string; rowNumber: number }>();

  /** Holders match by name, so two people of one name would renew each other's credentials. */
  const checkNamesake: RowChecker = (cells, rowNumber, holder) => {
    const employeeId = cleanLine(getCell(cells, employeeIdIndex)).toLowerCase().replace(/^0+/, '');
    if (employeeId === '') return null;
    const firstRow = firstRowsByHolder.get(holder.key);
    if (!firstRow) firstRowsByHolder.set(holder.key, { employeeId, rowNumber });
    if (!firstRow || firstRow.employeeId === employeeId) return null;
    return `Row ${firstRow.rowNumber} has the same name with another employee number. Add an initial to tell the two apart`;
  };

  return (cells, rowNumber, holder) => {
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
    if (holder.errorMessage !== null || employeeIdIndex === NO_COLUMN) return holder.errorMessage;
    return checkNamesake(cells, rowNumber, holder);
  };
}
