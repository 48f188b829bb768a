import { screen } from "@testing-library/react-native";
import { listBuiltInCaptions } from "@/test/support/built-in-captions";
import { getButton, pressButtons, renderApp } from "@/test/support/render-app";
import { buildStory } from "@/test/support/stories";
import { listTileNames } from "./game-helpers";

const CAKE_CAPTIONS = listBuiltInCaptions("cake");

async function renderStoryChoice(gameTitle, stories = []) {
  const app = await renderApp({ stories });
  await pressButtons(app.user, "Games", gameTitle);
  return app;
}

function deleteImageFile({ fileStore }, item) {
  return fileStore.deleteFile(fileStore.documentDirectoryUri + item.imageUri);
}

function getDisabledStory(title) {
  return screen.getByRole("button", { name: title, disabled: true });
}

describe("eligibility", () => {
  test("disables a story of 2 pictures for Order the story, with the reason", async () => {
    await renderStoryChoice("Order the story", [buildStory({ title: "Lunch", itemCount: 2 })]);

    expect(getDisabledStory("Lunch")).toHaveTextContent(/Needs 3 or more pictures/);
  });

  test("offers a story of 2 pictures for Remove the intruder", async () => {
    await renderStoryChoice("Remove the intruder", [buildStory({ title: "Lunch", itemCount: 2 })]);

    expect(getButton("Lunch")).toBeEnabled();
  });

  test("disables a story with a missing picture, with the reason", async () => {
    const story = buildStory({ title: "Lunch" });
    const { user, platform } = await renderApp({ stories: [story] });
    await deleteImageFile(platform, story.items[1]);

    await pressButtons(user, "Games", "Order the story");

    expect(getDisabledStory("Lunch")).toHaveTextContent(/A picture is missing/);
  });

  test("disables a story when the other stories have no usable intruders, with the reason", async () => {
    const { user, platform } = await renderApp({ stories: [buildStory({ title: "Lunch" })] });
    await platform.fileStore.deleteDirectory(`${platform.fileStore.documentDirectoryUri}built-in/`);

    await pressButtons(user, "Games", "Remove the intruder");

    expect(getDisabledStory("Lunch")).toHaveTextContent(/Needs 2 pictures from other stories/);
  });

  test("starts no game when a picture is lost after the story was listed", async () => {
    const story = buildStory({ title: "Lunch" });
    const { user, platform } = await renderStoryChoice("Order the story", [story]);
    await deleteImageFile(platform, story.items[1]);

    await pressButtons(user, "Lunch");

    expect(screen.getByText("Choose another story")).toBeOnTheScreen();
  });
});

describe("options", () => {
  test("shows the story in its order before the game with See the story first", async () => {
    const { user } = await renderStoryChoice("Order the story");
    await user.press(screen.getByRole("switch", { name: "See the story first" }));

    await pressButtons(user, "Baking a cake");

    expect(listTileNames()).toEqual(CAKE_CAPTIONS.map((caption, index) => `Picture ${index + 1}. ${caption}`));
  });

  test("plays a shorter round with the pictures that were studied", async () => {
    const { user } = await renderStoryChoice("Order the story");
    await user.press(screen.getByRole("switch", { name: "See the story first" }));
    await user.press(screen.getByLabelText("3 pictures"));
    await pressButtons(user, "Baking a cake");
    const studiedCaptions = listTileNames().map((name) => name.replace(/^Picture \d\. /, ""));

    await pressButtons(user, "I am ready");

    expect(studiedCaptions).toHaveLength(3);
    expect(listTileNames().toSorted()).toEqual(studiedCaptions.toSorted());
  });

  test("adds 1 intruder to a round of 4 pictures from the 7-picture story", async () => {
    const { user } = await renderStoryChoice("Remove the intruder");
    await user.press(screen.getByLabelText("4 pictures"));

    await pressButtons(user, "Baking a cake");

    expect(listTileNames()).toHaveLength(5);
  });
});
