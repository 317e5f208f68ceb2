import { buildRecords } from '../../../dev/sample/buildRecords';
import { findCredential } from '../../../test/support/recordLookup';
import { createTestStore } from '../../../test/support/testStore';
import { listIdentifiers } from '../../domain/credential/identifierMasking';
import { getPeriods } from '../../domain/record/accessors';
import { createHolder } from '../holder/holderActions';
import { selectActiveRows, selectRankedRows } from '../selectors';
import {
  archiveCredential,
  createCredential,
  deleteCredential,
  editCredential,
  recordRenewal,
  undoLastRenewal,
} from './credentialActions';

const DATES = { issueDate: '2026-01-30', expiryDate: '2027-01-30' };
const RENEWAL = {
  issueDate: '2027-01-30',
  expiryDate: '2028-01-30',
  issuer: 'New',
  identifier: 'B2',
};

async function openStore(credential = { ...DATES, issuer: 'Old', identifier: 'A1' }) {
  const records = buildRecords({
    isPro: true,
    templates: [{ name: 'Crew', versions: [[{ title: 'Policy' }]] }],
    holders: [
      { name: 'Dana', templateName: 'Crew', credentials: [{ title: 'Policy', ...credential }] },
    ],
  });
  const testStore = await createTestStore({ records });
  const { id, holderId } = findCredential(records, 'Policy');
  const input = {
    holderId,
    title: 'Policy',
    category: 'insurance',
    issuer: null,
    identifier: null,
    notes: null,
  };
  return { ...testStore, id, input, getRows: () => selectRankedRows(testStore.store.getState()) };
}

test('a renewal keeps the earlier period with its issuer and identifier', async () => {
  const { run, getRecords, id } = await openStore();
  await run(recordRenewal(id, RENEWAL));
  expect(getPeriods(getRecords(), id)).toMatchObject([
    { ...DATES, supersededDetails: { issuer: 'Old', identifier: 'A1' } },
    { expiryDate: '2028-01-30', supersededDetails: null },
  ]);
});

test('undoing a renewal restores the period, issuer and identifier', async () => {
  const { run, getRows, id } = await openStore();
  const [rowBefore] = getRows();
  await run(recordRenewal(id, RENEWAL));
  await run(undoLastRenewal(id));
  expect(getRows()).toMatchObject([
    { periods: rowBefore.periods, credential: { issuer: 'Old', identifier: 'A1' } },
  ]);
});

test('the identifier of an undone renewal stays among those to mask', async () => {
  const { run, getRows, id } = await openStore();
  await run(recordRenewal(id, RENEWAL));
  await run(undoLastRenewal(id));
  const [{ credential, periods }] = getRows();
  expect(listIdentifiers(credential, periods)).toEqual(['A1', 'B2']);
});

test('the only period cannot be undone', async () => {
  const { run, id } = await openStore();
  await expect(run(undoLastRenewal(id))).rejects.toThrow('There is no renewal to undo.');
});

test('an edit corrects the current period in place', async () => {
  const { run, getRecords, id, input } = await openStore();
  await run(editCredential(id, { ...input, dates: { ...DATES, expiryDate: '2027-03-01' } }));
  expect(getPeriods(getRecords(), id)).toMatchObject([{ expiryDate: '2027-03-01' }]);
});

test('an edit that keeps the expiry date does not restart the reminder schedule', async () => {
  const { run, getRows, services, id, input } = await openStore();
  const { reminderSchedule } = getRows()[0].credential;
  services.clock.advanceDays(3);
  await run(editCredential(id, { ...input, title: 'Renamed', dates: DATES }));
  expect(getRows()[0].credential.reminderSchedule).toEqual(reminderSchedule);
});

test('a new credential fills the placeholder of the same title', async () => {
  const { run, getRows, id, input } = await openStore({ isPlaceholder: true });
  await run(createCredential({ ...input, title: 'policy', dates: DATES }));
  expect(getRows()).toMatchObject([{ credential: { id }, state: 'expiring' }]);
});

test('a new credential with only a title leaves the placeholder of that title Missing', async () => {
  const { run, getRows, input } = await openStore({ isPlaceholder: true });
  await run(createCredential({ ...input, dates: { issueDate: null, expiryDate: null } }));
  expect(getRows()).toMatchObject([{ state: 'missing' }]);
});

test('a new credential takes the requirement of an archived one with its title', async () => {
  const { run, store, input } = await openStore({ archived: true });
  await run(createCredential({ ...input, dates: DATES }));
  expect(selectActiveRows(store.getState())).toMatchObject([{ requirement: { title: 'Policy' } }]);
});

test('a moved credential replaces the placeholder of its new holder', async () => {
  const { run, getRows, input } = await openStore({ isPlaceholder: true });
  const otherHolderId = await run(createHolder({ name: 'Omar', roleLabel: null }));
  const id = await run(createCredential({ ...input, holderId: otherHolderId, dates: DATES }));
  await run(editCredential(id, { ...input, dates: DATES }));
  expect(getRows()).toMatchObject([{ credential: { id }, requirement: { title: 'Policy' } }]);
});

test('deleting a required credential leaves an empty placeholder', async () => {
  const { run, getRows, id } = await openStore();
  await run(deleteCredential(id));
  expect(getRows()).toMatchObject([
    { credential: { title: 'Policy', identifier: null }, state: 'missing' },
  ]);
});

test('an archived credential leaves the queue', async () => {
  const { run, store, id } = await openStore();
  await run(archiveCredential(id, true));
  expect(selectActiveRows(store.getState())).toEqual([]);
});
