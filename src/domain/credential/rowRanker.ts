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

function mergeRankedRows(left: CredentialRow[], right: CredentialRow[]): CredentialRow[] {
  const mergedRows: CredentialRow[] = [];
  let rightIndex = 0;
  for (const leftRow of left) {
    let rightRow = right[rightIndex];
    while (rightRow && compareByRisk(rightRow, leftRow) < 0) {
      mergedRows.push(rightRow);
      rightRow = right[++rightIndex];
    }
    mergedRows.push(leftRow);
  }
  return mergedRows.concat(right.slice(rightIndex));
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
