import { isFilledCell } from './cellText';
import { matchHeader } from './headerRules';
import { isDateText } from './parseDateText';
import type { Cells } from './types';

export const NO_HEADER_ROW = -1;
export const MAX_HEADER_ROW_COUNT = 50;

interface HeaderRow {
  index: number;
  /** How many different roles the row's cells suggest. */
  roleCount: number;
}

function countRoles(cells: Cells): number {
  const roles = cells.map((cell) => matchHeader(cell)?.role ?? 'ignored');
  return new Set(roles.filter((role) => role !== 'ignored')).size;
}

/** Finds the row that looks most like a header, below any title rows and above the data. */
export function findHeaderRow(rows: readonly Cells[]): HeaderRow {
  let best = { index: NO_HEADER_ROW, roleCount: 0, cellCount: 0 };
  for (const [index, row] of rows.slice(0, MAX_HEADER_ROW_COUNT).entries()) {
    const cells = row.filter(isFilledCell);
    if (cells.some(isDateText)) {
      // A title row can hold a date too, so the search ends only below a convincing header.
      if (best.roleCount >= 2 && best.cellCount >= cells.length) break;
      continue;
    }
    const roleCount = countRoles(cells);
    const isBetter =
      roleCount === best.roleCount ? cells.length > best.cellCount : roleCount > best.roleCount;
    if (isBetter) best = { index, roleCount, cellCount: cells.length };
  }
  return best;
}
