import { MAX_CREDENTIAL_COUNT } from '../record/limits';
import type { PortableRecords } from '../record/records';
import { createCollection, type Shard } from '../record/shardedCollection';
import type { CollectionEntries, Holder, Settings } from '../record/types';
import {
  parseCredential,
  parseEvidenceList,
  parseExportRecord,
  parseHolder,
  parsePeriods,
  parseTemplate,
} from './recordParsers';
import {
  createChoiceParser,
  createListParser,
  createObjectParser,
  parseJson,
  parseObject,
  rejectField,
  type Parser,
} from './valueParsers';

type PortableName = Exclude<keyof PortableRecords, 'settings'>;

/** A record comes after the records that it links to, so one pass can check every link. */
const BLOCK_ORDER: readonly PortableName[] = [
  'templates',
  'holders',
  'credentials',
  'periods',
  'evidence',
  'exportRecords',
];

/** A record file is a JSON array of these. A reader does not depend on how entries are grouped. */
interface RecordBlock {
  collection: PortableName;
  entries: Shard<unknown>;
}

export function listRecordBlocks(records: PortableRecords): RecordBlock[] {
  return BLOCK_ORDER.flatMap((collection) =>
    records[collection].map((entries): RecordBlock => ({ collection, entries })),
  ).filter(({ entries }) => Object.keys(entries).length > 0);
}

const parseBlocks = createListParser(
  createObjectParser<RecordBlock>({
    collection: createChoiceParser(BLOCK_ORDER),
    entries: parseObject,
  }),
);

type EntryMaps = { [Name in PortableName]: Map<string, CollectionEntries[Name]> };

interface EntryRule<Entry> {
  parseEntry: Parser<Entry>;
  hasValidLinks(key: string, entry: Entry, entryMaps: EntryMaps): boolean;
}

function hasValidTemplateLink(holder: Holder, { templates }: EntryMaps): boolean {
  if (holder.templateId === null) return true;
  const template = templates.get(holder.templateId);
  return template !== undefined && (holder.templateVersion ?? 0) <= template.versions.length;
}

// An export record's holders and a credential's requirement can be gone, so neither is checked.
const ENTRY_RULES: { [Name in PortableName]: EntryRule<CollectionEntries[Name]> } = {
  templates: { parseEntry: parseTemplate, hasValidLinks: (key, { id }) => key === id },
  holders: {
    parseEntry: parseHolder,
    hasValidLinks: (key, holder, maps) => key === holder.id && hasValidTemplateLink(holder, maps),
  },
  credentials: {
    parseEntry: parseCredential,
    hasValidLinks: (key, { id, holderId }, { holders }) => key === id && holders.has(holderId),
  },
  periods: { parseEntry: parsePeriods, hasValidLinks: (key, _, maps) => maps.credentials.has(key) },
  evidence: {
    parseEntry: parseEvidenceList,
    hasValidLinks: (key, _, maps) => maps.credentials.has(key),
  },
  exportRecords: { parseEntry: parseExportRecord, hasValidLinks: (key, { id }) => key === id },
};

/** Validates record files one at a time and collects their records. Throws only `BackupError`. */
export class RecordFileReader {
  private readonly entryMaps: EntryMaps = {
    templates: new Map(),
    holders: new Map(),
    credentials: new Map(),
    periods: new Map(),
    evidence: new Map(),
    exportRecords: new Map(),
  };

  addFile(text: string): void {
    for (const { collection, entries } of parseBlocks(parseJson(text), 'blocks')) {
      this.addEntries(collection, entries);
    }
    if (this.entryMaps.credentials.size > MAX_CREDENTIAL_COUNT) rejectField('credentials');
  }

  buildRecords(settings: Settings): PortableRecords {
    const collections = BLOCK_ORDER.map((name) => [
      name,
      createCollection<unknown>(this.entryMaps[name]),
    ]);
    return { ...Object.fromEntries(collections), settings };
  }

  private addEntries<Name extends PortableName>(name: Name, entries: Shard<unknown>): void {
    const { parseEntry, hasValidLinks } = ENTRY_RULES[name];
    const entryMap = this.entryMaps[name];
    for (const key of Object.keys(entries)) {
      // A valid link makes `key` equal to a validated id.
      const entry = parseEntry(entries[key], name);
      if (entryMap.has(key) || !hasValidLinks(key, entry, this.entryMaps)) {
        rejectField(`${name}/${key}`);
      }
      entryMap.set(key, entry);
    }
  }
}
