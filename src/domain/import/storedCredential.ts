import { getRedactedTitle, listIdentifiers } from '../credential/identifierMasking';
import { getCurrentPeriod } from '../record/accessors';
import { getShard, listEntries } from '../record/shardedCollection';
import type { Credential, Holder, Period, Records } from '../record/types';
import { mapChunks, type ReportProgress } from '../task/mapChunks';
import { cacheByText } from '../text/cacheByText';
import { normalizeText } from '../text/normalizeText';
import type { ImportRow } from './types';

/** A credential in the records, with the keys that rows are matched by. */
export interface StoredCredential {
  credential: Credential;
  periods: readonly Period[];
  holderKey: string;
  titleKey: string;
  issuerKey: string;

  expiryKey: string;
  isArchived: boolean;
}

const SHARDS_PER_CHUNK = 8;

/** Expiry keys sort as strings: no period, then no expiry, then the dates. */
export const PLACEHOLDER_EXPIRY_KEY = '';
// Below every date, so that an empty cell can never end a dated credential's reminders.
const NO_EXPIRY_KEY = '0';

export function getRowExpiryKey({ isPlaceholder, dates }: ImportRow): string {
  return isPlaceholder ? PLACEHOLDER_EXPIRY_KEY : (dates.expiryDate ?? NO_EXPIRY_KEY);
}

/** `AB-123 45` and `ab12345` are the same number. */
export function toNumberKey(identifier: string): string {
  return normalizeText(identifier).replace(/[ \-‐-―._/]+/g, '') || identifier;
}

/** The current number first, then the earlier ones. */
export function listNumberKeys({ credential, periods }: StoredCredential): string[] {
  return listIdentifiers(credential, periods).map(toNumberKey);
}

/** Keyed by normalized name. Of two holders with one name, an active one is preferred. */
export function indexHoldersByName(records: Records): Map<string, Holder> {
  const holders = new Map<string, Holder>();
  for (const holder of listEntries(records.holders)) {
    const key = normalizeText(holder.name);
    if (holders.get(key)?.archived !== false) holders.set(key, holder);
  }
  return holders;
}

/** Archived credentials come first, so that an active one replaces them in an index. */
export async function listStoredCredentials(
  records: Records,
  hasMaskedTitles: boolean,
  reportProgress: ReportProgress,
): Promise<StoredCredential[]> {
  const normalize = cacheByText(normalizeText);
  const holders = new Map(
    listEntries(records.holders).map(({ id, name, archived }) => [
      id,
      { archived, key: normalizeText(name) },
    ]),
  );
  const archived: StoredCredential[] = [];
  const active: StoredCredential[] = [];

  function addStoredCredential(credential: Credential, periods: readonly Period[]): void {
    const holder = holders.get(credential.holderId);
    if (!holder) return;
    const period = getCurrentPeriod(periods);
    const isArchived = credential.archived || holder.archived;
    // A masked export also masks a number inside a title.
    const title = hasMaskedTitles ? getRedactedTitle(credential, periods) : credential.title;
    (isArchived ? archived : active).push({
      credential,
      periods,
      holderKey: holder.key,
      titleKey: normalize(title),
      issuerKey: normalize(credential.issuer ?? ''),
      expiryKey: period ? (period.expiryDate ?? NO_EXPIRY_KEY) : PLACEHOLDER_EXPIRY_KEY,
      isArchived,
    });
  }

  // A credential's periods are in the shard of the same index, which saves hashing each id.
  await mapChunks(records.credentials, SHARDS_PER_CHUNK, reportProgress, (shards, startIndex) =>
    shards.forEach((shard, index) => {
      const periodShard = getShard(records.periods, startIndex + index);
      Object.values(shard).forEach((item) => addStoredCredential(item, periodShard[item.id] ?? []));
    }),
  );
  return archived.concat(active);
}
