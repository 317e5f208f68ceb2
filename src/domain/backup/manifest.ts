import type { Instant } from '../date/types';
import type { Settings } from '../record/types';
import { BYTES_PER_MEGABYTE } from '../text/formatByteCount';
import { BackupError } from './BackupError';
import { parseSettings } from './recordParsers';
import {
  createIntegerParser,
  createListParser,
  createObjectParser,
  createPatternParser,
  parseFileName,
  parseInstant,
  parseJson,
  type Parser,
} from './valueParsers';

export const MANIFEST_FILE_NAME = 'manifest.json';
export const MAX_MANIFEST_BYTE_COUNT = 64 * BYTES_PER_MEGABYTE;
const MAX_RECORD_FILE_BYTE_COUNT = 8 * BYTES_PER_MEGABYTE;
const FORMAT_NAME = 'lanyard';
const FORMAT_VERSION = 1;

export interface FileChecksum {
  name: string;
  sizeBytes: number;
  sha256: string;
}

/** Describes one backup or snapshot. */
export interface Manifest {
  createdAt: Instant;
  settings: Settings;
  /** In reading order. */
  recordFiles: FileChecksum[];
  /** Named by `EvidenceFile.relativePath`. Empty in a snapshot, whose evidence stays in place. */
  evidenceFiles: FileChecksum[];
}

function createChecksumListParser(maxByteCount?: number): Parser<FileChecksum[]> {
  return createListParser(
    createObjectParser<FileChecksum>({
      name: parseFileName,
      sizeBytes: createIntegerParser(0, maxByteCount),
      sha256: createPatternParser(/^[0-9a-f]{64}$/),
    }),
  );
}

const parseFormatVersion = createIntegerParser(1);

const parseManifestFields = createObjectParser<Manifest>({
  createdAt: parseInstant,
  settings: parseSettings,
  recordFiles: createChecksumListParser(MAX_RECORD_FILE_BYTE_COUNT),
  evidenceFiles: createChecksumListParser(),
});

export function serializeManifest(manifest: Manifest): string {
  return JSON.stringify({ format: FORMAT_NAME, formatVersion: FORMAT_VERSION, ...manifest });
}

/** Throws only `BackupError`. The version is checked first, as a newer one may differ in any field. */
export function parseManifest(text: string): Manifest {
  const value = parseJson(text) as { format?: unknown; formatVersion?: unknown } | null;
  if (value?.format !== FORMAT_NAME) throw new BackupError('foreign');
  if (parseFormatVersion(value.formatVersion, 'formatVersion') > FORMAT_VERSION) {
    throw new BackupError('newerFormat');
  }
  return parseManifestFields(value, 'manifest');
}
