const MIN_REGULAR_TABLE_WIDTH = 660;
const REGULAR_NAME_WIDTH = 204;
const COMPACT_NAME_WIDTH = 112;
const MAX_NAME_WIDTH = 400;
const MIN_INLINE_COLUMN_WIDTH = 128;
/** Leaves part of a third column visible on a phone, which shows that the table scrolls. */
const MIN_COLUMN_WIDTH = 98;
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
  /** Omits the avatars. */
  isCompact: boolean;
  /** Puts each cell's icon above its text. */
  isStacked: boolean;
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
  const minNameWidth = (isCompact ? COMPACT_NAME_WIDTH : REGULAR_NAME_WIDTH) * scale;
  const spareWidth = tableWidth - END_PADDING - columnCount * MAX_COLUMN_WIDTH * scale;
  const nameWidth = Math.min(
    Math.max(minNameWidth, spareWidth),
    MAX_NAME_WIDTH * scale,
    tableWidth * MAX_NAME_WIDTH_FRACTION,
  );
  const sharedWidth = (tableWidth - nameWidth - END_PADDING) / columnCount;
  const isScrollable = sharedWidth < MIN_COLUMN_WIDTH * scale;
  const columnWidth = isScrollable
    ? MIN_COLUMN_WIDTH * scale
    : Math.min(sharedWidth, MAX_COLUMN_WIDTH * scale);
  return {
    nameWidth,
    columnWidth,
    contentWidth: isScrollable ? nameWidth + columnWidth * columnCount + END_PADDING : tableWidth,
    headerHeight: Math.round(HEADER_HEIGHT * scale),
    rowHeight: Math.round(ROW_HEIGHT * scale),
    isCompact,
    isStacked: columnWidth < MIN_INLINE_COLUMN_WIDTH * scale,
    isScrollable,
  };
}
