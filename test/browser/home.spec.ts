import { expect } from "@playwright/test";
import { test } from "@/test/browser/support/fixtures";
import { buildStory } from "@/test/support/stories";

test("scrolls Home to a duplicate", async ({ app }) => {
  await app.openApp();

  await app.pressButtons("More: Making jam", "Duplicate");

  await expect(app.getButton("More: Making jam (copy)")).toBeInViewport();
});

test("scrolls Home to a story that was saved in the editor", async ({ app }) => {
  const { id, title, items } = buildStory();
  const draft = JSON.stringify({ schemaVersion: 1, storyId: id, title, items, pendingPick: null });
  await app.openApp({ records: { draft } });

  await app.pressButtons("Continue", "Save");

  await expect(app.getButton(`More: ${title}`)).toBeInViewport();
});
