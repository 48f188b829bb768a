import fs from "node:fs";
import path from "node:path";
import { SYMBOL_SET_IDS, SYMBOL_SETS, type SymbolSetId } from "@/domain/symbol-sets";
import { getIndexAssetName, getPackAssetName } from "@/domain/symbols/symbol-index";
import { ROOT_DIRECTORY } from "@/scripts/project-paths";
import { hashInputs } from "./hash-inputs";
import { IMAGE_CONCURRENCY, type ImageCache } from "./image-cache";
import { encodeSymbolImage, packImages } from "./image-packs";
import { createIndexData } from "./index/create-index-data";
import { type Lexicon, loadLexicon } from "./index/lexicon";
import { mapWithProgress } from "./map-with-progress";
import type { SymbolSource } from "./symbol-source";

/** A change to any of these can change the output. */
const BUILD_CODE_PATHS = ["scripts/symbols", "domain/symbols", "package-lock.json"].map((relativePath) =>
  path.join(ROOT_DIRECTORY, relativePath),
);

interface BuildOptions {
  outputDirectory: string;
  imageCache: ImageCache;
}

function listAssetPaths(setId: SymbolSetId, outputDirectory: string): string[] {
  const fileNames = fs.readdirSync(outputDirectory).filter((fileName) => fileName.startsWith(`symbols_${setId}_`));
  return fileNames.sort().map((fileName) => path.join(outputDirectory, fileName));
}

function getStampPath(setId: SymbolSetId, outputDirectory: string): string {
  return path.join(outputDirectory, `symbols_${setId}.hash`);
}

/** The asset count is part of the stamp, so that a deleted pack is built again. */
function createStamp(inputHash: string, setId: SymbolSetId, outputDirectory: string): string {
  return `${inputHash} ${listAssetPaths(setId, outputDirectory).length}`;
}

function deleteOutput(setId: SymbolSetId, outputDirectory: string): void {
  for (const filePath of [getStampPath(setId, outputDirectory), ...listAssetPaths(setId, outputDirectory)]) {
    fs.rmSync(filePath, { force: true });
  }
}

async function buildSet(
  source: SymbolSource,
  lexicon: Lexicon,
  { outputDirectory, imageCache }: BuildOptions,
): Promise<void> {
  const { setId } = source;
  const { name } = SYMBOL_SETS[setId];
  const symbols = await source.readSymbols(lexicon);
  const images = await mapWithProgress(
    { label: `${name}: packing pictures`, concurrency: IMAGE_CONCURRENCY },
    symbols,
    async ({ symbolId, imageBytes }) => {
      try {
        return { symbolId, bytes: await encodeSymbolImage(imageBytes, imageCache) };
      } catch (error) {
        throw new Error(`Cannot encode ${name} symbol ${symbolId}: ${error}`, { cause: error });
      }
    },
  );
  const { packs, records } = packImages(images);
  const indexText = JSON.stringify(createIndexData(symbols, records, lexicon));

  deleteOutput(setId, outputDirectory);
  packs.forEach((pack, packNumber) =>
    fs.writeFileSync(path.join(outputDirectory, getPackAssetName(setId, packNumber)), pack),
  );
  fs.writeFileSync(path.join(outputDirectory, getIndexAssetName(setId)), indexText);
  const packByteCount = packs.reduce((sum, pack) => sum + pack.length, 0);
  console.log(`${name}: ${symbols.length} symbols in ${(packByteCount / 1e6).toFixed(1)} MB of packs`);
}

/** Writes the packs and index of each source whose inputs changed, and deletes those of every other set. */
export async function buildSymbolSets(sources: SymbolSource[], options: BuildOptions): Promise<void> {
  const { outputDirectory } = options;
  fs.mkdirSync(outputDirectory, { recursive: true });
  const staleSetIds = SYMBOL_SET_IDS.filter((setId) => !sources.some((source) => source.setId === setId));
  staleSetIds.forEach((setId) => deleteOutput(setId, outputDirectory));

  let lexicon: Lexicon | undefined;
  for (const source of sources) {
    const inputHash = hashInputs([...BUILD_CODE_PATHS, ...source.inputPaths]);
    const stampPath = getStampPath(source.setId, outputDirectory);
    const storedStamp = fs.existsSync(stampPath) ? fs.readFileSync(stampPath, "utf8") : null;
    if (storedStamp !== createStamp(inputHash, source.setId, outputDirectory)) {
      lexicon ??= loadLexicon();
      await buildSet(source, lexicon, options);
      fs.writeFileSync(stampPath, createStamp(inputHash, source.setId, outputDirectory));
    }
  }
}
