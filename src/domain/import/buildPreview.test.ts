import { previewCsv, previewFile } from '../../../test/support/importPreview';
import { createXlsx } from '../../../test/support/spreadsheetFiles';
import type { ImportPreview } from './buildPreview';
import type { ImportChoices } from './types';

function previewExpiries(expiries: string[], choices?: ImportChoices) {
  const lines = expiries.map((expiry, index) => `Dana,Course ${index},${expiry}`);
  return previewCsv(['Name,Course,Expiry', ...lines], choices);
}

function listExpiryDates({ rows }: ImportPreview) {
  return rows.map((row) => row.dates.expiryDate);
}

describe('date order', () => {
  test('is proved by a day above 12', async () => {
    const preview = await previewExpiries(['03/04/2027', '31/12/2027']);
    expect(listExpiryDates(preview)).toEqual(['2027-04-03', '2027-12-31']);
    expect(preview.questions).toEqual([]);
  });

  test('is one question when no date proves it', async () => {
    const preview = await previewExpiries(['03/04/2027', '05/06/2027']);
    expect(preview.rows).toEqual([]);
    expect(preview.openQuestions).toMatchObject([
      { kind: 'dateOrder', example: { text: '03/04/2027' } },
    ]);
  });

  test.each([
    ['mdy', '2027-03-04'],
    ['dmy', '2027-04-03'],
  ] as const)('follows the answer %s', async (dateOrder, expiryDate) => {
    expect(listExpiryDates(await previewExpiries(['03/04/2027'], { dateOrder }))).toEqual([
      expiryDate,
    ]);
  });

  test('is an error that names both rows when they disagree', async () => {
    const { rows, errors } = await previewExpiries(['31/12/2027', '12/31/2027', '03/04/2027']);
    const message =
      'Row 2 has the day first (31/12/2027) and row 3 has the month first (12/31/2027)';
    expect(rows).toEqual([]);
    expect(errors).toEqual([2, 3].map((rowNumber) => ({ rowNumber, message })));
  });

  test('leaves out only the rows that contradict the answer', async () => {
    const preview = await previewExpiries(['31/12/2027', '12/31/2027'], { dateOrder: 'dmy' });
    expect(listExpiryDates(preview)).toEqual(['2027-12-31']);
    expect(preview.errors).toMatchObject([{ rowNumber: 3 }]);
  });
});

describe('an empty expiry', () => {
  test('is one question for the file', async () => {
    const { openQuestions } = await previewExpiries(['', '2027-03-15', ' ']);
    expect(openQuestions).toEqual([{ kind: 'emptyExpiryMeaning', rowCount: 2 }]);
  });

  test.each([
    ['noExpiry', false],
    ['unknown', true],
  ] as const)(
    'answered with %s gives isPlaceholder=%p',
    async (emptyExpiryMeaning, isPlaceholder) => {
      expect((await previewExpiries([''], { emptyExpiryMeaning })).rows).toMatchObject([
        { isPlaceholder },
      ]);
    },
  );
});

describe('row errors', () => {
  test.each(['02/30/2027', 'N/A', 'TBD'])(
    '%p is reported, and the other rows stay',
    async (text) => {
      const preview = await previewExpiries([text, '2027-03-15'], {
        emptyExpiryMeaning: 'noExpiry',
      });
      expect(preview.errors).toEqual([{ rowNumber: 2, message: `“${text}” is not a date` }]);
      expect(listExpiryDates(preview)).toEqual(['2027-03-15']);
    },
  );

  test.each([
    [',CPR,,,2027-03-15,', 'holder’s name is empty'],
    ['Dana,,,,2027-03-15,', 'title is empty'],
    [`${'x'.repeat(81)},CPR,,,2027-03-15,`, 'longer than 80 characters'],
    ['Dana,CPR,1.23457E+11,,2027-03-15,', 'shortened the number'],
    ['Dana,CPR,,2018,2027-03-15,', 'only a year'],
    ['Dana,CPR,,2027-03-16,2027-03-15,', 'not after the issue date'],
    ['Dana,CPR,,,2027-03-15,Revoked', 'marked “Revoked”'],
    ['Ruiz,Dana,CPR,,,2027-03-15,Active', 'more cells than the header'],
  ])('%p is reported with %p', async (line, cause) => {
    const { rows, errors } = await previewCsv(['Name,Course,Number,Issued,Expiry,Status', line]);
    expect(rows).toEqual([]);
    expect(errors).toEqual([{ rowNumber: 2, message: expect.stringContaining(cause) }]);
  });
});

describe('text', () => {
  test.each(['00123', '"=""00123"""', "'00123", ' 00123 '])(
    'keeps the zeros of %p',
    async (cell) => {
      const { rows } = await previewCsv([
        'Name,Course,Number,Expiry',
        `Dana,CPR,${cell},2027-03-15`,
      ]);
      expect(rows[0]?.identifier).toBe('00123');
    },
  );

  test.each(['9900001.0', '"9,900,001"'])('removes the number format of %p', async (cell) => {
    const { rows } = await previewCsv(['Name,Course,Number,Expiry', `Dana,CPR,${cell},2027-03-15`]);
    expect(rows[0]?.identifier).toBe('9900001');
  });

  test.each(['王芳', 'Şahin', 'ليلى'])('keeps the name %p', async (name) => {
    const { rows } = await previewCsv(['Name,Course,Expiry', `${name},CPR,2027-03-15`]);
    expect(rows[0]?.holderName).toBe(name);
  });

  test('skips empty rows and a repeated header', async () => {
    const preview = await previewCsv([
      'Name,Course,Expiry',
      ',,',
      'Name,Course,Expiry',
      'Dana,CPR,2027-03-15',
    ]);
    expect(preview).toMatchObject({ errors: [], rows: [{ rowNumber: 4 }] });
  });

  test('takes the category from its column, or else from the title', async () => {
    const { rows } = await previewCsv([
      'Name,Title,Category,Expiry',
      'Dana,General liability,Other,2027-03-15',
      'Omar,General liability,,2027-03-15',
    ]);
    expect(rows.map((row) => row.category)).toEqual(['other', 'insurance']);
  });
});

