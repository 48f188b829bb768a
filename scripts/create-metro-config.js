const { getDefaultConfig } = require("expo/metro-config");
const { withUniwindConfig } = require("uniwind/metro");

const SYMBOL_CACHE_PATTERN = /[\\/]\.cache[\\/]symbol/;

/** Returns the Metro configuration that the phone project and the preview project share. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts.push("pack", "index");
  // .cache/ holds tens of thousands of symbol images, which Metro must not crawl or watch.
  config.resolver.blockList = [...config.resolver.blockList, SYMBOL_CACHE_PATTERN];
  // Uniwind resolves cssEntryFile against the working directory, which is the repository root for both projects.
  return withUniwindConfig(config, { cssEntryFile: "./globals.css" });
}

module.exports = { createMetroConfig };
