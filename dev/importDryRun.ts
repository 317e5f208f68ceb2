import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { FileTooLargeError } from '../src/api/FileTooLargeError';
import { buildPreview } from '../src/domain/import/buildPreview';
import { describeMonthOnlyDates, describeQuestion } from '../src/domain/import/describeQuestion';
import { findHeaderRow } from '../src/domain/import/findHeaderRow';
import { MAX_FILE_BYTE_COUNT } from '../src/domain/import/limits';
import { readSpreadsheet } from '../src/domain/import/readSpreadsheet';
import type { ImportChoices } from '../src/domain/import/types';
import { EMPTY_RECORDS } from '../src/domain/record/records';

const USAGE =
  'Usage: npm run --silent import:dry-run -- FILE [--date-order mdy|dmy] [--holder TEXT] [--title TEXT]';

function parseArguments(): { filePath: string; choices: ImportChoices } {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      'date-order': { type: 'string' },
      holder: { type: 'string' },
      title: { type: 'string' },
    },
  });
  const [fileArgument] = positionals;
  if (fileArgument === undefined || positionals.length > 1) throw new Error(USAGE);
  const dateOrder = values['date-order'];
  if (dateOrder !== undefined && dateOrder !== 'mdy' && dateOrder !== 'dmy') {
    throw new Error(`--date-order must be mdy or dmy, not "${dateOrder}".`);
  }
  return {
    // npm runs scripts in the project root, and passes the caller's directory as INIT_CWD.
    filePath: path.resolve(process.env.INIT_CWD ?? '.', fileArgument),
    choices: {
      dateOrder,
      holderName: values.holder?.trim() || undefined,
      title: values.title?.trim() || undefined,
    },
  };
}

async function ignoreProgress(): Promise<void> {}

async function printDryRun(): Promise<void> {
  const { filePath, choices } = parseArguments();
  if ((await stat(filePath)).size > MAX_FILE_BYTE_COUNT) {
    throw new FileTooLargeError(MAX_FILE_BYTE_COUNT);
  }
  const worksheets = await readSpreadsheet(await readFile(filePath), ignoreProgress);
  const preview = await buildPreview(worksheets, choices, EMPTY_RECORDS, ignoreProgress);
  if (preview.filledRowCount === 0) throw new Error('This file has no rows below its header.');

  const questions = preview.openQuestions.map((question) => {
    const { title, detail } = describeQuestion(question);
    return detail === undefined ? title : `${title} ${detail}`;
  });
  if (preview.monthOnlyText !== null) {
    questions.push(`${describeMonthOnlyDates(preview.monthOnlyText)} Is that right?`);
  }
  const dataSheets = worksheets.filter(
    ({ rows, isHidden }) => !isHidden && findHeaderRow(rows).roleCount > 0,
  );
  if (dataSheets.length > 1) {
    const names = dataSheets.map(({ name }) => `“${name}”`).join(' or ');
    questions.push(`Which sheet: ${names}? This is “${worksheets[preview.sheetIndex]?.name}”.`);
  }
  const rows = preview.rows.map(({ holderName, title, issuer, identifier, dates }) => ({
    holder: holderName,
    title,
    issuer,
    identifier,
    issueDate: dates.issueDate,
    expiryDate: dates.expiryDate,
  }));
  console.log(JSON.stringify({ rows, errors: preview.errors, questions }));
}

printDryRun().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
