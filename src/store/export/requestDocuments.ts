import { buildDocumentRequest } from '../../domain/export/documentRequest';
import { requireHolder } from '../../domain/record/accessors';
import { selectCurrentDate, selectRankedRows, selectRecords } from '../selectors';
import type { AppThunk } from '../types';

/** Shares the holder's document request. Resolves with false when there is nothing to request. */
export function requestDocuments(holderId: string): AppThunk<boolean> {
  return async (_, getState, { services }) => {
    const state = getState();
    const message = buildDocumentRequest(
      requireHolder(selectRecords(state), holderId),
      selectRankedRows(state),
      selectCurrentDate(state),
    );
    if (message !== null) await services.shareSheet.shareText(message);
    return message !== null;
  };
}
