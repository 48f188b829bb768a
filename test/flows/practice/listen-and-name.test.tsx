import { screen } from "@testing-library/react-native";
import { confirmAllAnswers, getTileByImage, pressButtonsSlowly } from "@/test/support/exercise-driver";
import { buildUncaptionedStory } from "@/test/support/practice-stories";
import { getButton, pressButtons, renderApp } from "@/test/support/render-app";
import { buildStory } from "@/test/support/stories";

function getLastSpokenText({ speechSynthesizer }) {
  return speechSynthesizer.listSpokenTexts().at(-1);
}

function listTiles() {
  return screen.getAllByTestId("picture-tile");
}

describe("Listen and choose", () => {
  const JAM_URL = "/games/listen/strawberry-jam";

  test("is played to its end on a built-in story", async () => {
    const { user, platform } = await renderApp();
    await pressButtons(user, "Games", "Listen and choose", "Making jam");

    for (const buttonName of ["Next", "Next", "Finish"]) {
      await pressButtonsSlowly(user, getLastSpokenText(platform), buttonName);
    }

    expect(screen.getByText("Well done")).toBeOnTheScreen();
  });

  test("is played to its end on a story with recordings but no captions", async () => {
    const story = buildUncaptionedStory();
    const { user, platform } = await renderApp({ stories: [story], url: "/games/listen" });
    await pressButtons(user, story.title);

    for (const buttonName of ["Next", "Next", "Finish"]) {
      const playedUri = platform.audioPlayer.playedUris.at(-1);
      await user.press(getTileByImage(story.items.find((item) => playedUri.endsWith(item.audioUri))));
      await pressButtonsSlowly(user, buttonName);
    }

    expect(screen.getByText("Well done")).toBeOnTheScreen();
  });

  test("plays the sound as often as the user likes", async () => {
    const { user, platform } = await renderApp({ url: JAM_URL });

    await pressButtons(user, "Listen again", "Listen again");

    expect(platform.speechSynthesizer.listSpokenTexts()).toEqual(Array(3).fill(getLastSpokenText(platform)));
  });

  test("takes a wrong picture out of play and keeps the question open", async () => {
    const { user, platform } = await renderApp({ url: JAM_URL });
    const wrongTile = listTiles().find((tile) => tile !== getButton(getLastSpokenText(platform)));

    await user.press(wrongTile);

    expect(wrongTile).toBeDisabled();
    expect(screen.queryByRole("button", { name: "Next" })).not.toBeOnTheScreen();
  });

  test("writes the caption only after a hint", async () => {
    const { user, platform } = await renderApp({ url: JAM_URL, settings: { showCaptionsInGames: true } });
    expect(screen.queryByText(getLastSpokenText(platform))).not.toBeOnTheScreen();

    await pressButtons(user, "Hint");

    expect(screen.getByText(getLastSpokenText(platform))).toBeOnTheScreen();
  });

  test("stops the sound on leaving", async () => {
    const { user, platform } = await renderApp({ url: JAM_URL });

    await pressButtons(user, "Back");

    expect(platform.speechSynthesizer.isPlaying()).toBe(false);
  });

  test.each([2, 3, 4])("offers %i pictures when that number is chosen", async (choiceCount) => {
    const { user } = await renderApp({ url: "/games/listen" });

    await user.press(screen.getByRole("radio", { name: String(choiceCount) }));
    await pressButtons(user, "Making jam");

    expect(listTiles()).toHaveLength(choiceCount);
  });

  test.each([
    ["remembers the number of pictures after a restart", null, "2"],
    ["does not store the number of pictures while the supporter lock is on", "1234", "3"],
  ])("%s", async (_title, supporterCode, expectedOption) => {
    const { user, restartApp } = await renderApp({ url: "/games/listen", settings: { supporterCode } });
    await user.press(screen.getByRole("radio", { name: "2" }));

    await restartApp();
    await pressButtons(user, "Games", "Listen and choose");

    expect(screen.getByRole("radio", { name: expectedOption })).toBeChecked();
  });
});

