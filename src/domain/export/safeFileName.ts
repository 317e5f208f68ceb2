// At up to 4 bytes each, this leaves room for a title and date within the limit of 255 bytes.
const MAX_CHARACTER_COUNT = 50;
const FALLBACK_NAME = 'Untitled';

// Path separators, characters that Windows reserves, characters with a meaning in a file URI,
// control characters, and the direction overrides that can disguise an extension.
const UNSAFE_CHARACTERS = /[/\\:*?"<>|#%\u202a-\u202e\u2066-\u2069]|[^ -~\u00a0-\uffff]/g;
const EDGE_PUNCTUATION = /^[ .]+|[ .]+$/g;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

/** Returns a non-empty path segment, without an extension, that every file system accepts. */
export function toSafeFileName(text: string): string {
  const cleanText = text
    .normalize('NFC')
    .replace(UNSAFE_CHARACTERS, ' ')
    .replace(/\.{2,}/g, '.')
    .replace(/\s+/g, ' ')
    .replace(EDGE_PUNCTUATION, '');
  const name = [...cleanText].slice(0, MAX_CHARACTER_COUNT).join('').replace(EDGE_PUNCTUATION, '');
  return name.replace(WINDOWS_DEVICE_NAME, '$1_') || FALLBACK_NAME;
}
