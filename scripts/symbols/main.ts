import path from "node:path";
import { parseArgs } from "node:util";
import { CACHE_DIRECTORY, GENERATED_ASSET_DIRECTORY } from "@/scripts/project-paths";
import { runScript } from "@/scripts/run-script";
import { buildSymbolSets } from "./build-symbol-sets";
import { createImageCache } from "./image-cache";
import { selectSources } from "./select-sources";
import { SYMBOL_SOURCE_DIRECTORY } from "./source-paths";

runScript(async () => {
  const { values } = parseArgs({ options: { "require-symbol-sets": { type: "boolean", default: false } } });
  const imageCache = createImageCache(path.join(CACHE_DIRECTORY, "symbol-images"));
  const sources = selectSources({
    sourceDirectory: SYMBOL_SOURCE_DIRECTORY,
    imageCache,
    requiresAllSets: values["require-symbol-sets"],
  });
  await buildSymbolSets(sources, { outputDirectory: GENERATED_ASSET_DIRECTORY, imageCache });
});
