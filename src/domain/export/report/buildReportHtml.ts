import type { CredentialRow } from '../../credential/credentialRow';
import { UserFacingError } from '../../error/UserFacingError';
import { formatNumber } from '../../text/formatCount';
import type { ExportContent, ExportedHolder } from '../exportContent';
import { mapChunks, type ReportProgress } from '../../task/mapChunks';
import type { PaperSize } from './paperSize';
import { getReportLayout } from './reportLayout';
import { renderDocument, renderPage } from './reportMarkup';
import { ReportPaginator } from './ReportPaginator';
import { createRowFormatter } from './reportRows';
import { buildReportSummary, type GenerationTime } from './reportSummary';

/** The web view holds the whole document in memory. This many rows fill about 800 pages. */
const MAX_CREDENTIAL_COUNT = 10_000;
const ROWS_PER_CHUNK = 250;
const PAGES_PER_CHUNK = 40;

interface ReportOptions extends GenerationTime {
  paperSize: PaperSize;
  /** The relative paths of evidence files to flag as missing. */
  storedNames: ReadonlySet<string>;
}

interface ReportEntry {
  holder: ExportedHolder;
  row: CredentialRow | null;
}

function listHolderEntries(holder: ExportedHolder): ReportEntry[] {
  if (holder.rows.length === 0) return [{ holder, row: null }];
  return holder.rows.map((row) => ({ holder, row }));
}

export async function buildReportHtml(
  content: ExportContent,
  options: ReportOptions,
  reportProgress: ReportProgress,
): Promise<string> {
  if (content.credentials.length > MAX_CREDENTIAL_COUNT) {
    throw new UserFacingError(
      `A PDF report holds up to ${formatNumber(MAX_CREDENTIAL_COUNT)} credentials. Choose fewer holders, or export the CSV register.`,
    );
  }
  const layout = getReportLayout(options.paperSize);
  const summary = buildReportSummary(content, options);
  const formatRow = createRowFormatter(content, options.storedNames);
  const paginator = new ReportPaginator(layout, summary);

  await mapChunks(
    content.holders.flatMap(listHolderEntries),
    ROWS_PER_CHUNK,
    (fraction) => reportProgress(fraction / 2),
    (entries) =>
      entries.forEach(({ holder, row }) => paginator.addRow(holder, row && formatRow(row))),
  );
  const { pages } = paginator;
  const chunks = await mapChunks(
    pages,
    PAGES_PER_CHUNK,
    (fraction) => reportProgress((1 + fraction) / 2),
    (chunk, startIndex) =>
      chunk.map((page, index) => renderPage(page, startIndex + index + 1, pages.length, summary)),
  );
  return renderDocument(chunks.flat().join('\n'), summary, layout);
}
