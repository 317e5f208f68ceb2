import { getEvidencePath, listEvidenceFileNames } from '../../api/filePaths';
import { UserFacingError } from '../../domain/error/UserFacingError';
import { getExportFileName } from '../../domain/export/exportFileName';
import {
  formatMissingFileList,
  listPackageFiles,
  MISSING_FILE_LIST_NAME,
  type PackageFile,
} from '../../domain/export/packageFiles';
import { formatByteCount } from '../../domain/text/formatByteCount';
import type { ExportJob } from './exportJob';
import { writeCsvRegister, writePdfReport } from './writeDocuments';

/** A yield costs a frame on a phone, so the copy loop reports at most this often. */
const MAX_COPY_REPORT_COUNT = 100;

async function assertFreeSpace(job: ExportJob, files: readonly PackageFile[]): Promise<void> {
  // Each file exists twice until the archive is complete: as a copy, and inside the archive.
  const requiredByteCount = 2 * files.reduce((sum, { file }) => sum + file.sizeBytes, 0);
  if (requiredByteCount <= (await job.services.fileStore.getFreeByteCount())) return;
  throw new UserFacingError(
    `This package needs ${formatByteCount(requiredByteCount)} of free storage. Free up some space, or choose fewer holders.`,
  );
}

async function copyFiles(
  { services: { fileStore }, reportProgress }: ExportJob,
  files: readonly PackageFile[],
  rootDirectory: string,
): Promise<void> {
  const reportInterval = Math.ceil(files.length / MAX_COPY_REPORT_COUNT);
  for (const [index, { file, directory, fileName }] of files.entries()) {
    if (index % reportInterval === 0) await reportProgress('copying', index / files.length);
    if (directory !== files[index - 1]?.directory) {
      await fileStore.createDirectory(`${rootDirectory}/${directory}`);
    }
    await fileStore.copyFile(
      getEvidencePath(fileStore, file.relativePath),
      `${rootDirectory}/${directory}/${fileName}`,
    );
  }
}

/** Resolves with the number of evidence files that are on record but not on the device. */
export async function writeEvidencePackage(job: ExportJob, outputPath: string): Promise<number> {
  const { content, onProgress, reportProgress } = job;
  const { fileStore, zipArchive } = job.services;
  const storedNames = await listEvidenceFileNames(fileStore);
  const files = listPackageFiles(content);
  const storedFiles = files.filter(({ file }) => storedNames.has(file.relativePath));
  const missingFiles = files.filter(({ file }) => !storedNames.has(file.relativePath));
  await assertFreeSpace(job, storedFiles);

  const rootDirectory = `${job.workDirectory}/contents`;
  await fileStore.createDirectory(rootDirectory);
  await writePdfReport(job, `${rootDirectory}/${getExportFileName('pdf', content)}`);
  await writeCsvRegister(job, `${rootDirectory}/${getExportFileName('csv', content)}`);
  await copyFiles(job, storedFiles, rootDirectory);
  if (missingFiles.length > 0) {
    const listPath = `${rootDirectory}/${MISSING_FILE_LIST_NAME}`;
    await fileStore.writeText(listPath, formatMissingFileList(missingFiles));
  }

  await reportProgress('compressing', 0);
  await zipArchive.createZip(rootDirectory, outputPath, {
    passphrase: null,
    onProgress: (fraction) => onProgress({ step: 'compressing', fraction }),
  });
  await fileStore.deletePath(rootDirectory);
  return missingFiles.length;
}
