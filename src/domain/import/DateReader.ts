import type { CalendarDate } from '../date/types';
import type { ReportProgress } from '../task/mapChunks';
import { cacheByText } from '../text/cacheByText';
import { cleanLine, isNoValueText, NO_COLUMN, quoteText } from './cellText';
import { parseDateText, type DateProblem } from './parseDateText';
import { forEachInChunks } from './progress';
import type { Cells, DateExample, DateOrder, Question } from './types';

type DateReading =
  | { kind: 'date'; date: CalendarDate }
  /** `pending` waits for the answer to the date order question. */
  | { kind: 'empty' | 'noExpiry' | 'pending' }
  | { kind: 'error'; message: string };

const PROBLEM_MESSAGES: Record<DateProblem, string> = {
  notDate: 'is not a date',
  outOfRange: 'is not a date from 1950 to 2100',
  yearOnly: 'is only a year. Add the month and day',
  incomplete: 'is not a whole date. Give the day, month and year',
};
const ORDER_NAMES: Record<DateOrder, string> = { mdy: 'month first', dmy: 'day first' };

type OrderExamples = Partial<Record<DateOrder | 'ambiguous', DateExample>>;

/** Finds the first cell that is valid only in each order, and the first that is valid in both. */
export async function createDateReader(
  rows: readonly Cells[],
  firstRowIndex: number,
  columnIndexes: readonly number[],
  chosenOrder: DateOrder | undefined,
  reportProgress: ReportProgress,
): Promise<DateReader> {
  const parseCell = cacheByText(parseDateText);
  const examples: OrderExamples = {};
  const dateIndexes = columnIndexes.filter((columnIndex) => columnIndex !== NO_COLUMN);

  function collectExamples(cells: Cells, rowIndex: number): void {
    if (rowIndex < firstRowIndex) return;
    for (let index = 0; index < dateIndexes.length; index++) {
      const cell = cells[dateIndexes[index] ?? NO_COLUMN] ?? '';
      const parsed = parseCell(cell);
      if (parsed.kind !== 'orderDependent') continue;
      const onlyOrder = parsed.mdy === null ? 'dmy' : 'mdy';
      const key = parsed.mdy !== null && parsed.dmy !== null ? 'ambiguous' : onlyOrder;
      examples[key] ??= { rowNumber: rowIndex + 1, text: cleanLine(cell) };
    }
  }
  await forEachInChunks(rows, reportProgress, collectExamples, dateIndexes.length);
  return new DateReader(parseCell, examples, chosenOrder);
}

/** Reads the date cells of one sheet in the one order that the sheet proves or the user chose. */
export class DateReader {
  /** Null when no cell depends on the order, or the cells prove it. */
  readonly question: Question | null = null;
  /** The first cell that had a month but no day. */
  monthOnlyText: string | null = null;

  private readonly parseCell: typeof parseDateText;
  private readonly examples: OrderExamples;
  private readonly conflict: string | null = null;
  private readonly order: DateOrder | undefined;

  constructor(
    parseCell: typeof parseDateText,
    examples: OrderExamples,
    chosenOrder: DateOrder | undefined,
  ) {
    this.parseCell = parseCell;
    this.examples = examples;
    const { mdy, dmy, ambiguous } = examples;
    if (mdy && dmy) {
      this.conflict = `Row ${dmy.rowNumber} has the day first (${dmy.text}) and row ${mdy.rowNumber} has the month first (${mdy.text})`;
    }
    const provenOrder = this.conflict === null ? ((mdy && 'mdy') ?? (dmy && 'dmy')) : undefined;
    this.order = chosenOrder ?? provenOrder;
    const isChoiceContradicted = provenOrder !== undefined && provenOrder !== this.order;
    if (this.conflict !== null || isChoiceContradicted || (ambiguous && !provenOrder)) {
      this.question = { kind: 'dateOrder', example: ambiguous ?? null, conflict: this.conflict };
    }
  }

  readExpiryDate(cell: string): DateReading {
    return this.read(cell, 'expiryDate');
  }

  /** Unless the date `isRequired`, `N/A` and the like count as empty. */
  readIssueDate(cell: string, isRequired: boolean): DateReading {
    const reading = this.read(cell, 'issueDate');
    if (reading.kind === 'noExpiry') return createError(cell, PROBLEM_MESSAGES.notDate);
    const isOmitted = reading.kind === 'error' && !isRequired && isNoValueText(cleanLine(cell));
    return isOmitted ? { kind: 'empty' } : reading;
  }

  /** A month without a day gives its first day for an issue date and its last for an expiry. */
  private read(cell: string, field: 'issueDate' | 'expiryDate'): DateReading {
    const parsed = this.parseCell(cell);
    switch (parsed.kind) {
      case 'exact':
        return { kind: 'date', date: parsed.date };
      case 'month':
        this.monthOnlyText ??= cleanLine(cell);
        return { kind: 'date', date: field === 'issueDate' ? parsed.firstDate : parsed.lastDate };
      case 'orderDependent':
        return this.readInOrder(cell, parsed);
      case 'invalid':
        return createError(cell, PROBLEM_MESSAGES[parsed.problem]);
      default:
        return parsed;
    }
  }

  private readInOrder(cell: string, dates: Record<DateOrder, CalendarDate | null>): DateReading {
    const date = this.order === undefined ? null : dates[this.order];
    if (date !== null) return { kind: 'date', date };
    if (this.order !== undefined) {
      const problem = `is not a date with the ${ORDER_NAMES[this.order]}`;
      return createError(cell, this.conflict === null ? problem : `${problem}. ${this.conflict}`);
    }
    const text = cleanLine(cell);
    const isInConflict = text === this.examples.mdy?.text || text === this.examples.dmy?.text;
    return isInConflict && this.conflict !== null
      ? { kind: 'error', message: this.conflict }
      : { kind: 'pending' };
  }
}

function createError(cell: string, problem: string): DateReading {
  return { kind: 'error', message: `${quoteText(cleanLine(cell))} ${problem}` };
}
