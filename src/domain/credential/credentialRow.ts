import { addDays, toEpochDay } from '../date/calendarDate';
import type { CalendarDate } from '../date/types';
import { findRequirement, getCurrentPeriod, getHolderTemplateVersion } from '../record/accessors';
import { getShard, listEntries } from '../record/shardedCollection';
import type {
  Credential,
  Evidence,
  Holder,
  Period,
  Records,
  Requirement,
  TemplateVersion,
} from '../record/types';
import { cacheByText } from '../text/cacheByText';
import { compareKeys, normalizeText } from '../text/normalizeText';
import { getCredentialState, type CredentialState, type StateDates } from './credentialState';

/** A credential joined with its related records and its state on one date. */
export interface CredentialRow {
  credential: Credential;
  holder: Holder;
  periods: readonly Period[];
  currentPeriod: Period | null;
  evidence: readonly Evidence[];
  requirement: Requirement | null;
  state: CredentialState;
  /** True when the credential or its holder is archived. */
  isArchived: boolean;
  /** Orders by state, then by expiry date with undated last. */
  riskRank: number;
  holderKey: string;
  titleKey: string;
  shardIndex: number;
}

export interface HolderDetails {
  holder: Holder;
  holderKey: string;
  templateVersion: TemplateVersion | null;
}

export type HolderIndex = ReadonlyMap<string, HolderDetails>;

export interface RowSources extends Pick<Records, 'credentials' | 'periods' | 'evidence'> {
  holderIndex: HolderIndex;
  dates: StateDates;
}

const NO_ENTRIES: readonly never[] = [];
const UNDATED_RANK = 99_999;
const STATE_RANKS: Record<CredentialState, number> = {
  expired: 0,
  missing: 1_000_000,
  expiring: 2_000_000,
  ready: 3_000_000,
};

export function getStateDates(currentDate: CalendarDate, expiringWindowDays: number): StateDates {
  return { currentDate, lastExpiringDate: addDays(currentDate, expiringWindowDays) };
}

export function createHolderIndex(records: Pick<Records, 'holders' | 'templates'>): HolderIndex {
  const holderIndex = new Map<string, HolderDetails>();
  for (const holder of listEntries(records.holders)) {
    holderIndex.set(holder.id, {
      holder,
      holderKey: normalizeText(holder.name),
      templateVersion: getHolderTemplateVersion(records, holder),
    });
  }
  return holderIndex;
}

/** Builds the unordered rows of the given shards. A credential shares its index with its records. */
export function buildShardRows(
  sources: RowSources,
  shardIndexes: readonly number[],
): CredentialRow[] {
  const normalizeTitle = cacheByText(normalizeText);
  const rows: CredentialRow[] = [];
  for (const shardIndex of shardIndexes) {
    const periodShard = getShard(sources.periods, shardIndex);
    const evidenceShard = getShard(sources.evidence, shardIndex);
    for (const credential of Object.values(getShard(sources.credentials, shardIndex))) {
      const details = sources.holderIndex.get(credential.holderId);
      if (!details) throw new Error(`No holder has holderId=${credential.holderId}.`);
      const periods = periodShard[credential.id] ?? NO_ENTRIES;
      const evidence = evidenceShard[credential.id] ?? NO_ENTRIES;
      const currentPeriod = getCurrentPeriod(periods);
      const requirement = findRequirement(details.templateVersion, credential);
      const isEvidenceMissing = requirement?.evidenceRequired === true && evidence.length === 0;
      const state = getCredentialState(currentPeriod, isEvidenceMissing, sources.dates);
      const expiryDate = currentPeriod?.expiryDate;
      rows.push({
        credential,
        holder: details.holder,
        periods,
        currentPeriod,
        evidence,
        requirement,
        state,
        isArchived: credential.archived || details.holder.archived,
        riskRank: STATE_RANKS[state] + (expiryDate ? toEpochDay(expiryDate) : UNDATED_RANK),
        holderKey: details.holderKey,
        titleKey: normalizeTitle(credential.title),
        shardIndex,
      });
    }
  }
  return rows;
}

export function compareByRisk(left: CredentialRow, right: CredentialRow): number {
  return (
    left.riskRank - right.riskRank ||
    compareKeys(left.holderKey, right.holderKey) ||
    compareKeys(left.titleKey, right.titleKey) ||
    compareKeys(left.credential.id, right.credential.id)
  );
}

/** Returns every row, archived ones included, with its state on `asOfDate`, riskiest first. */
export function buildRankedRows(records: Records, asOfDate: CalendarDate): CredentialRow[] {
  const sources = {
    ...records,
    holderIndex: createHolderIndex(records),
    dates: getStateDates(asOfDate, records.settings.expiringWindowDays),
  };
  return buildShardRows(sources, [...records.credentials.keys()]).sort(compareByRisk);
}

/** Keeps the order of `rows` within each holder id. */
export function groupRowsByHolder(rows: readonly CredentialRow[]): Map<string, CredentialRow[]> {
  const groups = new Map<string, CredentialRow[]>();
  for (const row of rows) {
    const group = groups.get(row.holder.id);
    if (group) group.push(row);
    else groups.set(row.holder.id, [row]);
  }
  return groups;
}
