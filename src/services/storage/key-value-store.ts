/** Small values that survive a restart. Each method rejects when the storage fails. */
export interface KeyValueStore {
  listKeys: () => Promise<readonly string[]>;
  /** The values in the order of `keys`, with null for an absent key. */
  readValues: (keys: readonly string[]) => Promise<(string | null)[]>;
  writeEntries: (entries: [key: string, value: string][]) => Promise<void>;
  deleteKeys: (keys: readonly string[]) => Promise<void>;
}
