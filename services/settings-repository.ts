import { DEFAULT_SETTINGS, type Settings, settingsSchema } from "@/domain/settings";
import type { KeyValueStore } from "@/platform/key-value-store";
import { createObservable, type Observable } from "@/utils/observable";
import { createRecordStore } from "./record-store";

export interface SettingsRepository {
  settings: Observable<Settings>;
  loadSettings(): Promise<{ isUnreadable: boolean }>;
  /** Applies `changes` at once. When the write rejects they stay applied, and the next successful write stores them. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

export function createSettingsRepository(keyValueStore: KeyValueStore): SettingsRepository {
  const recordStore = createRecordStore(keyValueStore, "settings", settingsSchema);
  const settings = createObservable(DEFAULT_SETTINGS);

  return {
    settings,
    async loadSettings() {
      const { value, isUnreadable } = await recordStore.readRecord();
      settings.setValue(value ?? DEFAULT_SETTINGS);
      return { isUnreadable };
    },
    updateSettings(changes) {
      settings.setValue({ ...settings.getValue(), ...changes });
      return recordStore.writeRecord(settings.getValue());
    },
  };
}
