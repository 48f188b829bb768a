import { expect } from "@playwright/test";
import { buildExtremeStory } from "@/test/browser/support/extreme-stories";
import { test } from "@/test/browser/support/fixtures";
import { listIntruderNames, markPictures, placePictures } from "@/test/browser/support/game-driver";
import { listBuiltInCaptions } from "@/test/support/built-in-captions";

const CAKE_CAPTIONS = listBuiltInCaptions("cake");

/** Runs in the page. Returns the tiles' smallest side, and whether any tile is inside an element that overflows. */
function measureTiles(tiles) {
  const isScrollable = (element) =>
    /auto|scroll/.test(getComputedStyle(element).overflow) &&
    (element.scrollHeight > element.clientHeight || element.scrollWidth > element.clientWidth);
  const isInScroller = (element) => element !== null && (isScrollable(element) || isInScroller(element.parentElement));
  return {
    minSide: Math.min(...tiles.flatMap((tile) => [tile.offsetWidth, tile.offsetHeight])),
    needsScrolling: tiles.some(isInScroller),
  };
}

async function expectTilesToFit(tiles, { tileCount, minSide }) {
  await expect(tiles).toHaveCount(tileCount);
  await expect(tiles.last()).toBeInViewport({ ratio: 1 });
  await expect(async () => {
    const measurement = await tiles.evaluateAll(measureTiles);
    expect(measurement.needsScrolling).toBe(false);
    expect(measurement.minSide).toBeGreaterThanOrEqual(minSide);
  }).toPass({ timeout: 10_000 });
}

test.describe("on a 390×844 phone", () => {
  // The preview has 32 dp of padding where the phone has 81 dp of safe-area insets.
  test.use({ viewport: { width: 390, height: 844 - 81 + 32 } });

  test("seven pictures and their slots fit without scrolling", async ({ app, page }) => {
    await app.openApp({ url: "/games/order/cake" });

    await expectTilesToFit(page.getByTestId("order-slot"), { tileCount: 7, minSide: 75 });
    await expectTilesToFit(page.getByTestId("picture-tile"), { tileCount: 7, minSide: 80 });
  });

  test("the grid of nine fits without scrolling", async ({ app, page }) => {
    await app.openApp({ url: "/games/intruder/cake" });

    await expectTilesToFit(page.getByTestId("picture-tile"), { tileCount: 9, minSide: 110 });
  });

  test("Order the story is played to the end after a mistake", async ({ app, page }) => {
    const [first, second, ...otherCaptions] = CAKE_CAPTIONS;
    await app.openApp();
    await app.pressButtons("Games", "Order the story", "Baking a cake");

    await placePictures(page, [second, first, ...otherCaptions]);
    await app.pressButtons("Check");
    await placePictures(page, [first, second]);
    await app.pressButtons("Check");

    await expect(page.getByText("The story is in order.")).toBeVisible();
  });

  test("Remove the intruder is played to the end after a mistake", async ({ app, page }) => {
    await app.openApp();
    await app.pressButtons("Games", "Remove the intruder", "Baking a cake");
    const intruderNames = await listIntruderNames(page, CAKE_CAPTIONS);

    await markPictures(page, [CAKE_CAPTIONS[0]]);
    await app.pressButtons("Check", "Try again");
    await markPictures(page, intruderNames);
    await app.pressButtons("Check");

    await expect(page.getByText("You found both intruders.")).toBeVisible();
  });
});

test.describe("with twenty pictures, captions and XL text at 320×568", () => {
  const story = buildExtremeStory();
  const captions = story.items.map((item) => item.caption);
  test.use({
    viewport: { width: 320, height: 568 },
    displaySettings: { fontSize: "XL", showCaptionsInGames: true },
    contextOptions: { reducedMotion: "reduce" },
  });

  test("Order the story is played to the end", async ({ app, page }) => {
    await app.openApp({ url: `/games/order/${story.id}`, stories: [story] });

    await placePictures(page, captions);
    await app.pressButtons("Check");

    await expect(page.getByText("Well done")).toBeVisible();
  });

  test("Hint scrolls to the slot that it fills", async ({ app, page }) => {
    await app.openApp({ url: `/games/order/${story.id}`, stories: [story] });

    await app.pressButtons("Hint", "Hint", "Hint", "Hint", "Hint");

    await expect(page.getByTestId("order-slot").nth(4)).toBeInViewport({ ratio: 1 });
  });

  test("Remove the intruder is played to the end", async ({ app, page }) => {
    await app.openApp({ url: `/games/intruder/${story.id}`, stories: [story] });

    await markPictures(page, await listIntruderNames(page, captions));
    await app.pressButtons("Check");

    await expect(page.getByText("Well done")).toBeVisible();
  });
});
