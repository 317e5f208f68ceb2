import { lruMemoize } from '@reduxjs/toolkit';
import { getStateDates } from '../../domain/credential/credentialRow';
import type { CalendarDate } from '../../domain/date/types';
import { buildGrid } from '../../domain/grid/buildGrid';
import type { Holder, Template } from '../../domain/record/types';
import { createAppSelector, selectRowsByHolder, selectSettings } from '../selectors';
import { selectAllTemplates, selectHoldersByTemplate } from '../template/templateSelectors';

/** The holders of one grid. */
export interface GridScope {
  /** Null for the holders without a template. */
  template: Template | null;
  holders: readonly Holder[];
}

/** Most holders first. A deleted template stays for as long as it has holders. */
export const selectGridScopes = createAppSelector(
  [selectAllTemplates, selectHoldersByTemplate],
  (templates, holdersByTemplate): GridScope[] =>
    [...templates, null]
      .map((template) => ({ template, holders: holdersByTemplate.get(template?.id ?? null) ?? [] }))
      .filter(({ template, holders }) => holders.length > 0 || template?.deleted === false)
      .sort((left, right) => right.holders.length - left.holders.length),
);

/** Takes `(state, scope, asOfDate)`. */
export const selectGrid = createAppSelector(
  [
    selectRowsByHolder,
    (state) => selectSettings(state).expiringWindowDays,
    (_, scope: GridScope) => scope,
    (_, __: GridScope, asOfDate: CalendarDate) => asOfDate,
  ],
  (rowsByHolder, expiringWindowDays, scope, asOfDate) =>
    buildGrid({ ...scope, rowsByHolder, dates: getStateDates(asOfDate, expiringWindowDays) }),
  { memoize: lruMemoize },
);
