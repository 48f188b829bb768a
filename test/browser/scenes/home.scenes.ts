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
