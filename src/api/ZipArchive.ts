export interface ZipEntry {
  path: string;
  /** The uncompressed size that the archive declares. */
  sizeBytes: number;
  isEncrypted: boolean;
}

export interface ZipOptions {
  /** Selects AES-256; null for no encryption. */
  passphrase: string | null;
  /** Receives a fraction from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export class WrongPassphraseError extends Error {}
export class InvalidArchiveError extends Error {}

/** Streams between files; no content passes through JavaScript memory. */
export interface ZipArchive {
  /** Stores the contents of `sourceDirectory` at the archive root. Leaves no partial file. */
  createZip(sourceDirectory: string, zipPath: string, options: ZipOptions): Promise<void>;
  /** Lists files, not directories. Rejects with `InvalidArchiveError`. */
  listEntries(zipPath: string): Promise<ZipEntry[]>;
  /**
   * Rejects with `WrongPassphraseError`, `InvalidArchiveError` or `DiskFullError`, and can then
   * leave files in `outputDirectory`. An archive without encryption ignores the passphrase.
   */
  extractZip(zipPath: string, outputDirectory: string, options: ZipOptions): Promise<void>;
}
