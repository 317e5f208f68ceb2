import { chooseFile } from '../browser/support/importActions';
import { createCsv, createXlsx } from '../support/spreadsheetFiles';
import { expect, test } from './support/fixtures';
import { clickButton, openTab } from '../browser/support/pageActions';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Oyelaran de la Cruz Montenegro';
const HEADER = 'Employee,Certificate,Licence No.,Valid until';
const FIRST_LINES = [
  'Dana Ruiz,Master electrician,ME-482345,2027-01-30',
  'Dana Ruiz,Forklift operator card,FL-99120,2027-06-30',
  'Dana Ruiz,First aid and CPR,,2028-02-20',
  'Dana Ruiz,Background check,,2027-09-20',
];
const SECOND_LINES = [
  'Dana Ruiz,Master electrician,NM-770051,2029-01-30',
  'Dana Ruiz,Forklift operator card,FL-99120,2030-06-30',
  'Dana Ruiz,First aid and CPR,,2026-02-20',
  'Dana Ruiz,Background check,,2027-09-20',
  `${LONG_NAME},Confined space entry and rescue supervisor for water and wastewater sites,CS-100200,03/04/2027`,
  ...Array.from({ length: 40 }, (_, index) => `Omar Haddad,Toolbox talk ${index + 1},,2028-05-20`),
  'Lena Fischer,General liability,,Feb 30 2027',
  ',Working at height,,2027-08-20',
];

test.beforeEach(async ({ page, openApp }) => {
  await openApp();
  await clickButton(page, 'Import a spreadsheet');
});

test('a file with one row per credential', async ({ page, capture }) => {
  async function captureSheet(buttonName: RegExp, name: string) {
    await clickButton(page, buttonName);
    await page.getByRole('dialog').waitFor();
    await capture(name);
    await clickButton(page, 'Close');
  }

  await page.getByText('Bring in the list you have').waitFor();
  await capture('import-intro');
  await chooseFile(page, 'Choose a file', 'crew.csv', createCsv(HEADER, ...FIRST_LINES));
  await clickButton(page, 'Import 4 credentials');
  await page.getByText('Import finished').waitFor();
  await page.addLocatorHandler(page.getByRole('button', { name: 'Not now' }), (button) =>
    button.click(),
  );
  await expect(page.getByText('4 new credentials')).toBeVisible();
  await capture('import-finished');
  await clickButton(page, 'Back');

  await openTab(page, 'Holders');
  await clickButton(page, 'Import a spreadsheet');
  await chooseFile(page, 'Choose a file', 'crew-register.csv', createCsv(HEADER, ...SECOND_LINES));
  await page.getByText('Which date is 03/04/2027?').waitFor();
  await capture('import-preview');
  await clickButton(page, 'March 4');
  await page.getByRole('button', { name: 'Import 43 credentials' }).waitFor();
  await page.getByText('This import needs Lanyard Pro').scrollIntoViewIfNeeded();
  await capture('import-changes');
  await captureSheet(/^42 new credentials/, 'import-new-rows');
  await captureSheet(/^1 renewal/, 'import-renewals');
  await captureSheet(/^2 rows to fix/, 'import-errors');
  await captureSheet(/^Licence No/, 'import-column');
  await clickButton(page, /^1 with a different number/);
  await capture('import-same-title');
  await clickButton(page, /^Master electrician.*New$/);
  await capture('import-same-title-choice');
});

test('a workbook with one row per holder', async ({ page, capture }) => {
  const crew = [
    ['Training register'],
    [
      'Staff name',
      'First aid',
      'Manual handling',
      'Working at height and rescue from a tower crane',
    ],
    ['Dana Ruiz', { serial: 46000 }, 'Booked', { serial: 46100 }],
  ];
  const workbook = createXlsx({ 'Site crew': crew, Office: crew });
  await chooseFile(
    page,
    'Choose a file',
    'Training register for the northern region (final).xlsx',
    workbook,
  );
  await clickButton(page, 'Completion dates');
  await clickButton(page, '24');
  await page.getByRole('button', { name: 'Some are different…' }).waitFor();
  await capture('import-grid');
  await clickButton(page, 'Other…');
  await capture('import-validity');
  await clickButton(page, 'Close');
  await clickButton(page, /^Header row/);
  await capture('import-header-row');
});

test('a file without holders, and a refused file', async ({ page, capture }) => {
  const lines = [
    'Name,Authority,Started On,Finished On',
    'Scrum,Guild,Oct 2023,Oct 2026',
    'SQL,Guild,,',
  ];
  await chooseFile(page, 'Choose a file', 'certifications.csv', createCsv(...lines));
  await page.getByText('Whose credentials are these?').waitFor();
  await capture('import-questions');
  await clickButton(page, 'Choose the holder');
  await clickButton(page, 'Done');
  await page.getByText('Enter a name.').waitFor();
  await capture('import-holder');
  await clickButton(page, 'Close');

  await chooseFile(page, 'Choose another file', 'crew.csv', Uint8Array.of(0x4a, 0xe9, 0x0a));
  await page.getByText('This file cannot be imported').waitFor();
  await capture('import-refused');
});

test('a second file after an import', async ({ page, capture }) => {
  await chooseFile(page, 'Choose a file', 'crew.csv', createCsv(HEADER, ...FIRST_LINES));
  await clickButton(page, 'Import 4 credentials');
  await clickButton(page, 'Done');
  await openTab(page, 'Holders');
  await clickButton(page, 'Import a spreadsheet');
  await page.getByRole('button', { name: 'Undo the last import' }).waitFor();
  await capture('import-undo');
  const line = 'Dana Ruiz,Electrical contractor,ME-482345,2029-01-30';
  await chooseFile(page, 'Choose a file', 'update.csv', createCsv(HEADER, line));
  await page.getByText('1 renewal under another title').scrollIntoViewIfNeeded();
  await capture('import-other-title');
});
