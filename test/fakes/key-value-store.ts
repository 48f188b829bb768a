export function createFakeKeyValueStore(storageFaults) {
  const values = new Map();

  return {
    values,
    listKeys: async () => [...values.keys()],
    getValues: async (keys) => keys.map((key) => values.get(key) ?? null),
    async setValue(key, value) {
      storageFaults.checkStep("write", key);
      values.set(key, value);
    },
    async removeValue(key) {
      storageFaults.checkStep("remove", key);
      values.delete(key);
    },
  };
}
