import { exportPhoneBundles } from "./phone-bundles";
import { runScript } from "./run-script";

const ENTRY_PATH = "main.tsx";
const FORBIDDEN_PATH = /^(dev|test|scripts)\//;

runScript(async () => {
  console.log("Exporting the iOS and Android bundles");
  for (const { platformName, sourcePaths } of exportPhoneBundles()) {
    // With another path format in the source map, FORBIDDEN_PATH would match nothing.
    if (!sourcePaths.includes(ENTRY_PATH)) {
      throw new Error(`The ${platformName} source map does not list ${ENTRY_PATH}`);
    }
    const forbiddenPaths = sourcePaths.filter((sourcePath) => FORBIDDEN_PATH.test(sourcePath));
    if (forbiddenPaths.length > 0) {
      throw new Error(`The ${platformName} bundle contains development code: ${forbiddenPaths.join(", ")}`);
    }
    console.log(`${platformName}: ${sourcePaths.length} modules, none from dev/, test/ or scripts/`);
  }
});
