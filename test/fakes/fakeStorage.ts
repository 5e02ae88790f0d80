/** Android's SQLite cursor window. */
const MAX_ROW_BYTES = 2 * 1024 * 1024;

/** An in-memory KeyValueStore that, like Android's, cannot read a row over 2 MB. */
export function createFakeStorage() {
  const rows = new Map<string, string>();

  function readRow(key: string) {
    const value = rows.get(key) ?? null;
    if (value !== null && Buffer.byteLength(value) > MAX_ROW_BYTES) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return value;
  }

  function assertWritable() {
    if (storage.isWriteFailing) throw new Error('database or disk is full');
  }

  const storage = {
    rows,
    writtenRowCount: 0,
    isWriteFailing: false,
    getItem: async (key: string) => readRow(key),
    getItems: async (keys: readonly string[]) => keys.map((key) => [key, readRow(key)] as const),
    getKeys: async () => [...rows.keys()],
    setItem: (key: string, value: string): Promise<void> => storage.setItems([[key, value]]),
    async setItems(entries: readonly [string, string][]) {
      assertWritable();
      for (const [key, value] of entries) rows.set(key, value);
      storage.writtenRowCount += entries.length;
    },
    async removeItems(keys: readonly string[]) {
      assertWritable();
      for (const key of keys) rows.delete(key);
    },
  };
  return storage;
}
