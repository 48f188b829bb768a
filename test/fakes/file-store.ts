import fs from "node:fs";
import path from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

/** A FileStore on real files below `rootDirectory`. It calls only synchronous functions, so it runs under fake timers. */
export function createFakeFileStore(rootDirectory, storageFaults) {
  function prepareTarget(operation, uri) {
    storageFaults.checkStep(operation, uri);
    const filePath = fileURLToPath(uri);
    if (fs.existsSync(filePath)) {
      throw new Error(`File ${uri} already exists`);
    }
    fs.mkdirSync(path.dirname(filePath), { recursive: true });
    return filePath;
  }

  async function readFileRange(uri, byteOffset, byteCount) {
    const descriptor = fs.openSync(fileURLToPath(uri), "r");
    try {
      const bytes = new Uint8Array(byteCount);
      return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, byteCount, byteOffset));
    } finally {
      fs.closeSync(descriptor);
    }
  }

  async function deletePath(uri) {
    storageFaults.checkStep("remove", uri);
    fs.rmSync(fileURLToPath(uri), { force: true, recursive: true });
  }

  return {
    documentDirectoryUri: `${pathToFileURL(rootDirectory)}/documents/`,
    cacheDirectoryUri: `${pathToFileURL(rootDirectory)}/cache/`,
    hasFile: (uri) => fs.existsSync(fileURLToPath(uri)),
    getFileSize: async (uri) => fs.statSync(fileURLToPath(uri), { throwIfNoEntry: false })?.size ?? null,
    listFileNames: async (uri) => (fs.existsSync(fileURLToPath(uri)) ? fs.readdirSync(fileURLToPath(uri)) : []),
    readFile: async (uri) => readFileRange(uri, 0, fs.statSync(fileURLToPath(uri)).size),
    readFileRange,
    writeFile: async (uri, bytes) => fs.writeFileSync(prepareTarget("write", uri), bytes),
    async openFileWriter(uri) {
      const descriptor = fs.openSync(prepareTarget("write", uri), "w");
      return {
        async appendBytes(bytes) {
          storageFaults.checkStep("write", uri);
          fs.writeFileSync(descriptor, bytes);
        },
        close: async () => fs.closeSync(descriptor),
      };
    },
    copyFile: async (sourceUri, targetUri) =>
      fs.copyFileSync(fileURLToPath(sourceUri), prepareTarget("write", targetUri)),
    moveFile: async (sourceUri, targetUri) => fs.renameSync(fileURLToPath(sourceUri), prepareTarget("move", targetUri)),
    deleteFile: deletePath,
    deleteDirectory: deletePath,
  };
}
