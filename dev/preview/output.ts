import { createFakeClipboard, type FakeClipboard } from '../clipboard.fake';
import { createFakeDocumentViewer, type FakeDocumentViewer } from '../documentViewer.fake';
import { getFileName, type FakeFileStore } from '../fileStore.fake';
import { createFakePdfRenderer, type FakePdfRenderer } from '../pdfRenderer.fake';
import { createFakeShareSheet, type FakeShareSheet } from '../shareSheet.fake';
import { downloadFile, openInNewTab } from './objectUrl';

export function createPreviewShareSheet(fileStore: FakeFileStore): FakeShareSheet {
  const shareSheet = createFakeShareSheet(fileStore);
  const { shareFile, shareText } = shareSheet;
  shareSheet.shareFile = async (path, mimeType) => {
    await shareFile(path, mimeType);
    downloadFile(getFileName(path), await fileStore.readBytes(path), mimeType);
  };
  shareSheet.shareText = async (text) => {
    await shareText(text);
    window.alert(text);
  };
  return shareSheet;
}

export function createPreviewDocumentViewer(fileStore: FakeFileStore): FakeDocumentViewer {
  const viewer = createFakeDocumentViewer(fileStore);
  const { openDocument } = viewer;
  viewer.openDocument = async (path, mimeType, title) => {
    const outcome = await openDocument(path, mimeType, title);
    if (outcome === 'opened') openInNewTab(await fileStore.readBytes(path), mimeType);
    return outcome;
  };
  return viewer;
}

/** A page cannot print to a file, so the PDF is empty and the HTML opens in a tab for printing. */
export function createPreviewPdfRenderer(fileStore: FakeFileStore): FakePdfRenderer {
  const renderer = createFakePdfRenderer(fileStore);
  const { renderPdf } = renderer;
  renderer.renderPdf = async (request) => {
    await renderPdf(request);
    openInNewTab(request.html, 'text/html;charset=utf-8');
  };
  return renderer;
}

export function createPreviewClipboard(): FakeClipboard {
  const clipboard = createFakeClipboard();
  const { copyText } = clipboard;
  clipboard.copyText = (text) => {
    copyText(text);
    navigator.clipboard.writeText(text).catch(console.warn);
  };
  return clipboard;
}
