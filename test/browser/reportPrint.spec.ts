import type { Page } from '@playwright/test';
import { extractText } from 'unpdf';
import { buildRecords } from '../../dev/sample/buildRecords';
import { generateRecords } from '../../dev/sample/generateRecords';
import { getPaperSize } from '../../src/domain/export/report/paperSize';
import { DISCLAIMER } from '../../src/domain/disclaimer';
import { listEntries } from '../../src/domain/record/shardedCollection';
import { createEvidenceFile, getReportHtml, SYNTAX_LIKE_TEXTS } from '../support/exportSamples';
import { expect, test } from './support/fixtures';

function removeWhitespace(text: string) {
  return text.replace(/\s/g, '');
}

/** Prints as the Android web view does, and returns the text of each page without whitespace. */
async function printPages(page: Page, html: string, locale = 'en-US') {
  const { widthPoints, heightPoints } = getPaperSize(locale);
  await page.setContent(html);
  const pdf = await page.pdf({
    width: `${widthPoints / 72}in`,
    height: `${heightPoints / 72}in`,
    path: test.info().outputPath('report.pdf'),
  });
  const { text } = await extractText(new Uint8Array(pdf));
  return text.map(removeWhitespace);
}

/** A page that overflows adds a sheet, which shifts every later page number. */
function expectCompletePages(pageTexts: string[]) {
  for (const [index, text] of pageTexts.entries()) {
    expect(text).toContain('CredentialNumberExpiresStateEvidence');
    expect(text).toContain(
      removeWhitespace(`${DISCLAIMER} Page ${index + 1} of ${pageTexts.length}`),
    );
  }
}

for (const [holderCount, locale] of [
  [1, 'en-US'],
  [60, 'en-GB'],
  [500, 'en-US'],
] as const) {
  test(`the report of ${holderCount} holders prints every credential and footer (${locale})`, async ({
    page,
  }) => {
    test.slow(holderCount === 500);
    const records = generateRecords({ credentialCount: 8 * holderCount, seed: 1 });
    const pageTexts = await printPages(
      page,
      await getReportHtml(records, { isMasked: false }, locale),
      locale,
    );

    expectCompletePages(pageTexts);
    const reportText = pageTexts.join('');
    const unprintedCredentials = listEntries(records.credentials).filter(
      ({ title, category, issuer, identifier }) =>
        !reportText.includes(
          removeWhitespace(
            `${title}${category[0]!.toUpperCase()}${category.slice(1)}·${issuer}${identifier}`,
          ),
        ),
    );
    expect(unprintedCredentials).toEqual([]);
  });
}

test('text that looks like markup is displayed as text', async ({ page }) => {
  const holders = SYNTAX_LIKE_TEXTS.map((text) => ({
    name: text,
    roleLabel: text,
    credentials: [{ title: text, issuer: text, identifier: text, evidence: [{ label: text }] }],
  }));
  await page.setContent(await getReportHtml(buildRecords({ holders }), { isMasked: false }));

  await expect(page.locator('script')).toHaveCount(0);
  for (const text of SYNTAX_LIKE_TEXTS) await expect(page.getByText(text)).toHaveCount(6);
});

const WIDE_TEXTS = [
  'W',
  'm ',
  '電',
  'Щ',
  '🦺',
  'மொ',
  'عش ',
  'i-WWWWWWWWWW',
  'Long name ',
  'DOGHOUSE 08',
];

for (const fontFamily of ['sans-serif', '"DejaVu Sans", Verdana, sans-serif']) {
  test(`text of the greatest length fits its page and column in ${fontFamily}`, async ({
    page,
  }) => {
    const holders = WIDE_TEXTS.flatMap((unit) =>
      [24, 50, 120].map((length) => {
        const text = [...unit.repeat(length)].slice(0, length).join('');
        const evidence = [
          { label: text, reference: text.slice(0, 80), file: createEvidenceFile('a') },
        ];
        const credential = { title: text, issuer: text, identifier: text.slice(0, 80) };
        const credentials = [
          { ...credential, evidence },
          { title: text },
          ...Array(6).fill(credential),
        ];
        return { name: text.slice(0, 80), roleLabel: text, credentials };
      }),
    );
    const html = await getReportHtml(buildRecords({ holders }), { isMasked: false }, 'en-GB');
    const fontRule = `<style>body { font-family: ${fontFamily}; }</style>`;

    expectCompletePages(
      await printPages(page, html.replace('</head>', `${fontRule}</head>`), 'en-GB'),
    );
    const overflowingTexts = await page
      .locator('p, h2')
      .evaluateAll((elements) =>
        elements
          .filter((element) => element.scrollWidth > element.clientWidth + 2)
          .map((element) => element.textContent),
      );
    expect(overflowingTexts).toEqual([]);
  });
}

test('evidence that is taller than a page continues on the next', async ({ page }) => {
  const labels = Array.from({ length: 80 }, (_, index) => `Scan${index}end`);
  const credentials = [{ title: 'Trade license', evidence: labels.map((label) => ({ label })) }];
  const pageTexts = await printPages(
    page,
    await getReportHtml(buildRecords({ holders: [{ name: 'Dana', credentials }] })),
  );

  expectCompletePages(pageTexts);
  expect(pageTexts.join('').match(/Scan\d+end/g)).toEqual(labels);
});
