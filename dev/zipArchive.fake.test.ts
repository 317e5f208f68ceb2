import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { InvalidArchiveError, WrongPassphraseError } from '../src/api/ZipArchive';
import { createFakeServices } from './createFakeServices';

async function createArchive(passphrase) {
  const services = createFakeServices();
  services.fileStore.writeBytes('/source/evidence/Zoë.txt', strToU8('content'));
  await services.zipArchive.createZip('/source', '/app/archive.zip', { passphrase });
  return services;
}

test('writes an archive that another ZIP reader opens', async () => {
  const { fileStore } = await createArchive(null);

  const entries = unzipSync(await fileStore.readBytes('/app/archive.zip'));

  expect(strFromU8(entries['evidence/Zoë.txt'])).toBe('content');
});

test('extracts an encrypted archive with its passphrase', async () => {
  const { fileStore, zipArchive } = await createArchive('correct');

  await zipArchive.extractZip('/app/archive.zip', '/output', { passphrase: 'correct' });

  expect(await fileStore.readText('/output/evidence/Zoë.txt')).toBe('content');
});

test('lists encrypted entries without a passphrase', async () => {
  const { zipArchive } = await createArchive('correct');

  expect(await zipArchive.listEntries('/app/archive.zip')).toEqual([
    { path: 'evidence/Zoë.txt', sizeBytes: 7, isEncrypted: true },
  ]);
});

test.each(['wrong', null])('rejects the passphrase %p', async (passphrase) => {
  const { zipArchive } = await createArchive('correct');

  const extraction = zipArchive.extractZip('/app/archive.zip', '/output', { passphrase });

  await expect(extraction).rejects.toThrow(WrongPassphraseError);
});

test.each([
  ['is not an archive', strToU8('plain text')],
  ['has an entry outside the output directory', zipSync({ '../entry.txt': strToU8('content') })],
])('rejects a file that %s', async (_description, bytes) => {
  const { fileStore, zipArchive } = createFakeServices();
  fileStore.writeBytes('/app/archive.zip', bytes);

  const extraction = zipArchive.extractZip('/app/archive.zip', '/output', { passphrase: null });

  await expect(extraction).rejects.toThrow(InvalidArchiveError);
});
