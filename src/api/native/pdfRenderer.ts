import { generatePDF, type PDFResult } from 'react-native-html-to-pdf';
import { UserFacingError } from '../../domain/error/UserFacingError';
import type { FileStore } from '../FileStore';
import type { PdfRenderer, PdfRequest } from '../PdfRenderer';
import { rejectAfterTimeout, TimeoutError } from '../rejectAfterTimeout';
import { TaskQueue } from '../TaskQueue';
import { parseNativeError, throwIfDiskFull, toUserFacingError } from './nativeError';

/** Android rejects with `TIMEOUT_CODE` after 30 seconds. iOS has no timeout of its own. */
const TIMEOUT_MILLISECONDS = 60_000;
const TIMEOUT_CODE = 'PDF_CONVERSION_TIMEOUT';
const FILE_NAME_PREFIX = 'pdf-output-';

const TIMEOUT_MESSAGE = 'The PDF took too long to create. Try again with fewer holders.';
const FAILURE_MESSAGE = 'The PDF could not be created. Try again.';

function generateWithTimeout(request: PdfRequest, fileName: string): Promise<PDFResult> {
  // `directory` is omitted because it selects external storage on Android.
  const generation = generatePDF({
    html: request.html,
    fileName,
    width: Math.round(request.widthPoints),
    height: Math.round(request.heightPoints),
    padding: 0,
    bgColor: '#FFFFFF',
    shouldPrintBackgrounds: true,
  });
  return rejectAfterTimeout(generation, TIMEOUT_MILLISECONDS);
}

export function createPdfRenderer(fileStore: FileStore, createId: () => string): PdfRenderer {
  // Android rejects an overlapping request, and iOS never settles the earlier one.
  const queue = new TaskQueue();

  /** Android leaves the output of a failed request in the cache directory. */
  async function deletePartialFiles(): Promise<void> {
    for (const fileName of await fileStore.listFileNames(fileStore.cacheDirectory)) {
      if (!fileName.startsWith(FILE_NAME_PREFIX)) continue;
      await fileStore.deletePath(`${fileStore.cacheDirectory}/${fileName}`);
    }
  }

  async function renderPdf(request: PdfRequest): Promise<void> {
    let generatedPath: string | null = null;
    try {
      generatedPath = (await generateWithTimeout(request, FILE_NAME_PREFIX + createId())).filePath;
      // iOS resolves even when its write failed.
      if ((await fileStore.getFileSize(generatedPath)) === 0) {
        throw new Error(`The PDF is empty (path=${generatedPath}).`);
      }
      await fileStore.moveFile(generatedPath, request.outputPath);
    } catch (error) {
      if (error instanceof TimeoutError || parseNativeError(error).code === TIMEOUT_CODE) {
        throw new UserFacingError(TIMEOUT_MESSAGE, { cause: error });
      }
      await throwIfDiskFull(error, fileStore);
      throw toUserFacingError(error, FAILURE_MESSAGE);
    } finally {
      if (generatedPath !== null) await fileStore.deletePath(generatedPath);
      await deletePartialFiles();
    }
  }

  return { renderPdf: (request) => queue.enqueue(() => renderPdf(request)) };
}
