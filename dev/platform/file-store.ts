import type { FileStore } from "@/platform/file-store";

const ROOT_URI = `${location.origin}/files/`;
const documentCache = caches.open("documents");
const temporaryCache = caches.open("cache");

// A cache can only be listed whole, so each top-level directory has its own.
function getCache(uri: string): Promise<Cache> {
  return uri.startsWith(fileStore.documentDirectoryUri) ? documentCache : temporaryCache;
}

/** Resolves when dev/public/file-server-worker.js serves this page's requests for stored files. */
export async function startFileServer(): Promise<void> {
  await navigator.serviceWorker.register("/file-server-worker.js");
  if (navigator.serviceWorker.controller === null) {
    const registration = await navigator.serviceWorker.ready;
    await new Promise((resolve) => {
      navigator.serviceWorker.addEventListener("controllerchange", resolve, { once: true });
      registration.active?.postMessage("claim");
    });
  }
}

async function findBlob(uri: string): Promise<Blob | undefined> {
  return (await (await getCache(uri)).match(uri))?.blob();
}

export async function readBlob(uri: string): Promise<Blob> {
  const blob = await findBlob(uri);
  if (blob === undefined) {
    throw new Error(`File ${uri} does not exist`);
  }
  return blob;
}

async function writeBlob(uri: string, blob: Blob): Promise<void> {
  if ((await findBlob(uri)) !== undefined) {
    throw new Error(`File ${uri} already exists`);
  }
  await (await getCache(uri)).put(uri, new Response(blob));
}

/** Stores `blob` under a new name in the cache directory and returns its URI. */
export async function writeCacheBlob(blob: Blob, extension: string): Promise<string> {
  const uri = `${fileStore.cacheDirectoryUri}${crypto.randomUUID()}.${extension}`;
  await writeBlob(uri, blob);
  return uri;
}

async function listUris(directoryUri: string): Promise<string[]> {
  const requests = await (await getCache(directoryUri)).keys();
  return requests.map((request) => request.url).filter((uri) => uri.startsWith(directoryUri));
}

async function deleteFile(uri: string): Promise<void> {
  await (await getCache(uri)).delete(uri);
}

export const fileStore: FileStore = {
  documentDirectoryUri: `${ROOT_URI}documents/`,
  cacheDirectoryUri: `${ROOT_URI}cache/`,
  getFileSize: async (uri) => (await findBlob(uri))?.size ?? null,
  listFileNames: async (directoryUri) => (await listUris(directoryUri)).map((uri) => uri.slice(directoryUri.length)),
  readFile: async (uri) => new Uint8Array(await (await readBlob(uri)).arrayBuffer()),
  async readFileRange(uri, byteOffset, byteCount) {
    const range = (await readBlob(uri)).slice(byteOffset, byteOffset + byteCount);
    return new Uint8Array(await range.arrayBuffer());
  },
  writeFile: (uri, bytes) => writeBlob(uri, new Blob([bytes.slice()])),
  async openFileWriter(uri) {
    const parts: Blob[] = [];
    return {
      appendBytes: async (bytes) => void parts.push(new Blob([bytes.slice()])),
      close: () => writeBlob(uri, new Blob(parts)),
    };
  },
  copyFile: async (sourceUri, targetUri) => writeBlob(targetUri, await readBlob(sourceUri)),
  async moveFile(sourceUri, targetUri) {
    await fileStore.copyFile(sourceUri, targetUri);
    await deleteFile(sourceUri);
  },
  deleteFile,
  async deleteDirectory(directoryUri) {
    await Promise.all((await listUris(directoryUri)).map(deleteFile));
  },
};
