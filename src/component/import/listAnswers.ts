import { getDateParts } from '../../domain/date/calendarDate';
import { assignColumnRole } from '../../domain/import/assignColumnRole';
import { getColumnName } from '../../domain/import/describeColumns';
import { MONTH_NAMES } from '../../domain/import/monthNames';
import { parseDateText } from '../../domain/import/parseDateText';
import type {
  Column,
  ColumnRole,
  DateExample,
  DateOrder,
  ImportChoices,
  Question,
  Validity,
} from '../../domain/import/types';
import { describeValidity } from './importText';
import type { AnswerPrompts } from './useAnswerPrompts';

const SUGGESTED_VALIDITIES: readonly Validity[] = [12, 24, 36];

export interface Answer {
  label: string;
  isSelected?: boolean;
  /** The choices that the answer makes, or the prompt that asks for them. */
  result: ImportChoices | (() => Promise<void>);
}

/** Spells the example out in `order`: `March 4` or `3 April`. */
function describeDateOrder(order: DateOrder, example: DateExample | null): string {
  const parsed = example && parseDateText(example.text);
  const date = parsed?.kind === 'orderDependent' ? parsed[order] : null;
  if (date === null) return order === 'mdy' ? 'Month first' : 'Day first';
  const { month, day } = getDateParts(date);
  return order === 'mdy' ? `${MONTH_NAMES[month - 1]} ${day}` : `${day} ${MONTH_NAMES[month - 1]}`;
}

function listExpiryColumnAnswers(
  columns: readonly Column[],
  roles: readonly ColumnRole[],
): Answer[] {
  const answers = columns.map((column) => ({
    label: getColumnName(column),
    result: { columnRoles: assignColumnRole(roles, column.index, 'expiryDate') },
  }));
  if (roles.includes('expiryDate')) return answers;
  const [onlyColumn] = columns.length === 1 && !roles.includes('issueDate') ? columns : [];
  const columnRoles = onlyColumn ? assignColumnRole(roles, onlyColumn.index, 'issueDate') : roles;
  const label = onlyColumn ? 'None: it’s the completion date' : 'None of these';
  return [...answers, { label, result: { columnRoles, hasNoExpiryColumn: true } }];
}

function listValidityAnswers(
  titles: readonly string[],
  choices: ImportChoices,
  prompts: AnswerPrompts,
): Answer[] {
  const { validity, titleValidities } = choices;
  const isCustom = validity !== undefined && !SUGGESTED_VALIDITIES.includes(validity);
  const answers: Answer[] = SUGGESTED_VALIDITIES.map((months) => ({
    label: String(months),
    isSelected: validity === months,
    result: { validity: months },
  }));
  answers.push({
    label: isCustom ? describeValidity(validity) : 'Other…',
    isSelected: isCustom,
    result: prompts.askValidity,
  });
  if (validity !== undefined && titles.length > 1) {
    answers.push({
      label: titleValidities ? `${titleValidities.size} set separately…` : 'Some are different…',
      isSelected: titleValidities !== undefined,
      result: () => prompts.askTitleValidity(titles),
    });
  }
  return answers;
}

export function listAnswers(
  question: Question,
  choices: ImportChoices,
  columnRoles: readonly ColumnRole[],
  prompts: AnswerPrompts,
): Answer[] {
  function createAnswer<Key extends keyof ImportChoices>(
    label: string,
    key: Key,
    value: ImportChoices[Key],
  ): Answer {
    return { label, isSelected: choices[key] === value, result: { [key]: value } };
  }

  switch (question.kind) {
    case 'holderName': {
      const label = choices.holderName ?? 'Choose the holder';
      return [
        { label, isSelected: choices.holderName !== undefined, result: prompts.askHolderName },
      ];
    }
    case 'title': {
      const label = choices.title ?? 'Enter the title';
      return [{ label, isSelected: choices.title !== undefined, result: prompts.askTitle }];
    }
    case 'expiryColumn':
      return listExpiryColumnAnswers(question.columns, columnRoles);
    case 'dateOrder': {
      const example = question.conflict === null ? question.example : null;
      return (['mdy', 'dmy'] as const).map((order) =>
        createAnswer(describeDateOrder(order, example), 'dateOrder', order),
      );
    }
    case 'dateMeaning':
      return [
        createAnswer('Expiry dates', 'dateMeaning', 'expiry'),
        createAnswer('Completion dates', 'dateMeaning', 'completion'),
      ];
    case 'emptyExpiryMeaning':
      return (['noExpiry', 'unknown'] as const).map((meaning) =>
        createAnswer(describeValidity(meaning), 'emptyExpiryMeaning', meaning),
      );
    case 'validity':
      return listValidityAnswers(question.titles, choices, prompts);
  }
}
