export interface PaperSize {
  widthPoints: number;
  heightPoints: number;
}

const LETTER: PaperSize = { widthPoints: 612, heightPoints: 792 };
const A4: PaperSize = { widthPoints: 595, heightPoints: 842 };

const LETTER_LOCALE = /^[a-z]+(-[a-z]{4})?-(BZ|CA|CL|CO|CR|GT|MX|NI|PA|PH|PR|SV|US|VE)\b/i;

/** `locale` is a BCP 47 tag, such as `en-US`. */
export function getPaperSize(locale: string): PaperSize {
  return LETTER_LOCALE.test(locale) ? LETTER : A4;
}
