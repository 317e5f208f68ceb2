const MIN_COLUMN_WIDTH = 128;
const MAX_COLUMN_WIDTH = 220;
const NAME_WIDTH = 112;
const NAME_WIDTH_WITH_AVATAR = 216;
const MIN_TABLE_WIDTH_WITH_AVATAR = 660;
const MAX_NAME_WIDTH_FRACTION = 0.45;
const HEADER_HEIGHT = 56;
const ROW_HEIGHT = 68;

/** In points. */
export interface GridMetrics {
  nameWidth: number;
  columnWidth: number;
  contentWidth: number;
  headerHeight: number;
  rowHeight: number;
  hasAvatar: boolean;
  isScrollable: boolean;
}

/** Columns share `tableWidth` when they fit in it, and scroll sideways otherwise. */
export function getGridMetrics(
  tableWidth: number,
  columnCount: number,
  fontScale: number,
): GridMetrics {
  const scale = Math.max(fontScale, 1);
  const hasAvatar = tableWidth >= MIN_TABLE_WIDTH_WITH_AVATAR;
  const nameWidth = Math.min(
    (hasAvatar ? NAME_WIDTH_WITH_AVATAR : NAME_WIDTH) * scale,
    tableWidth * MAX_NAME_WIDTH_FRACTION,
  );
  const sharedWidth = (tableWidth - nameWidth) / columnCount;
  const isScrollable = sharedWidth < MIN_COLUMN_WIDTH * scale;
  const columnWidth = isScrollable
    ? MIN_COLUMN_WIDTH * scale
    : Math.min(sharedWidth, MAX_COLUMN_WIDTH * scale);
  return {
    nameWidth,
    columnWidth,
    contentWidth: isScrollable ? nameWidth + columnWidth * columnCount : tableWidth,
    headerHeight: Math.round(HEADER_HEIGHT * scale),
    rowHeight: Math.round(ROW_HEIGHT * scale),
    hasAvatar,
    isScrollable,
  };
}
