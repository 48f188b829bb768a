import { act, screen, userEvent } from "@testing-library/react-native";
import { router } from "expo-router";
import { renderRouter } from "expo-router/testing-library";
import { Linking } from "react-native";
import { redirectSystemPath } from "@/app/+native-intent";
import { ServicesProvider } from "@/store/services";
import { createFakePlatform } from "@/test/fakes/fake-platform";
import {
  createStoryFile,
  readFileBytes,
  readStorageState,
  rewriteArchive,
  writeExternalFile,
} from "@/test/support/archives";
import { buildForeignBoard } from "@/test/support/foreign-boards";
import { advanceTime, getButton, pressButtons, renderApp } from "@/test/support/render-app";
import { buildStory } from "@/test/support/stories";

const story = buildStory({ title: "Lunch", items: [{ caption: "Cook" }, { caption: "Eat" }] });
const changedStory = { ...story, title: "Dinner" };

/** Opens the file at `uri` from another app while And Then is running. */
async function openFromOtherApp(uri) {
  act(() => router.navigate(redirectSystemPath({ path: uri, initial: false })));
  await advanceTime();
}

async function renderWithFile(uri, appOptions = {}) {
  const app = await renderApp(appOptions);
  await openFromOtherApp(uri);
  return app;
}

test("adds a picked story in three taps", async () => {
  const { user, platform } = await renderApp();
  platform.fileExchange.pickedFileUri = await createStoryFile(story);

  await pressButtons(user, "New story", "Open a file", "Add story");

  expect(getButton("Lunch")).toBeOnTheScreen();
});

test("stays in the editor when the picker is cancelled", async () => {
  const { user } = await renderApp();

  await pressButtons(user, "New story", "Open a file");

  expect(screen).toHavePathname("/editor");
});

test("shows the pictures and what is left out before anything is added", async () => {
  const board = buildForeignBoard({ labels: ["tea", "milk", "juice"] });
  board.buttons[2].hidden = true;

  await renderWithFile(writeExternalFile(JSON.stringify(board)));

  expect(await screen.findByText("milk")).toBeOnTheScreen();
  expect(screen.getByText("1 button is hidden.")).toBeOnTheScreen();
});

test("Back from the preview changes nothing", async () => {
  const { user, platform } = await renderApp();
  const expectedState = await readStorageState(platform);
  await openFromOtherApp(await createStoryFile(story));
  await screen.findByText("Add this story?");

  await pressButtons(user, "Back");

  expect(await readStorageState(platform)).toEqual(expectedState);
});

describe("a link from another app", () => {
  test("reaches the file system with its percent-encoding intact", async () => {
    const uri = "content://com.android.providers/document/primary%3ADownload%2FMy%20story+1%25.obz?a=1&b=2";
    const { platform } = await renderApp();
    const copyFile = jest.spyOn(platform.fileStore, "copyFile");

    await openFromOtherApp(uri);

    expect(copyFile).toHaveBeenCalledWith(uri, expect.any(String));
  });

  test("launches the app into the preview of a file", async () => {
    const path = writeExternalFile(readFileBytes(await createStoryFile(story)), "100% lunch #1.obz");
    const platform = createFakePlatform();
    // The router asks expo-linking on iOS and React Native on Android, but only without an initialUrl.
    jest.spyOn(require("expo-linking"), "getLinkingURL").mockReturnValueOnce(path);
    jest.spyOn(Linking, "getInitialURL").mockResolvedValueOnce(path);
    renderRouter("./app", {
      initialUrl: null,
      wrapper: ({ children }) => <ServicesProvider platform={platform}>{children}</ServicesProvider>,
    });

    await pressButtons(userEvent.setup(), "Add story");

    expect(getButton("Lunch")).toBeOnTheScreen();
  });

  test("replaces the preview of an earlier file", async () => {
    const { user } = await renderWithFile(await createStoryFile(story));
    await openFromOtherApp(await createStoryFile(buildStory({ title: "Walk" })));

    await pressButtons(user, "Add story");

    expect(getButton("Walk")).toBeOnTheScreen();
    expect(screen.queryByText("Lunch")).not.toBeOnTheScreen();
  });

  test("cannot open Settings past the supporter lock", () => {
    expect(redirectSystemPath({ path: "andthen://settings", initial: true })).toBe("/");
    expect(redirectSystemPath({ path: "andthen://settings", initial: false })).toBeNull();
  });
});

