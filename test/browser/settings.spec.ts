import { expect } from "@playwright/test";
import { test } from "./support/fixtures";

async function chooseOptions(page, ...names) {
  for (const name of names) {
    await page.getByRole("radio", { name, exact: true }).click();
  }
}

/** Returns the first opaque background colour at or behind `locator`. */
function getBackdropColor(locator) {
  return locator.evaluate((element) => {
    let ancestor = element;
    while (getComputedStyle(ancestor).backgroundColor === "rgba(0, 0, 0, 0)") {
      ancestor = ancestor.parentElement;
    }
    return getComputedStyle(ancestor).backgroundColor;
  });
}

async function expectLargeCreamTextOnNavy(caption) {
  await expect(caption).toHaveCSS("font-size", "42px");
  await expect(caption).toHaveCSS("color", "rgb(255, 241, 201)");
  expect(await getBackdropColor(caption)).toBe("rgb(15, 30, 61)");
}

test.describe("acceptance check 9: settings", () => {
  test("shows the viewer's caption in the new size and colours, also after a restart", async ({ app, page }) => {
    const caption = page.getByText("Wash the strawberries.");
    await app.openApp();
    await app.pressButtons("Settings", "Open settings");

    await chooseOptions(page, "Text size XL", "Navy background", "Cream text");

    await app.pressButtons("Back", "Making jam");
    await expectLargeCreamTextOnNavy(caption);
    await app.restartApp();
    await app.pressButtons("Making jam");
    await expectLargeCreamTextOnNavy(caption);
  });
});

test("shows the chosen size and colours in the preview", async ({ app, page }) => {
  await app.openApp({ url: "/settings" });

  await chooseOptions(page, "Text size XL", "Navy background", "Cream text", "Orange frame");

  await expectLargeCreamTextOnNavy(page.getByText("Bake the cake."));
  await expect(page.getByTestId("picture-frame")).toHaveCSS("background-color", "rgb(232, 113, 10)");
});

test("enlarges the preview's picture from S to M to L", async ({ app, page }) => {
  await app.openApp({ url: "/settings" });
  const widths = [];

  for (const size of ["S", "M", "L"]) {
    await chooseOptions(page, `Picture size ${size}`);
    widths.push((await page.getByTestId("picture-frame").boundingBox()).width);
  }

  expect(widths[0] / widths[2]).toBeCloseTo(0.6, 1);
  expect(widths[1] / widths[2]).toBeCloseTo(0.8, 1);
});

for (const viewport of [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
  { width: 844, height: 390 },
]) {
  test(`keeps the preview and the contrast warning in view at ${viewport.width}×${viewport.height}`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize(viewport);
    await app.openApp({ url: "/settings" });

    await chooseOptions(page, "Yellow text", "White frame");

    await expect(page.getByRole("img", { name: /^Preview/ })).toBeInViewport({ ratio: 0.99 });
    await expect(app.getButton("Use black text")).toBeInViewport({ ratio: 0.99 });
  });
}
