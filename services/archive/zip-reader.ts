import { type Reader, unzipRaw } from "unzipit";
import { ArchiveError } from "@/domain/archive/archive-error";
import {
  assertWithinLimit,
  MAX_CENTRAL_DIRECTORY_BYTE_COUNT,
  MAX_ENTRY_BYTE_COUNT,
  MAX_ENTRY_COUNT,
  MAX_EXPANDED_BYTE_COUNT,
} from "@/domain/archive/limits";
import type { FileStore } from "@/platform/file-store";
import { polyfillDecompressionStream } from "./decompression-stream";

export interface ZipReader {
  entryNames: ReadonlySet<string>;
  /** Rejects with ArchiveError when the entry is absent, or does not inflate to exactly its declared size. */
  readEntry(entryName: string): Promise<Uint8Array>;
}

function throwArchiveError(error: unknown): never {
  throw error instanceof ArchiveError
    ? error
    : new ArchiveError("corruptFile", `The zip structure is invalid: ${String(error)}`, { cause: error });
}

/** Reads the central directory of the zip file at `uri`, and checks the limits before any entry is read. */
export async function openZipReader(fileStore: FileStore, uri: string, fileByteCount: number): Promise<ZipReader> {
  polyfillDecompressionStream();
  let maxReadByteCount = MAX_CENTRAL_DIRECTORY_BYTE_COUNT;
  const rangeReader: Reader = {
    getLength: async () => fileByteCount,
    async read(byteOffset, byteCount) {
      if (byteOffset < 0 || byteOffset + byteCount > fileByteCount) {
        throw new RangeError(`${byteCount} bytes at offset ${byteOffset} exceed the file size of ${fileByteCount}`);
      }
      assertWithinLimit("size of a range read", byteCount, maxReadByteCount);
      return (await fileStore.readFileRange(uri, byteOffset, byteCount)) as Uint8Array<ArrayBuffer>;
    },
  };
  const { entries } = await unzipRaw(rangeReader).catch(throwArchiveError);
  maxReadByteCount = MAX_ENTRY_BYTE_COUNT;

  const expandedByteCount = entries.reduce((sum, entry) => sum + entry.size, 0);
  assertWithinLimit("entry count", entries.length, MAX_ENTRY_COUNT);
  assertWithinLimit("expanded size", expandedByteCount, MAX_EXPANDED_BYTE_COUNT);
  const entriesByName = new Map(entries.map((entry) => [entry.name, entry]));

  return {
    entryNames: new Set(entriesByName.keys()),
    async readEntry(entryName) {
      const entry = entriesByName.get(entryName);
      if (entry === undefined) {
        throw new ArchiveError("corruptFile", `The archive has no entry ${entryName}`);
      }
      assertWithinLimit(`size of ${entryName}`, entry.size, MAX_ENTRY_BYTE_COUNT);
      return new Uint8Array(await entry.arrayBuffer().catch(throwArchiveError));
    },
  };
}
