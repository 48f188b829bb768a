import type * as z from "zod";
import { ArchiveError } from "./archive-error";

export function encodeJson(value: object): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(value));
}

/** Accepts UTF-8 with or without a byte order mark. */
export function decodeJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder("utf-8", { fatal: true }).decode(bytes));
  } catch (error) {
    throw new ArchiveError("corruptFile", `A document of ${bytes.length} bytes is not UTF-8 JSON`, { cause: error });
  }
}

export function parseDocument<Value>(schema: z.ZodType<Value>, json: unknown): Value {
  const result = schema.safeParse(json);
  if (!result.success) {
    throw new ArchiveError("corruptFile", `A document does not match its schema: ${result.error.message}`);
  }
  return result.data;
}
