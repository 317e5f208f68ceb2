import { listCurrentEvidence } from '../evidence/evidenceGroups';
import { getFileExtension } from '../evidence/fileTypes';
import type { EvidenceFile } from '../record/types';
import { normalizeText } from '../text/normalizeText';
import { cacheByText } from '../text/cacheByText';
import type { ExportContent } from './exportContent';
import { toSafeFileName } from './safeFileName';

export const MISSING_FILE_LIST_NAME = 'Missing files.txt';
const EVIDENCE_ROOT = 'Evidence';

export interface PackageFile {
  file: EvidenceFile;
  /** Relative to the root of the archive. */
  directory: string;
  fileName: string;
}

/** Returns a function that numbers repeated names, ignoring case and accents as file systems do. */
function createNameAllocator(): (name: string) => string {
  const lastNumbers = new Map<string, number>();
  return (name) => {
    const key = normalizeText(name);
    let number = lastNumbers.get(key) ?? 1;
    let uniqueName = name;
    while (lastNumbers.has(normalizeText(uniqueName))) uniqueName = `${name} (${++number})`;
    lastNumbers.set(normalizeText(uniqueName), 1).set(key, number);
    return uniqueName;
  };
}

/** Names the current evidence files: `Evidence/Dana Ruiz/Master electrician - Front v2.jpg`. */
export function listPackageFiles(content: ExportContent): PackageFile[] {
  const allocateDirectoryName = createNameAllocator();
  const toSafeName = cacheByText(toSafeFileName);
  return content.holders.flatMap((holder) => {
    const directory = `${EVIDENCE_ROOT}/${allocateDirectoryName(toSafeName(holder.name))}`;
    const allocateFileName = createNameAllocator();
    return holder.rows.flatMap(({ credential, evidence }) =>
      listCurrentEvidence(evidence).flatMap(({ file, label, version }) => {
        if (file === null) return [];
        const title = toSafeName(label ? `${credential.title} - ${label}` : credential.title);
        const baseName = allocateFileName(`${title} v${version}`);
        return { file, directory, fileName: `${baseName}.${getFileExtension(file.mimeType)}` };
      }),
    );
  });
}

export function formatMissingFileList(missingFiles: readonly PackageFile[]): string {
  return [
    'These evidence files are on record, but were not on the device that made this package:',
    '',
    ...missingFiles.map(({ directory, fileName }) => `${directory}/${fileName}`),
    '',
  ].join('\r\n');
}
