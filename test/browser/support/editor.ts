import { createDraftFromStory, draftSchema } from "@/domain/draft";
import { encodeRecord } from "@/services/record-codec";
import { createPhotoBuffer } from "./media";

/** Returns a file for chooseFiles. The app reads the format from the content, never from the name. */
export function createImageFile(buffer) {
  return { name: "photo.jpg", mimeType: "image/jpeg", buffer };
}

export const UNDECODABLE_FILE = createImageFile(Buffer.from("not an image"));

export function createPhotoFiles(photoCount) {
  return Promise.all(
    Array.from({ length: photoCount }, async (_photo, index) => createImageFile(await createPhotoBuffer({ index }))),
  );
}

/** Opens the app in the story editor, on a draft of `story`. `options` are those of openApp. */
export function openStoryEditor(app, story, options = {}) {
  const records = { draft: encodeRecord(draftSchema, createDraftFromStory(story)) };
  return app.openApp({ url: "/editor", stories: [story], records, ...options });
}

/** Waits until the timer of the running recording has passed 0:00. */
export async function waitForRecordedSecond(page) {
  await page.getByText("Recording", { exact: true }).waitFor();
  await page.getByText("0:00", { exact: true }).waitFor({ state: "hidden" });
}
