import { fireEvent, screen } from "@testing-library/react-native";
import { createFakePlatform } from "@/test/fakes/fake-platform";
import { advanceTime, getButton, pressButtons, pressButtonsSlowly, renderApp } from "@/test/support/render-app";
import { launchServices, listStoredMediaUris } from "@/test/support/storage";
import { buildRecording, buildStory } from "@/test/support/stories";

const INVITATION = "Make a story with your own photos";

function listPictureCounts() {
  return screen.queryAllByText(/^\d+ pictures$/).map((text) => text.props.children);
}

function buildRecordedStory() {
  return buildStory({ title: "Lunch", items: [buildRecording(), buildRecording()] });
}

describe("acceptance check 1: fresh install", () => {
  test("shows exactly three stories, of 3, 4 and 7 pictures", async () => {
    await renderApp();

    expect(listPictureCounts()).toEqual(["3 pictures", "4 pictures", "7 pictures"]);
  });

  test("has a caption on each built-in picture", async () => {
    const { platform } = await renderApp();

    const stories = (await launchServices(platform)).storyRepository.stories.getValue();

    expect(stories.flatMap((story) => story.items).filter((item) => item.caption !== "")).toHaveLength(14);
  });

  test("invites the user to make a story", async () => {
    await renderApp();

    expect(getButton(INVITATION)).toBeOnTheScreen();
  });
});

describe("acceptance check 12: delete", () => {
  test("removes the story from Home after the confirmation", async () => {
    const { user } = await renderApp({ stories: [buildRecordedStory()] });

    await pressButtons(user, "More: Lunch", "Delete");
    await screen.findByText("Delete this story?");
    await pressButtons(user, "Delete");

    expect(screen.queryByText("Lunch")).not.toBeOnTheScreen();
  });

  test("removes the story's image and audio files", async () => {
    const { user, platform } = await renderApp({ stories: [buildRecordedStory()] });

    await pressButtons(user, "More: Lunch", "Delete");
    await screen.findByText("Delete this story?");
    await pressButtons(user, "Delete");

    expect(await listStoredMediaUris(platform)).toEqual([]);
  });

  test("does not take the second tap of a double tap as the confirmation", async () => {
    const { user } = await renderApp({ stories: [buildRecordedStory()] });
    await pressButtons(user, "More: Lunch");
    await advanceTime(1000);

    await user.press(getButton("Delete"));
    await screen.findByText("Delete this story?");
    await user.press(getButton("Delete"));

    expect(screen.getByText("Delete this story?")).toBeOnTheScreen();
  });

  test("keeps the story when the user answers Keep it", async () => {
    const { user } = await renderApp({ stories: [buildRecordedStory()] });

    await pressButtons(user, "More: Lunch", "Delete", "Keep it");

    expect(getButton("Lunch")).toBeOnTheScreen();
  });
});

test("lists the user's stories after the built-in ones, newest first", async () => {
  const olderStory = buildStory({ itemCount: 5, createdAt: "2026-01-01T00:00:00.000Z" });
  const newerStory = buildStory({ itemCount: 2, createdAt: "2026-02-01T00:00:00.000Z" });

  await renderApp({ stories: [olderStory, newerStory] });

  expect(listPictureCounts().slice(3)).toEqual(["2 pictures", "5 pictures"]);
});

test("replaces the invitation with a heading once the user has a story", async () => {
  await renderApp({ stories: [buildStory()] });

  expect(screen.getByRole("heading", { name: "My stories" })).toBeOnTheScreen();
  expect(screen.queryByText(INVITATION)).not.toBeOnTheScreen();
});

test("offers only Duplicate on a long press of a built-in story", async () => {
  const { user } = await renderApp();

  await user.longPress(getButton("Making jam"));

  expect(screen.getAllByRole("button")).toEqual([getButton("Duplicate"), getButton("Close")]);
});

describe("Duplicate", () => {
  test("makes a user story with its own files", async () => {
    const { user, platform } = await renderApp();

    await pressButtons(user, "More: Making jam", "Duplicate", "More: Making jam (copy)");

    expect(getButton("Edit")).toBeOnTheScreen();
    expect(await listStoredMediaUris(platform)).toHaveLength(3);
  });

  test("makes one copy for a double tap", async () => {
    const { user } = await renderApp();
    await pressButtons(user, "More: Making jam");
    await advanceTime(1000);

    fireEvent.press(getButton("Duplicate"));
    fireEvent.press(getButton("Duplicate"));
    await advanceTime(1000);

    expect(screen.getAllByText("Making jam (copy)")).toHaveLength(1);
  });

  test("reports full storage and leaves no copied file", async () => {
    const { user, platform } = await renderApp();
    platform.storageFaults.fillStorageAfter(2);

    await pressButtons(user, "More: Making jam", "Duplicate");

    expect(await screen.findByRole("alert")).toHaveTextContent(/not copied.*storage may be full/);
    expect(await listStoredMediaUris(platform)).toEqual([]);
  });
});

test("ignores a tap on the action bar that directly follows the return to Home", async () => {
  const { user } = await renderApp();
  await pressButtonsSlowly(user, "Making jam");

  await pressButtons(user, "Back", "Games");

  expect(screen.getByRole("heading", { name: "Stories" })).toBeOnTheScreen();
});

test("dismisses Home's toast when a story is opened", async () => {
  const { user, platform } = await renderApp();
  platform.storageFaults.isStorageFull = true;
  await pressButtons(user, "More: Making jam", "Duplicate");
  await screen.findByRole("alert");

  await pressButtons(user, "Making jam");

  expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
});

test("installs the built-in stories with Try again after a first launch with full storage", async () => {
  const platform = createFakePlatform();
  platform.storageFaults.isStorageFull = true;
  const { user } = await renderApp({ platform });
  platform.storageFaults.isStorageFull = false;

  await pressButtons(user, "Try again");

  expect(listPictureCounts()).toHaveLength(3);
});

test("reports a corrupt story and shows the others", async () => {
  const platform = createFakePlatform();
  platform.keyValueStore.values.set("story:corrupt", "{");

  await renderApp({ platform, stories: [buildRecordedStory()] });

  expect(screen.getByText("1 story did not open")).toBeOnTheScreen();
  expect(getButton("Lunch")).toBeOnTheScreen();
});

test("opens the stories with Try again after the store could not be read", async () => {
  const platform = createFakePlatform();
  jest.spyOn(platform.keyValueStore, "listKeys").mockRejectedValueOnce(new Error("Database is locked"));
  const { user } = await renderApp({ platform });

  await pressButtons(user, "Try again");

  expect(listPictureCounts()).toHaveLength(3);
});
