import { toBytes } from '../../../test/support/evidenceFiles';
import { detectMimeType } from './fileSignature';

describe('detectMimeType', () => {
  it.each([
    ['a PDF', '%PDF-1.4\n', 'application/pdf'],
    ['a PDF after a byte-order mark', '\xEF\xBB\xBF\r\n%PDF-2.0', 'application/pdf'],
    ['a JFIF JPEG', '\xFF\xD8\xFF\xE0\0\x10JFIF', 'image/jpeg'],
    ['an Exif JPEG', '\xFF\xD8\xFF\xE1\0\x10Exif', 'image/jpeg'],
    ['a PNG', '\x89PNG\r\n\x1A\n\0\0\0\rIHDR', 'image/png'],
    ['a HEIC by its major brand', '\0\0\0\x18ftypheic\0\0\0\0mif1miaf', 'image/heic'],
    ['a HEIC by a compatible brand', '\0\0\0\x18ftypmif1\0\0\0\0mif1heic', 'image/heic'],
  ])('recognizes %s', (_, header, expected) => {
    expect(detectMimeType(toBytes(header))).toBe(expected);
  });

  it.each([
    ['text that mentions a PDF header', 'A PDF starts with %PDF-1.4'],
    ['a ZIP archive that stores a PDF', 'PK\x03\x04card.pdf%PDF-1.4'],
    ['an AVIF image', '\0\0\0\x18ftypavif\0\0\0\0mif1miaf'],
    ['a video with a HEIC brand after its ftyp box', '\0\0\0\x14ftypqt  \0\0\0\0qt  heic'],
    ['a GIF', 'GIF89a'],
    ['a truncated PNG signature', '\x89PNG'],
  ])('rejects %s', (_, header) => {
    expect(detectMimeType(toBytes(header))).toBeNull();
  });
});
