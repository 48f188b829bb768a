import fs from "node:fs";
import { SYMBOL_SETS } from "@/domain/symbol-sets";
import type { ImageCache } from "./image-cache";
import { getSourcePaths } from "./source-paths";
import { createArasaacSource } from "./sources/arasaac";
import { createMulberrySource } from "./sources/mulberry";
import { OPENMOJI_SOURCE } from "./sources/openmoji";
import { createScleraSource } from "./sources/sclera";
import type { SymbolSource } from "./symbol-source";

interface SourceOptions {
  sourceDirectory: string;
  imageCache: ImageCache;
  /** Set for release builds: a missing set is then an error. */
  requiresAllSets: boolean;
}

/** Returns the sets that are present in `sourceDirectory`, or OpenMoji when there are none. */
export function selectSources({ sourceDirectory, imageCache, requiresAllSets }: SourceOptions): SymbolSource[] {
  const paths = getSourcePaths(sourceDirectory);
  const sources = [createArasaacSource(paths), createMulberrySource(paths), createScleraSource(paths, imageCache)];
  const presentSources = sources.filter((source) => source.inputPaths.every((inputPath) => fs.existsSync(inputPath)));
  const missingNames = new Intl.ListFormat("en-GB").format(
    sources.filter((source) => !presentSources.includes(source)).map((source) => SYMBOL_SETS[source.setId].name),
  );

  if (missingNames !== "") {
    if (requiresAllSets) {
      throw new Error(`A release build needs ${missingNames} in ${sourceDirectory}: run "npm run symbols:download"`);
    }
    console.log(`Symbols: run "npm run symbols:download" to get ${missingNames}.`);
  }
  return presentSources.length > 0 ? presentSources : [OPENMOJI_SOURCE];
}
