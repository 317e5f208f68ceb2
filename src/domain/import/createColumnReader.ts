import { cacheByText } from '../text/cacheByText';
import { NO_COLUMN } from './cellText';
import type { Cells } from './types';

export type ColumnReader<Result> = (cells: Cells) => Result;

/** Reads each distinct cell of a column once. An absent column reads as `defaultText`. */
export function createColumnReader<Result>(
  columnIndex: number,
  readCell: (cell: string) => Result,
  defaultText = '',
): ColumnReader<Result> {
  if (columnIndex === NO_COLUMN) {
    const result = readCell(defaultText);
    return () => result;
  }
  const readCachedCell = cacheByText(readCell);
  return (cells) => readCachedCell(cells[columnIndex] ?? '');
}
