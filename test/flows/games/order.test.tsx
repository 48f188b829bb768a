import { screen } from "@testing-library/react-native";
import { screen as routerScreen } from "expo-router/testing-library";
import { DOUBLE_TAP_INTERVAL_MS } from "@/components/ui/double-tap-guard";
import { listBuiltInCaptions } from "@/test/support/built-in-captions";
import { advanceTime, getButton, pressButtons } from "@/test/support/render-app";
import { buildStory } from "@/test/support/stories";
import {
  getLastAnnouncement,
  listSlotNames,
  listTileNames,
  placePictures,
  readHistoryEntries,
  startGame,
} from "./game-helpers";

const CAPTIONS = listBuiltInCaptions("noodles");
const [FIRST, SECOND, THIRD, FOURTH] = CAPTIONS;

function renderGame(options = {}) {
  return startGame("Order the story", "Cooking noodles", options);
}

async function renderCheckedGame(pictureNames) {
  const app = await renderGame();
  await placePictures(app.user, pictureNames);
  await pressButtons(app.user, "Check");
  return app;
}

describe("acceptance check 6: order game success", () => {
  test("offers the story's pictures in a different order", async () => {
    await renderGame();

    expect(listTileNames()).not.toEqual(CAPTIONS);
    expect(listTileNames().toSorted()).toEqual(CAPTIONS.toSorted());
  });

  test("shows the success screen after a Check of the right order", async () => {
    await renderCheckedGame(CAPTIONS);

    expect(screen.getByRole("heading", { name: "Well done" })).toBeOnTheScreen();
  });
});

describe("acceptance check 7: order game error", () => {
  test("marks two swapped pictures as wrong and returns them to the tray", async () => {
    await renderCheckedGame([SECOND, FIRST, THIRD, FOURTH]);

    expect(listTileNames().toSorted()).toEqual([`Wrong: ${FIRST}`, `Wrong: ${SECOND}`].toSorted());
  });

  test("keeps the other pictures in their slots", async () => {
    await renderCheckedGame([SECOND, FIRST, THIRD, FOURTH]);

    expect(listSlotNames()).toEqual([
      "Number 1, wrong: empty",
      "Number 2, wrong: empty",
      `Number 3, right: ${THIRD}`,
      `Number 4, right: ${FOURTH}`,
    ]);
  });

  test("can be finished by placing the two returned pictures", async () => {
    const { user } = await renderCheckedGame([SECOND, FIRST, THIRD, FOURTH]);

    await placePictures(user, [`Wrong: ${FIRST}`, `Wrong: ${SECOND}`]);
    await pressButtons(user, "Check");

    expect(screen.getByText("The story is in order.")).toBeOnTheScreen();
  });
});

describe("moves", () => {
  test("keeps Check disabled while a slot is empty", async () => {
    const { user } = await renderGame();

    await placePictures(user, [FIRST, SECOND, THIRD]);

    expect(getButton("Check")).toBeDisabled();
  });

  test("returns a placed picture to its position in the tray when it is tapped", async () => {
    const { user } = await renderGame();
    const initialNames = listTileNames();
    await placePictures(user, [THIRD]);

    await pressButtons(user, `Number 1: ${THIRD}`);

    expect(listTileNames()).toEqual(initialNames);
  });

  test("plays a haptic for each placed picture and for Check", async () => {
    const { platform } = await renderCheckedGame(CAPTIONS);

    expect(platform.haptics.impactCount).toBe(CAPTIONS.length + 1);
  });

  test("re-renders no other slot or picture when a picture is placed", async () => {
    const { user } = await renderGame();
    const otherElements = [screen.getAllByTestId("order-slot")[1], screen.getByRole("radio", { name: SECOND })];
    const initialProps = otherElements.map((element) => element.props);

    await placePictures(user, [FIRST]);

    expect(otherElements.filter((element) => !initialProps.includes(element.props))).toHaveLength(0);
  });

  test("gives one hint for three quick taps when repeated taps are ignored", async () => {
    const { user } = await renderGame({ settings: { repeatedTapFilter: "short" } });

    await pressButtons(user, "Hint", "Hint", "Hint");

    expect(listSlotNames().slice(0, 2)).toEqual([`Number 1, right: ${FIRST}`, "Number 2: empty"]);
  });

  test("shows the selected picture large", async () => {
    const { user } = await renderGame();
    const lastName = listTileNames().at(-1);
    await user.press(screen.getByRole("radio", { name: lastName }));

    await pressButtons(user, "Enlarge");

    expect(getButton(lastName)).toContainElement(screen.getByTestId("picture-frame"));
  });

  test("records in the history which pictures were placed alone", async () => {
    const { user, platform } = await renderCheckedGame([SECOND, THIRD, FIRST, FOURTH]);

    await pressButtons(user, "Hint", "Hint", "Hint", "Check");

    expect(await readHistoryEntries(platform)).toMatchObject([
      { activityId: "order", storyId: "noodles", aloneCount: 1, helpedCount: 3 },
    ]);
  });

  test("can be played to the end when storage is full", async () => {
    const { user, platform } = await renderGame();
    platform.storageFaults.isStorageFull = true;

    await pressButtons(user, "Hint", "Hint", "Hint", "Hint", "Check");

    expect(screen.getByText("Well done")).toBeOnTheScreen();
  });
});

describe("words", () => {
  test("speaks the instruction when it is tapped", async () => {
    const { user, platform } = await renderGame();

    await pressButtons(user, "Put them in order");

    expect(platform.speechSynthesizer.listSpokenTexts()).toEqual([
      "Put them in order. Tap a picture, then tap a number.",
    ]);
  });

  test("hides captions by default", async () => {
    await renderGame();

    expect(screen.getByRole("radio", { name: FIRST })).not.toHaveTextContent(FIRST);
  });

  test("shows captions when the setting is on", async () => {
    await renderGame({ settings: { showCaptionsInGames: true } });

    expect(screen.getByRole("radio", { name: FIRST })).toHaveTextContent(FIRST);
  });

  test("names pictures without captions by their order in the tray, not in the story", async () => {
    await startGame("Order the story", "Lunch", { stories: [buildStory({ title: "Lunch", items: [{}, {}, {}] })] });

    expect(listTileNames()).toEqual(["Picture A", "Picture B", "Picture C"]);
  });

  test("announces the result of a Check to a screen reader", async () => {
    await renderCheckedGame([SECOND, THIRD, FIRST, FOURTH]);

    expect(getLastAnnouncement()).toBe("1 right, 3 wrong. Not quite. Tap a picture.");
  });
});

describe("the success screen", () => {
  test("starts a new round on Play again", async () => {
    const { user } = await renderCheckedGame(CAPTIONS);
    await advanceTime(DOUBLE_TAP_INTERVAL_MS);

    await pressButtons(user, "Play again");

    expect(listTileNames().toSorted()).toEqual(CAPTIONS.toSorted());
  });

  test.each([
    ["View story", "/story/noodles"],
    ["Home", "/"],
    ["Back", "/games/order"],
  ])("leads from %s to %s", async (buttonName, expectedPathname) => {
    const { user } = await renderCheckedGame(CAPTIONS);
    await advanceTime(DOUBLE_TAP_INTERVAL_MS);

    await pressButtons(user, buttonName);

    expect(routerScreen).toHavePathname(expectedPathname);
  });

  test.each(["Play again", "Home"])("stays when the second tap of a double tap lands on %s", async (buttonName) => {
    const { user } = await renderCheckedGame(CAPTIONS);

    await user.press(getButton(buttonName));

    expect(screen.getByText("Well done")).toBeOnTheScreen();
  });
});
