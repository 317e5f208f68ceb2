import { createCsv } from '../../support/spreadsheetFiles';

const NAMES = ['Alder', 'Brightline', 'Castañeda', 'Delta & Sons', 'Ironwood', 'O’Rourke'];
const TRADES = [
  'Concrete',
  'Drywall',
  'Electric',
  'Excavation',
  'Framing',
  'Glazing',
  'Masonry',
  'Painting',
  'Plumbing',
  'Roofing',
];
const TITLES = [
  'General Liability',
  "Workers' Comp",
  'Commercial Auto',
  'Umbrella',
  'Contractor License',
  'OSHA 30',
  'First Aid/CPR',
  'Master Subcontract',
];

/** Returns `M/D/YYYY`. Most dates are in late 2027, and a few surround 2027-01-10. */
function getExpiryText(cellIndex: number): string {
  const dayOfMonth = 1 + (cellIndex % 28);
  if (cellIndex % 29 === 2) return `12/${dayOfMonth}/2026`;
  if (cellIndex % 23 === 5) return `1/${Math.max(dayOfMonth, 15)}/2027`;
  return `${3 + (cellIndex % 10)}/${dayOfMonth}/2027`;
}

/** 60 companies by 8 documents, with empty and `n/a` cells. The first cell is empty. */
export function createSubcontractorCsv(): Uint8Array {
  const companies = NAMES.flatMap((name) => TRADES.map((trade) => [`${name} ${trade}`, trade]));
  const lines = companies.map((company, rowIndex) => {
    const cells = TITLES.map((_, columnIndex) => {
      const cellIndex = rowIndex * TITLES.length + columnIndex;
      if (cellIndex % 19 === 0) return '';
      return cellIndex % 67 === 0 ? 'n/a' : getExpiryText(cellIndex);
    });
    return [...company, ...cells].join(',');
  });
  return createCsv(['Subcontractor', 'Trade', ...TITLES].join(','), ...lines);
}
