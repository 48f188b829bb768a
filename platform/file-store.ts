interface FileWriter {
  appendBytes(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/**
 * Files, addressed by absolute, percent-encoded URI. Directory URIs end with "/".
 * Every operation that creates a file also creates its parent directories and rejects when the file exists.
 * A rejected writeFile, copyFile or moveFile leaves no partial file.
 */
export interface FileStore {
  /** Persistent. Its value can differ between launches, so it is never stored. */
  readonly documentDirectoryUri: string;
  /** The system can delete its content at any time. */
  readonly cacheDirectoryUri: string;
  /** Returns the size in bytes, or null when the file is absent. */
  getFileSize(uri: string): Promise<number | null>;
  /** Returns an empty array when the directory is absent. */
  listFileNames(directoryUri: string): Promise<string[]>;
  readFile(uri: string): Promise<Uint8Array>;
  readFileRange(uri: string, byteOffset: number, byteCount: number): Promise<Uint8Array>;
  writeFile(uri: string, bytes: Uint8Array): Promise<void>;
  openFileWriter(uri: string): Promise<FileWriter>;
  /** `sourceUri` may also come from a picker or from another app. */
  copyFile(sourceUri: string, targetUri: string): Promise<void>;
  moveFile(sourceUri: string, targetUri: string): Promise<void>;
  /** Resolves when the file is absent. */
  deleteFile(uri: string): Promise<void>;
  /** Deletes recursively. Resolves when the directory is absent. */
  deleteDirectory(directoryUri: string): Promise<void>;
}