describe("Name it", () => {
  const CAKE_URL = "/games/name/cake";

  test("is played to its end on a built-in story", async () => {
    const { user } = await renderApp();
    await pressButtons(user, "Games", "Name it", "Making jam");

    await confirmAllAnswers(user, 3);

    expect(screen.getByText("Well done")).toBeOnTheScreen();
  });

  test("is disabled with a reason for a story with recordings but no captions", async () => {
    const story = buildUncaptionedStory();

    await renderApp({ stories: [story], url: "/games/name" });

    expect(getButton(story.title)).toBeDisabled();
    expect(getButton(story.title)).toHaveTextContent(/Needs captions\./);
  });

  test.each([0, 1, 2])("keeps the word out of every text and label after %i hints", async (hintCount) => {
    const { user } = await renderApp({ url: CAKE_URL });

    await pressButtons(user, ...Array(hintCount).fill("Hint"));

    expect([...screen.queryAllByText(/egg/i), ...screen.queryAllByLabelText(/egg/i)]).toEqual([]);
  });

  test.each([
    [1, "Crack an (gap).", "?"],
    [2, "Crack an (3 letters, starts with e).", "e _ _"],
    [3, "The word is egg. Crack an egg.", "egg"],
  ])("shows hint %i as %s", async (hintCount, expectedName, expectedGapText) => {
    const { user } = await renderApp({ url: CAKE_URL });

    await pressButtons(user, ...Array(hintCount).fill("Hint"));

    expect(getButton(expectedName)).toContainElement(screen.getByText(expectedGapText));
  });

  test("speaks the gap sentence first and the word last", async () => {
    const { user, platform } = await renderApp({ url: CAKE_URL });

    await pressButtons(user, "Hint", "Hint", "Hint", "Hint");

    expect(platform.speechSynthesizer.listSpokenTexts()).toEqual(["Crack an ….", "egg"]);
  });

  test("speaks the sentence with its gap when it is tapped", async () => {
    const { user, platform } = await renderApp({ url: CAKE_URL });

    await pressButtons(user, "Hint", "Hint", /^Crack an/);

    expect(platform.speechSynthesizer.listSpokenTexts()).toEqual(["Crack an ….", "Crack an …."]);
  });

  test("starts a one-word caption's hints at the first letter", async () => {
    const story = buildStory({ items: [{ caption: "Чай" }, {}] });
    const { user } = await renderApp({ stories: [story], url: `/games/name/${story.id}` });

    await pressButtons(user, "Hint");

    expect(screen.getByText("Ч _ _")).toBeOnTheScreen();
  });

  test("shows and speaks the whole caption after I said it", async () => {
    const { user, platform } = await renderApp({ url: CAKE_URL });

    await pressButtons(user, "I said it");

    expect(screen.getByText("Crack an egg.")).toBeOnTheScreen();
    expect(getLastSpokenText(platform)).toBe("Crack an egg.");
  });

  test("does not skip the caption on a double tap", async () => {
    const { user } = await renderApp({ url: CAKE_URL });

    await pressButtons(user, "I said it", "Next");

    expect(screen.getByText("Crack an egg.")).toBeOnTheScreen();
  });

  test("gives one hint for three taps in 400 ms when repeated taps are ignored", async () => {
    const { user } = await renderApp({ url: CAKE_URL, settings: { repeatedTapFilter: "short" } });

    await pressButtons(user, "Hint", "Hint", "Hint");

    expect(getButton("Crack an (gap).")).toBeOnTheScreen();
  });

  test("says what to check when speech fails, and still shows the hint", async () => {
    const { user, platform } = await renderApp({ url: CAKE_URL });
    platform.speechSynthesizer.behavior = "fail";

    await pressButtons(user, "Hint");

    expect(screen.getByText(/Check the volume/)).toBeOnTheScreen();
    expect(getButton("Crack an (gap).")).toBeOnTheScreen();
  });

  test("starts from the first picture on Play again", async () => {
    const { user } = await renderApp({ url: "/games/name/strawberry-jam" });
    await confirmAllAnswers(user, 3);

    await pressButtonsSlowly(user, "Play again");

    expect(screen.getByText("1 of 3")).toBeOnTheScreen();
  });
});
