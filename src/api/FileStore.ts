/** Private files. Paths are absolute and have no URI scheme. Writes reject with `DiskFullError`. */
export interface FileStore {
  /** Persistent. On iOS the path changes on update, so records never contain it. */
  readonly documentsDirectory: string;
  /** May be purged by the system. The only directory that the Android share sheet can read. */
  readonly cacheDirectory: string;
  hasFile(path: string): Promise<boolean>;
  getFileSize(path: string): Promise<number>;
  getFreeByteCount(): Promise<number>;
  /** Reads the whole file, or at most its first `maxByteCount` bytes. */
  readBytes(path: string, maxByteCount?: number): Promise<Uint8Array>;
  readText(path: string): Promise<string>;
  /** Writes UTF-8. The parent directory must exist. A failure leaves no partial file. */
  writeText(path: string, text: string): Promise<void>;
  /** The destination must not exist and its parent must. A failure leaves no partial file. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** The destination must not exist and its parent must. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file, or a directory with its contents. Resolves when `path` does not exist. */
  deletePath(path: string): Promise<void>;
  /** Creates missing parents. Resolves when the directory exists. */
  createDirectory(path: string): Promise<void>;
  /** Lists the files directly inside `directory`; empty when it does not exist. */
  listFileNames(directory: string): Promise<string[]>;
  /** Returns lowercase hexadecimal, without loading the file into JavaScript memory. */
  computeSha256(path: string): Promise<string>;
  /** Returns a URI that `Image` can load. */
  getImageUri(path: string): string;
}
