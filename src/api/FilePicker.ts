/** A copy inside the temporary directory. The caller deletes `path` when it is done. */
export interface PickedFile {
  path: string;
  /** The name that the user knows; null when the provider gives none. */
  fileName: string | null;
}

export type PhotoSource = 'camera' | 'library';

/** Selects the picker's type filter. Providers can ignore it, so callers check the content. */
export type DocumentKind = 'evidence' | 'spreadsheet' | 'backup';

/** The picks resolve with null on cancel, and reject with `UserFacingError` on failure. */
export interface FilePicker {
  /** The photo is re-encoded, which removes its location data. */
  pickPhoto(source: PhotoSource): Promise<PickedFile | null>;
  /** Rejects before copying when the provider reports a size above `maxByteCount`. */
  pickDocument(kind: DocumentKind, maxByteCount?: number): Promise<PickedFile | null>;
  /** Copies the file to a location that the user chooses. Resolves with false on cancel. */
  saveDocument(path: string, mimeType: string): Promise<boolean>;
}
