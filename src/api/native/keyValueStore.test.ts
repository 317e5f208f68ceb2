import { DiskFullError } from '../../domain/error/DiskFullError';
import { createKeyValueStore } from './keyValueStore';

const mockStorage = { getMany: jest.fn(), setMany: jest.fn() };
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => mockStorage,
}));

beforeEach(() => jest.resetAllMocks());

test('reports null for a key that the database omits', async () => {
  mockStorage.getMany.mockResolvedValue({ stored: '' });

  const entries = await createKeyValueStore().getMany(['stored', 'absent']);

  expect(entries).toEqual({ stored: '', absent: null });
});

test('reads more keys than one SQLite query accepts', async () => {
  const keys = Array.from({ length: 2000 }, (_, index) => `key${index}`);
  mockStorage.getMany.mockImplementation(async (batchKeys) => {
    if (batchKeys.length > 999) throw new Error('too many SQL variables');
    return Object.fromEntries(batchKeys.map((key) => [key, key]));
  });

  expect(Object.values(await createKeyValueStore().getMany(keys))).toEqual(keys);
});

test('rejects a failed read instead of reporting absent values', async () => {
  mockStorage.getMany.mockRejectedValue(new Error('Row too big to fit into CursorWindow'));

  await expect(createKeyValueStore().getMany(['key'])).rejects.toThrow('CursorWindow');
});

test('writes all entries in one transaction', async () => {
  await createKeyValueStore().setMany({ first: '1', second: '2' });

  expect(mockStorage.setMany.mock.calls).toEqual([[{ first: '1', second: '2' }]]);
});

test.each([
  'database or disk is full (code 13 SQLITE_FULL)',
  'Error code: 13, message: database or disk is full',
])('reports "%s" as a full disk', async (message) => {
  mockStorage.setMany.mockRejectedValue(new Error(message));

  await expect(createKeyValueStore().setMany({ key: '' })).rejects.toThrow(DiskFullError);
});

test('passes on any other write error', async () => {
  const error = new Error('database is locked');
  mockStorage.setMany.mockRejectedValue(error);

  await expect(createKeyValueStore().setMany({ key: '' })).rejects.toBe(error);
});
