import type { KeyValueStore } from "@/platform/key-value-store";

export const keyValueStore: KeyValueStore = {
  listKeys: async () => Object.keys(localStorage),
  getValues: async (keys) => keys.map((key) => localStorage.getItem(key)),
  setValue: async (key, value) => localStorage.setItem(key, value),
  removeValue: async (key) => localStorage.removeItem(key),
};
