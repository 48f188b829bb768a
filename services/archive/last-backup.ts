import * as z from "zod";
import type { KeyValueStore } from "@/platform/key-value-store";
import { createRecordStore } from "@/services/record-store";

const LAST_BACKUP_KEY = "last-backup";
const lastBackupSchema = z.object({ createdAt: z.iso.datetime() });

/** Returns the ISO time at which the last backup file was made, or null. Whether it was saved anywhere is unknown. */
export async function readLastBackupTime(keyValueStore: KeyValueStore): Promise<string | null> {
  const { value } = await createRecordStore(keyValueStore, LAST_BACKUP_KEY, lastBackupSchema).readRecord();
  return value?.createdAt ?? null;
}

export function writeLastBackupTime(keyValueStore: KeyValueStore, createdAt: string): Promise<void> {
  return createRecordStore(keyValueStore, LAST_BACKUP_KEY, lastBackupSchema).writeRecord({ createdAt });
}
