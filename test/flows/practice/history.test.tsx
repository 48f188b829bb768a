import { screen, within } from "@testing-library/react-native";
import { createFakePlatform } from "@/test/fakes/fake-platform";
import { confirmAllAnswers, getTileByImage, showsImage } from "@/test/support/exercise-driver";
import { buildHistoryEntry, buildUncaptionedStory } from "@/test/support/practice-stories";
import { pressButtons, pressButtonsSlowly, renderApp } from "@/test/support/render-app";
import { launchServices } from "@/test/support/storage";

/** Restarts the app first, so that only what was stored is shown. */
async function openHistory({ user, restartApp }) {
  await restartApp();
  await pressButtons(user, "Games", "History");
}

async function renderHistory(entries, settings = null) {
  const platform = createFakePlatform();
  const { historyRepository } = await launchServices(platform);
  await Promise.all(entries.map(historyRepository.addEntry));
  return renderApp({ platform, settings, url: "/games/history" });
}

function listEntryTexts() {
  return screen.queryAllByTestId("history-entry").map((entry) =>
    within(entry)
      .getAllByText(/\w/)
      .map((text) => text.props.children)
      .join(", "),
  );
}

describe("what is counted", () => {
  test("Order the story, played to its end on a story with recordings but no captions", async () => {
    const story = buildUncaptionedStory();
    const app = await renderApp({ stories: [story], url: "/games/order" });
    await pressButtons(app.user, story.title);

    for (const [index, item] of story.items.entries()) {
      await app.user.press(getTileByImage(item));
      await app.user.press(screen.getAllByTestId("order-slot")[index]);
    }
    await pressButtons(app.user, "Check");
    await screen.findByText("Well done");
    await openHistory(app);

    expect(listEntryTexts()).toEqual(["Order the story, 3 alone, 0 with help"]);
  });

  test("Remove the intruder, played to its end on a story with recordings but no captions", async () => {
    const story = buildUncaptionedStory();
    const app = await renderApp({ stories: [story], url: "/games/intruder" });
    await pressButtons(app.user, story.title);

    const tiles = await screen.findAllByRole("checkbox");
    await app.user.press(tiles.find((tile) => !story.items.some((item) => showsImage(tile, item))));
    await pressButtons(app.user, "Check");
    await screen.findByText("Well done");
    await openHistory(app);

    expect(listEntryTexts()).toEqual(["Remove the intruder, 1 alone, 0 with help"]);
  });

  test("Listen and choose counts a hint as help, but not listening again", async () => {
    const app = await renderApp({ url: "/games/listen/cake" });
    const getAnswer = () => app.platform.speechSynthesizer.listSpokenTexts().at(-1);

    await pressButtonsSlowly(app.user, "Listen again", getAnswer(), "Next");
    await pressButtonsSlowly(app.user, "Hint", getAnswer());
    await openHistory(app);

    expect(listEntryTexts()).toEqual(["Listen and choose, 1 alone, 1 with help"]);
  });

  test("Listen and choose counts a picture once when it is tapped twice", async () => {
    const app = await renderApp({ url: "/games/listen/cake" });
    const [answer] = app.platform.speechSynthesizer.listSpokenTexts();

    await pressButtons(app.user, answer, `Right: ${answer}`);
    await openHistory(app);

    expect(listEntryTexts()).toEqual(["Listen and choose, 1 alone, 0 with help"]);
  });

  test("Name it is self-reported, and an unfinished round counts", async () => {
    const app = await renderApp({ url: "/games/name/cake" });

    await pressButtonsSlowly(app.user, "I said it", "Next", "Hint", "I said it", "Next", "I said it");
    await openHistory(app);

    expect(listEntryTexts()).toEqual(["Name it, Self-reported, 2 alone, 1 with help"]);
  });

  test.each([
    ["picture", "1 alone, 0 with help"],
    ["word", "0 alone, 1 with help"],
    ["sentence", "0 alone, 1 with help"],
  ])("Tell the story at level %s counts %s", async (level, expectedCounts) => {
    const app = await renderApp({ url: `/games/tell/cake?level=${level}` });

    await pressButtons(app.user, "I said it");
    await openHistory(app);

    expect(listEntryTexts()).toEqual([`Tell the story, Self-reported, ${expectedCounts}`]);
  });
});

test("a failed write never interrupts play", async () => {
  const { user, platform } = await renderApp({ url: "/games/name/strawberry-jam" });
  platform.storageFaults.isStorageFull = true;

  await confirmAllAnswers(user, 3);

  expect(screen.getByText("Well done")).toBeOnTheScreen();
  expect(screen.queryByText(/storage/)).not.toBeOnTheScreen();
});

test("lists the latest day first, with its stories", async () => {
  await renderHistory([buildHistoryEntry({ ageInDays: 1 }), buildHistoryEntry({ storyId: "cake" })]);

  const texts = screen.getAllByText(/^(Today|Yesterday|Making jam|Baking a cake)$/).map((text) => text.props.children);

  expect(texts).toEqual(["Today", "Baking a cake", "Yesterday", "Making jam"]);
});

test("drops the entries of a deleted story", async () => {
  const story = buildUncaptionedStory();
  const app = await renderApp({ stories: [story], url: `/games/tell/${story.id}` });
  await pressButtons(app.user, "I said it", "Back");

  await pressButtons(app.user, `More: ${story.title}`, "Delete");
  await screen.findByText("Delete this story?");
  await pressButtonsSlowly(app.user, "Delete");
  await openHistory(app);

  expect(screen.getByText("Nothing here yet")).toBeOnTheScreen();
});

test("says so when the history cannot be read", async () => {
  const platform = createFakePlatform();
  platform.keyValueStore.values.set("history", "{");

  await renderApp({ platform, url: "/games/history" });

  expect(screen.getByText("The history cannot be read")).toBeOnTheScreen();
});

describe("clearing", () => {
  test("empties the screen and the storage after the confirmation", async () => {
    const { user, platform } = await renderHistory([buildHistoryEntry()]);

    await pressButtonsSlowly(user, "Clear", "Clear history");

    expect(screen.getByText("Nothing here yet")).toBeOnTheScreen();
    expect(platform.keyValueStore.values.has("history")).toBe(false);
  });

  test("keeps the history when the user declines", async () => {
    const { user } = await renderHistory([buildHistoryEntry()]);

    await pressButtonsSlowly(user, "Clear", "Keep it");

    expect(listEntryTexts()).toHaveLength(1);
  });

  test("asks for the code first while the supporter lock is on", async () => {
    const { user } = await renderHistory([buildHistoryEntry()], { supporterCode: "1234" });

    await pressButtons(user, "Clear");
    expect(screen.queryByText("Clear the history?")).not.toBeOnTheScreen();
    await pressButtonsSlowly(user, "1", "2", "3", "4");

    expect(await screen.findByText("Clear the history?")).toBeOnTheScreen();
  });
});
