import { generateRecords } from '../../dev/sample/generateRecords';
import { MAX_VALUE_BYTE_COUNT } from '../../src/api/repository/saveRecords';
import { countEntries, listEntries } from '../../src/domain/record/shardedCollection';
import { createCredential } from '../../src/store/credential/credentialActions';
import { createTestStore, type TestStore } from '../support/testStore';

let testStore: TestStore;

beforeAll(async () => {
  testStore = await createTestStore({
    records: generateRecords({ credentialCount: 50_000, seed: 5 }),
  });
});

test('50,000 credentials load from a store that refuses values over 2 MB', () => {
  expect(countEntries(testStore.getRecords().credentials)).toBe(50_000);
});

test('no stored value passes 1.5 MB at 50,000 credentials', () => {
  const byteCounts = [...testStore.services.keyValueStore.values.values()].map((value) =>
    Buffer.byteLength(value),
  );
  expect(Math.max(...byteCounts)).toBeLessThanOrEqual(MAX_VALUE_BYTE_COUNT);
});

test('one more credential is refused with the limit named', async () => {
  const [credential] = listEntries(testStore.getRecords().credentials);
  const creation = testStore.run(createCredential({ ...credential, dates: null }));
  await expect(creation).rejects.toThrow('Lanyard holds up to 50,000 credentials.');
});
