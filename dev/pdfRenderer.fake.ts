import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import type { PdfRenderer, PdfRequest } from '../src/api/PdfRenderer';
import { writeNewFile, type FakeFileStore } from './fileStore.fake';

export interface FakePdfRenderer extends PdfRenderer {
  readonly requests: PdfRequest[];
  /** While set, `renderPdf` rejects with it. */
  error: Error | null;
}

/** Returns a PDF of one empty page. Readers rebuild the omitted cross-reference table. */
function createEmptyPdf({ widthPoints, heightPoints }: PdfRequest): Uint8Array {
  const lines = [
    '%PDF-1.4',
    '1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj',
    '2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj',
    `3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 ${widthPoints} ${heightPoints}]>> endobj`,
    'trailer <</Root 1 0 R>>',
    '%%EOF',
  ];
  return utf8fromStringLoose(lines.join('\n'));
}

export function createFakePdfRenderer(fileStore: FakeFileStore): FakePdfRenderer {
  const renderer: FakePdfRenderer = {
    requests: [],
    error: null,

    async renderPdf(request) {
      renderer.requests.push(request);
      if (renderer.error) throw renderer.error;
      writeNewFile(fileStore, request.outputPath, createEmptyPdf(request));
    },
  };
  return renderer;
}
