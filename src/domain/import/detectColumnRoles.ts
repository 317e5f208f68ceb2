import { normalizeText } from '../text/normalizeText';
import { isNoValueText } from './cellText';
import {
  getHeaderSubject,
  getSubjectKey,
  isAssignmentHeader,
  matchHeader,
  normalizeHeader,
  type HeaderRole,
} from './headerRules';
import { inferCategory, isCategoryName } from './inferCategory';
import { isDateText } from './parseDateText';
import { isStateText } from './parseStateText';
import type { Column, ColumnRole, ImportChoices } from './types';

interface Candidate extends Column {
  role: HeaderRole | null;
  rank: number;
  /** The normalized credential that the header names, if any. */
  subject: string;
}

const SINGLE_COLUMN_ROLES = [
  'roleLabel',
  'category',
  'issuer',
  'identifier',
  'issueDate',
  'validityMonths',
  'state',
  'notes',
] as const;
/** These never hold dates, so with dates their header is a credential: `Driver`, `Refresher (12 months)`. */
const UNDATED_ROLES: readonly (HeaderRole | null)[] = ['holder', 'roleLabel', 'validityMonths'];
const MIN_GRID_EXPIRY_COUNT = 3;

function isMostly(column: Column, predicate: (sample: string) => boolean): boolean {
  return column.samples.filter(predicate).length > column.samples.length / 2;
}

function isRowCounter({ header, samples }: Column): boolean {
  const isGenericHeader = /^(no|nr)$/.test(normalizeHeader(header));
  return isGenericHeader && samples.every((sample) => /^[1-9]\d?$/.test(sample));
}

/** Corrects the role that a header suggests where the cells show that it means something else. */
function refineRole(column: Column, role: HeaderRole | null): HeaderRole | null {
  if (role === 'jurisdiction' && isMostly(column, isStateText)) return 'state';
  if (role === 'identifier' && isRowCounter(column)) return 'ignored';
  if (UNDATED_ROLES.includes(role) && isMostly(column, isDateText)) return null;
  if (role !== 'title') return role;
  // A column headed `License` can hold its title, its number or its expiry date.
  if (
    isMostly(column, (sample) => /^[\w-]*\d{4}[\w-]*$/.test(sample) && !/^\d{4}-\d\d-/.test(sample))
  ) {
    return 'identifier';
  }
  return column.hasDates && !isMostly(column, (sample) => inferCategory(sample) !== 'other')
    ? null
    : role;
}

function toCandidate(column: Column): Candidate {
  const match = matchHeader(column.header);
  const role = refineRole(column, match?.role ?? null);
  const subject = normalizeText(getHeaderSubject(column.header));
  // A column without values, or one whose role came from its cells, yields to any other.
  const isFallback = column.samples.length === 0 || role !== match?.role;
  return { ...column, role, subject, rank: (match?.rank ?? 0) + (isFallback ? 100 : 0) };
}

/** In a learning platform's report, `Due date` is the deadline to complete a course. */
function ignoreDeadlines(candidates: Candidate[]): Candidate[] {
  if (!candidates.some(({ header }) => isAssignmentHeader(header))) return candidates;
  return candidates.map((column) =>
    /^(date )?due( date| on| by)?$/.test(normalizeHeader(column.header))
      ? { ...column, role: 'ignored' }
      : column,
  );
}

/** The best candidate first. */
function listByRole(candidates: readonly Candidate[], ...roles: HeaderRole[]): Candidate[] {
  return candidates
    .filter(({ role }) => role !== null && roles.includes(role))
    .sort((left, right) => left.rank - right.rank || left.index - right.index);
}

function findTitleColumn(candidates: readonly Candidate[]): Candidate | undefined {
  const columns = listByRole(candidates, 'title', 'type');
  return columns.find((column) => !isMostly(column, isCategoryName)) ?? columns[0];
}

/** Every column that could be the expiry. With more than one, the user is asked. */
function listExpiryColumns(candidates: readonly Candidate[]): Candidate[] {
  const columns = listByRole(candidates, 'expiryDate');
  const datedColumns = columns.filter(({ hasDates }) => hasDates);
  return datedColumns.length > 0 ? datedColumns : columns.slice(0, 1);
}

/** Returns the date columns of a sheet with one row per holder, and none for any other sheet. */
function listCredentialColumns(candidates: readonly Candidate[]): Candidate[] {
  const expiryColumns = listByRole(candidates, 'expiryDate');
  if (expiryColumns.some(({ subject }) => subject === '')) return [];

  const columns = candidates.filter((column) => {
    const { role, subject, header, hasDates } = column;
    if (subject === '' || normalizeHeader(header) === 'start date') return false;
    if (role === 'issueDate') return !expiryColumns.some((other) => other.subject === subject);
    const hasOnlyStates = isMostly(column, (text) => isStateText(text) || isNoValueText(text));
    return role === 'expiryDate' || (role === null && (hasDates || hasOnlyStates));
  });
  const hasSeveralSubjects = new Set(columns.map(({ subject }) => subject)).size > 1;
  const isGrid = hasSeveralSubjects || columns.some(({ role }) => role === null);
  return isGrid && columns.some(({ hasDates }) => hasDates) ? columns : [];
}

