import { buildExtremeStory } from "@/test/browser/support/extreme-stories";
import { defineScene } from "@/test/browser/support/scene";
import { buildRecording, buildStory } from "@/test/support/stories";

async function openBuiltInStory(app, title, settings = {}) {
  await app.openApp({ settings });
  await app.scrollToButton(title);
  await app.pressButtons(title);
}

function openStory(app, story, options = {}) {
  return app.openApp({ url: `/story/${story.id}`, stories: [story], ...options });
}

defineScene("viewer-picture", async ({ app }) => {
  await openBuiltInStory(app, "Baking a cake");
  await app.pressButtons("Next", "Next");
});

defineScene("viewer-last-picture-size-s", async ({ app }) => {
  await openBuiltInStory(app, "Making jam", { pictureSize: "S" });
  await app.pressButtons("Next", "Next");
  await app.getButton("Finish").click({ trial: true });
});

defineScene("viewer-playing-auto-paging", async ({ app }) => {
  const story = buildStory({ items: [{ caption: "We drove to the hills.", ...buildRecording(60_000) }, {}] });
  await openStory(app, story, { settings: { autoPage: true, autoPageSeconds: 20 } });
  await app.pressButtons("Listen");
});

defineScene("viewer-no-sound", async ({ app }) => {
  await openStory(app, buildStory({ items: [{}, {}] }));
  await app.pressButtons("Picture 1");
});

defineScene("viewer-speech-failure", async ({ app, page }) => {
  await openStory(app, buildStory());
  await app.setSpeechBehavior("fail");
  await app.pressButtons("Listen");
  await page.getByRole("alert").waitFor();
});

defineScene("viewer-missing-picture", async ({ app }) => {
  const story = buildStory();
  await openStory(app, story, { missingMediaUris: [story.items[0].imageUri] });
  await app.getButton("Picture missing – replace").waitFor();
});

defineScene("viewer-longest-caption", ({ app }) => openStory(app, buildExtremeStory()));

defineScene("viewer-portrait-photo", async ({ app }) => {
  await openStory(app, buildExtremeStory());
  await app.pressButtons("Next");
});

defineScene("viewer-panorama-paused", async ({ app }) => {
  await openStory(app, buildExtremeStory(), { settings: { autoPage: true, autoPageSeconds: 20 } });
  await app.pressButtons("Pause", "Next", "Next");
});

defineScene("viewer-show-all", async ({ app }) => {
  await openBuiltInStory(app, "Cooking noodles");
  await app.pressButtons("Next", "Show all");
});

defineScene("viewer-show-all-extreme", async ({ app }) => {
  await openStory(app, buildExtremeStory());
  await app.pressButtons("Next", "Show all");
});

defineScene("viewer-talk", async ({ app }) => {
  await openBuiltInStory(app, "Cooking noodles");
  await app.pressButtons("Talk");
});

defineScene("viewer-talk-card", async ({ app }) => {
  await openStory(app, buildExtremeStory());
  await app.pressButtons("Talk", "My card");
});

defineScene("viewer-story-not-found", ({ app }) => app.openApp({ url: "/story/deleted" }));
