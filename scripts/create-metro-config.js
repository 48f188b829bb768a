const { getDefaultConfig } = require("expo/metro-config");
const { withUniwindConfig } = require("uniwind/metro");

/** Returns the Metro configuration that the phone project and the preview project share. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts.push("pack", "index");
  // Uniwind resolves cssEntryFile against the working directory, which is the repository root for both projects.
  return withUniwindConfig(config, { cssEntryFile: "./globals.css" });
}

module.exports = { createMetroConfig };