function isGridLayout(credentialColumns: readonly Candidate[], titleColumn?: Candidate): boolean {
  if (!titleColumn) return credentialColumns.length > 0;
  const expiryCount = credentialColumns.filter(({ role }) => role === 'expiryDate').length;
  if (expiryCount >= MIN_GRID_EXPIRY_COUNT) return true;
  // Beside several columns of expiry dates, these headers describe the person.
  const isGenericTitle = /^(title|type|class|credentials)$/.test(
    normalizeHeader(titleColumn.header),
  );
  return isGenericTitle && credentialColumns.filter(({ role }) => role !== 'issueDate').length > 1;
}

/** Decides whether `Name` lists credentials, in a sheet that has no other title column. */
function isNameTitle(name: Candidate, candidates: Candidate[], choices: ImportChoices): boolean {
  if (choices.title !== undefined) return false;
  const hasHolderColumn = listByRole(candidates, 'holder').some(({ rank }) => rank < name.rank);
  const headers = candidates.map(({ header }) => normalizeHeader(header));
  const isLinkedInExport = headers.includes('authority') && headers.includes('started on');
  return (
    hasHolderColumn ||
    isLinkedInExport ||
    choices.holderName !== undefined ||
    isMostly(name, (sample) => inferCategory(sample) !== 'other')
  );
}

/** True when `part` repeats words of the full name in `column`, as a column for sorting does. */
function containsNamePart(column: Column, part: Column): boolean {
  const words = normalizeText(column.samples[0] ?? '').split(/[ ,]+/);
  return (
    words.length > 1 &&
    normalizeText(part.samples[0] ?? '')
      .split(' ')
      .every((word) => words.includes(word))
  );
}

/** Returns the column of the holder's name, or the columns of its two parts. */
function findHolderColumns(candidates: readonly Candidate[]): {
  holder?: Candidate;
  firstName?: Candidate;
  lastName?: Candidate;
} {
  const [best] = listByRole(candidates, 'holder', 'name', 'firstName', 'lastName');
  const [firstName] = listByRole(candidates, 'firstName');
  const [lastName] = listByRole(candidates, 'lastName');
  const part = firstName ?? lastName;
  if (!best || !part || best.role === 'holder') return { holder: best };
  if (firstName && lastName) return { firstName, lastName };
  if (best.role !== 'name' || containsNamePart(best, part)) return { holder: best };
  // Beside `Surname`, `Name` is the first name, and beside `First name` it is the last.
  return { firstName: firstName ?? best, lastName: lastName ?? best };
}

/** Returns one role per column, from the headers and a sample of the cells. */
export function detectColumnRoles(
  columns: readonly Column[],
  choices: ImportChoices,
): ColumnRole[] {
  const candidates = ignoreDeadlines(columns.map(toCandidate));
  const roles = columns.map((): ColumnRole => 'ignored');
  const listUnassigned = (...headerRoles: HeaderRole[]): Candidate[] =>
    listByRole(candidates, ...headerRoles).filter(({ index }) => roles[index] === 'ignored');
  const assignRole = (column: Candidate | undefined, role: ColumnRole): void => {
    if (column) roles[column.index] = role;
  };

  const titleColumn = findTitleColumn(candidates);
  const credentialColumns = listCredentialColumns(candidates);
  if (isGridLayout(credentialColumns, titleColumn)) {
    credentialColumns.forEach((column) => assignRole(column, 'credential'));
    // `CPR issued` and `CPR number` belong to `CPR expiry`.
    const subjects = new Set(credentialColumns.map(({ header }) => getSubjectKey(header)));
    for (const column of candidates) {
      if (roles[column.index] !== 'ignored' || !subjects.has(getSubjectKey(column.header)))
        continue;
      if (column.role === 'issueDate') assignRole(column, 'issueDate');
      else if (/\b(number|no)$/.test(normalizeHeader(column.header)))
        assignRole(column, 'identifier');
    }
    assignRole(listUnassigned('roleLabel')[0], 'roleLabel');
  } else {
    const [name] = listUnassigned('name');
    const isTitle = !titleColumn && name !== undefined && isNameTitle(name, candidates, choices);
    assignRole(isTitle ? name : titleColumn, 'title');
    listExpiryColumns(candidates).forEach((column) => assignRole(column, 'expiryDate'));
    SINGLE_COLUMN_ROLES.forEach((role) => assignRole(listUnassigned(role)[0], role));
    if (!roles.includes('issuer')) assignRole(listUnassigned('jurisdiction')[0], 'issuer');
    if (!roles.includes('category')) {
      const typeColumns = listUnassigned('type');
      assignRole(
        typeColumns.find((column) => isMostly(column, isCategoryName)),
        'category',
      );
    }
  }

  const { holder, firstName, lastName } = findHolderColumns(
    candidates.filter(({ index }) => roles[index] === 'ignored'),
  );
  assignRole(holder, 'holder');
  assignRole(firstName, 'firstName');
  assignRole(lastName, 'lastName');
  return roles;
}
