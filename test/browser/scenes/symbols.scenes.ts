import { expect } from "@playwright/test";
import { defineScene } from "@/test/browser/support/scene";

/** The height of the iOS keyboard with its suggestion bar. */
const KEYBOARD_HEIGHTS = { portrait: 260, landscape: 200 };

async function openSymbolBrowser({ app, page }, query = "") {
  await app.openApp();
  await app.pressButtons("New story", "Symbols");
  await app.getButton("People").waitFor();
  if (query !== "") {
    await page.getByRole("textbox", { name: "Search" }).fill(query);
    // The results render after a deferred update.
    await page.getByText("Choose a topic").waitFor({ state: "hidden" });
  }
}

/** Declares a scene that ends when every rendered cell has its picture. */
function defineGridScene(name, arrangeScene) {
  defineScene(name, async (fixtures) => {
    await arrangeScene(fixtures);
    const frames = fixtures.page.getByTestId("symbol-image");
    await frames.first().waitFor();
    await expect(frames.filter({ hasNot: fixtures.page.locator("img") })).toHaveCount(0);
  });
}

defineGridScene("symbols-topics", (fixtures) => openSymbolBrowser(fixtures));

defineGridScene("symbols-topic", async (fixtures) => {
  await openSymbolBrowser(fixtures);
  await fixtures.page.getByRole("tab").last().click();
  await fixtures.app.pressButtons("People");
});

defineGridScene("symbols-results", (fixtures) => openSymbolBrowser(fixtures, "coffee"));

defineGridScene("symbols-above-keyboard", async (fixtures) => {
  await openSymbolBrowser(fixtures, "wheelchair");
  const { width, height } = fixtures.page.viewportSize();
  await fixtures.page.setViewportSize({
    width,
    height: height - KEYBOARD_HEIGHTS[width > height ? "landscape" : "portrait"],
  });
});

// Of the four sets only Mulberry has this word, so a build with Mulberry also shows its offer.
defineScene("symbols-no-match", async (fixtures) => {
  await openSymbolBrowser(fixtures, "fromage");
  await fixtures.page.getByText(/^No match in/).waitFor();
  if (await fixtures.page.getByRole("tab", { name: "Mulberry" }).isVisible()) {
    await fixtures.page.getByText(/^Mulberry has/).waitFor();
  }
});

defineScene("symbols-loading", async ({ app, page, context }) => {
  await context.route(/symbols_\w+_index/, () => {});
  await app.openApp();
  await app.pressButtons("New story", "Symbols");
  await page.getByLabel("Loading symbols").waitFor();
});

defineScene("symbols-load-failed", async ({ app, context }) => {
  await context.route(/symbols_\w+_index/, (route) => route.fulfill({ body: "" }));
  await app.openApp();
  await app.pressButtons("New story", "Symbols");
  await app.getButton("Try again").waitFor();
});

defineScene("symbols-storage-full", async (fixtures) => {
  await openSymbolBrowser(fixtures, "dog");
  await fixtures.app.fillStorage();
  await fixtures.app.getButton("dog").first().click();
  await fixtures.page.getByRole("alert").waitFor();
});
