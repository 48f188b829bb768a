import { defineConfig } from "@playwright/test";
import type { Settings } from "@/domain/settings";
import { getChromiumOptions } from "@/scripts/chromium-options";
import { PREVIEW_URL } from "@/scripts/preview-server";

interface AppOptions {
  /** Stored before each test opens the app. */
  displaySettings: Partial<Settings>;
  /** When set, each scene is also saved there as a PNG file. */
  screenshotDirectory: string | null;
}

const PHONE_VIEWPORT = { width: 390, height: 844 };

const SCREENSHOT_CONFIGURATIONS = [
  { name: "phone", viewport: PHONE_VIEWPORT, displaySettings: {} },
  {
    name: "small-dark",
    viewport: { width: 320, height: 568 },
    displaySettings: { fontSize: "XL", backgroundColor: "#000000", textColor: "#FFFFFF" },
  },
  { name: "landscape", viewport: { width: 844, height: 390 }, displaySettings: {} },
  { name: "tablet", viewport: { width: 820, height: 1180 }, displaySettings: {} },
] as const;

export default defineConfig<AppOptions>({
  testDir: "test/browser",
  tsconfig: "./tsconfig.json",
  fullyParallel: true,
  forbidOnly: true,
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  webServer: { command: "npm run preview:serve", url: PREVIEW_URL },
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 20_000,
    launchOptions: getChromiumOptions(),
    locale: "en-GB",
    permissions: ["camera", "microphone"],
  },
  projects: [
    { name: "browser", testMatch: /\.(spec|scenes)\.ts$/, use: { viewport: PHONE_VIEWPORT } },
    ...SCREENSHOT_CONFIGURATIONS.map(({ name, ...options }) => ({
      name: `screenshots-${name}`,
      testMatch: /\.scenes\.ts$/,
      use: { ...options, screenshotDirectory: `screenshots/${name}` },
    })),
  ],
});
