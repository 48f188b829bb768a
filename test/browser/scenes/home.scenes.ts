import { buildExtremeStory } from "@/test/browser/support/extreme-stories";
import { defineScene } from "@/test/browser/support/scene";
import { buildStory } from "@/test/support/stories";

defineScene("home-fresh", ({ app }) => app.openApp());

defineScene("home-user-stories", async ({ app }) => {
  const [extremeStory, incompleteStory] = [buildExtremeStory(), buildStory()];
  await app.openApp({
    stories: [extremeStory, incompleteStory],
    missingMediaUris: [incompleteStory.items[0].imageUri],
  });
  await app.scrollToButton(`More: ${extremeStory.title}`);
});

defineScene("home-story-actions", async ({ app }) => {
  await app.openApp({ stories: [buildStory()] });
  await app.openStoryActions("Sunday lunch");
});

defineScene("home-delete-dialog", async ({ app, page }) => {
  const story = buildExtremeStory();
  await app.openApp({ stories: [story] });
  await app.openStoryActions(story.title);
  await app.pressButtons("Delete");
  await page.getByText("Delete this story?").waitFor();
});

defineScene("home-settings-dialog", async ({ app }) => {
  await app.openApp();
  await app.pressButtons("Settings");
});

defineScene("home-storage-full", async ({ app, page }) => {
  await app.openApp();
  await app.fillStorage();
  await app.pressButtons("More: Making jam", "Duplicate");
  await page.getByRole("alert").waitFor();
});

defineScene("home-unreadable-records", ({ app }) => app.openApp({ records: { "story:corrupt": "{", draft: "{" } }));

defineScene("link-not-found", ({ app }) => app.openApp({ url: "/unknown" }));

defineScene("home-recovered-pictures", async ({ app, page }) => {
  await app.openApp({ stories: [buildStory()] });
  await page.evaluate(() =>
    Object.keys(localStorage).forEach((key) => key !== "settings" && localStorage.removeItem(key)),
  );
  await app.restartApp();
  await app.getButton("Add to my stories").waitFor();
});

defineScene("launch-loading", async ({ app, page }) => {
  await app.openApp();
  await page.addInitScript(() => {
    Cache.prototype.keys = () => new Promise(() => {});
  });
  await page.reload();
  await page.getByRole("progressbar").waitFor();
});

defineScene("launch-storage-full", async ({ app, page }) => {
  await page.addInitScript(() => {
    Cache.prototype.put = () => Promise.reject(new Error("The quota is exceeded"));
  });
  await app.openApp();
});

defineScene("launch-failed", async ({ app, page }) => {
  await page.addInitScript(() => {
    Storage.prototype.getItem = () => {
      throw new Error("The store cannot be read");
    };
  });
  await app.openApp();
});

defineScene("render-error", async ({ app, page }) => {
  await app.openApp();
  // The viewer calls matchAll to render a caption, and Home does not.
  await page.evaluate("String.prototype.matchAll = undefined");
  await app.pressButtons("Making jam");
  await page.getByText("Something went wrong").waitFor();
  // React logs the injected error.
  app.errorMessages.length = 0;
});
