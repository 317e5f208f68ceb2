import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { ImportPlan } from '../../domain/import/planImport';
import { hasPortableChange, type PortableRecords } from '../../domain/record/records';
import { changeCommitted } from '../storageSlice';

export interface CompletedImport extends Omit<ImportPlan, 'plannedRows'> {
  recordsBefore: PortableRecords;
  recordsAfter: PortableRecords;
}

export const importCompleted = createAction<CompletedImport>('lastImport/importCompleted');

/** Holds the last import for as long as it can be undone. Not a slice, as it refers to all records. */
export function lastImportReducer(
  state: CompletedImport | null = null,
  action: UnknownAction,
): CompletedImport | null {
  if (importCompleted.match(action)) return action.payload;
  const isSuperseded =
    state !== null &&
    changeCommitted.match(action) &&
    hasPortableChange(state.recordsAfter, action.payload);
  return isSuperseded ? null : state;
}
