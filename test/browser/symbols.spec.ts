import { expect } from "@playwright/test";
import { test } from "./support/fixtures";

test.beforeEach(async ({ app, page }) => {
  await app.openApp();
  await app.pressButtons("New story", "Symbols");
  await page.getByRole("textbox", { name: "Search" }).pressSequentially("my bicylce");
});

test("shows the picture of a misspelled search from the bundled packs", async ({ app }) => {
  const image = app.getButton("bicycle").first().locator("img");

  await expect.poll(() => image.evaluate((element) => element.naturalWidth)).toBeGreaterThanOrEqual(283);
});

test("copies a tapped symbol into the story", async ({ app }) => {
  await app.getButton("bicycle").first().click();

  const row = app.getButton("Edit picture 1");
  await expect(row).toContainText("bicycle");
  await expect.poll(() => row.locator("img").evaluate((element) => element.naturalWidth)).toBeGreaterThanOrEqual(283);
});
