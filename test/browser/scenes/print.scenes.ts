import { buildExtremeStory } from "@/test/browser/support/extreme-stories";
import { defineScene } from "@/test/browser/support/scene";
import { buildStory } from "@/test/support/stories";

function openPrintScreen(app, story, options = {}) {
  return app.openApp({ url: `/print/${story.id}`, stories: [story], ...options });
}

defineScene("print-layouts", ({ app }) => openPrintScreen(app, buildStory({ itemCount: 5 })));

defineScene("print-progress", async ({ app, page }) => {
  await openPrintScreen(app, buildExtremeStory());
  await page.evaluate(() => {
    const decodeImage = createImageBitmap;
    let remainingCount = 7;
    window.createImageBitmap = (blob) => (remainingCount-- > 0 ? decodeImage(blob) : new Promise(() => {}));
  });
  await page.getByRole("radio", { name: "Cut-out cards" }).click();
  await app.pressButtons("Print");
  await page.getByText("7 of 20").waitFor();
});

defineScene("print-missing-picture", async ({ app }) => {
  const story = buildStory();
  await openPrintScreen(app, story, { missingMediaUris: [story.items[0].imageUri] });
  await app.pressButtons("Print");
  await app.getButton("Print anyway").waitFor();
});

defineScene("print-storage-full", async ({ app, page }) => {
  await openPrintScreen(app, buildStory());
  await app.fillStorage();
  await app.pressButtons("Print");
  await page.getByRole("alert").waitFor();
});
