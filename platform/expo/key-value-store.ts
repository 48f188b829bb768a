import AsyncStorage from "@react-native-async-storage/async-storage";
import type { KeyValueStore } from "@/platform/key-value-store";

export const keyValueStore: KeyValueStore = {
  listKeys: () => AsyncStorage.getAllKeys(),
  getValues: async (keys) => (await AsyncStorage.multiGet(keys)).map(([, value]) => value ?? null),
  setValue: (key, value) => AsyncStorage.setItem(key, value),
  removeValue: (key) => AsyncStorage.removeItem(key),
};
