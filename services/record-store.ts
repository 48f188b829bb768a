import type * as z from "zod";
import type { KeyValueStore } from "@/platform/key-value-store";
import { createTaskQueue } from "@/utils/task-queue";
import { decodeRecord, encodeRecord } from "./record-codec";
import { runStorageWrite } from "./storage-write-error";

export const UNREADABLE_KEY_PREFIX = "unreadable:";

interface RecordReadResult<Value> {
  /** Null when the record is absent or unreadable. */
  value: Value | null;
  isUnreadable: boolean;
}

/** One validated record under one key. Operations run in call order; writes reject with StorageWriteError. */
interface RecordStore<Value> {
  readRecord(): Promise<RecordReadResult<Value>>;
  /** A null `value` removes the record. */
  writeRecord(value: Value | null): Promise<void>;
}

/** A record that readRecord found unreadable is copied to `unreadable:<key>:<time>` before its key is written. */
export function createRecordStore<Value extends object>(
  keyValueStore: KeyValueStore,
  key: string,
  schema: z.ZodType<Value>,
): RecordStore<Value> {
  const enqueueTask = createTaskQueue();
  let unreadableText: string | null = null;

  async function readRecord(): Promise<RecordReadResult<Value>> {
    const [text] = await keyValueStore.getValues([key]);
    const value = text === null ? null : decodeRecord(schema, text);
    unreadableText = value === null ? text : null;
    return { value, isUnreadable: unreadableText !== null };
  }

  async function writeRecord(value: Value | null): Promise<void> {
    const text = value === null ? null : encodeRecord(schema, value);
    await runStorageWrite(key, async () => {
      if (unreadableText !== null) {
        await keyValueStore.setValue(`${UNREADABLE_KEY_PREFIX}${key}:${Date.now()}`, unreadableText);
        unreadableText = null;
      }
      await (text === null ? keyValueStore.removeValue(key) : keyValueStore.setValue(key, text));
    });
  }

  return {
    readRecord: () => enqueueTask(readRecord),
    writeRecord: (value) => enqueueTask(() => writeRecord(value)),
  };
}
