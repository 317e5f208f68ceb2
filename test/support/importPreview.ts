import { createFakeIdGenerator } from '../../dev/createId.fake';
import { buildPreview } from '../../src/domain/import/buildPreview';
import { createRowWriter } from '../../src/domain/import/createRowWriter';
import type { ImportPlan } from '../../src/domain/import/planImport';
import { readSpreadsheet } from '../../src/domain/import/readSpreadsheet';
import type { ImportChoices } from '../../src/domain/import/types';
import { EMPTY_RECORDS } from '../../src/domain/record/records';
import { RecordsDraft } from '../../src/domain/record/RecordsDraft';
import type { Records } from '../../src/domain/record/types';
import { ignoreProgress } from './exportSamples';
import { createCsv } from './spreadsheetFiles';

const createId = createFakeIdGenerator(77);

export function readWorksheets(bytes: Uint8Array) {
  return readSpreadsheet(bytes, ignoreProgress);
}

export async function previewFile(
  bytes: Uint8Array,
  choices: ImportChoices = {},
  records = EMPTY_RECORDS,
) {
  return buildPreview(await readWorksheets(bytes), choices, records, ignoreProgress);
}

export function previewCsv(lines: string[], choices: ImportChoices = {}, records = EMPTY_RECORDS) {
  return previewFile(createCsv(...lines), choices, records);
}

export function applyPlan(plan: ImportPlan, records: Records) {
  const draft = new RecordsDraft(
    records,
    { now: Date.parse('2027-01-10T14:00:00Z'), utcOffsetMinutes: -360 },
    createId,
  );
  plan.plannedRows.forEach(createRowWriter(draft));
  return draft.records;
}
