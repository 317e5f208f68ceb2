import type { PeriodDates } from '../credential/credentialChanges';
import type { Category } from '../record/types';

export type Cells = readonly string[];

export interface Worksheet {
  name: string;
  /** True for a sheet that a spreadsheet app does not show. */
  isHidden: boolean;
  /** Empty rows are kept, so `rows[n - 1]` is the row that a spreadsheet app numbers n. */
  rows: readonly Cells[];
}

/** `credential` marks a date column whose header is the title, in a file with a row per holder. */
export type ColumnRole =
  | 'holder'
  | 'firstName'
  | 'lastName'
  | 'roleLabel'
  | 'title'
  | 'category'
  | 'issuer'
  | 'identifier'
  | 'issueDate'
  | 'expiryDate'
  | 'validityMonths'
  | 'state'
  | 'notes'
  | 'credential'
  | 'ignored';

export interface Column {
  index: number;
  /** Empty when the column has no header. */
  header: string;
  /** The first non-empty cells. */
  samples: readonly string[];
  hasDates: boolean;
}

export type DateOrder = 'mdy' | 'dmy';
export type DateMeaning = 'expiry' | 'completion';
export type EmptyExpiryMeaning = 'noExpiry' | 'unknown';
/** A number of months, or what a completion date means without one. */
export type Validity = number | EmptyExpiryMeaning;

/** What the user has chosen. An absent property is detected from the file or becomes a question. */
export interface ImportChoices {
  sheetIndex?: number;
  /** -1 when the sheet has no header row. */
  headerRowIndex?: number;
  /** One role per column. */
  columnRoles?: readonly ColumnRole[];
  hasNoExpiryColumn?: boolean;
  holderName?: string;
  title?: string;
  dateOrder?: DateOrder;
  dateMeaning?: DateMeaning;
  emptyExpiryMeaning?: EmptyExpiryMeaning;
  validity?: Validity;
  /** Overrides `validity`. Keyed by normalized title. */
  titleValidities?: ReadonlyMap<string, Validity>;
  /** The credential id that a row renews although its number differs. Keyed by `ImportRow.id`. */
  renewalTargets?: ReadonlyMap<number, string>;
}

/** A date cell and the row that it is in. */
export interface DateExample {
  rowNumber: number;
  text: string;
}

export type Question =
  | { kind: 'holderName' | 'title' | 'dateMeaning' }
  | { kind: 'expiryColumn'; columns: readonly Column[] }
  | { kind: 'dateOrder'; example: DateExample | null; conflict: string | null }
  | { kind: 'emptyExpiryMeaning'; rowCount: number }
  | { kind: 'validity'; titles: readonly string[] };

/** One credential as the file gives it. The keys are normalized for comparison. */
export interface ImportRow {
  /** Unique in the sheet, also where one sheet row holds several credentials. */
  id: number;
  rowNumber: number;
  holderName: string;
  holderKey: string;
  roleLabel: string | null;
  title: string;
  titleKey: string;
  category: Category;
  issuer: string | null;
  issuerKey: string;
  identifier: string | null;
  /** A number such as `••••2345`. It helps to match the row and is never stored. */
  maskedIdentifier: string | null;
  notes: string | null;
  dates: PeriodDates;
  /** True when the expiry is not known yet, which makes the credential a Missing placeholder. */
  isPlaceholder: boolean;
}

export interface RowError {
  rowNumber: number;
  message: string;
}
