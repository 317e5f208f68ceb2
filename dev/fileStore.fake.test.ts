import { DiskFullError } from '../src/domain/error/DiskFullError';
import { createFakeFileStore } from './fileStore.fake';

async function createStoreWithFile() {
  const fileStore = createFakeFileStore();
  const path = `${fileStore.documentsDirectory}/file.txt`;
  await fileStore.writeText(path, 'abc');
  return { fileStore, path };
}

test('computes the SHA-256 test vector', async () => {
  const { fileStore, path } = await createStoreWithFile();

  expect(await fileStore.computeSha256(path)).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

test('returns the content as a data URI', async () => {
  const { fileStore, path } = await createStoreWithFile();

  expect(fileStore.getImageUri(path)).toBe('data:image/png;base64,YWJj');
});

test('rejects a copy past its capacity', async () => {
  const { fileStore, path } = await createStoreWithFile();
  fileStore.capacityByteCount = 5;

  await expect(fileStore.copyFile(path, `${path}.copy`)).rejects.toThrow(DiskFullError);
});

test('rejects a copy to an existing file', async () => {
  const { fileStore, path } = await createStoreWithFile();

  await expect(fileStore.copyFile(path, path)).rejects.toThrow('EEXIST');
});

test('rejects a write into a missing directory', async () => {
  await expect(createFakeFileStore().writeText('/missing/file.txt', '')).rejects.toThrow('ENOENT');
});

test('moves the files with the documents directory', async () => {
  const { fileStore, path } = await createStoreWithFile();

  fileStore.moveDocumentsDirectory();

  expect(await fileStore.hasFile(path)).toBe(false);
  expect(await fileStore.readText(`${fileStore.documentsDirectory}/file.txt`)).toBe('abc');
});
