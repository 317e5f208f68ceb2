import { addMonths, MAX_DATE } from '../date/calendarDate';
import type { CalendarDate } from '../date/types';
import { cleanLine, getCell, NO_COLUMN, quoteText } from './cellText';
import { createColumnReader } from './createColumnReader';
import type { DateReader } from './DateReader';
import { MAX_VALIDITY_MONTHS } from './limits';
import { parseStateText, type StateHint } from './parseStateText';
import type { TextReading } from './readText';
import type { CredentialLayout, SheetLayout } from './resolveLayout';
import type { Cells, EmptyExpiryMeaning, ImportChoices, ImportRow, Question } from './types';

type PeriodReading =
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

function readValidityCell(
  issueDate: CalendarDate,
  text: string,
  isInYears: boolean,
): PeriodReading {
  const [, count, unit] = /^(\d+) ?(months?|years?|yrs?)?$/.exec(text.toLowerCase()) ?? [];
  const monthCount = Number(count) * ((unit?.startsWith('y') ?? isInYears) ? 12 : 1);
  return monthCount >= 1 && monthCount <= MAX_VALIDITY_MONTHS
    ? createPeriodOfMonths(issueDate, monthCount)
    : {
        kind: 'error',
        message: `${quoteText(text)} is not a number of ${isInYears ? 'years' : 'months'}`,
      };
}

/** Turns the date, validity and state cells of a credential into its period. */
export class PeriodReader {
  private readonly dateReader: DateReader;
  private readonly choices: ImportChoices;
  private readonly isGrid: boolean;
  private readonly isValidityInYears: boolean;
  private readonly stateIndex: number;
  private readonly validityIndex: number;

  /** The titles that have a completion date and no expiry, by key. */
  private readonly completedTitles = new Map<string, string>();
  private emptyExpiryCount = 0;

  constructor(
    dateReader: DateReader,
    { roles, isGrid, isValidityInYears }: SheetLayout,
    choices: ImportChoices,
  ) {
    this.dateReader = dateReader;
    this.choices = choices;
    this.isGrid = isGrid;
    this.isValidityInYears = isValidityInYears;
    this.stateIndex = roles.indexOf('state');
    this.validityIndex = roles.indexOf('validityMonths');
  }

  createReader(layout: CredentialLayout): (cells: Cells, title: TextReading) => PeriodReading {
    const { dateReader } = this;
    const { expiryDateIndex, issueDateIndex } = layout;
    // Without an expiry column, the completion date is the only proof that the credential is held.
    const isCompletion = expiryDateIndex === NO_COLUMN && issueDateIndex !== NO_COLUMN;
    const readState = createColumnReader(this.stateIndex, parseStateText);
    const readValidity = createColumnReader(this.validityIndex, cleanLine);
    const readExpiry = createColumnReader(expiryDateIndex, (cell) =>
      dateReader.readExpiryDate(cell),
    );
    const readIssue = createColumnReader(issueDateIndex, (cell) =>
      dateReader.readIssueDate(cell, isCompletion),
    );

    return (cells, title) => {
      const stateHint = readState(cells);
      if (stateHint === 'withdrawn') return this.createStateError(cells);
      const expiry = readExpiry(cells);
      const issue = readIssue(cells);
      if (expiry.kind === 'error') return expiry;
      if (issue.kind === 'error') return issue;
      if (expiry.kind === 'pending' || issue.kind === 'pending') return PENDING;

      const issueDate = issue.kind === 'date' ? issue.date : null;
      if (stateHint === 'unfinished' && issueDate === null && expiry.kind !== 'empty') {
        return this.createStateError(cells);
      }
      if (expiry.kind === 'date') return createPeriod(issueDate, expiry.date);
      if (expiry.kind === 'noExpiry') return createPeriod(issueDate, 'noExpiry');
      const validityText = readValidity(cells);
      if (issueDate !== null && validityText !== '')
        return readValidityCell(issueDate, validityText, this.isValidityInYears);
      if (!isCompletion) return createPeriod(issueDate, this.explainEmptyExpiry(stateHint));
      return issueDate === null
        ? createPeriod(null, 'unknown')
        : this.readCompletion(issueDate, title);
    };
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

  private createStateError(cells: Cells): PeriodReading {
    const state = quoteText(cleanLine(getCell(cells, this.stateIndex)));
    return { kind: 'error', message: `It is marked ${state}, so its dates do not count` };
  }

  private explainEmptyExpiry(stateHint: StateHint): EmptyExpiryMeaning {
    if (!this.isGrid && stateHint !== 'none')
      return stateHint === 'noExpiry' ? 'noExpiry' : 'unknown';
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
