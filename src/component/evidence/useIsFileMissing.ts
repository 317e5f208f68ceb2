import { useEffect, useState } from 'react';
import { getEvidencePath } from '../../api/filePaths';
import type { EvidenceFile } from '../../domain/record/types';
import { useServices } from '../hook/useServices';

/** False until the check has answered, and when it fails; opening the file then gives the error. */
export function useIsFileMissing(file: EvidenceFile | null): boolean {
  const { fileStore } = useServices();
  const [missingFile, setMissingFile] = useState<EvidenceFile | null>(null);
  useEffect(() => {
    if (file === null) return;
    fileStore.hasFile(getEvidencePath(fileStore, file.relativePath)).then(
      (hasFile) => hasFile || setMissingFile(file),
      () => undefined,
    );
  }, [fileStore, file]);
  return file !== null && file === missingFile;
}
