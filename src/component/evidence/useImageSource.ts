import { useMemo, useState } from 'react';
import { isImageType } from '../../domain/evidence/fileTypes';
import type { EvidenceMimeType } from '../../domain/record/types';
import { useServices } from '../hook/useServices';

interface ImageSource {
  /** Null for a PDF, and after the image failed to decode, as HEIC does before Android 9. */
  source: { uri: string } | null;
  onError(): void;
}

export function useImageSource(path: string, mimeType: EvidenceMimeType): ImageSource {
  const { fileStore } = useServices();
  const [undecodablePath, setUndecodablePath] = useState<string | null>(null);
  const isDisplayable = isImageType(mimeType) && path !== undecodablePath;
  const source = useMemo(
    () => (isDisplayable ? { uri: fileStore.getImageUri(path) } : null),
    [fileStore, isDisplayable, path],
  );
  return { source, onError: () => setUndecodablePath(path) };
}
