import { defineScene } from "@/test/browser/support/scene";

const LOCKED_SETTINGS = { supporterCode: "2580" };
const VOICES = [
  ["en-gb-x-gba-local", "en-GB"],
  ["en-gb-x-rjs-local", "en-GB"],
  ["Karen", "en-AU"],
  ["Samantha", "en-US"],
  ["Anna", "de-DE"],
  ["Nora", "nb-NO"],
  ["cy-gb-x-cyf-local", "cy-GB"],
].map(([name, lang]) => ({ name, lang, voiceURI: name, localService: true }));

/** The browser's own voices differ from machine to machine. */
function installVoices(page, voices) {
  return page.addInitScript((installedVoices) => {
    speechSynthesis.getVoices = () => installedVoices;
  }, voices);
}

function scrollToEndOf(locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: "end" }));
}

defineScene("settings-sizes", ({ app }) => app.openApp({ url: "/settings" }));

defineScene("settings-colours", async ({ app, page }) => {
  await app.openApp({ url: "/settings", settings: { pictureSize: "S", frameColor: "#E8710A" } });
  await scrollToEndOf(page.getByRole("radiogroup", { name: "Frame colour" }));
});

defineScene(
  "settings-low-contrast",
  async ({ app, page }) => {
    await app.openApp({ url: "/settings", settings: { backgroundColor: "#0F1E3D", textColor: "#55555C" } });
    await scrollToEndOf(page.getByRole("radiogroup", { name: "Text colour" }));
  },
  // The preview shows the unreadable pair on purpose.
  { axeExcludedSelector: "[aria-label^=Preview]" },
);

defineScene("settings-auto-paging", async ({ app }) => {
  await app.openApp({ url: "/settings", settings: { autoPage: true, autoPageSeconds: 20 } });
  await scrollToEndOf(app.getButton("Speech"));
});

defineScene("settings-page-links", async ({ app }) => {
  await app.openApp({ url: "/settings" });
  await scrollToEndOf(app.getButton("Reset to defaults"));
});

defineScene("settings-reset-dialog", async ({ app }) => {
  await app.openApp({ url: "/settings", settings: LOCKED_SETTINGS });
  await app.pressButtons("Reset to defaults");
});

defineScene("settings-storage-full", async ({ app, page }) => {
  await app.openApp({ url: "/settings" });
  await app.fillStorage();
  await page.getByRole("radio", { name: "Text size XL" }).click();
  await page.getByRole("alert").waitFor();
});

defineScene("settings-speech", async ({ app, page }) => {
  await installVoices(page, VOICES);
  await app.openApp({ url: "/settings/speech", settings: { voiceId: "Karen", speakOnPageTurn: true } });
});

defineScene("settings-speech-voice-missing", async ({ app, page }) => {
  await installVoices(page, VOICES);
  await app.openApp({ url: "/settings/speech", settings: { voiceId: "uninstalled" } });
});

defineScene("settings-speech-failed", async ({ app, page }) => {
  await installVoices(page, VOICES);
  await app.openApp({ url: "/settings/speech" });
  await app.setSpeechBehavior("fail");
  await app.pressButtons("Test the sound");
  await page.getByRole("alert").waitFor();
});

defineScene("settings-voices-loading", async ({ app, page }) => {
  // The preview's listVoices resolves with the result of filter and map, so this list keeps it pending.
  await page.addInitScript(() => {
    speechSynthesis.getVoices = () => ({ filter: () => ({ map: () => new Promise(() => {}) }) });
  });
  await app.openApp({ url: "/settings/voice" });
  await page.getByLabel("Finding voices").waitFor();
});

defineScene("settings-voices", async ({ app, page }) => {
  await installVoices(page, VOICES);
  await app.openApp({ url: "/settings/voice", settings: { voiceId: "en-gb-x-gba-local" } });
});

defineScene("settings-voices-empty", async ({ app, page }) => {
  await installVoices(page, []);
  await app.openApp({ url: "/settings/voice" });
});

defineScene("settings-taps", async ({ app }) => {
  await app.openApp({ url: "/settings/taps", settings: { repeatedTapFilter: "short" } });
  await app.pressButtons("Tap here");
});

defineScene("settings-about", ({ app }) => app.openApp({ url: "/settings/about" }));

defineScene("settings-about-credits", async ({ app, page }) => {
  await app.openApp({ url: "/settings/about" });
  await scrollToEndOf(page.getByText(/^Atkinson/));
});

defineScene("lock-off", ({ app }) => app.openApp({ url: "/settings/lock" }));

defineScene("lock-on", ({ app }) => app.openApp({ url: "/settings/lock", settings: LOCKED_SETTINGS }));

defineScene("lock-turn-off-dialog", async ({ app }) => {
  await app.openApp({ url: "/settings/lock", settings: LOCKED_SETTINGS });
  await app.pressButtons("Turn off the lock");
});

defineScene("lock-new-code", async ({ app }) => {
  await app.openApp({ url: "/settings/code" });
  await app.pressButtons(..."25");
});

defineScene("lock-code-mismatch", async ({ app }) => {
  await app.openApp({ url: "/settings/code" });
  await app.pressButtons(..."2580", ..."2581");
});

defineScene("lock-enter-code", async ({ app }) => {
  await app.openApp({ settings: LOCKED_SETTINGS });
  await app.pressButtons("Settings", "2");
});

defineScene("lock-wrong-code", async ({ app }) => {
  await app.openApp({ settings: LOCKED_SETTINGS });
  await app.pressButtons("Settings", ..."1234");
});

defineScene("lock-forgotten-code", async ({ app }) => {
  await app.openApp({ settings: LOCKED_SETTINGS });
  await app.pressButtons("Settings", "Forgot code", ..."368");
});
