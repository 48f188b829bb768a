import { expect } from "@playwright/test";
import { test } from "@/test/browser/support/fixtures";
import { buildUncaptionedStory } from "@/test/support/practice-stories";

const ADVANCE_BUTTON_NAMES = ["Next", "Next", "Finish"];

async function confirmAllAnswers(app) {
  await app.pressButtons(...ADVANCE_BUTTON_NAMES.flatMap((name) => ["I said it", name]));
}

/** Expects the success screen, and after a restart one history entry with `expectedText`. */
async function expectFinishedRound({ app, page }, expectedText) {
  await expect(page.getByText("Well done")).toBeVisible();
  await app.restartApp();
  await app.pressButtons("Games", "History");
  await expect(page.getByTestId("history-entry")).toHaveText(expectedText);
}

test.describe("on a built-in story", () => {
  test.beforeEach(({ app }) => app.openApp({ url: "/games" }));

  test("Listen and choose is played to its end", async ({ app, page }) => {
    await app.pressButtons("Listen and choose", "Making jam");

    for (const buttonName of ADVANCE_BUTTON_NAMES) {
      await app.pressButtons("Listen again");
      await app.pressButtons((await app.listSpokenTexts()).at(-1), buttonName);
    }

    await expectFinishedRound({ app, page }, /Listen and choose.*3 alone.*0 with help/);
  });

  test("a wrong picture fades out", async ({ app, page }) => {
    await app.pressButtons("Listen and choose", "Making jam", "Listen again");
    const [answer] = await app.listSpokenTexts();
    const wrongTile = page.locator(`[data-testid="picture-tile"]:not([aria-label="${answer}"])`).first();

    await wrongTile.click();

    await expect(wrongTile.locator("..")).toHaveCSS("opacity", "0.12");
  });

  test("Name it is played to its end", async ({ app, page }) => {
    await app.pressButtons("Name it", "Making jam", "Hint", "Hint", "Hint", "Hint");

    await confirmAllAnswers(app);

    await expectFinishedRound({ app, page }, /Name it.*Self-reported.*2 alone.*1 with help/);
  });

  test("Tell the story is played to its end, with a recorded attempt", async ({ app, page }) => {
    await app.pressButtons("Tell the story", "Making jam", "First", "Record");
    await page.getByText(/^0:(?!00)/).waitFor();
    await app.pressButtons("Stop", "My voice");

    await confirmAllAnswers(app);

    await expectFinishedRound({ app, page }, /Tell the story.*Self-reported.*3 alone.*0 with help/);
  });
});

test.describe("on a story with recordings but no captions", () => {
  const story = buildUncaptionedStory();

  function getTileByImage(page, imageUri) {
    return page.getByTestId("picture-tile").filter({ has: page.locator(`img[src*="${imageUri}"]`) });
  }

  test.beforeEach(({ app }) => app.openApp({ url: "/games", stories: [story] }));

  test("Order the story is played to its end", async ({ app, page }) => {
    await app.pressButtons("Order the story", story.title);

    for (const [index, item] of story.items.entries()) {
      await getTileByImage(page, item.imageUri).click();
      await page.getByTestId("order-slot").nth(index).click();
    }
    await app.pressButtons("Check");

    await expectFinishedRound({ app, page }, /Order the story.*3 alone.*0 with help/);
  });

  test("Remove the intruder is played to its end", async ({ app, page }) => {
    await app.pressButtons("Remove the intruder", story.title);

    await getTileByImage(page, "built-in/").click();
    await app.pressButtons("Check");

    await expectFinishedRound({ app, page }, /Remove the intruder.*1 alone.*0 with help/);
  });

  test("Listen and choose is played to its end", async ({ app, page }) => {
    await app.pressButtons("Listen and choose");

    for (const buttonName of [story.title, "Next", "Next"]) {
      const audioRequest = page.waitForRequest(/\.m4a$/);
      await app.pressButtons(buttonName);
      const audioUrl = (await audioRequest).url();
      await getTileByImage(page, story.items.find((item) => audioUrl.endsWith(item.audioUri)).imageUri).click();
    }
    await app.pressButtons("Finish");

    await expectFinishedRound({ app, page }, /Listen and choose.*3 alone.*0 with help/);
  });

  test("Name it is disabled with a reason", async ({ app }) => {
    await app.pressButtons("Name it");

    await expect(app.getButton(story.title)).toBeDisabled();
    await expect(app.getButton(story.title)).toContainText("Needs captions.");
  });

  test("Tell the story is played to its end", async ({ app, page }) => {
    await app.pressButtons("Tell the story", story.title, "Hint");

    await confirmAllAnswers(app);

    await expectFinishedRound({ app, page }, /Tell the story.*2 alone.*1 with help/);
  });
});
