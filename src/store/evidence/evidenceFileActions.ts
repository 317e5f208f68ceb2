import { createWorkDirectory, getEvidencePath } from '../../api/filePaths';
import type { FileStore } from '../../api/FileStore';
import { UserFacingError } from '../../domain/error/UserFacingError';
import { getFileExtension } from '../../domain/evidence/fileTypes';
import { toSafeFileName } from '../../domain/export/safeFileName';
import type { EvidenceFile } from '../../domain/record/types';
import type { AppThunk } from '../types';

async function requireFilePath(fileStore: FileStore, file: EvidenceFile): Promise<string> {
  const path = getEvidencePath(fileStore, file.relativePath);
  if (await fileStore.hasFile(path)) return path;
  throw new UserFacingError('This file is no longer on this device. Replace it with a new copy.');
}

export function openEvidenceFile(
  file: EvidenceFile,
  title: string,
): AppThunk<'opened' | 'unsupported'> {
  return async (_, __, { services: { fileStore, documentViewer } }) =>
    documentViewer.openDocument(await requireFilePath(fileStore, file), file.mimeType, title);
}

/** Shares a copy named `baseName`. It stays until the next launch, as a recipient may read it late. */
export function shareEvidenceFile(file: EvidenceFile, baseName: string): AppThunk {
  return async (_, __, { services: { fileStore, shareSheet, createId } }) => {
    const sourcePath = await requireFilePath(fileStore, file);
    const directory = await createWorkDirectory(fileStore, createId());
    const copyPath = `${directory}/${toSafeFileName(baseName)}.${getFileExtension(file.mimeType)}`;
    await fileStore.copyFile(sourcePath, copyPath);
    await shareSheet.shareFile(copyPath, file.mimeType);
  };
}
