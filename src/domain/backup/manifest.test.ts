import fc from 'fast-check';
import { CREW_RECORDS } from '../../../test/support/backupSupport';
import { buildRankedRows } from '../credential/credentialRow';
import { EMPTY_RECORDS } from '../record/records';
import { BackupError } from './BackupError';
import { parseManifest, serializeManifest } from './manifest';
import { listRecordBlocks, RecordFileReader } from './recordBlocks';

const FUZZ_OPTIONS = { seed: 6, numRuns: 2000 };
const MANIFEST = {
  createdAt: 1_800_000_000_000,
  settings: EMPTY_RECORDS.settings,
  recordFiles: [{ name: 'records-1.json', sizeBytes: 10, sha256: 'a'.repeat(64) }],
  evidenceFiles: [{ name: 'card.pdf', sizeBytes: 20, sha256: 'b'.repeat(64) }],
};
const RECORD_TEXT = JSON.stringify(listRecordBlocks(CREW_RECORDS));

function readRecordText(text: string) {
  const reader = new RecordFileReader();
  reader.addFile(text);
  return reader.buildRecords(EMPTY_RECORDS.settings);
}

/** Replaces the value that `JSON.parse` visits at `valueIndex`. Undefined removes it. */
function replaceValue(text: string, valueIndex: number, replacement: unknown) {
  let index = 0;
  const edited = JSON.parse(text, (_, value) => (index++ === valueIndex ? replacement : value));
  return JSON.stringify(edited) ?? '';
}

function countValues(text: string) {
  let valueCount = 0;
  JSON.parse(text, () => valueCount++);
  return valueCount;
}

function createMutations(text: string) {
  const replacement = fc.oneof(fc.jsonValue(), fc.constantFrom(undefined, '__proto__', -1, 1e308));
  return fc.oneof(
    fc.string(),
    fc.json(),
    fc
      .tuple(fc.nat(text.length), fc.nat(20), fc.string())
      .map(([start, length, insert]) => text.slice(0, start) + insert + text.slice(start + length)),
    {
      weight: 5,
      arbitrary: fc
        .tuple(fc.nat(countValues(text) - 1), replacement)
        .map(([valueIndex, value]) => replaceValue(text, valueIndex, value)),
    },
  );
}

function expectResultOrBackupError(text: string, read: (text: string) => unknown) {
  const property = fc.property(createMutations(text), (mutatedText) => {
    try {
      read(mutatedText);
    } catch (error) {
      expect(error).toBeInstanceOf(BackupError);
    }
  });
  fc.assert(property, FUZZ_OPTIONS);
}

test('a serialized manifest reads back equal', () => {
  expect(parseManifest(serializeManifest(MANIFEST))).toEqual(MANIFEST);
});

test('a mutated manifest gives a result or a BackupError', () => {
  expectResultOrBackupError(serializeManifest(MANIFEST), parseManifest);
});

test('a mutated record file gives records that the dashboard can rank, or a BackupError', () => {
  expectResultOrBackupError(RECORD_TEXT, (text) =>
    buildRankedRows({ ...EMPTY_RECORDS, ...readRecordText(text) }, '2027-01-10'),
  );
});

test('every value of a record file is validated', () => {
  for (let valueIndex = 0; valueIndex < countValues(RECORD_TEXT); valueIndex++) {
    expect(() => readRecordText(replaceValue(RECORD_TEXT, valueIndex, 0.5))).toThrow(BackupError);
  }
});

test.each(['__proto__', 'constructor', '../up', ''])('a record with id=%j is refused', (id) => {
  const text = `[{"collection":"exportRecords","entries":{"ID":{"id":"ID","type":"csv","masked":true,"holderIds":null,"createdAt":0}}}]`;
  expect(() => readRecordText(text)).not.toThrow();
  expect(() => readRecordText(text.replaceAll('ID', id))).toThrow(BackupError);
});

test.each(['templates', 'holders', 'credentials'])(
  'records without their %s are refused',
  (name) => {
    const blocks = listRecordBlocks(CREW_RECORDS).filter(({ collection }) => collection !== name);
    expect(() => readRecordText(JSON.stringify(blocks))).toThrow(BackupError);
  },
);

test('a record that appears twice is refused', () => {
  const blocks = listRecordBlocks(CREW_RECORDS);
  expect(() => readRecordText(JSON.stringify([...blocks, ...blocks]))).toThrow(BackupError);
});

test('an unknown field is dropped', () => {
  const text = RECORD_TEXT.replace('"roleLabel"', '"__proto__":{"isPro":true},"roleLabel"');
  expect(JSON.stringify(readRecordText(text))).not.toContain('isPro');
});
