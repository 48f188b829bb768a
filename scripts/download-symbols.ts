import { runScript } from "./run-script";
import { downloadSymbolSets } from "./symbols/download/download-sets";
import { getSourcePaths, SYMBOL_SOURCE_DIRECTORY } from "./symbols/source-paths";

runScript(async () => {
  const {
    ARASAAC_RECORD_URL = "https://api.arasaac.org/v1/pictograms/all/en",
    ARASAAC_IMAGE_BASE_URL = "https://static.arasaac.org/pictograms",
    MULBERRY_ARCHIVE_URL = "https://github.com/mulberrysymbols/mulberry-symbols/releases/download/v3.6.1/mulberry-symbols.zip",
    SCLERA_REPOSITORY_URL = "https://github.com/cgshft/pictogram-picker-expo.git",
    SCLERA_COMMIT = "d8f26855ba88a630cf8caba55a529e327b096e0e",
  } = process.env;

  await downloadSymbolSets({
    paths: getSourcePaths(SYMBOL_SOURCE_DIRECTORY),
    retryDelayMs: 400,
    arasaacRecordUrl: ARASAAC_RECORD_URL,
    arasaacImageBaseUrl: ARASAAC_IMAGE_BASE_URL,
    mulberryArchiveUrl: MULBERRY_ARCHIVE_URL,
    mulberryTableSha256: "7ab9c0a3a964334c4f8d38fb2d49bd3e08a3be652a1eca36ac9036ba7adc568c",
    scleraRepositoryUrl: SCLERA_REPOSITORY_URL,
    scleraCommit: SCLERA_COMMIT,
  });
  console.log(`The three sets are in ${SYMBOL_SOURCE_DIRECTORY}. "npm run assets:build" or "npm run dev" packs them.`);
});
