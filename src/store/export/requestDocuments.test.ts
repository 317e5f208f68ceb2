import { buildRecords, type CredentialSample } from '../../../dev/sample/buildRecords';
import { createTestStore } from '../../../test/support/testStore';
import { listEntries } from '../../domain/record/shardedCollection';
import { requestDocuments } from './requestDocuments';

async function getSharedTexts(credentials: CredentialSample[]) {
  const records = buildRecords({
    templates: [{ name: 'Crew', versions: [[{ title: 'Liability', evidenceRequired: true }]] }],
    holders: [
      { name: 'Dana', templateName: 'Crew', credentials },
      { name: 'Omar', credentials: [{ title: 'Other', isPlaceholder: true }] },
    ],
  });
  const { run, services } = await createTestStore({ records });
  await run(requestDocuments(listEntries(records.holders).find(({ name }) => name === 'Dana')!.id));
  return services.shareSheet.sharedTexts;
}

test('lists what is expired, missing and expiring, on the free tier too', async () => {
  const texts = await getSharedTexts([
    { title: 'Forklift card', expiryDate: '2027-01-04' },
    { title: 'Permit', isPlaceholder: true },
    { title: 'Liability', expiryDate: '2027-08-12' },
    { title: 'Trade license', expiryDate: '2027-01-30' },
    { title: 'First aid', expiryDate: '2028-03-09' },
    { title: 'Old card', expiryDate: '2020-01-01', archived: true },
  ]);
  expect(texts).toEqual([
    `Hi Dana,

Please send a current copy of the following.

Expired
- Forklift card (expired Jan 4, 2027)

Missing
- Liability (copy needed)
- Permit (not on file)

Expiring
- Trade license (expires Jan 30, 2027)

Thank you.`,
  ]);
});

test('masks a number that was typed into a title', async () => {
  const [text] = await getSharedTexts([
    { title: 'Card ABC12345', identifier: 'ABC12345', expiryDate: '2027-01-04' },
  ]);
  expect(text).toContain('- Card ••••2345 (');
});

test('shares nothing when everything is ready', async () => {
  expect(await getSharedTexts([{ title: 'Diploma' }])).toEqual([]);
});
