import { expect } from "@playwright/test";
import { DEFAULT_SETTINGS, settingsSchema } from "@/domain/settings";
import { storySchema } from "@/domain/story";
import { encodeRecord } from "@/services/record-codec";
import { createPhotoBuffer, createWavBuffer } from "./media";
import { installFakeSpeechEngine } from "./speech-engine";

async function createMediaFiles(stories) {
  const files = [];
  for (const [index, item] of stories.flatMap((story) => story.items).entries()) {
    const photo = await createPhotoBuffer({ index, width: item.imageWidth, height: item.imageHeight });
    files.push({ mediaUri: item.imageUri, base64: photo.toString("base64") });
    if (item.audioUri !== null) {
      files.push({ mediaUri: item.audioUri, base64: createWavBuffer(item.audioDurationMs).toString("base64") });
    }
  }
  return files;
}

/** Runs in the page, and writes to the storage behind dev/platform/. */
async function writePreviewStorage({ records, files }) {
  Object.entries(records).forEach(([key, text]) => localStorage.setItem(key, text));
  const cache = await caches.open("documents");
  for (const { mediaUri, base64 } of files) {
    const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
    await cache.put(`/files/documents/${mediaUri}`, new Response(bytes));
  }
}

/** Drives the preview in `page`. `displaySettings` are stored before the app opens. */
export function createAppDriver(page, displaySettings = {}) {
  const getButton = (name) => page.getByRole("button", { name, exact: true });

  async function loadUrl(url) {
    await page.goto(url);
    await expect(page.getByRole("button").first()).toBeVisible();
  }

  /** Scrolls down until a virtualised list has rendered the button `name`, then brings it into view. */
  async function scrollToButton(name) {
    const { width, height } = page.viewportSize();
    await page.mouse.move(width * 0.75, height / 2);
    await expect(async () => {
      await page.mouse.wheel(0, 300);
      await getButton(name).scrollIntoViewIfNeeded({ timeout: 1000 });
    }).toPass({ timeout: 20_000 });
  }

  return {
    getButton,
    scrollToButton,
    /** Opens the action sheet of the story with `title` on Home. */
    async openStoryActions(title) {
      await scrollToButton(`More: ${title}`);
      await getButton(`More: ${title}`).click();
    },
    /**
     * Opens the app with `stories` (from buildStory), `settings` and raw `records` stored. Each item gets a generated
     * photo of its size and a silent recording of its duration, except for the files in `missingMediaUris`.
     */
    async openApp({ url = "/", stories = [], settings = {}, records = {}, missingMediaUris = [] } = {}) {
      const allRecords = {
        settings: encodeRecord(settingsSchema, { ...DEFAULT_SETTINGS, ...displaySettings, ...settings }),
        ...Object.fromEntries(stories.map((story) => [`story:${story.id}`, encodeRecord(storySchema, story)])),
        ...records,
      };
      const files = (await createMediaFiles(stories)).filter(({ mediaUri }) => !missingMediaUris.includes(mediaUri));
      await page.addInitScript(installFakeSpeechEngine);
      // A static file gives access to the origin's storage without starting the app.
      await page.goto("/file-server-worker.js");
      await page.evaluate(writePreviewStorage, { records: allRecords, files });
      await loadUrl(url);
    },
    listSpokenTexts: () => page.evaluate(() => window.fakeSpeechEngine.spokenTexts),
    /** "finish" (the default) ends each utterance at once, "continue" never ends it, and "fail" reports an error. */
    setSpeechBehavior: (behavior) =>
      page.evaluate((value) => void (window.fakeSpeechEngine.behavior = value), behavior),
    restartApp: () => loadUrl("/"),
    async pressButtons(...names) {
      for (const name of names) {
        await getButton(name).click();
      }
    },
    /** Presses the button `name` and answers the file chooser with paths or { name, mimeType, buffer } objects. */
    async chooseFiles(name, files) {
      const chooserEvent = page.waitForEvent("filechooser");
      await getButton(name).click();
      await (await chooserEvent).setFiles(files);
    },
    /** Makes every write fail until the next page load, except the pickers' own copies, which the system makes. */
    fillStorage: () =>
      page.evaluate(() => {
        const error = new DOMException("The quota is exceeded", "QuotaExceededError");
        const putResponse = Cache.prototype.put;
        Storage.prototype.setItem = () => {
          throw error;
        };
        Cache.prototype.put = function (uri, response) {
          return /\.(image|file)$/.test(uri) ? putResponse.call(this, uri, response) : Promise.reject(error);
        };
      }),
    /** Leaves every later write of a media file pending, so that a progress state stays on screen. */
    suspendMediaWrites: () =>
      page.evaluate(() => {
        const putResponse = Cache.prototype.put;
        Cache.prototype.put = function (uri, response) {
          return uri.includes("/documents/") ? new Promise(() => {}) : putResponse.call(this, uri, response);
        };
      }),
  };
}
