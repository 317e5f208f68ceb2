import type { EvidenceMimeType } from '../record/types';

/** Covers the brand list of a HEIC file and any whitespace before a PDF header. */
export const SIGNATURE_BYTE_COUNT = 256;

// Some generators write a UTF-8 byte-order mark or blank lines first, and PDF readers accept it.
const PDF_HEADER = /^(?:\xEF\xBB\xBF)?\s*%PDF-\d/;
const JPEG_HEADER = '\xFF\xD8\xFF';
const PNG_HEADER = '\x89PNG\r\n\x1A\n';
const HEIC_BRANDS = ['heic', 'heix', 'heim', 'heis', 'hevc', 'hevx'];

/** Videos and AVIF images also start with an `ftyp` box, so one of its brands must be HEIC. */
function hasHeicBrand(header: string): boolean {
  if (header.slice(4, 8) !== 'ftyp') return false;
  const boxByteCount = header.charCodeAt(2) * 256 + header.charCodeAt(3);
  const brands = header.slice(8, boxByteCount).match(/[\s\S]{4}/g) ?? [];
  return brands.some((brand) => HEIC_BRANDS.includes(brand));
}

/** `bytes` is the start of a file. Returns null for a type that is not accepted as evidence. */
export function detectMimeType(bytes: Uint8Array): EvidenceMimeType | null {
  const header = String.fromCharCode(...bytes.subarray(0, SIGNATURE_BYTE_COUNT));
  if (PDF_HEADER.test(header)) return 'application/pdf';
  if (header.startsWith(JPEG_HEADER)) return 'image/jpeg';
  if (header.startsWith(PNG_HEADER)) return 'image/png';
  return hasHeicBrand(header) ? 'image/heic' : null;
}
