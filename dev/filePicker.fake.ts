import type { DocumentKind, FilePicker, PhotoSource, PickedFile } from '../src/api/FilePicker';
import { getTemporaryDirectory } from '../src/api/filePaths';
import { FileTooLargeError } from '../src/api/FileTooLargeError';
import { getFileName, type FakeFileStore } from './fileStore.fake';

export interface FakePick {
  fileName: string | null;
  bytes: Uint8Array;
  /** False simulates a provider that reports no size, so `maxByteCount` is not applied. */
  isSizeReported?: boolean;
}

export interface ExportedFile {
  fileName: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface FakeFilePicker extends FilePicker {
  /** The argument of each `pickPhoto` and `pickDocument` call. */
  readonly requests: (PhotoSource | DocumentKind)[];
  readonly savedDocuments: ExportedFile[];
  saveOutcome: 'saved' | 'cancelled' | Error;
  queuePick(pick: FakePick): void;
  queueCancel(): void;
  queueError(error: Error): void;
}

export async function readExportedFile(
  fileStore: FakeFileStore,
  path: string,
  mimeType: string,
): Promise<ExportedFile> {
  return { fileName: getFileName(path), mimeType, bytes: await fileStore.readBytes(path) };
}

export function createFakeFilePicker(fileStore: FakeFileStore): FakeFilePicker {
  const queuedOutcomes: (FakePick | Error | null)[] = [];

  async function pickFile(
    request: PhotoSource | DocumentKind,
    maxByteCount = Infinity,
  ): Promise<PickedFile | null> {
    const requestCount = picker.requests.push(request);
    const outcome = queuedOutcomes.shift();
    if (outcome === undefined) throw new Error(`No pick is queued (request=${request}).`);
    if (outcome === null) return null;
    if (outcome instanceof Error) throw outcome;
    const { fileName, bytes, isSizeReported = true } = outcome;
    if (isSizeReported && bytes.length > maxByteCount) throw new FileTooLargeError(maxByteCount);
    const path = `${getTemporaryDirectory(fileStore)}/picked-${requestCount}`;
    fileStore.writeBytes(path, bytes);
    return { path, fileName };
  }

  const picker: FakeFilePicker = {
    requests: [],
    savedDocuments: [],
    saveOutcome: 'saved',
    queuePick: (pick) => queuedOutcomes.push(pick),
    queueCancel: () => queuedOutcomes.push(null),
    queueError: (error) => queuedOutcomes.push(error),
    pickPhoto: (source) => pickFile(source),
    pickDocument: pickFile,

    async saveDocument(path, mimeType) {
      const file = await readExportedFile(fileStore, path, mimeType);
      if (picker.saveOutcome instanceof Error) throw picker.saveOutcome;
      if (picker.saveOutcome === 'cancelled') return false;
      picker.savedDocuments.push(file);
      return true;
    },
  };
  return picker;
}
