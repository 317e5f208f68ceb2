import { formatCount } from '../text/formatCount';
import { quoteText } from './cellText';
import { getColumnName } from './describeColumns';
import type { Question } from './types';

interface QuestionText {
  title: string;
  detail?: string;
}

export function describeQuestion(question: Question): QuestionText {
  switch (question.kind) {
    case 'holderName':
      return { title: 'Whose credentials are these?', detail: 'No column names the holder.' };
    case 'title':
      return { title: 'Which credential is this a list of?', detail: 'No column gives a title.' };
    case 'dateMeaning':
      return { title: 'Are these expiry dates or completion dates?' };
    case 'expiryColumn': {
      const names = question.columns.map((column) => quoteText(getColumnName(column)));
      return {
        title: 'Which column is the expiry date?',
        detail: `It could be ${names.join(' or ')}.`,
      };
    }
    case 'dateOrder':
      if (question.conflict !== null) {
        return { title: 'Which date order is right?', detail: `${question.conflict}.` };
      }
      return question.example
        ? { title: `Which date is ${question.example.text}?` }
        : { title: 'Does the month or the day come first?' };
    case 'emptyExpiryMeaning':
      return {
        title: 'What does an empty expiry date mean?',
        detail: `${formatCount(question.rowCount, 'row has', 'rows have')} none. Choose “does not expire”, or “not known yet” to show it as Missing.`,
      };
    case 'validity':
      return {
        title: 'How many months is each one valid?',
        detail: 'The file has completion dates but no expiry dates.',
      };
  }
}

/** Explains the day that a month-only date such as `text` is given. */
export function describeMonthOnlyDates(text: string): string {
  return `${quoteText(text)} has no day. Such an expiry date becomes the last day of its month, and an issue date the first.`;
}
