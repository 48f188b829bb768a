import fs from "node:fs/promises";
import path from "node:path";
import { type ConfigPlugin, withDangerousMod } from "expo/config-plugins";

/**
 * Adds the manifest that Gradle merges into release builds only.
 * android.blockedPermissions would also remove INTERNET from debug builds, which need it to reach Metro.
 */
const withReleaseManifest: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await fs.cp(
        path.join(projectRoot, "plugins/release-manifest.xml"),
        path.join(platformProjectRoot, "app/src/release/AndroidManifest.xml"),
      );
      return modConfig;
    },
  ]);

export default withReleaseManifest;
