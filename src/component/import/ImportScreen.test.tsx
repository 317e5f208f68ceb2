import { screen } from '@testing-library/react-native';
import { buildRecords } from '../../../dev/sample/buildRecords';
import { findCredential } from '../../../test/support/recordLookup';
import { renderApp } from '../../../test/support/renderApp';
import { createCsv } from '../../../test/support/spreadsheetFiles';
import { openTab, press, typeText } from '../../../test/support/userActions';
import { getPeriods } from '../../domain/record/accessors';
import { countEntries, listEntries } from '../../domain/record/shardedCollection';
import type { Records } from '../../domain/record/types';

const HEADER = 'Employee,Certificate,Valid until';
const LICENSE_RECORDS = buildRecords({
  holders: [
    {
      name: 'Dana',
      credentials: [{ title: 'License', identifier: 'TX-12345', expiryDate: '2027-03-15' }],
    },
  ],
});

async function openFile(lines: string[], records?: Records) {
  const app = await renderApp({ records });
  if (records) await openTab('Settings');
  await press('Import a spreadsheet');
  app.services.filePicker.queuePick({ fileName: 'crew.csv', bytes: createCsv(...lines) });
  await press('Choose a file');
  return app;
}

async function confirmImport(label: string) {
  await screen.findByRole('button', { name: label, busy: false, disabled: false });
  await press(label);
}

function listExpiryDates(records: Records, title: string) {
  return getPeriods(records, findCredential(records, title).id).map((period) => period.expiryDate);
}

test('writes nothing before the confirmation', async () => {
  const app = await openFile([HEADER, 'Dana,CPR,2027-03-15']);
  expect(await screen.findByText('1 new credential')).toBeOnTheScreen();
  expect(countEntries((await app.getStoredRecords()).credentials)).toBe(0);
});

test('imports after the date order is chosen', async () => {
  const app = await openFile([HEADER, 'Dana,CPR,03/04/2027']);
  expect(await screen.findByRole('button', { name: 'Choose the date order first' })).toBeDisabled();
  await press('3 April');
  await confirmImport('Import 1 credential');
  await screen.findByText('Import finished');
  expect(listExpiryDates(await app.getStoredRecords(), 'CPR')).toEqual(['2027-04-03']);
});

test.each(['Undo', 'Undo this import'])('%p removes what was imported', async (label) => {
  const app = await openFile([HEADER, 'Dana,CPR,2027-03-15']);
  await confirmImport('Import 1 credential');
  await press(label);
  await screen.findByText('Import undone');
  expect(countEntries((await app.getStoredRecords()).holders)).toBe(0);
});

test('an import can be undone after its screen was closed', async () => {
  const app = await openFile([HEADER, 'Dana,CPR,2027-03-15'], LICENSE_RECORDS);
  await confirmImport('Import 1 credential');
  await press('Done');
  await press('Import a spreadsheet');
  await press('Undo the last import');
  await screen.findByText('Import undone');
  expect(countEntries((await app.getStoredRecords()).credentials)).toBe(1);
});

test('warns of a renewal that matches only by number', async () => {
  await openFile([`${HEADER},Licence No.`, 'Dana,Forklift,2029-03-15,TX-12345'], LICENSE_RECORDS);
  expect(await screen.findByText('1 renewal under another title')).toBeOnTheScreen();
});

test('asks for the holder of a file that names none', async () => {
  const app = await openFile(['Certificate,Valid until', 'CPR,2027-03-15']);
  await press('Choose the holder');
  await typeText('Name', 'Dana Ruiz');
  await press('Done');
  await confirmImport('Import 1 credential');
  await screen.findByText('Import finished');
  expect(listEntries((await app.getStoredRecords()).holders)).toMatchObject([
    { name: 'Dana Ruiz' },
  ]);
});

test('uses a column that the user assigns', async () => {
  const app = await openFile([`${HEADER},Misc`, 'Dana,CPR,2027-03-15,Red Cross']);
  await press(/^Misc/);
  await press('Issuer', 'radio');
  await screen.findByRole('button', { name: 'Issuer' });
  await confirmImport('Import 1 credential');
  await screen.findByText('Import finished');
  expect(findCredential(await app.getStoredRecords(), 'CPR').issuer).toBe('Red Cross');
});

describe('the same title with a different number', () => {
  const lines = [`${HEADER},Number`, 'Dana,License,2029-03-15,NM-99999'];

  test('is listed with its number masked', async () => {
    await openFile(lines, LICENSE_RECORDS);
    await press(/^1 with a different number/);
    expect(screen.getByText(/••••9999/)).toBeOnTheScreen();
    expect(screen.queryByText(/NM-99999/)).toBeNull();
  });

  test('can be recorded as a renewal', async () => {
    const app = await openFile(lines, LICENSE_RECORDS);
    await press(/^1 with a different number/);
    await press('New');
    await press(/^Record as a renewal/);
    await press('Done');
    await screen.findByText('1 renewal');
    await confirmImport('Import 1 credential');
    await screen.findByText('Import finished');
    expect(listExpiryDates(await app.getStoredRecords(), 'License')).toEqual([
      '2027-03-15',
      '2029-03-15',
    ]);
  });
});

test('opens the paywall past the free limits and keeps the preview', async () => {
  const app = await openFile([HEADER, 'Dana,CPR,2027-03-15', 'Omar,CPR,2027-03-15']);
  await confirmImport('Import 2 credentials');
  await screen.findByRole('button', { name: /^Restore/ });
  await press('Close');
  expect(await screen.findByText('2 new credentials')).toBeOnTheScreen();
  expect(countEntries((await app.getStoredRecords()).credentials)).toBe(0);
});

test('says why a file is refused', async () => {
  await openFile(['']);
  expect(await screen.findByText('This file is empty.')).toBeOnTheScreen();
});
