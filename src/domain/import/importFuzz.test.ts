import fc from 'fast-check';
import { applyPlan, previewCsv, previewFile } from '../../../test/support/importPreview';
import { createCsv, createXlsx } from '../../../test/support/spreadsheetFiles';
import { isCalendarDate } from '../date/calendarDate';
import { UserFacingError } from '../error/UserFacingError';
import { EMPTY_RECORDS } from '../record/records';
import { parseDateText } from './parseDateText';

const SEED = 20270110;
const CHOICES = {
  holderName: 'Dana',
  dateOrder: 'dmy',
  dateMeaning: 'completion',
  validity: 600,
} as const;

const dateText = fc
  .array(
    fc.oneof(
      fc.nat(40).map(String),
      fc.nat(99_999).map(String),
      fc.constantFrom(
        '2027',
        '2100',
        '/',
        '/',
        '-',
        '.',
        ' ',
        'T',
        ':',
        'Z',
        'feb',
        'Sept',
        'th',
        '年',
      ),
    ),
    { maxLength: 7 },
  )
  .map((parts) => parts.join(''));
const cellText = fc.oneof(
  dateText,
  fc.string({ unit: 'binary', maxLength: 6 }),
  fc.constantFrom('', 'Name', 'Title', 'Expiry', 'Issued', 'Number', 'State', '__proto__'),
  fc.constantFrom('Dana', 'CPR', '2027-03-15', '31/12/2099', '03/04/27', 'N/A', '••••1', '"', ';'),
);

async function expectResultOrNamedError(bytes: Uint8Array) {
  const preview = await previewFile(bytes, CHOICES).catch((error) => {
    expect(error).toBeInstanceOf(UserFacingError);
    return null;
  });
  if (preview === null) return;
  const { rows, plan } = preview;
  const dates = rows.flatMap((row) => Object.values(row.dates)).filter((date) => date !== null);
  expect(dates.filter((date) => !isCalendarDate(date))).toEqual([]);
  expect(rows.filter((row) => row.holderName === '' || row.title === '')).toEqual([]);
  applyPlan(plan, EMPTY_RECORDS);
}

test('the date parser gives valid dates or a named problem', () => {
  fc.assert(
    fc.property(fc.oneof(dateText, fc.string({ unit: 'binary' })), (text) => {
      const { kind, ...values } = parseDateText(text);
      const dates = kind === 'invalid' ? [] : Object.values(values).filter((date) => date !== null);
      return dates.every((date) => isCalendarDate(date as string));
    }),
    { seed: SEED, numRuns: 10_000 },
  );
});

test('any table gives a preview or a named error', async () => {
  const header = fc.constantFrom(
    '',
    'Name,Title,Expiry,Issued,Number',
    'Name,CPR,Hoist,Rigging,Ladders',
  );
  const lines = fc.array(fc.array(cellText, { maxLength: 5 }).map((cells) => cells.join(',')));
  await fc.assert(
    fc.asyncProperty(header, lines, (first, rest) =>
      expectResultOrNamedError(createCsv(first, ...rest)),
    ),
    { seed: SEED, numRuns: 400 },
  );
});

test('any bytes give a preview or a named error', async () => {
  await fc.assert(fc.asyncProperty(fc.uint8Array(), expectResultOrNamedError), { seed: SEED });
});

test('a damaged workbook gives a preview or a named error', async () => {
  const workbook = createXlsx({
    Crew: [
      ['Name', 'Title', 'Expiry'],
      ['Dana', 'CPR', { serial: 46387 }],
    ],
  });
  await fc.assert(
    fc.asyncProperty(fc.nat(workbook.length - 1), fc.nat(255), (offset, value) =>
      expectResultOrNamedError(workbook.map((byte, index) => (index === offset ? value : byte))),
    ),
    { seed: SEED, numRuns: 300 },
  );
});

test('importing the same file again changes nothing', async () => {
  const line = fc
    .tuple(
      fc.constantFrom('Dana', 'Dana', 'Dana', 'Omar'),
      fc.constantFrom('CPR', 'CPR', 'License'),
      fc.constantFrom('', '', 'A-11111', 'B-22222', '••••1111', '••••2222'),
      fc.constantFrom('', 'Never', '2026-03-15', '2027-03-15', '2028-03-15'),
      fc.constantFrom('', '', 'Texas', 'Ohio'),
      fc.constantFrom('', '', 'A note'),
    )
    .map((cells) => cells.join(','));
  const file = fc
    .array(line, { maxLength: 6 })
    .map((lines) => ['Name,Title,Number,Expiry,Issuer,Notes', ...lines]);
  await fc.assert(
    fc.asyncProperty(file, file, async (earlierLines, lines) => {
      const stored = applyPlan((await previewCsv(earlierLines)).plan, EMPTY_RECORDS);
      const imported = applyPlan((await previewCsv(lines, {}, stored)).plan, stored);
      expect((await previewCsv(lines, {}, imported)).plan.changeCount).toBe(0);
    }),
    { seed: SEED, numRuns: 600 },
  );
});
