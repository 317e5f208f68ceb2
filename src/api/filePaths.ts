import { EVIDENCE_DIRECTORY_NAME } from '../domain/record/directoryNames';
import type { FileStore } from './FileStore';

export function getEvidenceDirectory(fileStore: FileStore): string {
  return `${fileStore.documentsDirectory}/${EVIDENCE_DIRECTORY_NAME}`;
}

export function getEvidencePath(fileStore: FileStore, relativePath: string): string {
  return `${getEvidenceDirectory(fileStore)}/${relativePath}`;
}

export async function listEvidenceFileNames(fileStore: FileStore): Promise<Set<string>> {
  return new Set(await fileStore.listFileNames(getEvidenceDirectory(fileStore)));
}

/** Holds picked files, exports and share copies. It is deleted at each launch. */
export function getTemporaryDirectory(fileStore: FileStore): string {
  return `${fileStore.cacheDirectory}/temporary`;
}

/** Creates an empty directory inside the temporary directory and returns its path. */
export async function createWorkDirectory(fileStore: FileStore, uniqueId: string): Promise<string> {
  const workDirectory = `${getTemporaryDirectory(fileStore)}/${uniqueId}`;
  await fileStore.createDirectory(workDirectory);
  return workDirectory;
}

/** Never rejects: what remains in the temporary directory is deleted at the next launch. */
export function deleteTemporaryPath(fileStore: FileStore, path: string): Promise<void> {
  return fileStore.deletePath(path).catch(() => undefined);
}
