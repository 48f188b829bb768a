import type { ExpoConfig } from "expo/config";

const config: ExpoConfig = {
  name: "And Then",
  slug: "and-then",
  version: "1.0.0",
  scheme: "andthen",
  platforms: ["ios", "android"],
  plugins: ["expo-router"],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
