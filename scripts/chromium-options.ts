import type { LaunchOptions } from "@playwright/test";
import which from "which";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** Chromium reads only the last --disable-features argument, so this list replaces Playwright's. */
const DISABLED_FEATURES = [
  // Background network use, which Playwright disables too.
  "AimEnabled",
  "HttpsUpgrades",
  "LensOverlay",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PreconnectToSearch",
  // Behaviour that disturbs automation, which Playwright disables too.
  "DestroyProfileOnBrowserClose",
  "PaintHolding",
  // The address bar's pop-ups take about 2 CPU-seconds to load for each test's window.
  "WebUIOmniboxAimPopup",
  "WebUIOmniboxFullPopup",
  "WebUIOmniboxPopup",
];

/** Returns the options that launch the Chromium in CHROMIUM_PATH or on PATH, with a simulated microphone. */
export function getChromiumOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ?? EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(`None of ${EXECUTABLE_NAMES.join(", ")} is on PATH: install Chromium or set CHROMIUM_PATH`);
  }
  return {
    executablePath,
    args: [
      "--use-fake-device-for-media-stream",
      "--disable-gpu",
      "--disable-quic",
      `--disable-features=${DISABLED_FEATURES.join(",")}`,
    ],
  };
}
