import { buildPreview } from '../../src/domain/import/buildPreview';
import { readSpreadsheet } from '../../src/domain/import/readSpreadsheet';
import { EMPTY_RECORDS } from '../../src/domain/record/records';

/** The bytes of the file. */
declare const hermesInput: number[];

async function ignoreProgress(): Promise<void> {}

async function printPreview(): Promise<void> {
  const worksheets = await readSpreadsheet(Uint8Array.from(hermesInput), ignoreProgress);
  const { rows, errors, questions, plan } = await buildPreview(
    worksheets,
    {},
    EMPTY_RECORDS,
    ignoreProgress,
  );
  const isHermes = 'HermesInternal' in globalThis;
  const newCount = plan.outcomeCounts.new;
  console.log(JSON.stringify({ isHermes, newCount, errors, questions, lastRow: rows.pop() }));
}

printPreview().catch((error: Error) => {
  console.log(JSON.stringify({ error: error.stack, cause: String(error.cause) }));
});
