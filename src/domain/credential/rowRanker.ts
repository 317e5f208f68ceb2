import {
  buildShardRows,
  compareByRisk,
  type CredentialRow,
  type RowSources,
} from './credentialRow';

function listStaleShardIndexes(previous: RowSources | null, next: RowSources): number[] {
  const shardIndexes = [...next.credentials.keys()];
  if (previous?.holderIndex !== next.holderIndex || previous.dates !== next.dates) {
    return shardIndexes;
  }
  return shardIndexes.filter(
    (index) =>
      previous.credentials[index] !== next.credentials[index] ||
      previous.periods[index] !== next.periods[index] ||
      previous.evidence[index] !== next.evidence[index],
  );
}

/** Returns the index at which `row` belongs in `rankedRows`, by binary search. */
function findInsertionIndex(rankedRows: readonly CredentialRow[], row: CredentialRow): number {
  let lowIndex = 0;
  let highIndex = rankedRows.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >>> 1;
    if (compareByRisk(rankedRows[middleIndex] ?? row, row) < 0) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

/** Compares only around each of the few `newRows`, instead of reading every retained row. */
function mergeRankedRows(retainedRows: CredentialRow[], newRows: CredentialRow[]): CredentialRow[] {
  if (retainedRows.length === 0) return newRows;
  const segments: CredentialRow[][] = [];
  let startIndex = 0;
  for (const row of newRows) {
    const endIndex = findInsertionIndex(retainedRows, row);
    segments.push(retainedRows.slice(startIndex, endIndex), [row]);
    startIndex = endIndex;
  }
  segments.push(retainedRows.slice(startIndex));
  return segments.flat();
}

/** Returns a function that ranks all rows, rebuilding only the shards that changed since its last call. */
export function createRowRanker(): (sources: RowSources) => readonly CredentialRow[] {
  let previousSources: RowSources | null = null;
  let rankedRows: CredentialRow[] = [];

  return (sources) => {
    const staleIndexes = listStaleShardIndexes(previousSources, sources);
    if (staleIndexes.length > 0) {
      const staleIndexSet = new Set(staleIndexes);
      rankedRows = mergeRankedRows(
        rankedRows.filter((row) => !staleIndexSet.has(row.shardIndex)),
        buildShardRows(sources, staleIndexes).sort(compareByRisk),
      );
    }
    previousSources = sources;
    return rankedRows;
  };
}
