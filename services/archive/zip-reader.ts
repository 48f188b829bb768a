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

/** The fixed part of a local file header. Its last two fields are the lengths of the name and the extra field. */
const LOCAL_HEADER_BYTE_COUNT = 30;

type ReadRange = (byteOffset: number, byteCount: number) => Promise<Uint8Array>;
/** A whole FileEntry takes kilobytes, and a backup has thousands. */
type EntryLocation = Pick<
  FileEntry,
  "offset" | "compressedSize" | "uncompressedSize" | "compressionMethod" | "signature"
>;

export interface ReadOptions {
  /** The CRC-32 check is slow without a JIT compiler. A caller that verifies a native hash turns it off. */
  checksCrc?: boolean;
}

export interface ZipFile {
  entryNames: ReadonlySet<string>;
  /** Rejects with ArchiveError when the entry is absent, corrupt or too large. */
  readEntry(entryName: string, options?: ReadOptions): Promise<Uint8Array>;
}

function throwArchiveError(error: unknown): never {
  throw error instanceof ArchiveError
    ? error
    : new ArchiveError("corruptFile", `The zip file is invalid: ${String(error)}`, { cause: error });
}

async function readCentralDirectory(
  readRange: ReadRange,
  fileByteCount: number,
  monitor: TaskMonitor,
): Promise<Map<string, EntryLocation>> {
  // Listing entries uses only these two members of a Reader.
  const zipReader = new ZipReader({ size: fileByteCount, readUint8Array: readRange } as Reader<unknown>);
  const locationsByName = new Map<string, EntryLocation>();
  let entryCount = 0;
  let expandedByteCount = 0;
  const entries = zipReader.getEntriesGenerator({ onprogress: (_index, totalCount) => void (entryCount = totalCount) });
  for await (const { filename, offset, compressedSize, uncompressedSize, compressionMethod, signature } of entries) {
    expandedByteCount += uncompressedSize;
    assertWithinLimit("entry count", entryCount, MAX_ENTRY_COUNT);
    assertWithinLimit("expanded size", expandedByteCount, MAX_EXPANDED_BYTE_COUNT);
    locationsByName.set(filename, { offset, compressedSize, uncompressedSize, compressionMethod, signature });
    await monitor.runCheckpoint();
  }
  return locationsByName;
}

// FileEntry.getData would copy each entry through a chain of web streams, and inflate with APIs that Hermes lacks.
async function readEntryBytes(readRange: ReadRange, entry: EntryLocation, monitor: TaskMonitor): Promise<Uint8Array> {
  const nameOffset = entry.offset + LOCAL_HEADER_BYTE_COUNT;
  const lengths = new DataView((await readRange(nameOffset - 4, 4)).slice().buffer);
  const dataOffset = nameOffset + lengths.getUint16(0, true) + lengths.getUint16(2, true);
  const rawBytes = await readRange(dataOffset, entry.compressedSize);
  const isStored = entry.compressionMethod === COMPRESSION_METHOD_STORED;
  return isStored ? rawBytes : inflateEntry(rawBytes, entry.uncompressedSize, monitor);
}

/** Reads the central directory of the zip file at `uri`, and checks the limits before any entry is read. */
export async function openZipFile(
  fileStore: FileStore,
  uri: string,
  fileByteCount: number,
  monitor: TaskMonitor,
): Promise<ZipFile> {
  async function readRange(byteOffset: number, requestedByteCount: number): Promise<Uint8Array> {
    const byteCount = Math.min(requestedByteCount, fileByteCount - byteOffset);
    assertWithinLimit("size of a range read", byteCount, MAX_ENTRY_BYTE_COUNT);
    return byteCount > 0 ? fileStore.readFileRange(uri, byteOffset, byteCount) : new Uint8Array(0);
  }

  const locationsByName = await readCentralDirectory(readRange, fileByteCount, monitor).catch(throwArchiveError);

  return {
    entryNames: new Set(locationsByName.keys()),
    async readEntry(entryName, { checksCrc = true } = {}) {
      const entry = locationsByName.get(entryName);
      if (entry === undefined) {
        throw new ArchiveError("corruptFile", `The archive has no entry ${entryName}`);
      }
      assertWithinLimit(`size of ${entryName}`, entry.uncompressedSize, MAX_ENTRY_BYTE_COUNT);
      const bytes = await readEntryBytes(readRange, entry, monitor).catch(throwArchiveError);
      if (checksCrc && (await computeCrc32(bytes, monitor)) !== entry.signature) {
        throw new ArchiveError("corruptFile", `The CRC-32 of ${entryName} is not ${entry.signature}`);
      }
      return bytes;
    },
  };
}
