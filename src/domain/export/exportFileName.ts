import type { ExportType } from '../record/types';
import type { ExportContent } from './exportContent';
import { EXPORT_FORMATS } from './exportOptions';
import { toSafeFileName } from './safeFileName';

const FILE_TITLES: Record<ExportType, string> = {
  pdf: 'Readiness report',
  csv: 'Credential register',
  calendar: 'Expiry dates',
  evidencePackage: 'Evidence package',
};

/** Returns `Readiness report 2027-01-10.pdf`, after the holder's name when there is only one. */
export function getExportFileName(type: ExportType, content: ExportContent): string {
  const { holders, forecastDate, currentDate } = content;
  const prefix = holders.length === 1 && holders[0] ? `${toSafeFileName(holders[0].name)} - ` : '';
  const title = forecastDate ? `Forecast for ${forecastDate} made` : FILE_TITLES[type];
  return `${prefix}${title} ${currentDate}.${EXPORT_FORMATS[type].extension}`;
}
