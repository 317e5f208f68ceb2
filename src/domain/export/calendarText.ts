// Content lines of RFC 5545, sections 3.1 and 3.3.11.

const MAX_LINE_BYTE_COUNT = 75;
const SHORT_ASCII_LINE = /^[ -~]{0,75}$/;
const LINE_BREAKS = /\r\n|[\r\n\u0085\u2028\u2029]/g;
const CONTROL_CHARACTERS = /[^ -~\u00a0-\uffff]/g;

export function escapeCalendarText(text: string): string {
  return text
    .replace(/[\\;,]/g, '\\$&')
    .replace(LINE_BREAKS, '\\n')
    .replace(CONTROL_CHARACTERS, ' ');
}

function countUtf8Bytes(codePoint: number): number {
  if (codePoint < 0x80) return 1;
  if (codePoint < 0x800) return 2;
  return codePoint < 0x10000 ? 3 : 4;
}

/** Folds `line` at 75 bytes of UTF-8, never inside a character. */
function foldLine(line: string): string {
  if (SHORT_ASCII_LINE.test(line)) return line;
  const segments: string[] = [];
  let startIndex = 0;
  let byteCount = 0;
  for (let index = 0; index < line.length;) {
    const characterByteCount = countUtf8Bytes(line.codePointAt(index) ?? 0);
    if (byteCount + characterByteCount > MAX_LINE_BYTE_COUNT) {
      segments.push(line.slice(startIndex, index));
      startIndex = index;
      byteCount = ' '.length;
    }
    byteCount += characterByteCount;
    index += characterByteCount === 4 ? 2 : 1;
  }
  return [...segments, line.slice(startIndex)].join('\r\n ');
}

export function formatCalendarLines(lines: readonly string[]): string {
  return `${lines.map(foldLine).join('\r\n')}\r\n`;
}
