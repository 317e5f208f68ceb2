import { useEffect, useState } from 'react';
import { buildPreview, type ImportPreview } from '../../domain/import/buildPreview';
import type { ImportChoices, Worksheet } from '../../domain/import/types';
import type { Records } from '../../domain/record/types';
import { selectRecords } from '../../store/selectors';
import { yieldToUi } from '../../store/yieldToUi';
import { useAppSelector } from '../hook/storeHooks';

interface BuiltPreview {
  preview: ImportPreview;
  choices: ImportChoices;
  records: Records;
}

/** Builds the preview after each render of new `choices`, and keeps the previous one meanwhile. */
export function usePreview(
  worksheets: readonly Worksheet[],
  choices: ImportChoices,
): { preview: ImportPreview | null; isOutdated: boolean } {
  const records = useAppSelector(selectRecords);
  const [built, setBuilt] = useState<BuiltPreview | null>(null);

  useEffect(() => {
    let isCurrent = true;
    void yieldToUi().then(() => {
      if (isCurrent)
        setBuilt({ preview: buildPreview(worksheets, choices, records), choices, records });
    });
    return () => {
      isCurrent = false;
    };
  }, [worksheets, choices, records]);

  return {
    preview: built?.preview ?? null,
    isOutdated: built?.choices !== choices || built.records !== records,
  };
}
