import {
  createPhotoFiles,
  openStoryEditor,
  UNDECODABLE_FILE,
  waitForRecordedSecond,
} from "@/test/browser/support/editor";
import { buildExtremeStory } from "@/test/browser/support/extreme-stories";
import { defineScene } from "@/test/browser/support/scene";
import { buildRecording, buildStory } from "@/test/support/stories";

function buildLunchStory() {
  return buildStory({
    items: [
      { caption: "We got the food.", targetWord: "food", ...buildRecording() },
      { caption: "I cut the tomato." },
      { caption: "We ate noodles.", ...buildRecording(6000) },
    ],
  });
}

async function openNewStory(app) {
  await app.openApp();
  await app.pressButtons("New story");
}

/** Granting an empty list refuses every permission. */
async function denyPermissions(context) {
  await context.clearPermissions();
  await context.grantPermissions([]);
}

/** Runs in the page. The recorder can still write its cache file. */
function failMediaWrites() {
  const putResponse = Cache.prototype.put;
  Cache.prototype.put = function (uri, response) {
    return uri.includes("/documents/") ? Promise.reject(new Error("No space")) : putResponse.call(this, uri, response);
  };
}

/** Declares a scene that pressing `buttonNames` in the editor of `story` brings on screen. */
function defineEditorScene(name, story, ...buttonNames) {
  defineScene(name, async ({ app }) => {
    await openStoryEditor(app, story);
    await app.pressButtons(...buttonNames);
  });
}

defineScene("editor-empty", ({ app }) => openNewStory(app));
defineScene("editor-no-draft", ({ app }) => app.openApp({ url: "/editor" }));
defineEditorScene("editor-story", buildLunchStory());
defineEditorScene("editor-extreme", buildExtremeStory());
defineEditorScene("editor-add-sheet", buildLunchStory(), "Add picture");
defineEditorScene("editor-delete-dialog", buildLunchStory(), "Delete: picture 1");
defineEditorScene("editor-discard-dialog", buildLunchStory(), "Down: picture 1", "Back");

defineScene("editor-importing", async ({ app, page }) => {
  await openNewStory(app);
  await app.suspendMediaWrites();
  await app.chooseFiles("Gallery", await createPhotoFiles(3));
  await page.getByRole("progressbar", { name: "Adding photos" }).waitFor();
});

defineScene("editor-photo-failed", async ({ app, page }) => {
  await openNewStory(app);
  await app.chooseFiles("Gallery", [...(await createPhotoFiles(2)), UNDECODABLE_FILE]);
  await page.getByRole("alert").waitFor();
});

defineScene("editor-camera-denied", async ({ app, page, context }) => {
  await denyPermissions(context);
  await openNewStory(app);
  await app.pressButtons("Camera");
  await page.getByRole("dialog").waitFor();
});

defineScene("editor-pick-storage-full", async ({ app }) => {
  await openNewStory(app);
  await app.fillStorage();
  await app.chooseFiles("Gallery", await createPhotoFiles(2));
  await app.getButton("Try again").waitFor();
});

defineScene("editor-save-storage-full", async ({ app, page }) => {
  await openStoryEditor(app, buildLunchStory());
  await app.fillStorage();
  await app.pressButtons("Save");
  await page.getByRole("alert").waitFor();
});

defineScene("editor-missing", async ({ app }) => {
  const story = buildLunchStory();
  await openStoryEditor(app, story, { missingMediaUris: [story.items[0].imageUri] });
  await app.getButton("Replace picture 1").waitFor();
});

defineScene("editor-draft-notice", async ({ app }) => {
  await openNewStory(app);
  await app.pressButtons("My day");
  await app.restartApp();
});

defineEditorScene("picture-editor-unrecorded", buildStory({ items: [{}, {}] }), "Edit picture 2");
defineEditorScene("picture-editor-recorded", buildLunchStory(), "Edit picture 1");
defineEditorScene("picture-editor-delete-dialog", buildLunchStory(), "Edit picture 1", "Delete recording");
defineEditorScene("picture-editor-replace-sheet", buildLunchStory(), "Edit picture 1", "Replace");
defineEditorScene("picture-editor-long-caption", buildExtremeStory(), "Edit picture 1");
defineEditorScene("picture-editor-portrait", buildExtremeStory(), "Edit picture 2");
defineEditorScene("picture-editor-panorama", buildExtremeStory(), "Edit picture 3");

defineScene("picture-editor-recording", async ({ app, page }) => {
  await openStoryEditor(app, buildLunchStory());
  await app.pressButtons("Edit picture 2", "Record");
  await waitForRecordedSecond(page);
});

defineScene("picture-editor-record-all", async ({ app, page }) => {
  await openStoryEditor(app, buildStory());
  await app.pressButtons("Record all");
  await waitForRecordedSecond(page);
});

defineScene("picture-editor-games", async ({ app, page }) => {
  await openStoryEditor(app, buildLunchStory());
  await app.pressButtons("Edit picture 1");
  await page.getByRole("switch").scrollIntoViewIfNeeded();
});

defineScene("picture-editor-microphone-denied", async ({ app, context }) => {
  await denyPermissions(context);
  await openStoryEditor(app, buildLunchStory());
  await app.pressButtons("Edit picture 2");
  await app.getButton("Open settings").scrollIntoViewIfNeeded();
});

defineScene("picture-editor-missing", async ({ app }) => {
  const story = buildLunchStory();
  await openStoryEditor(app, story, { missingMediaUris: [story.items[0].imageUri] });
  await app.pressButtons("Edit picture 1");
});

defineScene("picture-editor-storage-full", async ({ app, page }) => {
  await openStoryEditor(app, buildLunchStory());
  await app.fillStorage();
  await app.pressButtons("Edit picture 2", "Record");
  await waitForRecordedSecond(page);
  await app.pressButtons("Stop");
  await page.getByRole("alert").waitFor();
});

defineScene("picture-editor-recording-unstored", async ({ app, page }) => {
  await openStoryEditor(app, buildLunchStory());
  await page.evaluate(failMediaWrites);
  await app.pressButtons("Edit picture 2", "Record");
  await waitForRecordedSecond(page);
  await app.pressButtons("Stop");
  await app.getButton("Try again").waitFor();
});
