import { BackupError } from './BackupError';
import { MANIFEST_FILE_NAME, MAX_MANIFEST_BYTE_COUNT } from './manifest';

interface ArchiveEntry {
  path: string;
  sizeBytes: number;
}

function isContainedPath(path: string): boolean {
  return path.split(/[/\\]/).every((segment) => segment !== '' && segment !== '..');
}

/** A backup that was unzipped and zipped again on a computer is inside one directory. */
function findManifestEntry(entries: readonly ArchiveEntry[]): ArchiveEntry | undefined {
  return (
    entries.find(({ path }) => path === MANIFEST_FILE_NAME) ??
    entries.find(({ path }) => path.slice(path.indexOf('/') + 1) === MANIFEST_FILE_NAME)
  );
}

/**
 * Checks that `entries` are safe to extract, and returns the part of the manifest's path before
 * its name. Unknown entries pass, so that a newer format is reported as newer.
 */
export function validateArchiveEntries(entries: readonly ArchiveEntry[]): string {
  const manifestEntry = findManifestEntry(entries);
  if (!manifestEntry) throw new BackupError('foreign');
  const paths = entries.map(({ path }) => path);
  const isValid =
    manifestEntry.sizeBytes <= MAX_MANIFEST_BYTE_COUNT &&
    paths.every(isContainedPath) &&
    new Set(paths).size === paths.length;
  if (!isValid) {
    const cause = new Error('An entry is repeated, too large or outside the archive root.');
    throw new BackupError('damaged', cause);
  }
  return manifestEntry.path.slice(0, -MANIFEST_FILE_NAME.length);
}

export function sumByteCounts(files: readonly { sizeBytes: number }[]): number {
  return files.reduce((byteCount, file) => byteCount + file.sizeBytes, 0);
}
