import { previewCsv, previewFile } from '../../../test/support/importPreview';
import { createXlsx } from '../../../test/support/spreadsheetFiles';

/** Returns `holder|title|number|issue date|expiry date` for each credential. */
async function readLines(...lines: string[]) {
  const { rows } = await previewCsv(lines);
  return rows.map(({ holderName, title, identifier, dates }) =>
    [holderName, title, identifier, dates.issueDate, dates.expiryDate].join('|'),
  );
}

async function readErrors(...lines: string[]) {
  return (await previewCsv(lines)).errors.map(({ message }) => message);
}

test.each([
  ['Name,First name,Last name', 'Dana Ruiz,Dana,Ruiz'],
  ['Name,Surname', 'Dana Ruiz,Ruiz'],
  ['Name,Surname', 'Dana,Ruiz'],
  ['Name,First name', 'Ruiz,Dana'],
  ['"Last name, First name"', 'Dana Ruiz'],
])('reads the holder from %p and %p', async (header, cells) => {
  expect(await readLines(`${header},Course,Expiry`, `${cells},CPR,2027-03-15`)).toEqual([
    'Dana Ruiz|CPR|||2027-03-15',
  ]);
});

test.each([
  ['Nachname;Vorname;Qualifikation;Zertifikatsnummer;Ausgestellt am;Gültig bis', '15. Mrz. 2027'],
  ['Nom;Prénom;Habilitation;N° de certificat;Date d’obtention;Date d’expiration', '15 mars 2027'],
  ['Apellidos;Nombre;Curso;Nº de certificado;Fecha de emisión;Caducidad', '15 de marzo de 2027'],
])('reads the headers %p', async (header, expiry) => {
  expect(await readLines(header, `Ruiz;Dana;CPR;0042;20.01.2025;${expiry}`)).toEqual([
    'Dana Ruiz|CPR|0042|2025-01-20|2027-03-15',
  ]);
});

test('joins the columns of each policy in an insurance tracker', async () => {
  const lines = await readLines(
    'Vendor,GL Policy #,GL Eff Date,GL Exp Date,WC Policy #,WC Exp Date',
    'Ace,GL-12,7/15/2026,7/15/2027,WC-99,8/31/2027',
  );
  expect(lines).toEqual(['Ace|GL|GL-12|2026-07-15|2027-07-15', 'Ace|WC|WC-99||2027-08-31']);
});

test('reads a column per credential beside a column of post-nominal letters', async () => {
  const lines = await readLines('Name,Credentials,BLS Exp,ACLS Exp', 'Dana,RN,6/30/27,8/31/27');
  expect(lines).toEqual(['Dana|BLS|||2027-06-30', 'Dana|ACLS|||2027-08-31']);
});

test('keeps a date column whose header mentions months', async () => {
  const preview = await previewCsv([
    'Name,Hoist,First aid refresher 36 months',
    'Dana,2027-03-15,2027-04-15',
  ]);
  expect(preview.columnRoles).toEqual(['holder', 'credential', 'credential']);
});

test.each([
  ['Valid for (years)', '3'],
  ['Validity (months)', '36'],
  ['Validity (months)', '3 years'],
])('reads %p of %p', async (header, cell) => {
  expect(await readLines(`Name,Course,Completed,${header}`, `Dana,CPR,2025-03-15,${cell}`)).toEqual(
    ['Dana|CPR||2025-03-15|2028-03-15'],
  );
});

test('does not read the deadline of an assigned course as its expiry', async () => {
  const lines = await readLines(
    'User,Course,Enrolled Date,Due Date,Completed Date',
    'Dana,CPR,2026-12-05,2027-06-15,',
  );
  expect(lines).toEqual(['Dana|CPR|||']);
});

test.each(['Not Started', 'Booked', 'Pending', 'Inactive', 'Suspended - board order'])(
  'reports a dated row with the status %p',
  async (status) => {
    expect(await readErrors('Name,Course,Status,Due', `Dana,CPR,${status},2027-06-15`)).toEqual([
      `It is marked “${status}”, so its dates do not count`,
    ]);
  },
);

test('does not merge two people of one name', async () => {
  const errors = await readErrors(
    'Employee ID,Name,Course,Expiry',
    '1,John Smith,CPR,2027-01-31',
    '1,John Smith,Hoist,2027-01-31',
    '2,John Smith,CPR,2028-01-31',
  );
  expect(errors).toEqual([expect.stringContaining('Row 2 has the same name')]);
});

test('does not read a total as a holder', async () => {
  const lines = await readLines('Name,Course,Expiry', 'Dana,CPR,2027-03-15', 'Total,1,');
  expect(lines).toEqual(['Dana|CPR|||2027-03-15']);
});

test('does not start on a hidden sheet', async () => {
  const bytes = createXlsx(
    { Old: [['Name', 'Course', 'Number', 'Expiry']], Crew: [['Name', 'Course', 'Expiry']] },
    { hiddenSheet: 'Old' },
  );
  expect((await previewFile(bytes)).sheetIndex).toBe(1);
});
