const MIN_REGULAR_TABLE_WIDTH = 660;
const REGULAR_WIDTHS = { name: 216, minColumn: 128 };
/** Leaves part of a third column visible on a phone, which shows that the table scrolls. */
const COMPACT_WIDTHS = { name: 112, minColumn: 98 };
const MAX_COLUMN_WIDTH = 240;
const MAX_NAME_WIDTH_FRACTION = 0.45;
const END_PADDING = 6;
const HEADER_HEIGHT = 56;
const ROW_HEIGHT = 66;

/** In points. */
export interface GridMetrics {
  nameWidth: number;
  columnWidth: number;
  contentWidth: number;
  headerHeight: number;
  rowHeight: number;
  /** Omits the avatars, and puts each cell's icon above its text. */
  isCompact: boolean;
  isScrollable: boolean;
}

/** Columns share `tableWidth` when they fit in it, and scroll sideways otherwise. */
export function getGridMetrics(
  tableWidth: number,
  columnCount: number,
  fontScale: number,
): GridMetrics {
  const scale = Math.max(fontScale, 1);
  const isCompact = tableWidth < MIN_REGULAR_TABLE_WIDTH;
  const widths = isCompact ? COMPACT_WIDTHS : REGULAR_WIDTHS;
  const nameWidth = Math.min(widths.name * scale, tableWidth * MAX_NAME_WIDTH_FRACTION);
  const sharedWidth = (tableWidth - nameWidth - END_PADDING) / columnCount;
  const isScrollable = sharedWidth < widths.minColumn * scale;
  const columnWidth = isScrollable
    ? widths.minColumn * scale
    : Math.min(sharedWidth, MAX_COLUMN_WIDTH * scale);
  return {
    nameWidth,
    columnWidth,
    contentWidth: isScrollable ? nameWidth + columnWidth * columnCount + END_PADDING : tableWidth,
    headerHeight: Math.round(HEADER_HEIGHT * scale),
    rowHeight: Math.round(ROW_HEIGHT * scale),
    isCompact,
    isScrollable,
  };
}
