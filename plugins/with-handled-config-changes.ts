import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from "expo/config-plugins";

const ADDED_CONFIG_CHANGES = ["fontScale", "fontWeightAdjustment", "locale", "layoutDirection"];

/**
 * Stops Android from recreating the activity when the system's font or language changes.
 * expo-speech shuts its engine down with the activity, and does not start it again in the same process.
 */
const withHandledConfigChanges: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults).$;
    const configChanges = attributes["android:configChanges"]?.split("|") ?? [];
    attributes["android:configChanges"] = [...new Set([...configChanges, ...ADDED_CONFIG_CHANGES])].join("|");
    return modConfig;
  });

export default withHandledConfigChanges;
