import type { CalendarDate } from '../date/types';
import type { ExportType } from '../record/types';

export interface ExportOptions {
  type: ExportType;
  /** Null selects every active holder. */
  holderIds: readonly string[] | null;
  isMasked: boolean;
  includesTemplateVersions: boolean;
  /** A future date makes the PDF report a forecast. Null means the current date. */
  asOfDate: CalendarDate | null;
}

interface ExportFormat {
  label: string;
  /** `label` as it reads inside a sentence. */
  noun: string;
  extension: string;
  mimeType: string;
  /** Overrides `ExportOptions.isMasked`; null when the user chooses. */
  fixedMasking: boolean | null;
}

export const EXPORT_FORMATS: Record<ExportType, ExportFormat> = {
  pdf: {
    label: 'PDF report',
    noun: 'PDF report',
    extension: 'pdf',
    mimeType: 'application/pdf',
    fixedMasking: null,
  },
  csv: {
    label: 'CSV register',
    noun: 'CSV register',
    extension: 'csv',
    mimeType: 'text/csv',
    fixedMasking: null,
  },
  calendar: {
    label: 'Calendar file',
    noun: 'calendar file',
    extension: 'ics',
    mimeType: 'text/calendar',
    fixedMasking: true,
  },
  evidencePackage: {
    label: 'Evidence package',
    noun: 'evidence package',
    extension: 'zip',
    mimeType: 'application/zip',
    fixedMasking: false,
  },
};

/** Returns null unless the export is a forecast. Only the PDF report can label one. */
export function getForecastDate(
  { type, asOfDate }: ExportOptions,
  currentDate: CalendarDate,
): CalendarDate | null {
  return type === 'pdf' && asOfDate !== null && asOfDate > currentDate ? asOfDate : null;
}
