import { ArchiveError } from "@/domain/archive/archive-error";
import { decodeJson } from "@/domain/archive/json-document";
import { assertWithinLimit, MAX_ENTRY_BYTE_COUNT } from "@/domain/archive/limits";
import { MANIFEST_PATH, OPEN_BOARD_FORMAT } from "@/domain/archive/open-board-format";
import type { FileStore } from "@/platform/file-store";
import { getFileExtension } from "@/utils/get-file-extension";
import type { TaskMonitor } from "./task-monitor";
import { openZipFile, type ReadOptions, type ZipFile } from "./zip-reader";

const SIGNATURE_BYTE_COUNT = 256;
const SINGLE_BOARD_PATH = "board.obf";

/** An .obz archive or a single .obf board. Paths are those that the manifest and the boards use. */
export interface BoardPackage {
  manifestJson: unknown;
  hasEntry(path: string): boolean;
  readEntry(path: string, options?: ReadOptions): Promise<Uint8Array>;
}

async function openZipPackage({ entryNames, readEntry }: ZipFile): Promise<BoardPackage> {
  const contentNames = [...entryNames]
    .filter((name) => !name.startsWith("__MACOSX/"))
    .sort((first, second) => first.length - second.length);
  // An archive that was unpacked and packed again has its manifest inside a directory.
  const manifestName = contentNames.find((name) => `/${name}`.endsWith(`/${MANIFEST_PATH}`));
  const baseDirectory = manifestName?.slice(0, -MANIFEST_PATH.length) ?? "";
  const boardNames = contentNames.filter((name) => getFileExtension(name) === "obf");
  if (manifestName === undefined && boardNames.length !== 1) {
    throw new ArchiveError("unknownFormat", `The archive has no ${MANIFEST_PATH} and ${boardNames.length} boards`);
  }

  function getEntryName(path: string): string {
    return baseDirectory + (entryNames.has(baseDirectory + path) ? path : path.replace(/^\.?\//, ""));
  }

  return {
    manifestJson:
      manifestName === undefined
        ? { format: OPEN_BOARD_FORMAT, root: boardNames[0] }
        : decodeJson(await readEntry(manifestName)),
    hasEntry: (path) => path !== "" && entryNames.has(getEntryName(path)),
    readEntry: (path, options) => readEntry(getEntryName(path), options),
  };
}

/** Identifies the file at `uri` by its first bytes, because messaging apps change names and content types. */
export async function openBoardPackage(fileStore: FileStore, uri: string, monitor: TaskMonitor): Promise<BoardPackage> {
  const byteCount = await fileStore.getFileSize(uri);
  if (byteCount === null) {
    throw new ArchiveError("inaccessibleFile", `File ${uri} does not exist`);
  }
  if (byteCount === 0) {
    throw new ArchiveError("corruptFile", `File ${uri} is empty`);
  }
  const signatureBytes = await fileStore.readFileRange(uri, 0, Math.min(byteCount, SIGNATURE_BYTE_COUNT));
  const signature = new TextDecoder().decode(signatureBytes);
  if (signature.startsWith("PK")) {
    return openZipPackage(await openZipFile(fileStore, uri, byteCount, monitor));
  }
  if (!/^\s*\{\s*"/.test(signature)) {
    throw new ArchiveError("unknownFormat", `File ${uri} is neither a zip archive nor a JSON object`);
  }
  assertWithinLimit("board size", byteCount, MAX_ENTRY_BYTE_COUNT);
  return {
    manifestJson: { format: OPEN_BOARD_FORMAT, root: SINGLE_BOARD_PATH },
    hasEntry: (path) => path === SINGLE_BOARD_PATH,
    readEntry: () => fileStore.readFile(uri),
  };
}