describe("a story that is already in the library", () => {
  test("is not offered again", async () => {
    await renderWithFile(await createStoryFile(story), { stories: [story] });

    expect(await screen.findByText("Already here")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Add story" })).not.toBeOnTheScreen();
  });

  test.each([
    ["Replace", ["Dinner"]],
    ["Keep both", ["Dinner", "Lunch"]],
  ])("%s leaves %j on Home when it has changed", async (buttonName, expectedTitles) => {
    const { user } = await renderWithFile(await createStoryFile(changedStory), { stories: [story] });

    await pressButtons(user, buttonName);

    expect(screen).toHavePathname("/");
    const titles = screen.getAllByText(/^(Lunch|Dinner)$/).map((text) => text.props.children);
    expect(titles.sort()).toEqual(expectedTitles);
  });

  test("is not replaced without the supporter code", async () => {
    const appOptions = { stories: [story], settings: { supporterCode: "5678" } };
    const { user, platform } = await renderWithFile(await createStoryFile(changedStory), appOptions);

    await pressButtons(user, "Replace");

    expect(platform.keyValueStore.values.get(`story:${story.id}`)).toContain("Lunch");
  });

  test("is replaced after the supporter code", async () => {
    const appOptions = { stories: [story], settings: { supporterCode: "5678" } };
    const { user } = await renderWithFile(await createStoryFile(changedStory), appOptions);

    await pressButtons(user, "Replace", ..."5678");

    expect(await screen.findByRole("button", { name: "Dinner" })).toBeOnTheScreen();
  });
});

describe("with an open draft", () => {
  test("adding a story returns to the editor with the typed title", async () => {
    const { user } = await renderApp();
    await pressButtons(user, "New story");
    await user.type(screen.getByLabelText("Title"), "Zoo");
    await openFromOtherApp(await createStoryFile(story));

    await pressButtons(user, "Add story");

    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Zoo");
    expect(screen.getByText("The story was added.")).toBeOnTheScreen();
  });

  test("the story that is being changed cannot be replaced", async () => {
    const { user } = await renderApp({ stories: [story] });
    await pressButtons(user, "More: Lunch", "Edit");
    await screen.findByText("Edit this story?");
    await pressButtons(user, "Edit");
    await user.type(screen.getByLabelText("Title"), "!");

    await openFromOtherApp(await createStoryFile(changedStory));

    expect(await screen.findByRole("button", { name: "Replace" })).toBeDisabled();
    expect(screen.getByText("Yours has unsaved changes")).toBeOnTheScreen();
  });
});

describe("a file that cannot be added", () => {
  test.each([
    ["This file is damaged", (uri) => writeExternalFile(readFileBytes(uri).subarray(0, 500))],
    ["This file is not a story", () => writeExternalFile("%PDF-1.7")],
    ["This file needs a newer app", (uri) => rewriteArchive(uri, { "manifest.json": { ext_andthen_version: 2 } })],
    ["This file cannot be reached", (uri) => `${uri}-absent`],
    ["Too few pictures in this file", () => writeExternalFile(JSON.stringify(buildForeignBoard({ images: [] })))],
  ])("names the cause: %s", async (expectedMessage, createFile) => {
    await renderWithFile(createFile(await createStoryFile(story)));

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test("offers to choose another", async () => {
    const { user, platform } = await renderWithFile(writeExternalFile("%PDF-1.7"));
    platform.fileExchange.pickedFileUri = await createStoryFile(story);

    await pressButtons(user, "Choose a file", "Add story");

    expect(getButton("Lunch")).toBeOnTheScreen();
  });
});

describe("full storage", () => {
  test("while the file opens is reported, and Try again works once there is space", async () => {
    const { user, platform } = await renderApp();
    platform.storageFaults.isStorageFull = true;
    await openFromOtherApp(await createStoryFile(story));
    await screen.findByText(/storage may be full/);
    platform.storageFaults.isStorageFull = false;

    await pressButtons(user, "Try again", "Add story");

    expect(getButton("Lunch")).toBeOnTheScreen();
  });

  test("at Add story is reported, and keeps the preview open", async () => {
    const { user, platform } = await renderWithFile(await createStoryFile(story));
    await screen.findByText("Add this story?");
    platform.storageFaults.isStorageFull = true;

    await pressButtons(user, "Add story");

    expect(screen.getByText(/^Nothing was changed.*storage may be full/)).toBeOnTheScreen();
    expect(getButton("Add story")).toBeEnabled();
  });
});
