import { Directory, File, FileMode, Paths } from "expo-file-system";
import type { FileStore } from "@/platform/file-store";
import { ignoreError } from "@/utils/ignore-error";

async function deleteEntry(entry: File | Directory): Promise<void> {
  if (entry.exists) {
    entry.delete();
  }
}

/** Calls `writeContent` with the absent file at `uri`, and deletes what a failed call leaves there. */
async function createFile<Result>(uri: string, writeContent: (file: File) => Promise<Result>): Promise<Result> {
  const file = new File(uri);
  if (file.exists) {
    throw new Error(`Cannot create ${uri}: the file exists`);
  }
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  try {
    return await writeContent(file);
  } catch (error) {
    await deleteEntry(file).catch(ignoreError);
    throw error;
  }
}

// A handle throws on full storage. File.write can return after a partial write on Android, and crash on iOS.
function appendBytes(file: File, bytes: Uint8Array): void {
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
}

export const fileStore: FileStore = {
  documentDirectoryUri: Paths.document.uri,
  cacheDirectoryUri: Paths.cache.uri,
  async getFileSize(uri) {
    const file = new File(uri);
    return file.exists ? file.size : null;
  },
  async listFileNames(directoryUri) {
    const directory = new Directory(directoryUri);
    // list() would block the JavaScript thread to create a native object for each of thousands of media files.
    return directory.exists ? (directory.info().files ?? []) : [];
  },
  readFile: async (uri) => new File(uri).bytes(),
  async readFileRange(uri, byteOffset, byteCount) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    try {
      handle.offset = byteOffset;
      return handle.readBytes(byteCount);
    } finally {
      handle.close();
    }
  },
  writeFile: (uri, bytes) =>
    createFile(uri, async (file) => {
      file.create();
      appendBytes(file, bytes);
    }),
  openFileWriter: (uri) =>
    createFile(uri, async (file) => {
      file.create();
      const handle = file.open(FileMode.Append);
      return { appendBytes: async (bytes) => handle.writeBytes(bytes), close: async () => handle.close() };
    }),
  copyFile: (sourceUri, targetUri) =>
    createFile(targetUri, async (target) => {
      const source = new File(sourceUri);
      await source.copy(target);
      // Android copies 0 bytes, with no error, from a content provider that streams through a pipe.
      if (target.size === 0) {
        appendBytes(target, await source.bytes());
      }
    }),
  moveFile: (sourceUri, targetUri) => createFile(targetUri, (target) => new File(sourceUri).move(target)),
  deleteFile: async (uri) => deleteEntry(new File(uri)),
  deleteDirectory: async (directoryUri) => deleteEntry(new Directory(directoryUri)),
};
