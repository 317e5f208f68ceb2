import { describeFutureStart, formatDuration, formatRelativeDate } from '../credential/describeRow';
import { getRedactedTitle } from '../credential/identifierMasking';
import { STATE_LABELS } from '../credential/labels';
import { countDaysBetween } from '../date/calendarDate';
import { formatDate, formatNearDate } from '../date/formatDate';
import type { CalendarDate } from '../date/types';
import { formatCount, formatNumber } from '../text/formatCount';
import { OTHER_COLUMN, type GridCell, type GridColumn, type GridRow } from './buildGrid';

export interface GridDates {
  currentDate: CalendarDate;
  /** Later than `currentDate` in a forecast. */
  asOfDate: CalendarDate;
}

/** Returns `4 of 8 holders are ready on everything`, or `4 of 8 are ready` when `isShort`. */
export function describeReadiness(
  rows: readonly GridRow[],
  { currentDate, asOfDate }: GridDates,
  isShort: boolean,
): string {
  if (rows.length === 0) return formatCount(0, 'holder');
  const readyCount = rows.filter((row) => row.isReady).length;
  const presentVerb = readyCount === 1 ? 'is' : 'are';
  const verb = asOfDate > currentDate ? 'will be' : presentVerb;
  return isShort
    ? `${formatNumber(readyCount)} of ${formatNumber(rows.length)} ${verb} ready`
    : `${formatNumber(readyCount)} of ${formatCount(rows.length, 'holder')} ${verb} ready on everything`;
}

/** Returns `All ready` or `2 problems`. */
export function describeProblems({ isReady, problemCount }: GridRow): string {
  if (isReady) return 'All ready';
  return problemCount === 0 ? 'No credentials' : formatCount(problemCount, 'problem');
}

/** Returns the short text inside a cell. */
export function getCellText({ row, state }: GridCell, dates: GridDates): string {
  const { currentDate, asOfDate } = dates;
  if (state === 'archived') return 'Archived';
  if (row.currentPeriod === null) return 'Missing';
  if (state === 'missing') return 'No evidence';
  const futureStart = describeFutureStart(row.currentPeriod, asOfDate);
  if (futureStart) return futureStart;
  const { expiryDate } = row.currentPeriod;
  if (expiryDate === null) return 'No expiry';
  if (state === 'ready') return formatDate(expiryDate, 'monthYear');
  // In a forecast, a count of days could be read as starting from either date.
  if (asOfDate > currentDate) return formatNearDate(expiryDate, currentDate);
  if (state === 'expired') return formatRelativeDate(expiryDate, currentDate);
  const dayCount = countDaysBetween(currentDate, expiryDate);
  return dayCount === 0 ? 'Today' : formatDuration(dayCount);
}

function describeCellState({ row, state }: GridCell, asOfDate: CalendarDate): string {
  if (state === 'archived') return 'Archived';
  if (row.currentPeriod === null) return 'Missing';
  const { expiryDate } = row.currentPeriod;
  const details = [
    STATE_LABELS[state],
    state === 'missing' && 'no evidence',
    describeFutureStart(row.currentPeriod, asOfDate),
    expiryDate === null ? 'no expiry' : `expiry ${formatDate(expiryDate)}`,
  ];
  return details.filter(Boolean).join(', ');
}

/** Returns the text equivalent of a cell, which names its holder and column. */
export function describeCell(
  { holder, cells }: GridRow,
  column: GridColumn,
  { currentDate, asOfDate }: GridDates,
): string {
  const cell = cells.get(column.key);
  const subject = `${holder.name}, ${column.title}`;
  if (!cell) {
    return `${subject}: ${column.isRequired ? 'Not applied, on an older template version' : 'None'}`;
  }
  const parts = [
    column === OTHER_COLUMN && getRedactedTitle(cell.row.credential, cell.row.periods),
    describeCellState(cell, asOfDate),
    cell.credentialCount > 1 && `and ${formatNumber(cell.credentialCount - 1)} more`,
    asOfDate > currentDate && 'forecast',
  ];
  return `${subject}: ${parts.filter(Boolean).join(', ')}`;
}
