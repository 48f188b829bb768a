import type * as z from "zod";

const SCHEMA_VERSION = 1;

/** Throws when `value` does not match `schema`, so that no record is written that could not be read back. */
export function encodeRecord<Value extends object>(schema: z.ZodType<Value>, value: Value): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...schema.parse(value) });
}

/** Returns null when `text` is not JSON, has another schemaVersion or does not match `schema`. */
export function decodeRecord<Value extends object>(schema: z.ZodType<Value>, text: string): Value | null {
  try {
    const record = JSON.parse(text);
    return record.schemaVersion === SCHEMA_VERSION ? schema.parse(record) : null;
  } catch {
    return null;
  }
}
