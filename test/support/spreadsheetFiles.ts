import { strToU8, zipSync } from 'fflate';

/**
 * A string is a text cell. `serial` is a date cell, `padded` a number in the format `00000`, and
 * `error` a formula error such as `#N/A`.
 */
type XlsxCell =
  string | number | null | { serial: number } | { padded: number } | { error: string };

interface XlsxOptions {
  hiddenSheet?: string;
  /** A range such as `A2:A3`, merged in every sheet. */
  mergedRange?: string;
}

const MAIN_NAMESPACE = 'xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"';
const RELATIONSHIPS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const STYLES = `<styleSheet ${MAIN_NAMESPACE}><numFmts><numFmt numFmtId="164" formatCode="00000"/></numFmts><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/><xf numFmtId="164"/></cellXfs></styleSheet>`;

export function createCsv(...lines: string[]): Uint8Array {
  return strToU8(lines.join('\n'));
}

function toCellXml(cell: XlsxCell, address: string): string {
  if (cell === null) return '';
  if (typeof cell === 'number') return `<c r="${address}"><v>${cell}</v></c>`;
  if (typeof cell === 'string') {
    const text = cell.replace(/&/g, '&amp;').replace(/</g, '&lt;');
    return `<c r="${address}" t="inlineStr"><is><t xml:space="preserve">${text}</t></is></c>`;
  }
  if ('padded' in cell) return `<c r="${address}" s="2"><v>${cell.padded}</v></c>`;
  return 'serial' in cell
    ? `<c r="${address}" s="1"><v>${cell.serial}</v></c>`
    : `<c r="${address}" t="e"><v>${cell.error}</v></c>`;
}

function toRowsXml(rows: XlsxCell[][]): string {
  const rowsXml = rows.map((cells, rowIndex) => {
    const cellsXml = cells.map((cell, index) =>
      toCellXml(cell, `${String.fromCharCode(65 + index)}${rowIndex + 1}`),
    );
    return `<row r="${rowIndex + 1}">${cellsXml.join('')}</row>`;
  });
  return rowsXml.join('');
}

/** Each sheet is given as rows of up to 26 cells, or as the XML of its rows. */
export function createXlsx(
  sheets: Record<string, XlsxCell[][] | string>,
  { hiddenSheet, mergedRange }: XlsxOptions = {},
): Uint8Array {
  const names = Object.keys(sheets);
  const sheetsXml = names.map(
    (name, index) =>
      `<sheet name="${name}" sheetId="${index + 1}" state="${name === hiddenSheet ? 'hidden' : 'visible'}" r:id="rId${index}"/>`,
  );
  const relationshipsXml = names.map(
    (_, index) =>
      `<Relationship Id="rId${index}" Type="${RELATIONSHIPS}/worksheet" Target="worksheets/sheet${index}.xml"/>`,
  );
  const parts: Record<string, string> = {
    'xl/workbook.xml': `<workbook ${MAIN_NAMESPACE} xmlns:r="${RELATIONSHIPS}"><sheets>${sheetsXml.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${relationshipsXml.join('')}</Relationships>`,
    'xl/styles.xml': STYLES,
  };
  const mergeXml = mergedRange ? `<mergeCells><mergeCell ref="${mergedRange}"/></mergeCells>` : '';
  Object.values(sheets).forEach((rows, index) => {
    const rowsXml = typeof rows === 'string' ? rows : toRowsXml(rows);
    parts[`xl/worksheets/sheet${index}.xml`] =
      `<worksheet ${MAIN_NAMESPACE}><sheetData>${rowsXml}</sheetData>${mergeXml}</worksheet>`;
  });
  return zipSync(
    Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)])),
  );
}
