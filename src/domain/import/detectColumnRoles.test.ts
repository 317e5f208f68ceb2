import { previewCsv } from '../../../test/support/importPreview';
import { assignColumnRole } from './assignColumnRole';

async function detectRoles(...lines: string[]) {
  return (await previewCsv(lines)).columnRoles.join(',');
}

test.each([
  'Employee,Certificate,Licence No.,Valid until',
  'FULL NAME , COURSE NAME , CERT # , EXPIRES ON',
  'EmployeeName,LicenseType,LicenseNumber,ExpirationDate',
  'staff_member,qualification,card_no,renewal_due',
  'Company Name,Policy Type,Policy Number,Exp. date (mm/dd/yyyy)',
  'Name,Type,Number,Expiry',
])('matches the headers %p', async (header) => {
  expect(await detectRoles(header, 'Dana,Rigging,A-1,2027-03-15')).toBe(
    'holder,title,identifier,expiryDate',
  );
});

test.each([
  'Date of birth',
  'Last Date Updated',
  'Days until expiry',
  'Employee ID',
  'ID',
  'Reminder date',
])('ignores %p', async (header) => {
  const roles = await detectRoles(`Name,Course,Expiry,${header}`, 'Dana,CPR,2027-03-15,2026-01-20');
  expect(roles).toBe('holder,title,expiryDate,ignored');
});

test('ignores a row counter', async () => {
  const roles = await detectRoles('No.,Name,Course,Expiry', '1,Dana,CPR,2027-03-15');
  expect(roles).toBe('ignored,holder,title,expiryDate');
});

test('joins first and last names', async () => {
  const { rows } = await previewCsv([
    'Surname,First name,Course,Expiry',
    'Ruiz,Dana,CPR,2027-03-15',
  ]);
  expect(rows[0]?.holderName).toBe('Dana Ruiz');
});

test.each([
  ['Missing', 'state'],
  ['NC', 'issuer'],
])('reads a State column of %p as the %s', async (cell, role) => {
  const roles = await detectRoles('Name,Course,Expiry,State', `Dana,CPR,2027-03-15,${cell}`);
  expect(roles).toBe(`holder,title,expiryDate,${role}`);
});

test('reads Name as the title in a list of one person’s certificates', async () => {
  const preview = await previewCsv([
    'Name,Authority,Started On,Finished On',
    'Scrum,Guild,2025-01-01,2028-01-01',
  ]);
  expect(preview.columnRoles[0]).toBe('title');
  expect(preview.openQuestions).toEqual([{ kind: 'holderName' }]);
});

test('finds the header below title rows', async () => {
  const { rows } = await previewCsv([
    'Crew register',
    'Printed;2027-01-04',
    '',
    'Name;Course;Expiry',
    'Dana;CPR;2027-03-15',
  ]);
  expect(rows).toMatchObject([{ rowNumber: 5, holderName: 'Dana', title: 'CPR' }]);
});

test('keeps the first row of a file without a header', async () => {
  const columnRoles = ['holder', 'title', 'expiryDate'] as const;
  const { rows } = await previewCsv(['Dana,CPR,2027-03-15', 'Omar,CPR,2027-04-15'], {
    columnRoles,
  });
  expect(rows.map((row) => row.holderName)).toEqual(['Dana', 'Omar']);
});

describe('two columns that could be the expiry', () => {
  const lines = ['Name,Course,Expiry date,Renewal date', 'Dana,CPR,2027-03-15,2027-02-15'];

  test('are a question', async () => {
    const { rows, openQuestions } = await previewCsv(lines);
    expect(rows).toEqual([]);
    expect(openQuestions).toMatchObject([
      { kind: 'expiryColumn', columns: [{ index: 2 }, { index: 3 }] },
    ]);
  });

  test('are settled by giving one of them the role', async () => {
    const columnRoles = assignColumnRole((await previewCsv(lines)).columnRoles, 3, 'expiryDate');
    const { rows } = await previewCsv(lines, { columnRoles });
    expect(rows[0]?.dates.expiryDate).toBe('2027-02-15');
  });
});

test('asks about a date column with an unknown header', async () => {
  const { openQuestions } = await previewCsv(['Name,Course,Date', 'Dana,CPR,2027-03-15']);
  expect(openQuestions).toMatchObject([{ kind: 'expiryColumn' }]);
});
