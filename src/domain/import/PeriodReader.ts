import { addMonths, MAX_DATE } from '../date/calendarDate';
import type { CalendarDate } from '../date/types';
import { cleanLine, getCell, NO_COLUMN, quoteText } from './cellText';
import type { DateReader } from './DateReader';
import { MAX_VALIDITY_MONTHS } from './limits';
import { cacheByText } from '../export/cacheByText';
import { parseStateText, type StateHint } from './parseStateText';
import type { TextReading } from './readText';
import type { CredentialLayout, SheetLayout } from './resolveLayout';
import type { Cells, EmptyExpiryMeaning, ImportChoices, ImportRow, Question } from './types';

export type PeriodReading =
  | ({ kind: 'period' } & Pick<ImportRow, 'dates' | 'isPlaceholder'>)
  | { kind: 'pending' }
  | { kind: 'error'; message: string };

const PENDING: PeriodReading = { kind: 'pending' };

function createPeriod(
  issueDate: CalendarDate | null,
  expiry: CalendarDate | EmptyExpiryMeaning,
): PeriodReading {
  const expiryDate = expiry === 'noExpiry' || expiry === 'unknown' ? null : expiry;
  if (issueDate !== null && expiryDate !== null && expiryDate <= issueDate) {
    const message = `The expiry date (${expiryDate}) is not after the issue date (${issueDate})`;
    return { kind: 'error', message };
  }
  return { kind: 'period', dates: { issueDate, expiryDate }, isPlaceholder: expiry === 'unknown' };
}

function createPeriodOfMonths(issueDate: CalendarDate, monthCount: number): PeriodReading {
  const expiryDate = addMonths(issueDate, monthCount);
  return expiryDate > MAX_DATE
    ? { kind: 'error', message: `The expiry date (${expiryDate}) is after 2100` }
    : createPeriod(issueDate, expiryDate);
}

function readValidityCell(issueDate: CalendarDate, text: string): PeriodReading {
  const monthCount = Number(/^(\d+)( ?months?)?$/i.exec(text)?.[1]);
  return monthCount >= 1 && monthCount <= MAX_VALIDITY_MONTHS
    ? createPeriodOfMonths(issueDate, monthCount)
    : { kind: 'error', message: `${quoteText(text)} is not a number of months` };
}

/** Turns the date, validity and state cells of a credential into its period. */
export class PeriodReader {
  private readonly dateReader: DateReader;
  private readonly choices: ImportChoices;
  private readonly isGrid: boolean;
  private readonly stateIndex: number;
  private readonly validityIndex: number;
  private readonly parseState = cacheByText(parseStateText);
  /** The titles that have a completion date and no expiry, by key. */
  private readonly completedTitles = new Map<string, string>();
  private emptyExpiryCount = 0;

  constructor(dateReader: DateReader, { roles, isGrid }: SheetLayout, choices: ImportChoices) {
    this.dateReader = dateReader;
    this.choices = choices;
    this.isGrid = isGrid;
    this.stateIndex = roles.indexOf('state');
    this.validityIndex = roles.indexOf('validityMonths');
  }

  read(cells: Cells, layout: CredentialLayout, title: TextReading): PeriodReading {
    const stateCell = getCell(cells, this.stateIndex);
    const stateHint = this.parseState(stateCell);
    if (stateHint === 'withdrawn') {
      const message = `It is marked ${quoteText(cleanLine(stateCell))}, so its dates don’t count`;
      return { kind: 'error', message };
    }

    const hasExpiryColumn = layout.expiryDateIndex !== NO_COLUMN;
    const expiry = this.dateReader.read(getCell(cells, layout.expiryDateIndex), 'expiryDate');
    const issueCell = getCell(cells, layout.issueDateIndex);
    // Without an expiry column the completion date is the proof, so `N/A` there is an error.
    const issue = hasExpiryColumn
      ? this.dateReader.readOptionalIssueDate(issueCell)
      : this.dateReader.read(issueCell, 'issueDate');
    if (expiry.kind === 'error') return expiry;
    if (issue.kind === 'error') return issue;
    if (issue.kind === 'noExpiry') {
      return { kind: 'error', message: `${quoteText(cleanLine(issueCell))} is not a date` };
    }
    if (expiry.kind === 'pending' || issue.kind === 'pending') return PENDING;

    const issueDate = issue.kind === 'date' ? issue.date : null;
    if (expiry.kind === 'date') return createPeriod(issueDate, expiry.date);
    if (expiry.kind === 'noExpiry') return createPeriod(issueDate, 'noExpiry');

    const validityText = cleanLine(getCell(cells, this.validityIndex));
    if (issueDate !== null && validityText !== '') return readValidityCell(issueDate, validityText);
    if (hasExpiryColumn || layout.issueDateIndex === NO_COLUMN) {
      return createPeriod(issueDate, this.explainEmptyExpiry(stateHint));
    }
    return issueDate === null
      ? createPeriod(null, 'unknown')
      : this.readCompletion(issueDate, title);
  }

  /** The questions that the rows read so far have raised. */
  listQuestions(): Question[] {
    const questions: Question[] = [];
    if (this.completedTitles.size > 0) {
      questions.push({ kind: 'validity', titles: [...this.completedTitles.values()] });
    }
    if (this.emptyExpiryCount > 0) {
      questions.push({ kind: 'emptyExpiryMeaning', rowCount: this.emptyExpiryCount });
    }
    return questions;
  }

  private explainEmptyExpiry(stateHint: StateHint): EmptyExpiryMeaning {
    if (!this.isGrid && (stateHint === 'noExpiry' || stateHint === 'unknown')) return stateHint;
    this.emptyExpiryCount += 1;
    // An unanswered question blocks the import. Until then the preview shows the row as Missing.
    return this.choices.emptyExpiryMeaning ?? 'unknown';
  }

  private readCompletion(issueDate: CalendarDate, title: TextReading): PeriodReading {
    this.completedTitles.set(title.key, title.text);
    const validity = this.choices.titleValidities?.get(title.key) ?? this.choices.validity;
    return typeof validity === 'number'
      ? createPeriodOfMonths(issueDate, validity)
      : createPeriod(issueDate, validity ?? 'unknown');
  }
}
