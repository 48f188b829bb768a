import { createDraftFromStory, draftSchema } from "@/domain/draft";
import { encodeRecord } from "@/services/record-codec";
import { buildExtremeStory } from "@/test/browser/support/extreme-stories";
import { defineScene } from "@/test/browser/support/scene";
import {
  chooseFile,
  createArchiveBuffer,
  createForeignBoardBuffer,
  openFile,
} from "@/test/browser/support/transfer-files";
import { buildRecording, buildStory } from "@/test/support/stories";

const captions = ["We got the food.", "I cut the tomato.", "We ate noodles.", "Everybody helped to wash up."];
const story = buildStory({ items: captions.map((caption) => ({ caption, ...buildRecording() })) });
const changedStory = { ...story, title: "Sunday dinner" };
const library = [story, ...["At the seaside", "My garden", "The wedding"].map((title) => buildStory({ title }))];

/** Leaves the read of the third picture pending, so that an export's progress stays on screen. */
function suspendExport(page) {
  return page.evaluate((mediaUri) => {
    const matchRequest = Cache.prototype.match;
    Cache.prototype.match = function (uri) {
      return uri.endsWith(mediaUri) ? new Promise(() => {}) : matchRequest.call(this, uri);
    };
  }, story.items[2].imageUri);
}

async function openSendScreen(app, title = story.title) {
  await app.openStoryActions(title);
  await app.pressButtons("Send");
}

defineScene("transfer-send-ready", async ({ app, page }) => {
  await app.openApp({ stories: [story], url: `/transfer/send/${story.id}` });
  await page.getByText(/MB$/).waitFor();
});

defineScene("transfer-send-missing-media", async ({ app, page }) => {
  const extremeStory = buildExtremeStory();
  const missingMediaUris = [extremeStory.items[0].audioUri, extremeStory.items[1].imageUri];
  await app.openApp({ stories: [extremeStory], missingMediaUris, url: `/transfer/send/${extremeStory.id}` });
  await page.getByText("Left out").waitFor();
});

defineScene("transfer-send-progress", async ({ app, page }) => {
  await app.openApp({ stories: [story] });
  await suspendExport(page);
  await openSendScreen(app);
  await page.getByText("2 of 4").waitFor();
});

defineScene("transfer-send-storage-full", async ({ app }) => {
  await app.openApp({ stories: [story] });
  await app.fillStorage();
  await openSendScreen(app);
  await app.getButton("Try again").waitFor();
});

/** Declares a scene of the Receive screen, which shows `expectedText` for the file that `createFile` returns. */
function defineReceiveScene(name, { createFile, expectedText, ...appOptions }) {
  defineScene(`transfer-${name}`, async ({ app, page }) => {
    await app.openApp({ url: "/settings/backup", ...appOptions });
    await chooseFile(app, "Restore a backup", await createFile());
    await page.getByText(expectedText).waitFor();
  });
}

defineReceiveScene("receive-new", { createFile: () => createArchiveBuffer([story]), expectedText: "Add this story?" });

defineReceiveScene("receive-extreme", {
  createFile: () => createArchiveBuffer([buildExtremeStory()]),
  expectedText: "Add this story?",
});

defineReceiveScene("receive-duplicate", {
  stories: [story],
  createFile: () => createArchiveBuffer([story]),
  expectedText: "Already here",
});

defineReceiveScene("receive-changed", {
  stories: [story],
  createFile: () => createArchiveBuffer([changedStory]),
  expectedText: "Another version",
});

defineReceiveScene("receive-changed-with-draft", {
  stories: [story],
  records: { draft: encodeRecord(draftSchema, { ...createDraftFromStory(story), title: "Edited" }) },
  createFile: () => createArchiveBuffer([changedStory]),
  expectedText: "Yours has unsaved changes",
});

defineReceiveScene("receive-foreign", { createFile: () => createForeignBoardBuffer(3), expectedText: "Left out" });

defineReceiveScene("receive-too-few-pictures", {
  createFile: () => createForeignBoardBuffer(1),
  expectedText: "Too few pictures in this file",
});

defineReceiveScene("receive-damaged", { createFile: () => Buffer.from("PK"), expectedText: "This file is damaged" });

defineReceiveScene("receive-unknown-format", {
  createFile: () => Buffer.from("%PDF-1.7"),
  expectedText: "This file is not a story",
});

defineScene("transfer-receive-progress", async ({ app, page }) => {
  await app.openApp();
  await app.suspendMediaWrites();
  await openFile(app, await createArchiveBuffer([story]));
  await page.getByText("0 of 4").waitFor();
});

defineScene("transfer-receive-storage-full", async ({ app }) => {
  await app.openApp();
  await app.fillStorage();
  await openFile(app, await createArchiveBuffer([story]));
  await app.getButton("Try again").waitFor();
});

defineScene("transfer-receive-added", async ({ app, page }) => {
  await app.openApp();
  await openFile(app, await createArchiveBuffer([story]));
  await app.pressButtons("Add story");
  await page.getByRole("alert").waitFor();
});

defineReceiveScene("restore-preview", {
  stories: [changedStory, library[1]],
  createFile: () => createArchiveBuffer(library, { autoPage: true }),
  expectedText: "3 stories to add",
});

defineReceiveScene("restore-no-stories", {
  stories: [story],
  createFile: () => createArchiveBuffer([story], {}),
  expectedText: "No stories to add",
});

defineScene("transfer-backup-empty", ({ app }) => app.openApp({ url: "/settings/backup" }));

defineScene("transfer-backup-outdated", ({ app }) => {
  const records = { "last-backup": JSON.stringify({ schemaVersion: 1, createdAt: "2025-09-23T09:30:00.000Z" }) };
  return app.openApp({ url: "/settings/backup", stories: library, records });
});

defineScene("transfer-backup-progress", async ({ app, page }) => {
  await app.openApp({ url: "/settings/backup", stories: [story] });
  await suspendExport(page);
  await app.pressButtons("Back up");
  await page.getByText("2 of 4").waitFor();
});

defineScene("transfer-backup-ready", async ({ app }) => {
  await app.openApp({ url: "/settings/backup", stories: library, missingMediaUris: [story.items[0].audioUri] });
  await app.pressButtons("Back up");
  await app.getButton("Save the file").waitFor();
});

defineScene("transfer-backup-storage-full", async ({ app, page }) => {
  await app.openApp({ url: "/settings/backup", stories: library });
  await app.fillStorage();
  await app.pressButtons("Back up");
  await page.getByRole("alert").waitFor();
});
