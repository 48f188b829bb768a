import { screen, within } from "@testing-library/react-native";
import { DOUBLE_TAP_INTERVAL_MS } from "@/components/ui/double-tap-guard";
import { storySchema } from "@/domain/story";
import { decodeRecord } from "@/services/record-codec";
import { parseImageBytes } from "@/test/fakes/image-codec";
import { advanceTime, pressButtons, renderApp } from "./render-app";
import { buildStory } from "./stories";

const SHEET_CLOSE_TIMEOUT_MS = 500;

/** Opens a new story and adds `photos` (see the fake image picker) from the gallery. */
export async function renderNewStory(photos = []) {
  const app = await renderApp();
  await pressButtons(app.user, "New story");
  if (photos.length > 0) {
    app.platform.imagePicker.galleryPhotos = photos;
    await pressButtons(app.user, "Gallery");
  }
  return app;
}

export async function openStoryEditor(user, story) {
  await pressButtons(user, `More: ${story.title}`, "Edit");
  await screen.findByText("Edit this story?");
  await pressButtons(user, "Edit");
}

/** Stores a story that buildStory makes from `storyOptions`, and opens it in the story editor. */
export async function renderStoryEditor(storyOptions = {}) {
  const story = buildStory(storyOptions);
  const app = await renderApp({ stories: [story] });
  await openStoryEditor(app.user, story);
  return { ...app, story };
}

/** Opens the first picture, which has the fields of `firstItem`, of a story with two. */
export async function renderPictureEditor(firstItem = {}) {
  const app = await renderStoryEditor({ items: [firstItem, {}] });
  await pressButtons(app.user, "Edit picture 1");
  return app;
}

/** Presses `buttonName`, then `sourceName` in the sheet, and waits for the import. */
export async function choosePicture(user, buttonName, sourceName) {
  await pressButtons(user, buttonName, sourceName);
  await advanceTime(SHEET_CLOSE_TIMEOUT_MS);
}

export async function recordFor(user, durationMs) {
  await pressButtons(user, "Record");
  await advanceTime(durationMs);
}

export async function abandonBlockedWrite(user) {
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  await pressButtons(user, "Leave out");
}

/** Makes every move into the media directory fail. Returns the function that ends the failures. */
export function failFileMoves({ fileStore }) {
  const moveSpy = jest.spyOn(fileStore, "moveFile").mockRejectedValue(new Error("No space left on device"));
  return () => moveSpy.mockRestore();
}

/** Lists the captions in the story editor, which must have the form "Step N". */
export function listRowCaptions() {
  return screen.getAllByTestId("picture-row").map((row) => within(row).getByText(/^Step/).props.children);
}

/** Returns the one user story in the key-value store. */
export function readSavedStory({ keyValueStore }) {
  return [...keyValueStore.values]
    .filter(([key]) => key.startsWith("story:"))
    .map(([_key, text]) => decodeRecord(storySchema, text))
    .find((story) => !story.isBuiltIn);
}

export function readMedia({ fileStore }, mediaUri) {
  return fileStore.readFile(fileStore.documentDirectoryUri + mediaUri);
}

/** Returns the name (see createImageBytes) of the item's picture. */
export async function readImageName(platform, item) {
  return parseImageBytes(await readMedia(platform, item.imageUri)).name;
}

export function listSavedPhotoNames(platform) {
  return Promise.all(readSavedStory(platform).items.map((item) => readImageName(platform, item)));
}

export function listCacheFileNames({ fileStore }) {
  return fileStore.listFileNames(fileStore.cacheDirectoryUri);
}

/** Makes each call of the asynchronous `methodName` of a fake take `durationMs` on the fake timers. */
export function delayMethod(fake, methodName, durationMs) {
  const method = fake[methodName];
  fake[methodName] = async (...parameters) => {
    await new Promise((resolve) => setTimeout(resolve, durationMs));
    return method(...parameters);
  };
}
