import { CREDENTIAL_STATES, type CredentialState } from '../../credential/credentialState';
import { STATE_LABELS } from '../../credential/labels';
import type { ReportLayout } from './reportLayout';
import type { ReportPage, ReportTable } from './ReportPaginator';
import type { Paragraph, ReportRow } from './reportRows';
import { buildStyleSheet } from './reportStyles';
import type { ReportSummary } from './reportSummary';

// The shapes of the Lucide icons that the screens use.
const CIRCLE = '<circle cx="12" cy="12" r="10"/>';
const STATE_SHAPES: Record<CredentialState, string> = {
  expired: `${CIRCLE}<path d="m15 9-6 6m0-6 6 6"/>`,
  missing: '<circle cx="12" cy="12" r="10" stroke-dasharray="3.8 4.05"/>',
  expiring: `${CIRCLE}<path d="M12 6v6l4 2"/>`,
  ready: `${CIRCLE}<path d="m16 9-5.5 5.5L8 12"/>`,
};
const BRAND_SHAPES =
  '<path d="M13.5 8h-3M15 2l-1 2h3a2 2 0 0 1 2 2v14a2 2 0 0 1-2 2H7a2 2 0 0 1-2-2V6a2 2 0 0 1 2-2h3M16 22a4 4 0 0 0-8 0M9 2l3 6"/><circle cx="12" cy="15" r="3"/>';

const COLUMN_HEADINGS = ['Credential', 'Number', 'Expires', 'State', 'Evidence']
  .map((heading) => `<p>${heading}</p>`)
  .join('');
const EMPTY_ROW = '<div class="row"><p class="body empty">No credentials to show.</p></div>';

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderIcon(shapes: string): string {
  return `<svg viewBox="0 0 24 24">${shapes}</svg>`;
}

function renderStateLabel(state: CredentialState): string {
  return renderIcon(STATE_SHAPES[state]) + STATE_LABELS[state];
}

function renderParagraph({ style, text }: Paragraph): string {
  return `<p class="${style}">${escapeHtml(text)}</p>`;
}

function renderCell(paragraphs: readonly Paragraph[]): string {
  return `<div>${paragraphs.map(renderParagraph).join('')}</div>`;
}

function renderRow({ credential, number, expires, state, evidence }: ReportRow): string {
  const badge = `<div><p class="badge ${state}">${renderStateLabel(state)}</p></div>`;
  return `<div class="row">${renderCell(credential)}${renderCell(number)}${renderCell(expires)}${badge}${renderCell(evidence.flat())}</div>`;
}

function renderTable({ heading, details, rows }: ReportTable): string {
  return `<div class="holder">
<h2 class="holderName">${escapeHtml(heading)}</h2>
${renderParagraph({ style: 'holderDetails', text: details })}
</div>
<div class="row headings">${COLUMN_HEADINGS}</div>
${rows.length > 0 ? rows.map(renderRow).join('\n') : EMPTY_ROW}`;
}

function renderHeader({ title, subtitles, stateCounts }: ReportSummary): string {
  const tiles = CREDENTIAL_STATES.map(
    (state) =>
      `<div class="tile ${state}"><p class="count">${stateCounts[state]}</p><p class="label">${renderStateLabel(state)}</p></div>`,
  );
  return `<header>
<div class="titleBar"><h1>${title}</h1><p class="brand">${renderIcon(BRAND_SHAPES)}Lanyard</p></div>
${subtitles.map((text) => renderParagraph({ style: 'subtitle', text })).join('')}
<div class="tiles">${tiles.join('')}</div>
</header>`;
}

export function renderPage(
  page: ReportPage,
  pageNumber: number,
  pageCount: number,
  summary: ReportSummary,
): string {
  return `<section class="page">
${pageNumber === 1 ? renderHeader(summary) : ''}
<div class="tables">${page.map(renderTable).join('\n')}</div>
<footer class="footer">
<div class="notes">${summary.footerLines.map((line) => `<p>${escapeHtml(line)}</p>`).join('')}</div>
<p class="pageNumber">Page ${pageNumber} of ${pageCount}</p>
</footer>
</section>`;
}

/** The web view runs scripts and loads remote content, so the policy forbids both. */
export function renderDocument(body: string, summary: ReportSummary, layout: ReportLayout): string {
  return `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${summary.title}</title>
<style>${buildStyleSheet(layout)}</style>
</head>
<body>${body}</body>
</html>`;
}
