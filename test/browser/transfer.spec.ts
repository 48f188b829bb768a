import fs from "node:fs";
import { expect } from "@playwright/test";
import { createAppDriver } from "@/test/browser/support/app-driver";
import { test } from "@/test/browser/support/fixtures";
import { createForeignBoardBuffer, openFile } from "@/test/browser/support/transfer-files";
import { buildRecording, buildStory } from "@/test/support/stories";

/** Runs in the page. Returns the text and the media hashes of the stored story with `storyId`. */
async function readStoredStory(storyId) {
  async function hashMedia(mediaUri) {
    const bytes = await (await caches.match(`/files/documents/${mediaUri}`)).arrayBuffer();
    return new Uint8Array(await crypto.subtle.digest("SHA-256", bytes)).join();
  }

  const { title, items } = JSON.parse(localStorage.getItem(`story:${storyId}`));
  const itemContents = items.map(async ({ caption, targetWord, imageUri, audioUri }) => ({
    caption,
    targetWord,
    imageHash: await hashMedia(imageUri),
    audioHash: audioUri && (await hashMedia(audioUri)),
  }));
  return { title, items: await Promise.all(itemContents) };
}

test("a story sent from one profile arrives whole in a fresh one", async ({ app, page, browser }) => {
  const items = [{ caption: "We drove 🚗", targetWord: "drove", ...buildRecording() }, { caption: "שלום" }, {}];
  const story = buildStory({ title: "Seaside: day 1/2", items });
  await app.openApp({ stories: [story] });
  await app.openStoryActions(story.title);
  await app.pressButtons("Send");
  await page.getByText(/MB$/).waitFor();
  const [download] = await Promise.all([page.waitForEvent("download"), app.pressButtons("Send")]);
  const receiverPage = await browser.newPage();
  const receiver = createAppDriver(receiverPage);
  await receiver.openApp();

  await openFile(receiver, fs.readFileSync(await download.path()));
  await receiver.pressButtons("Add story");

  await expect(receiver.getButton(story.title)).toBeInViewport();
  expect(await receiverPage.evaluate(readStoredStory, story.id)).toEqual(
    await page.evaluate(readStoredStory, story.id),
  );
  await receiverPage.close();
});

test("another app's board is added without a request for its URLs", async ({ app, page }) => {
  const requestedUrls = [];
  page.on("request", (request) => requestedUrls.push(request.url()));
  await app.openApp();

  await openFile(app, await createForeignBoardBuffer(3));
  await app.pressButtons("Add story");

  await expect(app.getButton("Drinks")).toBeVisible();
  expect(requestedUrls.filter((url) => url.includes("example.invalid"))).toEqual([]);
});
