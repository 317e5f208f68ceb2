import { createCsv, createXlsx } from '../support/spreadsheetFiles';
import { expect, test } from './support/fixtures';
import { chooseFile } from './support/importActions';
import { clickButton, openTab } from './support/pageActions';

const HEADER = ['Employee', 'Certificate', 'Licence No.', 'Valid until'];

test.beforeEach(async ({ page, openApp }) => {
  await openApp();
  await page.addLocatorHandler(page.getByRole('button', { name: 'Not now' }), (button) =>
    button.click(),
  );
  await clickButton(page, 'Import a spreadsheet');
});

test('imports a workbook, and finds nothing new in it the second time', async ({ page }) => {
  const workbook = createXlsx({
    Crew: [
      ['Crew register'],
      HEADER,
      ['Dana Ruiz', 'Master electrician', { padded: 123 }, { serial: 46500 }],
      ['Dana Ruiz', 'First aid', null, '03/04/2028'],
      ['Dana Ruiz', 'Forklift', null, 'TBD'],
    ],
  });
  await chooseFile(page, 'Choose a file', 'crew.xlsx', workbook);
  await expect(page.getByText('Row 5: “TBD” is not a date')).toBeVisible();
  await clickButton(page, '3 April');
  await clickButton(page, 'Import 2 credentials');
  await expect(page.getByText('Import finished')).toBeVisible();
  await clickButton(page, 'Back');
  await expect(page.getByText('Master electrician').first()).toBeVisible();

  await openTab(page, 'Holders');
  await clickButton(page, 'Import a spreadsheet');
  await chooseFile(page, 'Choose a file', 'crew.xlsx', workbook);
  await clickButton(page, '3 April');
  await expect(page.getByText('2 unchanged')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Nothing to import' })).toBeDisabled();
});

test('cancels the reading of a large workbook, then reads another file', async ({ page }) => {
  const rows = Array.from({ length: 50_000 }, (_, index) => [
    `Holder ${index}`,
    'CPR',
    index,
    46500,
  ]);
  const workbook = createXlsx({ Crew: [HEADER, ...rows] });
  // A slow phone leaves time to press Cancel.
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: 10 });
  await chooseFile(page, 'Choose a file', 'large.xlsx', workbook);
  await expect(page.getByRole('progressbar', { name: 'Reading large.xlsx…' })).toBeVisible();
  await clickButton(page, 'Cancel');
  await session.send('Emulation.setCPUThrottlingRate', { rate: 1 });

  await chooseFile(
    page,
    'Choose a file',
    'small.csv',
    createCsv(HEADER.join(), 'Dana,CPR,,2028-05-20'),
  );
  await expect(page.getByRole('button', { name: 'Import 1 credential' })).toBeEnabled();
});
