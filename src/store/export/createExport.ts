import { createWorkDirectory, deleteTemporaryPath } from '../../api/filePaths';
import { UserFacingError } from '../../domain/error/UserFacingError';
import { getExportFileName } from '../../domain/export/exportFileName';
import { addExportRecord } from '../../domain/export/exportHistory';
import { EXPORT_FORMATS, type ExportOptions } from '../../domain/export/exportOptions';
import type { ExportType } from '../../domain/record/types';
import { assertFeatureAllowed } from '../../domain/tier/tierPolicy';
import { commitChange } from '../commitChange';
import { selectRecords } from '../selectors';
import { clockRead, readTime } from '../timeSlice';
import type { AppThunk } from '../types';
import { yieldToUi } from '../yieldToUi';
import type { ExportJob, ExportProgress } from './exportJob';
import { selectExportContent } from './exportSelectors';
import { writeCalendarFile, writeCsvRegister, writePdfReport } from './writeDocuments';
import { writeEvidencePackage } from './writeEvidencePackage';

export interface CreatedExport {
  type: ExportType;
  /** In the temporary directory, which the next launch deletes. */
  path: string;
  fileName: string;
  mimeType: string;
  sizeBytes: number;
  isMasked: boolean;
  missingFileCount: number;
}

interface ExportObserver {
  signal?: { readonly aborted: boolean };
  onProgress?(progress: ExportProgress): void;
}

const DOCUMENT_WRITERS = {
  pdf: writePdfReport,
  csv: writeCsvRegister,
  calendar: writeCalendarFile,
};

async function writeExport(type: ExportType, job: ExportJob): Promise<CreatedExport> {
  const fileName = getExportFileName(type, job.content);
  const path = `${job.workDirectory}/${fileName}`;
  let missingFileCount = 0;
  if (type === 'evidencePackage') missingFileCount = await writeEvidencePackage(job, path);
  else await DOCUMENT_WRITERS[type](job, path);
  return {
    type,
    path,
    fileName,
    mimeType: EXPORT_FORMATS[type].mimeType,
    sizeBytes: await job.services.fileStore.getFileSize(path),
    isMasked: job.content.isMasked,
    missingFileCount,
  };
}

/**
 * Writes the export file and adds its `ExportRecord`. Resolves with null when `signal` aborts.
 * A failed or cancelled export leaves neither a file nor a record.
 */
export function createExport(
  options: ExportOptions,
  { signal, onProgress = () => undefined }: ExportObserver = {},
): AppThunk<CreatedExport | null> {
  function throwIfAborted(): void {
    if (signal?.aborted) throw new Error(`The export was cancelled (type=${options.type}).`);
  }

  const reportProgress: ExportJob['reportProgress'] = async (step, fraction) => {
    onProgress({ step, fraction });
    await yieldToUi();
    throwIfAborted();
  };

  return async (dispatch, getState, { services }) => {
    assertFeatureAllowed(selectRecords(getState()), 'export');
    dispatch(clockRead(readTime(services.clock)));
    const workDirectory = await createWorkDirectory(services.fileStore, services.createId());
    try {
      await reportProgress('preparing', 0);
      const content = selectExportContent(getState(), options);
      if (content.holders.length === 0) throw new UserFacingError('Choose at least one holder.');

      const job = { content, services, workDirectory, onProgress, reportProgress };
      const createdExport = await writeExport(options.type, job);
      throwIfAborted();
      const record = { type: options.type, masked: content.isMasked, holderIds: options.holderIds };
      await dispatch(commitChange({ apply: (draft) => addExportRecord(draft, record) }));
      return createdExport;
    } catch (error) {
      await deleteTemporaryPath(services.fileStore, workDirectory);
      if (signal?.aborted) return null;
      throw error;
    }
  };
}
