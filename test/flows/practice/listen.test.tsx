import { screen } from "@testing-library/react-native";
import { getTileByImage } from "@/test/support/exercise-driver";
import { buildUncaptionedStory } from "@/test/support/practice-stories";
import { getButton, pressButtons, pressButtonsSlowly, renderApp } from "@/test/support/render-app";

const JAM_URL = "/games/listen/strawberry-jam";

function getLastSpokenText({ speechSynthesizer }) {
  return speechSynthesizer.listSpokenTexts().at(-1);
}

function listTiles() {
  return screen.getAllByTestId("picture-tile");
}

function getWrongTile(platform) {
  return listTiles().find((tile) => tile !== getButton(getLastSpokenText(platform)));
}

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
  const wrongTile = getWrongTile(platform);

  await user.press(wrongTile);

  expect(wrongTile).toBeDisabled();
  expect(screen.queryByRole("button", { name: "Next" })).not.toBeOnTheScreen();
});

test("plays the sound again after a wrong picture", async () => {
  const { user, platform } = await renderApp({ url: JAM_URL });
  const question = getLastSpokenText(platform);

  await user.press(getWrongTile(platform));

  expect(platform.speechSynthesizer.listSpokenTexts()).toEqual([question, question]);
});

test("offers no picture of another story whose file is missing", async () => {
  const story = buildUncaptionedStory();
  const { user, platform } = await renderApp({ stories: [story], settings: { listenChoiceCount: 4 } });
  await platform.fileStore.deleteDirectory(`${platform.fileStore.documentDirectoryUri}built-in/`);

  await pressButtons(user, "Games", "Listen and choose", story.title);

  expect(listTiles()).toHaveLength(story.items.length);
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
