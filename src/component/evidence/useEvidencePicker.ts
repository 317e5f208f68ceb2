import { useEffect, useRef } from 'react';
import {
  discardPickedFile,
  pickEvidenceFile,
  type FileSource,
  type PendingFile,
} from '../../store/evidence/pickEvidenceFile';
import { useAppDispatch } from '../hook/storeHooks';

type PickFile = (source: FileSource) => Promise<PendingFile | null>;

/**
 * Returns the function that picks a file. `heldFile` is the pick that the form holds: its
 * temporary file is deleted when the form lets go of it or unmounts, saved or not.
 */
export function useEvidencePicker(heldFile: PendingFile | null): PickFile {
  const dispatch = useAppDispatch();
  const isMounted = useRef(false);
  const heldPath = heldFile?.path;

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  useEffect(() => {
    if (heldPath === undefined) return;
    return () => void dispatch(discardPickedFile(heldPath));
  }, [dispatch, heldPath]);

  return async (source) => {
    const file = await dispatch(pickEvidenceFile(source));
    if (file === null || isMounted.current) return file;
    await dispatch(discardPickedFile(file.path));
    return null;
  };
}
