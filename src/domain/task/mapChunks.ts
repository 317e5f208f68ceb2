/** Receives a fraction from 0 to 1. It may yield to the UI, and rejects to cancel the work. */
export type ReportProgress = (fraction: number) => Promise<void>;

/** Maps `items` in slices of `chunkSize`, and awaits `reportProgress` before each slice. */
export async function mapChunks<Item, Result>(
  items: readonly Item[],
  chunkSize: number,
  reportProgress: ReportProgress,
  mapChunk: (chunk: readonly Item[], startIndex: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let startIndex = 0; startIndex < items.length; startIndex += chunkSize) {
    await reportProgress(startIndex / items.length);
    results.push(mapChunk(items.slice(startIndex, startIndex + chunkSize), startIndex));
  }
  return results;
}
