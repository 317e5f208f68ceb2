import type { EvidenceMimeType } from '../record/types';
import { BYTES_PER_MEGABYTE } from '../text/formatByteCount';

export const MAX_EVIDENCE_BYTE_COUNT = 25 * BYTES_PER_MEGABYTE;

const FILE_EXTENSIONS: Record<EvidenceMimeType, string> = {
  'application/pdf': 'pdf',
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/heic': 'heic',
};

export function isImageType(mimeType: EvidenceMimeType): boolean {
  return mimeType !== 'application/pdf';
}

export function getFileKindLabel(mimeType: EvidenceMimeType): 'Photo' | 'PDF' {
  return isImageType(mimeType) ? 'Photo' : 'PDF';
}

/** Returns the extension without a leading dot. */
export function getFileExtension(mimeType: EvidenceMimeType): string {
  return FILE_EXTENSIONS[mimeType];
}
