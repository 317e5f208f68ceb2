import { buildRankedRows, groupRowsByHolder } from '../../domain/credential/credentialRow';
import { buildExportContent, type ExportContent } from '../../domain/export/exportContent';
import { listExportRecords } from '../../domain/export/exportHistory';
import { getForecastDate, type ExportOptions } from '../../domain/export/exportOptions';
import {
  createAppSelector,
  selectCurrentDate,
  selectHolders,
  selectRankedRows,
  selectRecords,
  selectRowsByHolder,
} from '../selectors';
import type { RootState } from '../types';

/** Newest first. */
export const selectExportRecords = createAppSelector(
  [(state) => selectRecords(state).exportRecords],
  listExportRecords,
);

/** Not memoized: call it once per export. */
export function selectExportContent(state: RootState, options: ExportOptions): ExportContent {
  const records = selectRecords(state);
  const currentDate = selectCurrentDate(state);
  const forecastDate = getForecastDate(options, currentDate);
  const rows = forecastDate ? buildRankedRows(records, forecastDate) : selectRankedRows(state);
  const rowsByHolder = forecastDate ? groupRowsByHolder(rows) : selectRowsByHolder(state);
  const holders = selectHolders(state);
  return buildExportContent({ records, holders, rows, rowsByHolder, currentDate }, options);
}
