import { Zip, type ZipInputFile } from "fflate";
import { assertWithinLimit, MAX_ENTRY_COUNT, MAX_EXPANDED_BYTE_COUNT } from "@/domain/archive/limits";
import type { FileStore } from "@/platform/file-store";
import { runStorageWrite } from "@/services/storage-write-error";
import { ignoreError } from "@/utils/ignore-error";
import type { TaskMonitor } from "./task-monitor";
import { COMPRESSION_METHOD_STORED, computeCrc32 } from "./zip-codec";

export interface ZipWriter {
  /** Stores `bytes` without compression. Rejects when the archive would exceed a limit of the reader. */
  addEntry(entryName: string, bytes: Uint8Array): Promise<void>;
  /** Writes the central directory, and returns the file's size in bytes. */
  finishFile(): Promise<number>;
  /** Never rejects. */
  deleteFile(): Promise<void>;
}

export async function openZipWriter(fileStore: FileStore, uri: string, monitor: TaskMonitor): Promise<ZipWriter> {
  const fileWriter = await runStorageWrite(uri, () => fileStore.openFileWriter(uri));
  const pendingChunks: Uint8Array[] = [];
  let entryCount = 0;
  let fileByteCount = 0;
  const zip = new Zip((error, chunk) => {
    if (error !== null) {
      throw error;
    }
    pendingChunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) {
      await runStorageWrite(uri, () => fileWriter.appendBytes(chunk));
      fileByteCount += chunk.length;
    }
  }

  return {
    async addEntry(entryName, bytes) {
      entryCount += 1;
      assertWithinLimit("entry count", entryCount, MAX_ENTRY_COUNT);
      assertWithinLimit("archive size", fileByteCount + bytes.length, MAX_EXPANDED_BYTE_COUNT);
      const crc = await computeCrc32(bytes, monitor);
      const entry: ZipInputFile = {
        filename: entryName,
        size: bytes.length,
        crc,
        compression: COMPRESSION_METHOD_STORED,
      };
      // Zip.add sets ondata, through which an entry hands over its content.
      zip.add(entry);
      entry.ondata?.(null, bytes as Uint8Array<ArrayBuffer>, true);
      await flushChunks();
    },
    async finishFile() {
      zip.end();
      await flushChunks();
      await runStorageWrite(uri, () => fileWriter.close());
      return fileByteCount;
    },
    async deleteFile() {
      await fileWriter.close().catch(ignoreError);
      await fileStore.deleteFile(uri).catch(ignoreError);
    },
  };
}
