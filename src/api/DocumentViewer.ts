export interface DocumentViewer {
  /** Opens the system viewer. Resolves with `unsupported` when no app can show `mimeType`. */
  openDocument(path: string, mimeType: string, title: string): Promise<'opened' | 'unsupported'>;
}
