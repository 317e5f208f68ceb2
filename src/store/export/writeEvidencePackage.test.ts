import { strFromU8, strToU8, unzipSync } from 'fflate';
import { buildRecords, type HolderSample } from '../../../dev/sample/buildRecords';
import {
  createEvidenceFile,
  EXPORT_OPTIONS,
  SYNTAX_LIKE_TEXTS,
} from '../../../test/support/exportSamples';
import { createTestStore } from '../../../test/support/testStore';
import { getEvidencePath } from '../../api/filePaths';
import { createExport } from './createExport';

/** Each stored file contains its own relative path. */
async function exportPackage(holders: HolderSample[], storedPaths: string[]) {
  const { run, services } = await createTestStore({
    records: buildRecords({ isPro: true, holders }),
  });
  const { fileStore } = services;
  for (const path of storedPaths)
    fileStore.writeBytes(getEvidencePath(fileStore, path), strToU8(path));
  const result = await run(createExport({ ...EXPORT_OPTIONS, type: 'evidencePackage' }));
  const entries = Object.entries(unzipSync(await fileStore.readBytes(result!.path)));
  const texts = Object.fromEntries(entries.map(([path, bytes]) => [path, strFromU8(bytes)]));
  const evidence = Object.fromEntries(
    Object.entries(texts).filter(([path]) => path.startsWith('Evidence/')),
  );
  return { result, texts, evidence, html: services.pdfRenderer.requests[0]?.html };
}

function createCredential(title: string, ...relativePaths: string[]) {
  return { title, evidence: relativePaths.map((path) => ({ file: createEvidenceFile(path) })) };
}

test('holds the report, the register and only the current evidence files', async () => {
  const credentials = [
    createCredential('License', 'old', 'new'),
    { ...createCredential('Card', 'card'), archived: true },
  ];
  const { texts } = await exportPackage(
    [{ name: 'Dana', credentials }, { name: 'Omar' }],
    ['old', 'new', 'card'],
  );
  expect(texts).toEqual({
    'Readiness report 2027-01-10.pdf': expect.stringContaining('%PDF'),
    'Credential register 2027-01-10.csv': expect.stringContaining('Dana,License'),
    'Evidence/Dana/License v2.jpg': 'new',
  });
});

test('its report never claims to be masked', async () => {
  const { html } = await exportPackage([{ name: 'Dana' }], []);
  expect(html).toContain('1 holder · Full numbers');
});

test('numbers file names that differ only in case', async () => {
  const credentials = ['a', 'b', 'c'].map((path) =>
    createCredential(path === 'a' ? 'card' : 'CARD', path),
  );
  const { evidence } = await exportPackage([{ name: 'Dana', credentials }], ['a', 'b', 'c']);
  expect(
    Object.keys(evidence)
      .map((path) => path.toLowerCase())
      .sort(),
  ).toEqual([
    'evidence/dana/card v1 (2).jpg',
    'evidence/dana/card v1 (3).jpg',
    'evidence/dana/card v1.jpg',
  ]);
});

test('holders with the same name get separate directories', async () => {
  const holders = ['Dana', 'Dana', 'Dana (2)'].map((name, index) => ({
    name,
    credentials: [createCredential('Card', `${index}`)],
  }));
  const { evidence } = await exportPackage(holders, ['0', '1', '2']);
  expect(Object.keys(evidence).sort()).toEqual([
    'Evidence/Dana (2) (2)/Card v1.jpg',
    'Evidence/Dana (2)/Card v1.jpg',
    'Evidence/Dana/Card v1.jpg',
  ]);
});

test.each([...SYNTAX_LIKE_TEXTS, '..', '🦺'.repeat(60)])(
  'the name %j stays one path segment',
  async (text) => {
    const { evidence } = await exportPackage(
      [{ name: text, credentials: [createCredential(text, 'a')] }],
      ['a'],
    );
    const segment = String.raw`[^./\\<>:"\r\n][^/\\<>:"\r\n]*`;
    expect(Object.keys(evidence)).toEqual([
      expect.stringMatching(`^Evidence/${segment}/${segment}\\.jpg$`),
    ]);
  },
);

test('reports a missing file in the result, the archive and the report', async () => {
  const credentials = [createCredential('License', 'lost'), createCredential('Card', 'card')];
  const { result, texts, html } = await exportPackage([{ name: 'Dana', credentials }], ['card']);
  expect(result?.missingFileCount).toBe(1);
  expect(texts['Missing files.txt']).toContain('Evidence/Dana/License v1.jpg');
  expect(html?.match(/File missing/g)).toHaveLength(1);
});

test('refuses a package larger than the free storage and names the size', async () => {
  const file = { ...createEvidenceFile('a'), sizeBytes: 40 * 1024 ** 3 };
  const holders = [{ name: 'Dana', credentials: [{ title: 'Card', evidence: [{ file }] }] }];
  await expect(exportPackage(holders, ['a'])).rejects.toThrow(/needs .+ of free storage/);
});
