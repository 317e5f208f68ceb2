import { deleteTemporaryPath } from '../../api/filePaths';
import type { PhotoSource, PickedFile } from '../../api/FilePicker';
import type { FileStore } from '../../api/FileStore';
import { FileTooLargeError } from '../../api/FileTooLargeError';
import { UserFacingError } from '../../domain/error/UserFacingError';
import { detectMimeType, SIGNATURE_BYTE_COUNT } from '../../domain/evidence/fileSignature';
import { MAX_EVIDENCE_BYTE_COUNT } from '../../domain/evidence/fileTypes';
import type { EvidenceFile } from '../../domain/record/types';
import type { AppThunk } from '../types';

export type FileSource = PhotoSource | 'document';

/** An accepted file that is still in the temporary directory. */
export type PendingFile = PickedFile & Pick<EvidenceFile, 'mimeType' | 'sizeBytes'>;

async function inspectFile(fileStore: FileStore, picked: PickedFile): Promise<PendingFile> {
  const sizeBytes = await fileStore.getFileSize(picked.path);
  if (sizeBytes === 0) throw new UserFacingError('This file is empty. Choose another one.');
  if (sizeBytes > MAX_EVIDENCE_BYTE_COUNT) throw new FileTooLargeError(MAX_EVIDENCE_BYTE_COUNT);
  const mimeType = detectMimeType(await fileStore.readBytes(picked.path, SIGNATURE_BYTE_COUNT));
  if (mimeType === null) {
    throw new UserFacingError(
      'This file is not a PDF, JPEG, PNG or HEIC, or it is damaged. Choose another one.',
    );
  }
  return { ...picked, mimeType, sizeBytes };
}

/**
 * Queued, so that a save in progress copies `path` first. Never rejects: the temporary directory
 * is deleted at the next launch.
 */
export function discardPickedFile(path: string): AppThunk {
  return (_, __, { services, queue }) =>
    queue.enqueue(() => deleteTemporaryPath(services.fileStore, path));
}

/** Resolves with null on cancel. A refused file is deleted; the caller discards an accepted one. */
export function pickEvidenceFile(source: FileSource): AppThunk<PendingFile | null> {
  return async (dispatch, _, { services: { filePicker, fileStore } }) => {
    const picked = await (source === 'document'
      ? filePicker.pickDocument('evidence', MAX_EVIDENCE_BYTE_COUNT)
      : filePicker.pickPhoto(source));
    if (picked === null) return null;
    try {
      return await inspectFile(fileStore, picked);
    } catch (error) {
      await dispatch(discardPickedFile(picked.path));
      throw error;
    }
  };
}
