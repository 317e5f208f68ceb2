import { parse } from 'csv-parse/sync';
import { readFile } from 'node:fs/promises';
import { expect, test } from './support/fixtures';
import { openTab } from './support/pageActions';

test('a manager finds one of 60 holders and exports a masked register', async ({
  page,
  openApp,
}) => {
  await openApp({ scenario: 'large', credentialCount: '480' });
  await openTab(page, 'Holders');
  await page.getByRole('button', { name: 'Export', exact: true }).click();
  await page.getByRole('radio', { name: /^CSV register/ }).click();

  await page.getByRole('button', { name: /All 60/ }).click();
  const sheet = page.getByRole('dialog', { name: 'Holders' });
  await sheet.getByRole('button', { name: 'Deselect all' }).click();
  await sheet.getByRole('searchbox').fill('57');
  await sheet.getByRole('checkbox', { name: /57/ }).click();
  await sheet.getByRole('button', { name: 'Include 1 holder' }).click();

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export CSV register' }).click();
  const rows = parse(await readFile(await (await download).path()), { bom: true, columns: true });
  const expectedRow = {
    Holder: expect.stringMatching(/57$/),
    Identifier: expect.stringMatching(/^••••\d{4}$/),
  };
  expect(rows).toMatchObject(Array(8).fill(expectedRow));
});
