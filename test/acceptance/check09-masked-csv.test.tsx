import { screen } from '@testing-library/react-native';
import { parse } from 'csv-parse/sync';
import { buildRecords } from '../../dev/sample/buildRecords';
import { renderApp } from '../support/renderApp';
import { openTab, press } from '../support/userActions';

test('a CSV exported with masking on has the listed columns and a masked identifier', async () => {
  const credential = {
    title: 'Master electrician',
    issuer: 'State Board',
    identifier: 'ABC12345',
    issueDate: '2025-01-30',
    expiryDate: '2027-01-30',
    evidence: [{ seenOn: '2025-02-01' }],
  };
  const records = buildRecords({
    isPro: true,
    templates: [{ name: 'Site crew', versions: [[{ title: credential.title }]] }],
    holders: [{ name: 'Dana Ruiz', templateName: 'Site crew', credentials: [credential] }],
  });
  const { services } = await renderApp({ records });

  await openTab('Holders');
  await press('Export');
  await press(/^CSV register/, 'radio');
  await press('Export CSV register');
  await screen.findByText('Your CSV register is ready');

  const [file] = services.shareSheet.sharedFiles;
  expect(file?.fileName).toBe('Dana Ruiz - Credential register 2027-01-10.csv');
  const rows = parse<Record<string, string>>(Buffer.from(file!.bytes), {
    bom: true,
    columns: true,
  });
  expect(rows.map(Object.entries)).toEqual([
    [
      ['Holder', 'Dana Ruiz'],
      ['Title', 'Master electrician'],
      ['Category', 'License'],
      ['Issuer', 'State Board'],
      ['Identifier', '••••2345'],
      ['Issue date', '2025-01-30'],
      ['Expiry date', '2027-01-30'],
      ['State', 'Expiring'],
      ['Template name', 'Site crew'],
      ['Template version', '1'],
      ['Latest evidence version', '1'],
    ],
  ]);
});
