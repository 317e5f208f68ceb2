// The web view chooses the fonts, so these are upper bounds in em: the widths of DejaVu Sans, which
// is wider than San Francisco and Roboto, and generous values for the other scripts.
const WIDTH_CLASSES: readonly (readonly [characters: RegExp, width: number])[] = [
  [/[ ijlI.,:;'|/\\·’]/, 0.34],
  [/[frt!()[\]-]/, 0.43],
  [/[mwMW@%]/, 1],
  [/[a-z\d•]/, 0.64],
  [/[A-Z]/, 0.79],
  [/[!-~]/, 0.84],
  [/[\u00a0-\u017f\u0370-\u045f\u2010-\u2027\u3000-\u9fff\uac00-\ud7a3\uff00-\uffef]/, 1.1],
  // Ligatures of whole Arabic phrases, and the two-em and three-em dashes.
  [/[\ufdf0-\ufdfd\u2e3a\u2e3b]/, 12],
];
const DEFAULT_WIDTH = 2;
const BOLD_FACTOR = 1.17;

export interface TextStyle {
  fontSize: number;
  lineHeight: number;
  isBold: boolean;
}

const widthsByCharacter = new Map<string, number>();

function getCharacterWidth(character: string): number {
  let width = widthsByCharacter.get(character);
  if (width === undefined) {
    width = WIDTH_CLASSES.find(([characters]) => characters.test(character))?.[1] ?? DEFAULT_WIDTH;
    widthsByCharacter.set(character, width);
  }
  return width;
}

function getWordWidth(word: string): number {
  let width = 0;
  for (let index = 0; index < word.length; index++) width += getCharacterWidth(word.charAt(index));
  return width;
}

/** Returns an upper bound, in pixels, on the height of `text` wrapped at `width` pixels. */
export function estimateTextHeight(text: string, style: TextStyle, width: number): number {
  const lineWidth = width / (style.fontSize * (style.isBold ? BOLD_FACTOR : 1));
  let lineCount = 0;
  let remainingWidth = 0;
  for (const word of text.split(/[ \t\r\n]+/)) {
    const wordWidth = getWordWidth(word);
    if (wordWidth < remainingWidth) {
      remainingWidth -= wordWidth + getCharacterWidth(' ');
    } else {
      // A word longer than the line can break at a hyphen and leave half of each line empty.
      lineCount += wordWidth <= lineWidth ? 1 : Math.ceil((2 * wordWidth) / lineWidth);
      remainingWidth = lineWidth - wordWidth - getCharacterWidth(' ');
    }
  }
  return lineCount * style.lineHeight;
}
