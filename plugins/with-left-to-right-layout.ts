import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from "expo/config-plugins";

/** Stops Android from mirroring the English interface, and the order of pictures, under a right-to-left locale. */
const withLeftToRightLayout: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults).$["android:supportsRtl"] = "false";
    return modConfig;
  });

export default withLeftToRightLayout;
