/** An in-memory expo-file-system, with the failure modes of its Swift and Kotlin sources. */
export const disk = {
  files: new Map(),
  directories: new Set(),
  /** Content URIs whose provider streams through a pipe. */
  pipeUris: new Set(),
  isFull: false,
  openHandleCount: 0,
};

export function resetDisk() {
  [disk.files, disk.directories, disk.pipeUris].forEach((collection) => collection.clear());
  disk.isFull = false;
  disk.openHandleCount = 0;
}

export const FileMode = { ReadOnly: "r", Append: "wa" };

function requireEntry(entry) {
  if (!entry.exists) {
    throw new Error(`${entry.uri} does not exist`);
  }
}

/** Full storage accepts the first byte only. */
function appendBytes(uri, bytes) {
  disk.files.set(uri, [...(disk.files.get(uri) ?? []), ...(disk.isFull ? bytes.slice(0, 1) : bytes)]);
  if (disk.isFull) {
    throw new Error("ENOSPC");
  }
}

export class Directory {
  constructor(uri) {
    this.uri = uri;
  }
  get exists() {
    return disk.directories.has(this.uri);
  }
  create() {
    disk.directories.add(this.uri);
  }
  info() {
    const fileUris = [...disk.files.keys()].filter((uri) => uri.startsWith(this.uri));
    return { files: fileUris.map((uri) => uri.slice(this.uri.length)) };
  }
  delete() {
    requireEntry(this);
    this.info().files.forEach((fileName) => disk.files.delete(this.uri + fileName));
    disk.directories.delete(this.uri);
  }
}

export class File {
  constructor(uri) {
    this.uri = uri;
  }
  get exists() {
    return disk.files.has(this.uri);
  }
  get size() {
    return disk.files.get(this.uri)?.length ?? 0;
  }
  get parentDirectory() {
    return new Directory(this.uri.replace(/[^/]+$/, ""));
  }
  create() {
    requireEntry(this.parentDirectory);
    disk.files.set(this.uri, []);
  }
  delete() {
    requireEntry(this);
    disk.files.delete(this.uri);
  }
  async bytes() {
    requireEntry(this);
    return Uint8Array.from(disk.files.get(this.uri));
  }
  async copy(target) {
    requireEntry(this);
    target.create();
    appendBytes(target.uri, disk.pipeUris.has(this.uri) ? [] : disk.files.get(this.uri));
  }
  async move(target) {
    await this.copy(target);
    this.delete();
  }
  open() {
    requireEntry(this);
    if (this.uri.startsWith("content:")) {
      throw new Error(`File handle is not supported for ${this.uri}`);
    }
    disk.openHandleCount++;
    const handle = {
      offset: 0,
      readBytes: (count) => Uint8Array.from(disk.files.get(this.uri).slice(handle.offset, handle.offset + count)),
      writeBytes: (bytes) => appendBytes(this.uri, bytes),
      close: () => disk.openHandleCount--,
    };
    return handle;
  }
}

export const Paths = { document: new Directory("file:///documents/"), cache: new Directory("file:///cache/") };
