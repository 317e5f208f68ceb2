import { readWorksheets } from '../../../test/support/importPreview';
import { createXlsx } from '../../../test/support/spreadsheetFiles';
import { EMPTY_RECORDS } from '../record/records';
import type { ReportProgress } from '../task/mapChunks';
import { buildPreview } from './buildPreview';
import { readSpreadsheet } from './readSpreadsheet';

const ROWS = Array.from({ length: 5000 }, (_, index) => [`Holder ${index}`, 'CPR', 46387]);
const WORKBOOK = createXlsx({ Crew: [['Name', 'Course', 'Expiry'], ...ROWS] });

const STEPS: [string, (reportProgress: ReportProgress) => Promise<unknown>][] = [
  ['reading a workbook', (reportProgress) => readSpreadsheet(WORKBOOK, reportProgress)],
  [
    'building a preview',
    async (reportProgress) =>
      buildPreview(await readWorksheets(WORKBOOK), {}, EMPTY_RECORDS, reportProgress),
  ],
];

test.each(STEPS)('%s reports its progress in small increasing steps', async (_, run) => {
  const fractions = [0];
  await run(async (fraction) => void fractions.push(fraction));
  const increments = fractions.map((fraction, index) => (fractions[index + 1] ?? 1) - fraction);
  expect(Math.min(...increments)).toBeGreaterThanOrEqual(0);
  expect(Math.max(...increments)).toBeLessThan(0.2);
});

test.each(STEPS)('%s stops at the report that rejects', async (_, run) => {
  const fractions: number[] = [];
  const work = run(async (fraction) => {
    fractions.push(fraction);
    if (fraction > 0.5) throw new Error('Cancelled.');
  });
  await expect(work).rejects.toThrow();
  expect(fractions.filter((fraction) => fraction > 0.5)).toHaveLength(1);
});
