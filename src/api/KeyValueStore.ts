export interface KeyValueStore {
  /** Resolves with null for each key that has no value. */
  getMany(keys: readonly string[]): Promise<Record<string, string | null>>;
  /** Writes all `entries` or none. Rejects with `DiskFullError` when there is no space. */
  setMany(entries: Record<string, string>): Promise<void>;
}
