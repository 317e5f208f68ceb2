import { formatNearDate } from '../date/formatDate';
import type { CalendarDate } from '../date/types';
import type { Evidence, EvidenceFile } from '../record/types';
import { formatByteCount } from '../text/formatByteCount';
import { joinDetails } from '../text/joinDetails';
import { getFileKindLabel } from './fileTypes';

type FileDescription = Omit<EvidenceFile, 'relativePath'>;

/** The result is not redacted. */
export function getFileTitle(file: FileDescription): string {
  return file.fileName ?? getFileKindLabel(file.mimeType);
}

/** The result is not redacted. */
export function getEvidenceTitle({ label, file, seenOn, reference }: Evidence): string {
  if (label !== null) return label;
  if (file !== null) return getFileTitle(file);
  if (seenOn !== null) return 'Original seen';
  return reference === null ? 'Note' : 'Reference';
}

/** Returns `Photo · 1.8 MB`. */
export function describeFile(file: FileDescription): string {
  return joinDetails(getFileKindLabel(file.mimeType), formatByteCount(file.sizeBytes));
}

/** Returns `Photo · 1.8 MB`, or `No file · Feb 2, 2026` for metadata-only evidence. */
export function describeContent({ file, seenOn }: Evidence, currentDate: CalendarDate): string {
  if (file !== null) return describeFile(file);
  return joinDetails('No file', seenOn && formatNearDate(seenOn, currentDate));
}