test('gives a month without a day its first or last day, and says so', async () => {
  const preview = await previewCsv(['Name,Course,Issued,Expiry', 'Dana,CPR,Oct 2023,Oct 2026']);
  expect(preview.rows[0]?.dates).toEqual({ issueDate: '2023-10-01', expiryDate: '2026-10-31' });
  expect(preview.monthOnlyText).toBe('Oct 2026');
});

test('uses the given title for a file without a title column', async () => {
  const lines = ['Name,Licence no,Expiry', 'Dana,A1,2027-03-15'];
  expect((await previewCsv(lines)).openQuestions).toEqual([{ kind: 'title' }]);
  expect((await previewCsv(lines, { title: 'Taxi' })).rows).toMatchObject([
    { holderName: 'Dana', title: 'Taxi' },
  ]);
});

test('computes the expiry from a validity column', async () => {
  const preview = await previewCsv([
    'Name,Course,Completed,Validity (months)',
    'Dana,CPR,2026-08-31,6',
  ]);
  expect(listExpiryDates(preview)).toEqual(['2027-02-28']);
});

test('starts on the sheet that has a header', async () => {
  const bytes = createXlsx({
    Help: [['Read me']],
    Crew: [
      ['Name', 'Course', 'Expiry'],
      ['Dana', 'CPR', 46387],
    ],
  });
  const preview = await previewFile(bytes);
  expect(listExpiryDates(preview)).toEqual(['2026-12-31']);
});

describe('one row per holder', () => {
  const lines = [
    'Staff,Rigging,Hoists,Notes',
    'Dana,2026-01-20,2026-02-20,Night shift',
    'Omar,Booked,,',
  ];

  test('asks what the dates mean', async () => {
    expect(await previewCsv(lines)).toMatchObject({
      rows: [],
      openQuestions: [{ kind: 'dateMeaning' }],
    });
  });

  test('gives one credential per date and reports other text', async () => {
    const { rows, errors } = await previewCsv(lines, { dateMeaning: 'expiry' });
    expect(rows.map((row) => row.title)).toEqual(['Rigging', 'Hoists']);
    expect(errors).toEqual([{ rowNumber: 3, message: 'Rigging: “Booked” is not a date' }]);
  });

  test('asks for the validity of completion dates', async () => {
    const { openQuestions } = await previewCsv(lines, { dateMeaning: 'completion' });
    expect(openQuestions).toEqual([{ kind: 'validity', titles: ['Rigging', 'Hoists'] }]);
  });

  test('applies the validity of each title', async () => {
    const titleValidities = new Map([['hoists', 36]]);
    const preview = await previewCsv(lines, {
      dateMeaning: 'completion',
      validity: 12,
      titleValidities,
    });
    expect(listExpiryDates(preview)).toEqual(['2027-01-20', '2029-02-20']);
  });

  test('joins the columns of one credential', async () => {
    const { rows, questions } = await previewCsv([
      'Name,CPR number,CPR issued,CPR expiry,Hoist expiry date',
      'Dana,C-77,2026-01-20,2028-01-20,2027-05-20',
    ]);
    expect(questions).toEqual([]);
    expect(rows).toMatchObject([
      {
        title: 'CPR',
        identifier: 'C-77',
        dates: { issueDate: '2026-01-20', expiryDate: '2028-01-20' },
      },
      { title: 'Hoist', identifier: null, dates: { issueDate: null, expiryDate: '2027-05-20' } },
    ]);
  });

  test('takes the titles from merged cells above repeated headers', async () => {
    const { rows } = await previewCsv([
      ',CPR,,Hoist,',
      'Name,Completed,Expiry,Completed,Expiry',
      'Dana,2026-01-20,2028-01-20,,2027-05-20',
    ]);
    expect(rows).toMatchObject([
      { title: 'CPR', dates: { issueDate: '2026-01-20', expiryDate: '2028-01-20' } },
      { title: 'Hoist', dates: { issueDate: null, expiryDate: '2027-05-20' } },
    ]);
  });

  test('does not take a job title for the credential', async () => {
    const { rows } = await previewCsv([
      'Name,Title,CPR expiry,Hoist expiry',
      'Dana,Fitter,2028-01-20,2027-05-20',
    ]);
    expect(rows.map((row) => row.title)).toEqual(['CPR', 'Hoist']);
  });

  test('takes the titles from an upper row when the header has only letters', async () => {
    const { rows } = await previewCsv(
      [
        ',,Start Date,Rigging,Hoists',
        ',Key: overdue,,,',
        'Name,Job Title,A,B,C',
        'Dana,Fitter,2020-01-20,2027-01-20,2027-02-20',
      ],
      { dateMeaning: 'expiry' },
    );
    expect(rows).toMatchObject([{ title: 'Rigging', roleLabel: 'Fitter' }, { title: 'Hoists' }]);
  });
});
