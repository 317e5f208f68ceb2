import { normalizeText } from '../text/normalizeText';
import { NO_COLUMN } from './cellText';
import { getColumnName } from './describeColumns';
import { getHeaderSubject, getSubjectKey, matchHeader, normalizeHeader } from './headerRules';
import type { Column, ColumnRole, DateMeaning, ImportChoices, Question } from './types';

/** Where one credential's values are in each row. An index is `NO_COLUMN` when there is none. */
export interface CredentialLayout {
  /** The title from a header or from the user; null when a column holds it or it is not known. */
  fixedTitle: string | null;
  identifierIndex: number;
  issueDateIndex: number;
  expiryDateIndex: number;
}

export interface SheetLayout {
  /** True for one row per holder, with a column per credential. */
  isGrid: boolean;
  roles: readonly ColumnRole[];
  hasHolderColumn: boolean;
  credentials: readonly CredentialLayout[];
  /** The column that tells two people of one name apart. It is not imported. */
  employeeIdIndex: number;
  /** The unit of a validity cell that gives only a number. */
  isValidityInYears: boolean;
  /** True while an unanswered question leaves it open what the columns mean. */
  isIncomplete: boolean;
  questions: readonly Question[];
}

const EMPLOYEE_ID_HEADER = /^(employee|staff|worker|personnel|payroll) (number|no|id)$/;

type Resolution = Pick<SheetLayout, 'credentials' | 'isIncomplete' | 'questions'>;

function getStatedDateMeaning({ header }: Column): DateMeaning | null {
  const role = matchHeader(header)?.role;
  if (role === 'expiryDate') return 'expiry';
  return role === 'issueDate' ? 'completion' : null;
}

function resolveGrid(
  columns: readonly Column[],
  roles: readonly ColumnRole[],
  choices: ImportChoices,
): Resolution {
  const subjects = columns.map(({ header }) => normalizeText(getHeaderSubject(header)));
  const subjectKeys = columns.map(({ header }) => getSubjectKey(header));
  const dateColumns = columns.filter(({ index }) => roles[index] === 'credential');
  const credentials = dateColumns.map((column) => {
    // `Forklift license` and `Forklift training` share a key, so only their subjects separate them.
    const isKeyShared = dateColumns.some(
      ({ index }) => index !== column.index && subjectKeys[index] === subjectKeys[column.index],
    );
    const keys = isKeyShared ? subjects : subjectKeys;
    const findCompanionIndex = (role: ColumnRole): number =>
      keys.findIndex((key, index) => roles[index] === role && key === keys[column.index]);
    const isCompletion = (getStatedDateMeaning(column) ?? choices.dateMeaning) === 'completion';
    return {
      fixedTitle: getHeaderSubject(column.header) || getColumnName(column),
      identifierIndex: findCompanionIndex('identifier'),
      issueDateIndex: isCompletion ? column.index : findCompanionIndex('issueDate'),
      expiryDateIndex: isCompletion ? NO_COLUMN : column.index,
    };
  });
  const needsMeaning = dateColumns.some((column) => getStatedDateMeaning(column) === null);
  return {
    credentials,
    isIncomplete: needsMeaning && choices.dateMeaning === undefined,
    questions: needsMeaning ? [{ kind: 'dateMeaning' }] : [],
  };
}

/** Returns the columns to ask about, or none when the expiry column is settled. */
function listExpiryCandidates(
  columns: readonly Column[],
  roles: readonly ColumnRole[],
  choices: ImportChoices,
): Column[] {
  const expiryColumns = columns.filter(({ index }) => roles[index] === 'expiryDate');
  if (expiryColumns.length > 1) return expiryColumns;
  if (expiryColumns.length === 1 || choices.hasNoExpiryColumn) return [];
  return columns.filter(
    ({ index, header, hasDates }) =>
      hasDates && roles[index] === 'ignored' && matchHeader(header) === null,
  );
}

function resolveList(
  columns: readonly Column[],
  roles: readonly ColumnRole[],
  choices: ImportChoices,
): Resolution {
  const questions: Question[] = [];
  const needsTitle = !roles.includes('title');
  if (needsTitle) questions.push({ kind: 'title' });
  const expiryCandidates = listExpiryCandidates(columns, roles, choices);
  const isExpiryOpen = expiryCandidates.length > 0;
  if (isExpiryOpen) questions.push({ kind: 'expiryColumn', columns: expiryCandidates });

  const credential = {
    fixedTitle: needsTitle ? (choices.title ?? null) : null,
    identifierIndex: roles.indexOf('identifier'),
    issueDateIndex: roles.indexOf('issueDate'),
    expiryDateIndex: roles.indexOf('expiryDate'),
  };
  return {
    // No cell is read until the expiry column is known, since the wrong one would give row errors.
    credentials: isExpiryOpen ? [] : [credential],
    isIncomplete: isExpiryOpen || (needsTitle && choices.title === undefined),
    questions,
  };
}

export function resolveLayout(
  columns: readonly Column[],
  roles: readonly ColumnRole[],
  choices: ImportChoices,
): SheetLayout {
  const isGrid = roles.includes('credential');
  const resolution = (isGrid ? resolveGrid : resolveList)(columns, roles, choices);
  const hasHolderColumn = roles.some((role) => ['holder', 'firstName', 'lastName'].includes(role));
  const headers = columns.map(({ header }) => normalizeHeader(header));
  const layout = {
    ...resolution,
    isGrid,
    roles,
    hasHolderColumn,
    employeeIdIndex: hasHolderColumn
      ? headers.findIndex((header) => EMPLOYEE_ID_HEADER.test(header))
      : NO_COLUMN,
    isValidityInYears: /\b(year|yr)s?$/.test(headers[roles.indexOf('validityMonths')] ?? ''),
  };
  if (hasHolderColumn) return layout;
  return {
    ...layout,
    isIncomplete: resolution.isIncomplete || choices.holderName === undefined,
    questions: [{ kind: 'holderName' }, ...resolution.questions],
  };
}
