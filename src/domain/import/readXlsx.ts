import readXlsxFile from 'read-excel-file/universal';
import { UserFacingError } from '../error/UserFacingError';
import { mapChunks, type ReportProgress } from '../task/mapChunks';
import { formatXlsxValue } from './formatXlsxValue';
import { scaleProgress } from './progress';
import type { Worksheet } from './types';
import { unpackWorkbook } from './unpackWorkbook';

/** The fractions of the whole work at which two steps end. */
const UNPACKED_FRACTION = 0.2;
const PARSED_FRACTION = 0.98;
const ROWS_PER_CHUNK = 2000;

type PartWriter = (write: (xml: string) => void) => Promise<void>;

/** The patched read-excel-file calls the writer of each part that it needs. */
function createPartWriters(
  parts: Map<string, string[]>,
  reportProgress: ReportProgress,
): Map<string, PartWriter> {
  const chunkCount = [...parts.values()].flat().length;
  let writtenCount = 0;

  function createPartWriter(chunks: readonly string[]): PartWriter {
    return async (write) => {
      for (const chunk of chunks) {
        await reportProgress(writtenCount / chunkCount);
        write(chunk);
        writtenCount += 1;
      }
    };
  }
  return new Map([...parts].map(([path, chunks]) => [path, createPartWriter(chunks)]));
}

async function parseWorkbook(
  bytes: Uint8Array,
  reportProgress: ReportProgress,
): Promise<Worksheet[]> {
  const parts = await unpackWorkbook(bytes, scaleProgress(reportProgress, 0, UNPACKED_FRACTION));
  const sheets = await readXlsxFile(
    createPartWriters(parts, scaleProgress(reportProgress, UNPACKED_FRACTION, PARSED_FRACTION)),
    { mapValue: formatXlsxValue, fillMergedRows: true },
  );
  const worksheets: Worksheet[] = [];
  for (const { sheet, isHidden, data } of sheets) {
    const chunks = await mapChunks(
      data,
      ROWS_PER_CHUNK,
      () => reportProgress(PARSED_FRACTION),
      (rows) => rows.map((row) => row.map((cell) => String(cell ?? ''))),
    );
    worksheets.push({ name: sheet, isHidden, rows: chunks.flat() });
  }
  return worksheets;
}

export async function readXlsx(
  bytes: Uint8Array,
  reportProgress: ReportProgress,
): Promise<Worksheet[]> {
  try {
    return await parseWorkbook(bytes, reportProgress);
  } catch (error) {
    if (error instanceof UserFacingError) throw error;
    throw new UserFacingError(
      'This file is damaged or is not an Excel workbook. Save it as XLSX or “CSV UTF-8”, then try again.',
      { cause: error },
    );
  }
}
