import type { CredentialRow } from '../credential/credentialRow';
import { maskIdentifier } from '../credential/identifierMasking';
import type { CalendarDate } from '../date/types';
import { getHolderTemplateVersion } from '../record/accessors';
import type { Holder, Records } from '../record/types';
import { EXPORT_FORMATS, getForecastDate, type ExportOptions } from './exportOptions';
import { createExportRedactor, type Redact } from './exportRedactor';

/** The text fields are already redacted. */
export interface ExportedHolder {
  id: string;
  name: string;
  roleLabel: string | null;
  template: { name: string; version: number } | null;
  isArchived: boolean;
  archivedCredentialCount: number;
  /** Riskiest first, without archived credentials. */
  rows: readonly CredentialRow[];
}

export interface ExportedCredential {
  holder: ExportedHolder;
  row: CredentialRow;
}

/** What every format prints. User text from a `row` must pass through `redact`. */
export interface ExportContent {
  holders: readonly ExportedHolder[];
  /** In the order of `holders` and their rows. */
  credentials: readonly ExportedCredential[];
  /** Zero unless the export covers every active holder. */
  omittedArchivedHolderCount: number;
  isMasked: boolean;
  currentDate: CalendarDate;
  forecastDate: CalendarDate | null;
  expiringWindowDays: number;
  redact: Redact;
  formatIdentifier(identifier: string): string;
}

interface ExportSources {
  records: Records;
  /** Every holder, ordered by name. */
  holders: readonly Holder[];
  /** Every row, with its state on the forecast date or else the current date. */
  rows: readonly CredentialRow[];
  rowsByHolder: ReadonlyMap<string, readonly CredentialRow[]>;
  currentDate: CalendarDate;
}

/** `holderIds` may name an archived holder; null never includes one. */
export function filterSelectedHolders(
  holders: readonly Holder[],
  holderIds: ExportOptions['holderIds'],
): Holder[] {
  const selectedIds = holderIds && new Set(holderIds);
  return holders.filter((holder) => selectedIds?.has(holder.id) ?? !holder.archived);
}

export function buildExportContent(sources: ExportSources, options: ExportOptions): ExportContent {
  const { records, currentDate } = sources;
  const isMasked = EXPORT_FORMATS[options.type].fixedMasking ?? options.isMasked;
  const redact: Redact = isMasked ? createExportRedactor(sources.rows) : (text) => text;

  function toExportedHolder(holder: Holder): ExportedHolder {
    const allRows = sources.rowsByHolder.get(holder.id) ?? [];
    const rows = allRows.filter((row) => !row.credential.archived);
    const template = options.includesTemplateVersions
      ? getHolderTemplateVersion(records, holder)
      : null;
    return {
      id: holder.id,
      name: redact(holder.name, holder.id),
      roleLabel: holder.roleLabel && redact(holder.roleLabel, holder.id),
      template: template && { name: redact(template.name, holder.id), version: template.version },
      isArchived: holder.archived,
      archivedCredentialCount: allRows.length - rows.length,
      rows,
    };
  }

  const holders = filterSelectedHolders(sources.holders, options.holderIds).map(toExportedHolder);
  const exportedIds = new Set(holders.map(({ id }) => id));
  const omittedHolders = sources.holders.filter(({ id }) => !exportedIds.has(id));
  const hasEveryActiveHolder = omittedHolders.every((holder) => holder.archived);
  return {
    holders,
    credentials: holders.flatMap((holder) => holder.rows.map((row) => ({ holder, row }))),
    omittedArchivedHolderCount: hasEveryActiveHolder ? omittedHolders.length : 0,
    isMasked,
    currentDate,
    forecastDate: getForecastDate(options, currentDate),
    expiringWindowDays: records.settings.expiringWindowDays,
    redact,
    formatIdentifier: isMasked ? maskIdentifier : (identifier) => identifier,
  };
}
