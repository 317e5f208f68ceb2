import { deleteTemporaryPath } from '../../api/filePaths';
import { FileTooLargeError } from '../../api/FileTooLargeError';
import type { PickedFile } from '../../api/FilePicker';
import { UserFacingError } from '../../domain/error/UserFacingError';
import { createRowWriter } from '../../domain/import/createRowWriter';
import { MAX_FILE_BYTE_COUNT } from '../../domain/import/limits';
import { planImport, type ImportRequest } from '../../domain/import/planImport';
import { readSpreadsheet } from '../../domain/import/readSpreadsheet';
import type { Worksheet } from '../../domain/import/types';
import { hasPortableChange } from '../../domain/record/records';
import { commitChange } from '../commitChange';
import type { AppThunk, RootState } from '../types';
import { yieldToUi } from '../yieldToUi';
import {
  catchCancellation,
  createProgressReporter,
  throwIfCancelled,
  type ImportMonitor,
} from './createProgressReporter';
import { importCompleted, type CompletedImport } from './lastImportSlice';

const ROWS_PER_BATCH = 500;

/** Reads the picked file, then deletes the app's copy of it. Resolves with null when cancelled. */
export function readPickedSpreadsheet(
  { path }: PickedFile,
  monitor: ImportMonitor = {},
): AppThunk<Worksheet[] | null> {
  return async (_dispatch, _getState, { services: { fileStore } }) => {
    try {
      if ((await fileStore.getFileSize(path)) > MAX_FILE_BYTE_COUNT) {
        throw new FileTooLargeError(MAX_FILE_BYTE_COUNT);
      }
      const bytes = await fileStore.readBytes(path);
      await yieldToUi();
      return await catchCancellation(
        readSpreadsheet(bytes, createProgressReporter(monitor)),
        monitor,
      );
    } finally {
      await deleteTemporaryPath(fileStore, path);
    }
  };
}

/** Writes all rows or none. Resolves with null when `monitor` cancels it. */
export function commitImport(
  request: ImportRequest,
  monitor: ImportMonitor = {},
): AppThunk<CompletedImport | null> {
  const commit = commitChange({
    async apply(draft) {
      const recordsBefore = draft.records;
      // Planned again, because the records can have changed since the preview.
      const { plannedRows, ...counts } = await planImport(
        request,
        recordsBefore,
        createProgressReporter({ isCancelled: monitor.isCancelled }),
      );
      const writeRow = createRowWriter(draft);
      for (let startIndex = 0; startIndex < plannedRows.length; startIndex += ROWS_PER_BATCH) {
        plannedRows.slice(startIndex, startIndex + ROWS_PER_BATCH).forEach(writeRow);
        monitor.onProgress?.(Math.min(1, (startIndex + ROWS_PER_BATCH) / plannedRows.length));
        await yieldToUi();
        throwIfCancelled(monitor);
      }
      return { ...counts, recordsBefore, recordsAfter: draft.records };
    },
  });
  return async (dispatch) => {
    const completed = await catchCancellation(dispatch(commit), monitor);
    if (completed) dispatch(importCompleted(completed));
    return completed;
  };
}

export const selectUndoableImport = (state: RootState): CompletedImport | null => state.lastImport;

export function undoImport({ recordsBefore, recordsAfter }: CompletedImport): AppThunk {
  return commitChange({
    isLimitExempt: true,
    apply(draft) {
      if (hasPortableChange(recordsAfter, draft.records)) {
        throw new UserFacingError(
          'The import cannot be undone, because something changed after it.',
        );
      }
      draft.replacePortableRecords(recordsBefore);
    },
  });
}
