import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import {
  buildShardRows,
  createHolderIndex,
  getStateDates,
  groupRowsByHolder,
  type CredentialRow,
  type RowSources,
} from '../domain/credential/credentialRow';
import { createRowRanker } from '../domain/credential/rowRanker';
import type { CalendarDate, Instant } from '../domain/date/types';
import { getEntry, getShardIndex } from '../domain/record/shardedCollection';
import type { Holder, Records, Settings } from '../domain/record/types';
import { compareKeys } from '../domain/text/normalizeText';
import { hasProFeatures } from '../domain/tier/tierPolicy';
import type { RootState } from './types';

export const createAppSelector = createSelector.withTypes<RootState>();

export const selectRecords = (state: RootState): Records => state.storage.records;
export const selectSettings = (state: RootState): Settings => selectRecords(state).settings;
export const selectIsPro = (state: RootState): boolean => hasProFeatures(selectRecords(state));
export const selectCurrentDate = (state: RootState): CalendarDate => state.time.currentDate;
export const selectNow = (state: RootState): Instant => state.time.now;

export function selectHolder(state: RootState, holderId: string): Holder | undefined {
  return getEntry(selectRecords(state).holders, holderId);
}

export const selectHolderIndex = createAppSelector(
  [(state) => selectRecords(state).holders, (state) => selectRecords(state).templates],
  (holders, templates) => createHolderIndex({ holders, templates }),
);

/** Archived holders included, ordered by name. */
export const selectHolders = createAppSelector([selectHolderIndex], (holderIndex) =>
  [...holderIndex.values()]
    .sort((left, right) => compareKeys(left.holderKey, right.holderKey))
    .map(({ holder }) => holder),
);

export const selectActiveHolders = createAppSelector([selectHolders], (holders) =>
  holders.filter((holder) => !holder.archived),
);

const selectStateDates = createAppSelector(
  [selectCurrentDate, (state) => selectSettings(state).expiringWindowDays],
  getStateDates,
  { memoize: lruMemoize },
);

const selectRowSources = createAppSelector(
  [
    (state) => selectRecords(state).credentials,
    (state) => selectRecords(state).periods,
    (state) => selectRecords(state).evidence,
    selectHolderIndex,
    selectStateDates,
  ],
  (credentials, periods, evidence, holderIndex, dates): RowSources => ({
    credentials,
    periods,
    evidence,
    holderIndex,
    dates,
  }),
);

/** Archived rows included, riskiest first. */
export const selectRankedRows = createAppSelector([selectRowSources], createRowRanker());

export const selectActiveRows = createAppSelector([selectRankedRows], (rows) =>
  rows.filter((row) => !row.isArchived),
);

/** Archived rows included, riskiest first within each holder id. */
export const selectRowsByHolder = createAppSelector([selectRankedRows], groupRowsByHolder);

/** Takes `(state, credentialId)`. Returns undefined after the credential is deleted. */
export const selectCredentialRow = createAppSelector(
  [selectRowSources, (_, credentialId: string) => credentialId],
  (sources, credentialId): CredentialRow | undefined =>
    buildShardRows(sources, [getShardIndex(credentialId)]).find(
      (row) => row.credential.id === credentialId,
    ),
);

const NO_ROWS: readonly CredentialRow[] = [];

/** Archived rows included, riskiest first. */
export function selectHolderRows(state: RootState, holderId: string): readonly CredentialRow[] {
  return selectRowsByHolder(state).get(holderId) ?? NO_ROWS;
}
