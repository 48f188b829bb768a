import { strFromU8 } from "fflate";
import type { Picture } from "@/domain/story";
import { SYMBOL_SET_IDS, type SymbolSetId } from "@/domain/symbol-sets";
import {
  getIndexAssetName,
  getPackAssetName,
  getSymbolImageId,
  listSymbolKeywords,
  type PackedImage,
  parseSymbolIndex,
  type SymbolEntry,
  type SymbolIndex,
} from "@/domain/symbols/symbol-index";
import type { AppPlatform } from "@/platform/app-platform";
import type { PictureImporter } from "@/services/picture-importer";
import { runStorageWrite } from "@/services/storage-write-error";
import { createTemporaryUri } from "@/services/temporary-files";
import { ignoreError } from "@/utils/ignore-error";
import { createObservable, type Observable } from "@/utils/observable";

export type IndexState = SymbolIndex | "loading" | "failed";

/** The symbol sets in this build. It reads no asset until an index or an image is requested. */
export interface SymbolCatalog {
  setIds: SymbolSetId[];
  /** Outlives the symbol browser, so that the next picture of a story comes from the same set. */
  selectedSetId: Observable<SymbolSetId>;
  selectSet(setId: SymbolSetId): void;
  indexStates: Observable<Partial<Record<SymbolSetId, IndexState>>>;
  /** Publishes the index in indexStates, and never rejects. A call after a failure tries again. */
  loadIndex(setId: SymbolSetId): Promise<SymbolIndex | "failed">;
  /** Returns an empty array unless `picture` is a symbol of a set in this build. */
  listKeywords(picture: Picture): Promise<string[]>;
  /** Returns a data URI, which unlike a cache file needs no free storage and cannot be evicted or go stale. */
  readImageUri(image: PackedImage): Promise<string>;
  /** Copies the symbol into the media store. Rejects with StorageWriteError when storage fails. */
  importSymbol(symbol: SymbolEntry): Promise<Picture>;
}

export function createSymbolCatalog(platform: AppPlatform, pictureImporter: PictureImporter): SymbolCatalog {
  const { bundledAssets, fileStore } = platform;
  const assetNames = bundledAssets.listAssetNames();
  const setIds = SYMBOL_SET_IDS.filter((setId) => assetNames.includes(getIndexAssetName(setId)));
  const selectedSetId = createObservable(setIds[0]);
  const indexStates = createObservable<Partial<Record<SymbolSetId, IndexState>>>({});
  const indexLoads = new Map<SymbolSetId, Promise<SymbolIndex | "failed">>();

  function setIndexState(setId: SymbolSetId, state: IndexState): void {
    indexStates.setValue({ ...indexStates.getValue(), [setId]: state });
  }

  async function readIndex(setId: SymbolSetId): Promise<SymbolIndex | "failed"> {
    setIndexState(setId, "loading");
    const result = await bundledAssets
      .readAssetText(getIndexAssetName(setId))
      .then((text) => parseSymbolIndex(setId, text))
      .catch(() => {
        indexLoads.delete(setId);
        return "failed" as const;
      });
    setIndexState(setId, result);
    return result;
  }

  function loadIndex(setId: SymbolSetId): Promise<SymbolIndex | "failed"> {
    const indexLoad = indexLoads.get(setId) ?? readIndex(setId);
    indexLoads.set(setId, indexLoad);
    return indexLoad;
  }

  function readImageBytes({ setId, packNumber, byteOffset, byteCount }: PackedImage): Promise<Uint8Array> {
    return bundledAssets.readAssetRange(getPackAssetName(setId, packNumber), byteOffset, byteCount);
  }

  return {
    setIds,
    selectedSetId,
    selectSet: selectedSetId.setValue,
    indexStates,
    loadIndex,
    async listKeywords({ symbolSet, symbolId }) {
      if (symbolSet === null || symbolId === null || !setIds.includes(symbolSet)) {
        return [];
      }
      const index = await loadIndex(symbolSet);
      return index === "failed" ? [] : listSymbolKeywords(index, symbolId);
    },
    readImageUri: async (image) => `data:image/webp;base64,${btoa(strFromU8(await readImageBytes(image), true))}`,
    async importSymbol(symbol) {
      const bytes = await readImageBytes(symbol);
      const uri = createTemporaryUri(platform, "symbol.webp");
      await runStorageWrite(uri, () => fileStore.writeFile(uri, bytes));
      try {
        const picture = await pictureImporter.importPicture(uri, "symbol");
        return {
          ...picture,
          symbolSet: symbol.setId,
          symbolId: symbol.symbolId,
          sourceImageId: getSymbolImageId(symbol),
        };
      } finally {
        await fileStore.deleteFile(uri).catch(ignoreError);
      }
    },
  };
}
