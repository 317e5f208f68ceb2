import Papa from 'papaparse';
import { CATEGORY_LABELS, STATE_LABELS } from '../credential/labels';
import type { ExportContent, ExportedCredential } from './exportContent';
import { mapChunks, type ReportProgress } from '../task/mapChunks';

const HEADERS = [
  'Holder',
  'Title',
  'Category',
  'Issuer',
  'Identifier',
  'Issue date',
  'Expiry date',
  'State',
  'Template name',
  'Template version',
  'Latest evidence version',
];
const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';
const ROWS_PER_CHUNK = 1000;

// Papaparse's default pattern misses text that has a line break, leading spaces or full-width signs.
const FORMULA_START = /^(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;

type Cell = string | number | null | undefined;

function toCells({ holder, row }: ExportedCredential, content: ExportContent): Cell[] {
  const { credential, currentPeriod, evidence } = row;
  return [
    holder.name,
    content.redact(credential.title, holder.id),
    CATEGORY_LABELS[credential.category],
    credential.issuer && content.redact(credential.issuer, holder.id),
    credential.identifier && content.formatIdentifier(credential.identifier),
    currentPeriod?.issueDate,
    currentPeriod?.expiryDate,
    STATE_LABELS[row.state],
    holder.template?.name,
    holder.template?.version,
    evidence[evidence.length - 1]?.version,
  ];
}

function formatLines(rows: Cell[][]): string {
  return Papa.unparse(rows, { newline: LINE_END, escapeFormulae: FORMULA_START }) + LINE_END;
}

/** Returns RFC 4180 text with a byte-order mark, and one line per credential. */
export async function buildCsvRegister(
  content: ExportContent,
  reportProgress: ReportProgress,
): Promise<string> {
  const chunks = await mapChunks(content.credentials, ROWS_PER_CHUNK, reportProgress, (chunk) =>
    formatLines(chunk.map((credential) => toCells(credential, content))),
  );
  return BYTE_ORDER_MARK + formatLines([HEADERS]) + chunks.join('');
}
