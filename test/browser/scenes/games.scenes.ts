import { buildExtremeStory } from "@/test/browser/support/extreme-stories";
import { listIntruderNames, markPictures, placePictures } from "@/test/browser/support/game-driver";
import { defineScene } from "@/test/browser/support/scene";
import { listBuiltInCaptions } from "@/test/support/built-in-captions";
import { buildStory } from "@/test/support/stories";

const NOODLE_CAPTIONS = listBuiltInCaptions("noodles");
const CAKE_CAPTIONS = listBuiltInCaptions("cake");
const CAPTION_SETTINGS = { showCaptionsInGames: true };

function openExtremeGame(app, gameId) {
  return app.openApp({ url: `/games/${gameId}/extreme`, stories: [buildExtremeStory()], settings: CAPTION_SETTINGS });
}

defineScene("games-hub", ({ app }) => app.openApp({ url: "/games" }));

defineScene("games-story-choice", ({ app }) => app.openApp({ url: "/games/intruder" }));

defineScene("games-story-choice-ineligible", async ({ app }) => {
  const incompleteStory = buildStory({ createdAt: "2026-02-01T10:00:00.000Z" });
  const shortStory = buildStory({ title: "Feeding the cat", itemCount: 2, createdAt: "2026-01-01T10:00:00.000Z" });
  await app.openApp({
    url: "/games/order",
    stories: [buildExtremeStory(), incompleteStory, shortStory],
    missingMediaUris: [incompleteStory.items[0].imageUri],
  });
  await app.scrollToButton(shortStory.title);
});

defineScene("games-story-ineligible", async ({ app, page }) => {
  await app.openApp({ url: "/games/order/short", stories: [buildStory({ id: "short", itemCount: 2 })] });
  await page.getByText("Choose another story").waitFor();
});

defineScene("games-loading", async ({ app, page }) => {
  await app.openApp({ url: "/games/order" });
  // The check of the story's image files then stays pending.
  await page.evaluate(() => void (Cache.prototype.match = () => new Promise(() => {})));
  await app.pressButtons("Making jam");
  await page.getByLabel("Getting the pictures").waitFor();
});

defineScene("games-study", async ({ app }) => {
  await app.openApp({ url: "/games/order/cake?firstStep=study" });
  await app.getButton("I am ready").waitFor();
});

defineScene("games-order-3-start", async ({ app }) => {
  await app.openApp({ url: "/games/order/strawberry-jam" });
  await app.getButton("Hint").waitFor();
});

defineScene("games-order-4-selected", async ({ app, page }) => {
  await app.openApp({ url: "/games/order/noodles" });
  await placePictures(page, NOODLE_CAPTIONS.slice(0, 1));
  await app.pressButtons("Hint");
  await page.getByRole("radio").last().click();
});

defineScene("games-order-4-captions-filled", async ({ app, page }) => {
  await app.openApp({ url: "/games/order/noodles", settings: CAPTION_SETTINGS });
  await placePictures(page, NOODLE_CAPTIONS);
});

defineScene("games-order-7-hinted", async ({ app }) => {
  await app.openApp({ url: "/games/order/cake" });
  await app.pressButtons("Hint");
});

defineScene("games-order-7-filled", async ({ app, page }) => {
  await app.openApp({ url: "/games/order/cake" });
  await placePictures(page, CAKE_CAPTIONS);
});

defineScene("games-order-7-wrong", async ({ app, page }) => {
  const [first, second, ...otherCaptions] = CAKE_CAPTIONS;
  await app.openApp({ url: "/games/order/cake" });
  await placePictures(page, [second, first, ...otherCaptions]);
  await app.pressButtons("Check");
});

defineScene("games-order-extreme", async ({ app }) => {
  await openExtremeGame(app, "order");
  await app.pressButtons("Hint");
});

defineScene("games-order-success", async ({ app, page }) => {
  await app.openApp({ url: "/games/order/noodles" });
  await placePictures(page, NOODLE_CAPTIONS);
  await app.pressButtons("Check");
});

defineScene("games-enlarged", async ({ app }) => {
  await app.openApp({ url: "/games/order/noodles" });
  await app.pressButtons("Enlarge");
});

defineScene("games-enlarged-extreme", async ({ app, page }) => {
  await openExtremeGame(app, "order");
  await page.getByRole("radio", { name: "lighthouse" }).click();
  await app.pressButtons("Enlarge");
});

defineScene("games-intruder-5-marked", async ({ app, page }) => {
  await app.openApp({ url: "/games/intruder/noodles" });
  await markPictures(page, await listIntruderNames(page, NOODLE_CAPTIONS));
});

defineScene("games-intruder-9-hinted", async ({ app, page }) => {
  await app.openApp({ url: "/games/intruder/cake" });
  await markPictures(page, CAKE_CAPTIONS.slice(0, 1));
  await app.pressButtons("Hint", "Hint");
});

defineScene("games-intruder-9-results", async ({ app, page }) => {
  await app.openApp({ url: "/games/intruder/cake" });
  const [intruderName] = await listIntruderNames(page, CAKE_CAPTIONS);
  await markPictures(page, [intruderName, CAKE_CAPTIONS[0]]);
  await app.pressButtons("Check");
});

defineScene("games-intruder-extreme", async ({ app }) => {
  await openExtremeGame(app, "intruder");
  await app.pressButtons("Hint");
});

defineScene("games-intruder-success", async ({ app }) => {
  await app.openApp({ url: "/games/intruder/cake" });
  await app.pressButtons("Hint", "Hint", "Check");
});
