import type { LaunchOptions } from "@playwright/test";
import which from "which";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** Returns the options that launch the Chromium in CHROMIUM_PATH or on PATH, with a simulated microphone. */
export function getChromiumOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ?? EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(`None of ${EXECUTABLE_NAMES.join(", ")} is on PATH: install Chromium or set CHROMIUM_PATH`);
  }
  return { executablePath, args: ["--use-fake-device-for-media-stream", "--disable-gpu", "--disable-quic"] };
}
