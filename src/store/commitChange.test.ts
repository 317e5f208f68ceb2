import { generateRecords } from '../../dev/sample/generateRecords';
import { createTestStore } from '../../test/support/testStore';
import { buildRankedRows } from '../domain/credential/credentialRow';
import { listEntries } from '../domain/record/shardedCollection';
import { commitChange } from './commitChange';
import { recordRenewal } from './credential/credentialActions';
import { createHolder } from './holder/holderActions';
import { selectRankedRows } from './selectors';

const RENEWAL = {
  issueDate: '2027-01-10',
  expiryDate: '2027-01-20',
  issuer: null,
  identifier: null,
};

async function openStore() {
  const records = generateRecords({ credentialCount: 200, seed: 1 });
  return {
    ...(await createTestStore({ records })),
    credential: listEntries(records.credentials)[0],
  };
}

test('a change is there after a restart', async () => {
  const { run, restart, getRecords, credential } = await openStore();
  await run(recordRenewal(credential.id, RENEWAL));
  expect((await restart()).getRecords()).toEqual(getRecords());
});

test('a renewal writes only the two shards that it changed, in one transaction', async () => {
  const { run, services, credential } = await openStore();
  const setMany = jest.spyOn(services.keyValueStore, 'setMany');
  await run(recordRenewal(credential.id, RENEWAL));
  const shardKeys = setMany.mock.calls.map(([entries]) =>
    Object.keys(entries).filter((key) => key.includes('/')),
  );
  expect(shardKeys).toEqual([
    [expect.stringMatching(/^credentials/), expect.stringMatching(/^periods/)],
  ]);
});

test('a failed write leaves the state unchanged', async () => {
  const { run, services, getRecords, credential } = await openStore();
  const recordsBefore = JSON.stringify(getRecords());
  services.keyValueStore.shouldFailWrites = true;
  await expect(run(recordRenewal(credential.id, RENEWAL))).rejects.toThrow();
  expect(JSON.stringify(getRecords())).toBe(recordsBefore);
});

test('concurrent changes each start from the result of the previous one', async () => {
  const { run, getRecords } = await openStore();
  await Promise.all(['A', 'B'].map((name) => run(createHolder({ name, roleLabel: null }))));
  expect(listEntries(getRecords().holders)).toHaveLength(27);
});

test('a value above 1.5 MB of UTF-8 is refused with the limit named', async () => {
  const { run, credential } = await openStore();
  const oversized = { ...credential, notes: '王'.repeat(530_000) };
  const change = commitChange({
    apply: (draft) => draft.put('credentials', credential.id, oversized),
  });
  await expect(run(change)).rejects.toThrow('1.5 MB');
});

test('re-ranking one shard gives the same queue as ranking all rows', async () => {
  const { run, store, getRecords, credential } = await openStore();
  selectRankedRows(store.getState());
  await run(recordRenewal(credential.id, RENEWAL));
  expect(selectRankedRows(store.getState())).toEqual(buildRankedRows(getRecords(), '2027-01-10'));
});
