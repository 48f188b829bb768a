import { AndroidConfig, type ConfigPlugin, withGradleProperties } from "expo/config-plugins";

/** Sets the size limit of AsyncStorage's Android database. The default, 6 MB, holds about 300 long stories. */
const withAsyncStorageLimit: ConfigPlugin<{ megabytes: number }> = (config, { megabytes }) =>
  withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(megabytes),
    );
    return modConfig;
  });

export default withAsyncStorageLimit;
