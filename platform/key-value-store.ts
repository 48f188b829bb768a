/** Persistent text values. A write is atomic for one key only, and any rejection means "not saved". */
export interface KeyValueStore {
  listKeys(): Promise<readonly string[]>;
  /** Returns one value per key, in the order of `keys`; null for an absent key. */
  getValues(keys: readonly string[]): Promise<(string | null)[]>;
  setValue(key: string, value: string): Promise<void>;
  removeValue(key: string): Promise<void>;
}
