import { screen } from "@testing-library/react-native";
import { confirmAllAnswers } from "@/test/support/exercise-driver";
import { buildUncaptionedStory } from "@/test/support/practice-stories";
import { getButton, pressButtons, pressButtonsSlowly, renderApp } from "@/test/support/render-app";
import { buildStory } from "@/test/support/stories";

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
  expect(platform.speechSynthesizer.listSpokenTexts()).toEqual(["Crack an egg."]);
});

test.each([
  ["nothing before a hint", [], []],
  ["the sentence with its gap after a hint", ["Hint"], ["Crack an ….", "Crack an …."]],
  ["the caption after the answer", ["I said it"], ["Crack an egg.", "Crack an egg."]],
])("a tap on the picture speaks %s", async (_description, buttonNames, expectedTexts) => {
  const { user, platform } = await renderApp({ url: CAKE_URL });

  await pressButtons(user, ...buttonNames, "Picture 1");

  expect(platform.speechSynthesizer.listSpokenTexts()).toEqual(expectedTexts);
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
