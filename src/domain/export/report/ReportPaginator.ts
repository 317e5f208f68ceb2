import type { ExportedHolder } from '../exportContent';
import {
  BLOCK_GAP,
  COLUMN_HEADINGS_HEIGHT,
  FOOTER_PADDING,
  MIN_CELL_HEIGHT,
  PAGE_MARGIN,
  PAGE_NUMBER_WIDTH,
  ROW_BORDER,
  ROW_PADDING,
  TEXT_STYLES,
  TILES_HEIGHT,
  TITLE_HEIGHT,
  type ColumnName,
  type ReportLayout,
  type TextStyleName,
} from './reportLayout';
import type { Paragraph, ReportRow } from './reportRows';
import { describeHolder, type ReportSummary } from './reportSummary';
import { estimateTextHeight } from './textMeasurement';

/** The rows of one holder on one page. It has no rows when the holder has no credentials. */
export interface ReportTable {
  heading: string;
  details: string;
  rows: ReportRow[];
}
export type ReportPage = ReportTable[];

const ROW_FRAME_HEIGHT = 2 * ROW_PADDING + ROW_BORDER;
const MAX_EVIDENCE_HEIGHT = 400;

/** Assigns rows to pages from upper bounds on their heights, so that no row crosses a page. */
export class ReportPaginator {
  readonly pages: ReportPage[] = [];
  private readonly layout: ReportLayout;
  private readonly bodyHeight: number;
  private readonly heightCache = new Map<string, number>();
  private page: ReportPage = [];
  private remainingHeight: number;
  private currentHolder: ExportedHolder | null = null;

  constructor(layout: ReportLayout, summary: ReportSummary) {
    const { contentWidth, pageHeight } = layout;
    const footerWidth = contentWidth - PAGE_NUMBER_WIDTH;
    const footerHeight =
      2 * FOOTER_PADDING + this.measureTexts(summary.footerLines, 'footer', footerWidth);
    const subtitleHeight = this.measureTexts(summary.subtitles, 'subtitle', contentWidth);
    const headerHeight = TITLE_HEIGHT + subtitleHeight + BLOCK_GAP + TILES_HEIGHT;
    this.layout = layout;
    this.bodyHeight = pageHeight - 2 * PAGE_MARGIN - footerHeight;
    this.remainingHeight = this.bodyHeight - headerHeight;
    this.pages.push(this.page);
  }

  /** Call in order of holder. `row` is null for a holder without credentials. */
  addRow(holder: ExportedHolder, row: ReportRow | null): void {
    if (row === null) {
      this.startTable(holder, ROW_FRAME_HEIGHT + MIN_CELL_HEIGHT);
      return;
    }
    for (const part of this.splitRow(row)) {
      const height = this.measureRow(part);
      const openTable = holder === this.currentHolder ? this.page[this.page.length - 1] : undefined;
      if (openTable && height <= this.remainingHeight) {
        openTable.rows.push(part);
        this.remainingHeight -= height;
      } else {
        this.startTable(holder, height).rows.push(part);
      }
    }
  }

  /** Reserves the heading together with the first row, so that a heading never ends a page. */
  private startTable(holder: ExportedHolder, firstRowHeight: number): ReportTable {
    const heading = holder === this.currentHolder ? `${holder.name} (continued)` : holder.name;
    const table = { heading, details: describeHolder(holder), rows: [] };
    const headingHeight = Math.max(
      this.measureText(heading, 'holderName', this.layout.holderCellWidth),
      this.measureText(table.details, 'holderDetails', this.layout.holderCellWidth),
    );
    const height = BLOCK_GAP + headingHeight + COLUMN_HEADINGS_HEIGHT + firstRowHeight;
    if (height > this.remainingHeight) {
      this.page = [];
      this.pages.push(this.page);
      this.remainingHeight = this.bodyHeight;
    }
    this.page.push(table);
    this.remainingHeight -= height;
    this.currentHolder = holder;
    return table;
  }

  /** A credential can have any amount of evidence, so a long list continues in further rows. */
  private splitRow(row: ReportRow): ReportRow[] {
    if (row.evidence.length === 1) return [row];
    const continuedTitle: Paragraph[] = [
      ...row.credential.slice(0, 1),
      { style: 'caption', text: 'Evidence continued' },
    ];
    let evidence: Paragraph[][] = [];
    let evidenceHeight = 0;
    const parts = [{ ...row, evidence }];
    for (const paragraphs of row.evidence) {
      const height = this.measureCell(paragraphs, 'evidence');
      if (evidence.length > 0 && evidenceHeight + height > MAX_EVIDENCE_HEIGHT) {
        evidence = [];
        evidenceHeight = 0;
        parts.push({ ...row, credential: continuedTitle, evidence });
      }
      evidence.push(paragraphs);
      evidenceHeight += height;
    }
    return parts;
  }

  private measureRow(row: ReportRow): number {
    const cellHeight = Math.max(
      MIN_CELL_HEIGHT,
      this.measureCell(row.credential, 'credential'),
      this.measureCell(row.number, 'number'),
      this.measureCell(row.expires, 'expires'),
      this.measureCell(row.evidence.flat(), 'evidence'),
    );
    return ROW_FRAME_HEIGHT + cellHeight;
  }

  private measureCell(paragraphs: readonly Paragraph[], columnName: ColumnName): number {
    const width = this.layout.columnWidths[columnName];
    return paragraphs.reduce(
      (sum, { text, style }) => sum + this.measureText(text, style, width),
      0,
    );
  }

  private measureTexts(texts: readonly string[], style: TextStyleName, width: number): number {
    return texts.reduce((sum, text) => sum + this.measureText(text, style, width), 0);
  }

  private measureText(text: string, style: TextStyleName, width: number): number {
    const key = `${style} ${width} ${text}`;
    const height = this.heightCache.get(key) ?? estimateTextHeight(text, TEXT_STYLES[style], width);
    this.heightCache.set(key, height);
    return height;
  }
}
