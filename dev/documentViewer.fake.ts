import type { DocumentViewer } from '../src/api/DocumentViewer';
import type { FakeFileStore } from './fileStore.fake';

export interface FakeDocumentViewer extends DocumentViewer {
  readonly openedDocuments: { path: string; mimeType: string; title: string; bytes: Uint8Array }[];
  outcome: 'opened' | 'unsupported' | Error;
}

export function createFakeDocumentViewer(fileStore: FakeFileStore): FakeDocumentViewer {
  const viewer: FakeDocumentViewer = {
    openedDocuments: [],
    outcome: 'opened',

    async openDocument(path, mimeType, title) {
      const bytes = await fileStore.readBytes(path);
      const { outcome } = viewer;
      if (outcome instanceof Error) throw outcome;
      if (outcome === 'opened') viewer.openedDocuments.push({ path, mimeType, title, bytes });
      return outcome;
    },
  };
  return viewer;
}
