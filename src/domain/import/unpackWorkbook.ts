import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { Unzip, UnzipInflate, unzipSync } from 'fflate';
import { UserFacingError } from '../error/UserFacingError';
import type { ReportProgress } from '../task/mapChunks';
import { formatByteCount } from '../text/formatByteCount';
import {
  createColumnLimitError,
  createRowLimitError,
  MAX_COLUMN_COUNT,
  MAX_ROW_NUMBER,
  MAX_UNPACKED_BYTE_COUNT,
} from './limits';

/** Inflates to about 20 KB of XML, which Hermes parses in a few frames. */
const CHUNK_BYTE_COUNT = 2048;
/** Longer than the opening tag of a cell, which can span two chunks. */
const CHUNK_OVERLAP_LENGTH = 100;

const XML_PART_PATH = /\.(xml|rels)$/;
const WORKSHEET_PART_PATH = /^xl\/worksheets\/[^/]+\.xml$/;
/** The address of a cell that has content and is past column Z or row 99,999. */
const DISTANT_CELL = /c r="([A-Z]{2,}|[A-Z](?=\d{6}))(\d+)"[^>/]*>/g;

function toColumnNumber(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);
}

/** Runs before parsing, because read-excel-file allocates every cell up to the most distant one. */
function assertCellsWithinLimits(worksheetXml: string): void {
  for (const [, letters = '', rowNumber] of worksheetXml.matchAll(DISTANT_CELL)) {
    if (toColumnNumber(letters) > MAX_COLUMN_COUNT) throw createColumnLimitError();
    if (Number(rowNumber) > MAX_ROW_NUMBER) throw createRowLimitError();
  }
}

function assertUnpackedSize(byteCount: number): void {
  if (byteCount <= MAX_UNPACKED_BYTE_COUNT) return;
  throw new UserFacingError(
    `This workbook is larger than ${formatByteCount(MAX_UNPACKED_BYTE_COUNT)} when unpacked. Save the sheet you need as “CSV UTF-8”.`,
  );
}

/** Reads only the directory, so that a refusal inflates nothing. */
function getDeclaredByteCount(bytes: Uint8Array): number {
  let byteCount = 0;
  unzipSync(bytes, {
    filter({ size, originalSize }) {
      byteCount += Math.max(size, originalSize);
      return false;
    },
  });
  return byteCount;
}

/** Returns the text of each XML part of an XLSX file, in chunks, keyed by the part's path. */
export async function unpackWorkbook(
  bytes: Uint8Array,
  reportProgress: ReportProgress,
): Promise<Map<string, string[]>> {
  assertUnpackedSize(getDeclaredByteCount(bytes));
  const parts = new Map<string, string[]>();
  let unpackedByteCount = 0;

  const unzip = new Unzip((file) => {
    if (!XML_PART_PATH.test(file.name)) return;
    const decoder = new TextDecoder();
    const chunks: string[] = [];
    parts.set(file.name, chunks);
    file.ondata = (error, data, isLast) => {
      if (error) throw error;
      // The directory can understate the size.
      unpackedByteCount += data.length;
      assertUnpackedSize(unpackedByteCount);
      const xml = decoder.decode(data, { stream: !isLast });
      if (WORKSHEET_PART_PATH.test(file.name)) {
        const overlap = chunks[chunks.length - 1]?.slice(-CHUNK_OVERLAP_LENGTH) ?? '';
        assertCellsWithinLimits(overlap + xml);
      }
      if (xml !== '') chunks.push(xml);
    };
    file.start();
  });
  unzip.register(UnzipInflate);

  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    await reportProgress(offset / bytes.length);
    const endOffset = offset + CHUNK_BYTE_COUNT;
    unzip.push(bytes.subarray(offset, endOffset), endOffset >= bytes.length);
  }
  return parts;
}
