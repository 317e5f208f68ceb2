import {
  BLOCK_GAP,
  CELL_GAP,
  COLUMN_HEADINGS_HEIGHT,
  COLUMN_NAMES,
  FOOTER_PADDING,
  MIN_CELL_HEIGHT,
  PAGE_MARGIN,
  PAGE_NUMBER_WIDTH,
  ROW_BORDER,
  ROW_PADDING,
  TEXT_STYLES,
  TILES_HEIGHT,
  TITLE_HEIGHT,
  type ReportLayout,
} from './reportLayout';

/**
 * The fixed page width makes iOS and Android print at the same scale. The web view cannot load the
 * app's fonts, so the report uses the system's. A page has a minimum height and does not clip:
 * text taller than its estimate would add a sheet instead of being lost.
 */
export function buildStyleSheet(layout: ReportLayout): string {
  const textRules = Object.entries(TEXT_STYLES).map(
    ([name, { fontSize, lineHeight, isBold }]) =>
      `.${name} { font-size: ${fontSize}px; line-height: ${lineHeight}px; font-weight: ${isBold ? 600 : 400}; }`,
  );
  const columnRules = COLUMN_NAMES.map(
    (name, index) => `.row > :nth-child(${index + 1}) { width: ${layout.columnWidths[name]}px; }`,
  );
  return `
@page { margin: 0; }
* { box-sizing: border-box; margin: 0; }
html, body { width: ${layout.pageWidth}px; }
body {
  color: #141C2B; background: #FFFFFF;
  font-family: -apple-system, Roboto, "Helvetica Neue", Arial, sans-serif;
  font-variant-ligatures: no-common-ligatures; overflow-wrap: break-word;
  -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact;
}
svg {
  flex: none; width: 14px; height: 14px; fill: none; stroke: currentColor;
  stroke-width: 2.2; stroke-linecap: round; stroke-linejoin: round;
}
${textRules.join('\n')}
${columnRules.join('\n')}
.subtitle, .holderDetails, .caption, .footer, .headings, .empty { color: #586173; }
.warning { color: #8F5200; }
.expired { color: #B3261E; background: #FCE9E7; }
.missing { color: #6B3FB8; background: #F0EAFB; }
.expiring { color: #8F5200; background: #FDF0D7; }
.ready { color: #17693F; background: #E1F3E8; }
.page { min-height: ${layout.pageHeight}px; padding: ${PAGE_MARGIN}px; display: flex; flex-direction: column; }
.page + .page { page-break-before: always; }
.titleBar { display: flex; justify-content: space-between; height: ${TITLE_HEIGHT}px; }
h1 { font-size: 28px; line-height: 34px; letter-spacing: -0.6px; }
.brand { display: flex; align-items: center; gap: 6px; height: 28px; color: #2150C8; font-size: 16px; font-weight: 600; }
.brand svg { width: 23px; height: 23px; stroke-width: 2; }
.tiles { display: flex; gap: 8px; height: ${TILES_HEIGHT}px; margin-top: ${BLOCK_GAP}px; }
.tile { flex: 1; padding: 10px 14px; border-radius: 14px; }
.count { font-size: 26px; line-height: 31px; font-weight: 700; }
.label, .badge { display: flex; align-items: center; gap: 5px; font-weight: 600; white-space: nowrap; }
.label { font-size: 13px; line-height: 19px; }
.badge { width: max-content; height: 24px; padding: 0 9px 0 7px; border-radius: 12px; font-size: 12px; }
.holder { display: flex; gap: ${CELL_GAP}px; padding-top: ${BLOCK_GAP}px; }
.holder > * { width: ${layout.holderCellWidth}px; }
.holderDetails { text-align: right; }
.row {
  display: flex; align-items: flex-start; gap: ${CELL_GAP}px; padding: ${ROW_PADDING}px 0;
  border-bottom: ${ROW_BORDER}px solid #E4E2DB; page-break-inside: avoid;
}
.row > * { flex: none; }
.row > div { display: flex; flex-direction: column; justify-content: center; min-height: ${MIN_CELL_HEIGHT}px; }
.row.headings { align-items: flex-end; height: ${COLUMN_HEADINGS_HEIGHT}px; border-color: #141C2B; font-size: 11px; line-height: 15px; font-weight: 600; }
.row > .empty { width: 100%; line-height: ${MIN_CELL_HEIGHT}px; }
.tables { flex: 1 0 auto; padding-bottom: ${FOOTER_PADDING - ROW_BORDER}px; }
.footer { display: flex; align-items: flex-end; padding-top: ${FOOTER_PADDING}px; border-top: ${ROW_BORDER}px solid #E4E2DB; }
.notes { flex: 1; }
.pageNumber { width: ${PAGE_NUMBER_WIDTH}px; text-align: right; font-weight: 600; }
`;
}
