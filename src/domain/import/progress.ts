import { mapChunks, type ReportProgress } from '../task/mapChunks';

/** A chunk of this many rows or credentials takes a few frames at most on Hermes. */
const DEFAULT_CHUNK_SIZE = 1000;

/** Returns the reporter of a step that runs from fraction `start` to `end` of the whole work. */
export function scaleProgress(
  reportProgress: ReportProgress,
  start: number,
  end: number,
): ReportProgress {
  return (fraction) => reportProgress(start + fraction * (end - start));
}

/** Calls `visit` for each item. `costPerItem` shrinks the chunks, as for rows of many dates. */
export async function forEachInChunks<Item>(
  items: readonly Item[],
  reportProgress: ReportProgress,
  visit: (item: Item, index: number) => void,
  costPerItem = 1,
): Promise<void> {
  const chunkSize = Math.ceil(DEFAULT_CHUNK_SIZE / Math.max(costPerItem, 1));
  await mapChunks(items, chunkSize, reportProgress, (chunk, startIndex) =>
    chunk.forEach((item, index) => visit(item, startIndex + index)),
  );
}
