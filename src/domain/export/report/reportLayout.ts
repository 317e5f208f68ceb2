import type { PaperSize } from './paperSize';
import type { TextStyle } from './textMeasurement';

// CSS pixels. The style sheet and the paginator both read these values.
export const PAGE_MARGIN = 52;
export const CELL_GAP = 10;
export const ROW_PADDING = 6;
export const ROW_BORDER = 1;
export const MIN_CELL_HEIGHT = 32;
export const TITLE_HEIGHT = 38;
export const TILES_HEIGHT = 72;
export const BLOCK_GAP = 20;
export const COLUMN_HEADINGS_HEIGHT = 32;
export const FOOTER_PADDING = 10;
export const PAGE_NUMBER_WIDTH = 88;

const PIXELS_PER_POINT = 4 / 3;
/** A page box of the full height rounds up in the web view and adds a blank page. */
const PAGE_HEIGHT_TOLERANCE = 4;

export const TEXT_STYLES = {
  subtitle: { fontSize: 15, lineHeight: 21, isBold: false },
  holderName: { fontSize: 16, lineHeight: 21, isBold: true },
  holderDetails: { fontSize: 12.5, lineHeight: 21, isBold: false },
  title: { fontSize: 12.5, lineHeight: 17, isBold: true },
  body: { fontSize: 12, lineHeight: 17, isBold: false },
  caption: { fontSize: 11, lineHeight: 15, isBold: false },
  warning: { fontSize: 11, lineHeight: 15, isBold: false },
  footer: { fontSize: 10, lineHeight: 15, isBold: false },
} as const satisfies Record<string, TextStyle>;
export type TextStyleName = keyof typeof TEXT_STYLES;

export const COLUMN_NAMES = ['credential', 'number', 'expires', 'state', 'evidence'] as const;
export type ColumnName = (typeof COLUMN_NAMES)[number];

export interface ReportLayout {
  pageWidth: number;
  pageHeight: number;
  contentWidth: number;
  /** The width of the holder's name, and of the details beside it. */
  holderCellWidth: number;
  columnWidths: Record<ColumnName, number>;
}

export function getReportLayout({ widthPoints, heightPoints }: PaperSize): ReportLayout {
  const pageWidth = Math.floor(widthPoints * PIXELS_PER_POINT);
  const contentWidth = pageWidth - 2 * PAGE_MARGIN;
  const fixedWidths = { number: 96, expires: 104, state: 94, evidence: 170 };
  const usedWidth = Object.values(fixedWidths).reduce((sum, width) => sum + width + CELL_GAP, 0);
  return {
    pageWidth,
    pageHeight: Math.floor(heightPoints * PIXELS_PER_POINT) - PAGE_HEIGHT_TOLERANCE,
    contentWidth,
    holderCellWidth: (contentWidth - CELL_GAP) / 2,
    columnWidths: { credential: contentWidth - usedWidth, ...fixedWidths },
  };
}
