// zip.js is pinned: from 2.8.37 on it contains an import(variable), which the Hermes compiler rejects.
import { type FileEntry, type Reader, ZipReader } from "@zip.js/zip.js/lib/zip-core-reader.js";
import { ArchiveError } from "@/domain/archive/archive-error";
import {
  assertWithinLimit,
  MAX_ENTRY_BYTE_COUNT,
  MAX_ENTRY_COUNT,
  MAX_EXPANDED_BYTE_COUNT,
} from "@/domain/archive/limits";
import type { FileStore } from "@/platform/file-store";
import type { TaskMonitor } from "./task-monitor";
import { COMPRESSION_METHOD_STORED, computeCrc32, inflateEntry } from "./zip-codec";

export interface ReadOptions {
  /** The CRC-32 check is slow without a JIT compiler. A caller that verifies a native hash turns it off. */
  checksCrc?: boolean;
}

export interface ZipFile {
  entryNames: ReadonlySet<string>;
  /** Rejects with ArchiveError when the entry is absent, corrupt, or not exactly of its declared size. */
  readEntry(entryName: string, options?: ReadOptions): Promise<Uint8Array>;
}

function createRangeReader(fileStore: FileStore, uri: string, fileByteCount: number): Reader<string> {
  async function readUint8Array(byteOffset: number, requestedByteCount: number): Promise<Uint8Array> {
    const byteCount = Math.min(requestedByteCount, fileByteCount - byteOffset);
    assertWithinLimit("size of a range read", byteCount, MAX_ENTRY_BYTE_COUNT);
    return byteCount > 0 ? fileStore.readFileRange(uri, byteOffset, byteCount) : new Uint8Array(0);
  }

  function createReadable({ offset = 0, size = fileByteCount } = {}): ReadableStream<Uint8Array> {
    return new ReadableStream(
      {
        async pull(controller) {
          controller.enqueue(await readUint8Array(offset, size));
          controller.close();
        },
      },
      { highWaterMark: 0 },
    );
  }

  return { size: fileByteCount, readable: createReadable(), createReadable, readUint8Array };
}

function throwArchiveError(error: unknown): never {
  throw error instanceof ArchiveError
    ? error
    : new ArchiveError("corruptFile", `The zip file is invalid: ${String(error)}`, { cause: error });
}

async function readCentralDirectory(reader: Reader<string>, monitor: TaskMonitor): Promise<Map<string, FileEntry>> {
  // With passThrough, zip.js never needs the Worker, WebAssembly and DecompressionStream that Hermes lacks.
  const zipReader = new ZipReader(reader, { passThrough: true, useWebWorkers: false });
  const entriesByName = new Map<string, FileEntry>();
  let entryCount = 0;
  let expandedByteCount = 0;
  const entries = zipReader.getEntriesGenerator({ onprogress: (_index, totalCount) => void (entryCount = totalCount) });
  for await (const entry of entries) {
    expandedByteCount += entry.uncompressedSize;
    assertWithinLimit("entry count", entryCount, MAX_ENTRY_COUNT);
    assertWithinLimit("expanded size", expandedByteCount, MAX_EXPANDED_BYTE_COUNT);
    if (!entry.directory) {
      entriesByName.set(entry.filename, entry);
    }
    await monitor.runCheckpoint();
  }
  return entriesByName;
}

async function readEntryBytes(entry: FileEntry, monitor: TaskMonitor): Promise<Uint8Array> {
  const rawBytes = new Uint8Array(entry.compressedSize);
  let byteOffset = 0;
  const writable = new WritableStream<Uint8Array>({
    write(chunk) {
      rawBytes.set(chunk, byteOffset);
      byteOffset += chunk.length;
    },
  });
  await entry.getData(writable);
  const isStored = entry.compressionMethod === COMPRESSION_METHOD_STORED;
  return isStored ? rawBytes : inflateEntry(rawBytes, entry.uncompressedSize, monitor);
}

/** Reads the central directory of the zip file at `uri`, and checks the limits before any entry is read. */
export async function openZipFile(
  fileStore: FileStore,
  uri: string,
  byteCount: number,
  monitor: TaskMonitor,
): Promise<ZipFile> {
  const reader = createRangeReader(fileStore, uri, byteCount);
  const entriesByName = await readCentralDirectory(reader, monitor).catch(throwArchiveError);

  return {
    entryNames: new Set(entriesByName.keys()),
    async readEntry(entryName, { checksCrc = true } = {}) {
      const entry = entriesByName.get(entryName);
      if (entry === undefined) {
        throw new ArchiveError("corruptFile", `The archive has no entry ${entryName}`);
      }
      const entryByteCount = Math.max(entry.compressedSize, entry.uncompressedSize);
      assertWithinLimit(`size of ${entryName}`, entryByteCount, MAX_ENTRY_BYTE_COUNT);
      const bytes = await readEntryBytes(entry, monitor).catch(throwArchiveError);
      if (checksCrc && (await computeCrc32(bytes, monitor)) !== entry.signature) {
        throw new ArchiveError("corruptFile", `The CRC-32 of ${entryName} is not ${entry.signature}`);
      }
      return bytes;
    },
  };
}
