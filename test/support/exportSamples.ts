import { listEvidenceFiles } from '../../src/domain/backup/recordSummary';
import type { ExportOptions } from '../../src/domain/export/exportOptions';
import { buildReportHtml } from '../../src/domain/export/report/buildReportHtml';
import { getPaperSize } from '../../src/domain/export/report/paperSize';
import type { Records } from '../../src/domain/record/types';
import { selectExportContent } from '../../src/store/export/exportSelectors';
import type { RootState } from '../../src/store/types';

export const EXPORT_OPTIONS: ExportOptions = {
  type: 'pdf',
  holderIds: null,
  isMasked: true,
  includesTemplateVersions: true,
  asOfDate: null,
};

/** Text that a browser, spreadsheet, calendar or file system could take for syntax. */
export const SYNTAX_LIKE_TEXTS = [
  '<script>alert(1)</script>',
  '=1+1',
  'He said "a, b"; c\\d & e',
  'First line\r\nEND:VEVENT',
  '../../outside',
  '电气工程师 李明',
  'Ärztekammer Şahin Ковальчук 🦺',
];

export async function ignoreProgress() {}

/** The content of an export on 2027-01-10. */
export function getExportContent(records: Records, options: Partial<ExportOptions> = {}) {
  const state = { storage: { records }, time: { currentDate: '2027-01-10' } } as RootState;
  return selectExportContent(state, { ...EXPORT_OPTIONS, ...options });
}

export function getReportHtml(
  records: Records,
  options: Partial<ExportOptions> = {},
  locale = 'en-US',
) {
  const reportOptions = {
    paperSize: getPaperSize(locale),
    time: '09:41',
    timeZoneName: 'America/Chicago',
    storedNames: new Set(listEvidenceFiles(records).map(({ relativePath }) => relativePath)),
  };
  return buildReportHtml(getExportContent(records, options), reportOptions, ignoreProgress);
}

export function createEvidenceFile(relativePath: string, fileName: string | null = null) {
  return { relativePath, fileName, mimeType: 'image/jpeg' as const, sizeBytes: 3 };
}
