import type { KnipConfig } from "knip";

const config: KnipConfig = {
  entry: [
    "app/**/*.{ts,tsx}",
    "plugins/with-*.ts",
    "dev/{main.tsx,metro.config.js,public/*.js}",
    "{scripts,test}/benchmarks/*.bench.ts",
    "scripts/benchmarks/screens/render-counter.js",
    "test/**/*.{test,spec,scenes}.{ts,tsx}",
  ],
  project: ["**/*.{ts,tsx,js,css}"],
};

export default config;
