export interface PdfRequest {
  html: string;
  widthPoints: number;
  heightPoints: number;
  /** Must not exist; its parent must. */
  outputPath: string;
}

export interface PdfRenderer {
  /** Runs one request at a time. Rejects with `UserFacingError` and leaves no partial file. */
  renderPdf(request: PdfRequest): Promise<void>;
}
