import { screen } from "@testing-library/react-native";
import { getButton, pressButtons, pressButtonsSlowly } from "@/test/support/render-app";
import { buildRecording } from "@/test/support/stories";
import { pressSystemBack } from "@/test/support/system-back";
import { getPositionText, renderViewer } from "@/test/support/viewer";

const ANSWERS = ["Yes", "No", "Not sure", "Please wait", "Say it again"];
const CARD_TEXT = "I find speaking hard. Please give me time. Use short sentences. Ask yes or no questions.";

test("speaks each answer", async () => {
  const { user, platform } = await renderViewer();

  await pressButtonsSlowly(user, "Talk", ...ANSWERS);

  expect(platform.speechSynthesizer.listSpokenTexts()).toEqual(ANSWERS);
});

test("interrupts the picture's recording with an answer", async () => {
  const { user, platform } = await renderViewer({ items: [buildRecording(), {}] });

  await pressButtonsSlowly(user, "Listen", "Talk", "No");

  expect(platform.audioPlayer.isPlaying()).toBe(false);
});

test("keeps the picture beside the answers and the card", async () => {
  const { user } = await renderViewer();

  await pressButtonsSlowly(user, "Talk");
  expect(getButton("Picture 1")).toBeVisible();

  await pressButtonsSlowly(user, "My card");
  expect(getButton("Picture 1")).toBeVisible();
});

test("reads the listener's card aloud when it is tapped", async () => {
  const { user, platform } = await renderViewer();

  await pressButtonsSlowly(user, "Talk", "My card", CARD_TEXT);

  expect(platform.speechSynthesizer.listSpokenTexts()).toEqual([CARD_TEXT]);
});

test("returns to the same picture on Close", async () => {
  const { user } = await renderViewer();

  await pressButtonsSlowly(user, "Next", "Talk", "Close");

  expect(getPositionText()).toBe("2 of 3");
});

test("closes Talk, and stays in the story, on the system's Back", async () => {
  const { user } = await renderViewer();
  await pressButtonsSlowly(user, "Next", "Talk");

  await pressSystemBack(getButton("Yes"));

  expect(getPositionText()).toBe("2 of 3");
});

describe("the second tap of a double tap", () => {
  test("on Talk speaks no answer", async () => {
    const { user, platform } = await renderViewer();

    await pressButtons(user, "Talk");
    await user.press(getButton("Say it again"));

    expect(platform.speechSynthesizer.listSpokenTexts()).toEqual([]);
  });

  test("on My card leaves the card open", async () => {
    const { user } = await renderViewer();
    await pressButtonsSlowly(user, "Talk");

    await pressButtons(user, "My card", "Answers");

    expect(screen.getByText("I find speaking hard.")).toBeOnTheScreen();
  });

  test("on Close turns no page", async () => {
    const { user } = await renderViewer();
    await pressButtonsSlowly(user, "Talk");

    await pressButtons(user, "Close", "Next");

    expect(getPositionText()).toBe("1 of 3");
  });
});
