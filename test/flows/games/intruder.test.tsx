import { screen } from "@testing-library/react-native";
import { DOUBLE_TAP_INTERVAL_MS } from "@/components/ui/double-tap-guard";
import { listBuiltInCaptions } from "@/test/support/built-in-captions";
import { advanceTime, getButton, pressButtons } from "@/test/support/render-app";
import { buildStory } from "@/test/support/stories";
import { getLastAnnouncement, listTileNames, markPictures, readHistoryEntries, startGame } from "./game-helpers";

const CAPTIONS = listBuiltInCaptions("cake");

function renderGame() {
  return startGame("Remove the intruder", "Baking a cake");
}

function listNonStoryNames() {
  return listTileNames().filter((name) => !CAPTIONS.includes(name));
}

/** Marks one intruder and one picture of the story, and presses Check. */
async function renderFailedCheck() {
  const app = await renderGame();
  const initialNames = listTileNames();
  const [markedIntruder, missedIntruder] = listNonStoryNames();
  await markPictures(app.user, [markedIntruder, CAPTIONS[0]]);
  await app.user.press(getButton("Check"));
  const expectedResults = [`Missed: ${missedIntruder}`, `Right: ${markedIntruder}`, `Wrong: ${CAPTIONS[0]}`];
  return { ...app, initialNames, expectedResults };
}

describe("acceptance check 8: intruder game", () => {
  test("shows 9 pictures for the 7-picture story", async () => {
    await renderGame();

    expect(screen.getAllByRole("checkbox")).toHaveLength(9);
  });

  test("is solved by marking both intruders", async () => {
    const { user } = await renderGame();

    await markPictures(user, listNonStoryNames());
    await pressButtons(user, "Check");

    expect(screen.getByText("You found both intruders.")).toBeOnTheScreen();
  });
});

describe("after a failed Check", () => {
  test("names the right mark, the wrong mark and the missed intruder", async () => {
    const { expectedResults } = await renderFailedCheck();

    expect(listNonStoryNames().toSorted()).toEqual(expectedResults);
  });

  test("announces the results to a screen reader", async () => {
    await renderFailedCheck();

    expect(getLastAnnouncement()).toBe("Not quite. 1 right, 1 wrong, 1 missed.");
  });

  test("says how to go on", async () => {
    await renderFailedCheck();

    expect(screen.getByText("Not quite. Tap Try again.")).toBeOnTheScreen();
  });

  test("keeps the results as time passes", async () => {
    const { expectedResults } = await renderFailedCheck();

    await advanceTime(60_000);

    expect(listNonStoryNames().toSorted()).toEqual(expectedResults);
  });

  test("keeps the results when the second tap of a double tap lands on Try again", async () => {
    const { user, expectedResults } = await renderFailedCheck();

    await user.press(getButton("Try again"));

    expect(listNonStoryNames().toSorted()).toEqual(expectedResults);
  });

  test("repeats the round with the same pictures, unmarked, on Try again", async () => {
    const { user, initialNames } = await renderFailedCheck();
    await advanceTime(DOUBLE_TAP_INTERVAL_MS);

    await pressButtons(user, "Try again");

    expect(listTileNames()).toEqual(initialNames);
    expect(screen.queryAllByRole("checkbox", { checked: true })).toHaveLength(0);
  });
});

test("removes a mark on a second tap, which disables Check again", async () => {
  const { user } = await renderGame();

  await markPictures(user, [CAPTIONS[0], CAPTIONS[0]]);

  expect(getButton("Check")).toBeDisabled();
});

test.each([
  [0, "Tap a picture."],
  [1, "Tap 1 more picture."],
  [2, "Now tap Check."],
])("with %i of 2 pictures marked, prompts %j", async (markedCount, expectedPrompt) => {
  const { user } = await renderGame();

  await markPictures(user, CAPTIONS.slice(0, markedCount));

  expect(screen.getByText(expectedPrompt)).toBeOnTheScreen();
});

test("announces the intruder that Hint marks", async () => {
  const { user } = await renderGame();

  await pressButtons(user, "Hint");

  expect(getLastAnnouncement()).toBe(`Remove: ${listNonStoryNames()[0]}`);
});

test("shows the picture that was tapped last large, then the one after it", async () => {
  const { user } = await renderGame();
  const names = listTileNames();
  await markPictures(user, [names[4]]);
  await pressButtons(user, "Enlarge");
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);

  await pressButtons(user, "Another picture");

  expect(getButton(names[5])).toContainElement(screen.getByTestId("picture-frame"));
});

test("does not reveal the intruder by its caption in a story without captions", async () => {
  await startGame("Remove the intruder", "Lunch", { stories: [buildStory({ title: "Lunch", items: [{}, {}] })] });

  expect(listTileNames()).toEqual(["Picture A", "Picture B", "Picture C"]);
});

test("records in the history the intruders that were found alone", async () => {
  const { user, platform } = await renderGame();

  await markPictures(user, listNonStoryNames());
  await pressButtons(user, "Check");

  expect(await readHistoryEntries(platform)).toMatchObject([
    { activityId: "intruder", storyId: "cake", aloneCount: 2, helpedCount: 0 },
  ]);
});
