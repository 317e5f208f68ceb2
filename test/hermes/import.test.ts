import path from 'node:path';
import {
  buildHermesScript,
  IS_HERMES_AVAILABLE,
  runHermesScript,
} from '../../bench/hermes/runOnHermes';
import { createCsv, createXlsx } from '../support/spreadsheetFiles';

const ROW_COUNT = 5000;
const BUNDLE_TIMEOUT_MS = 600_000;
const HEADER = ['Employee', 'Certificate', 'Licence No.', 'Valid until'];
const TEXT_CELLS = Array.from({ length: ROW_COUNT }, (_, index) => [
  `王芳 Şahin ${index % 500}`,
  `Course ${Math.floor(index / 500)}`,
  `00${index}`,
]);
const EXPECTED_OUTPUT = {
  isHermes: true,
  newCount: ROW_COUNT,
  errors: [],
  questions: [],
  lastRow: expect.objectContaining({
    rowNumber: ROW_COUNT + 1,
    holderName: '王芳 Şahin 499',
    title: 'Course 9',
    identifier: '004999',
    dates: { issueDate: null, expiryDate: '2026-12-31' },
  }),
};

// The VM has no binary for Linux on Arm.
const describeOnHermes = IS_HERMES_AVAILABLE ? describe : describe.skip;

describeOnHermes('import on the Hermes VM', () => {
  let script: string;
  beforeAll(async () => {
    script = await buildHermesScript(path.join(__dirname, 'importEntry.ts'));
  }, BUNDLE_TIMEOUT_MS);

  async function runImport(bytes: Uint8Array) {
    return JSON.parse(await runHermesScript(script, Array.from(bytes)));
  }

  test('reads a CSV of 5,000 rows', async () => {
    const lines = TEXT_CELLS.map((cells) => [...cells, '31/12/2026'].join(','));
    expect(await runImport(createCsv(HEADER.join(','), ...lines))).toEqual(EXPECTED_OUTPUT);
  });

  test('reads a compressed XLSX of 5,000 rows', async () => {
    const rows = TEXT_CELLS.map((cells) => [...cells, { serial: 46387 }]);
    expect(await runImport(createXlsx({ Crew: [HEADER, ...rows] }))).toEqual(EXPECTED_OUTPUT);
  });
});
