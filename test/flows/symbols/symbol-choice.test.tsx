import { fireEvent, screen } from "@testing-library/react-native";
import { readImageName, readSavedStory } from "@/test/support/editor";
import { advanceTime, getButton, pressButtons, pressButtonsSlowly, renderApp } from "@/test/support/render-app";
import { launchServices, listStoredMediaUris } from "@/test/support/storage";
import { deleteSymbolSet, openSymbolBrowser, typeQuery } from "@/test/support/symbol-browser";

async function readDraftItems(platform) {
  return (await launchServices(platform)).draftRepository.draft.getValue().items;
}

async function writeCaption(user, pictureNumber, caption) {
  await pressButtons(user, `Edit picture ${pictureNumber}`);
  await user.paste(screen.getByLabelText("Caption"), caption);
  await pressButtons(user, "Done");
}

describe("acceptance check 4: create a story", () => {
  test("keeps a camera photo, a gallery image and a symbol with their captions across a restart", async () => {
    const { platform, user, restartApp } = await renderApp();
    await pressButtons(user, "New story");
    await user.type(screen.getByLabelText("Title"), "Café");
    await pressButtons(user, "Camera", "Add picture", "Gallery", "Add picture", "Symbols");
    await typeQuery(user, "coffee");
    await pressButtons(user, "coffee");
    await writeCaption(user, 1, "We took the bus.");
    await writeCaption(user, 2, "We found a table.");
    await writeCaption(user, 3, "I had a coffee.");

    await pressButtons(user, "Save");
    expect(getButton("More: Café")).toBeOnTheScreen();
    await restartApp();

    expect(getButton("More: Café")).toBeOnTheScreen();
    // The other story with 3 pictures is built in.
    expect(screen.getAllByText("3 pictures")).toHaveLength(2);
    expect(readSavedStory(platform).items).toMatchObject([
      { source: "camera", caption: "We took the bus." },
      { source: "gallery", caption: "We found a table." },
      { source: "symbol", caption: "I had a coffee.", targetWord: "coffee" },
    ]);
    expect(await listStoredMediaUris(platform)).toHaveLength(3);
  });
});

describe("tapping a symbol", () => {
  test("copies it into the story as a JPEG, with its keyword as the caption", async () => {
    const { platform, user } = await openSymbolBrowser();
    await typeQuery(user, "wash hands");

    await pressButtons(user, "wash the hands");

    expect(await readDraftItems(platform)).toMatchObject([
      {
        source: "symbol",
        symbolSet: "arasaac",
        symbolId: "7",
        sourceImageId: "arasaac:7",
        imageUri: expect.stringMatching(/^media\/.*\.jpg$/),
        caption: "wash the hands",
        targetWord: "hands",
      },
    ]);
  });

  test("adds one picture when two symbols are tapped together", async () => {
    const { user } = await openSymbolBrowser();
    await pressButtonsSlowly(user, "Drinks");

    fireEvent.press(getButton("coffee"));
    fireEvent.press(getButton("tea"));
    await advanceTime();

    expect(screen.getAllByRole("button", { name: /^Edit picture/ })).toHaveLength(1);
  });

  test("adds nothing and stays in the editor when Back follows at once", async () => {
    const { platform, user } = await openSymbolBrowser();
    await typeQuery(user, "tea");

    fireEvent.press(getButton("tea"));
    fireEvent.press(getButton("Back"));
    await advanceTime();

    expect(screen.getByLabelText("Title")).toBeOnTheScreen();
    expect(await listStoredMediaUris(platform)).toEqual([]);
  });

  test("works when the camera is refused", async () => {
    const { platform, user } = await renderApp();
    platform.imagePicker.isCameraDenied = true;

    await pressButtonsSlowly(user, "New story", "Camera", "Not now", "Symbols", "Drinks", "tea");

    expect(getButton("Edit picture 1")).toBeOnTheScreen();
  });

  test("reports full storage, and succeeds once there is space", async () => {
    const { platform, user } = await openSymbolBrowser();
    platform.storageFaults.isStorageFull = true;
    await pressButtonsSlowly(user, "Drinks", "tea");
    expect(screen.getByText(/^The symbol was not added\. The phone's storage may be full/)).toBeOnTheScreen();

    platform.storageFaults.isStorageFull = false;
    await pressButtons(user, "tea");

    expect(getButton("Edit picture 1")).toBeOnTheScreen();
  });

  test("makes a story that keeps its pictures without the set and without the cache", async () => {
    const { platform, user, restartApp } = await openSymbolBrowser();
    await pressButtonsSlowly(user, "Drinks", "tea", "Add picture", "Symbols", "Animals", "dog");
    await user.type(screen.getByLabelText("Title"), "Sunday");
    await pressButtons(user, "Save");

    deleteSymbolSet(platform, "arasaac");
    await platform.fileStore.deleteDirectory(platform.fileStore.cacheDirectoryUri);
    await restartApp();
    await pressButtons(user, /^Sunday/);

    expect(screen.getByText("tea")).toBeOnTheScreen();
    expect(await readImageName(platform, readSavedStory(platform).items[0])).toBe("arasaac tea");
  });
});

describe("replacing a picture with a symbol", () => {
  const replaceWithDog = (user) => pressButtonsSlowly(user, "Edit picture 1", "Replace", "Symbols", "Animals", "dog");

  test("keeps a caption that the supporter wrote", async () => {
    const { platform, user } = await openSymbolBrowser();
    await pressButtonsSlowly(user, "Drinks", "tea");
    await writeCaption(user, 1, "Our walk");

    await replaceWithDog(user);

    const items = await readDraftItems(platform);
    expect(items).toMatchObject([{ caption: "Our walk" }]);
    expect(await readImageName(platform, items[0])).toBe("arasaac dog");
  });

  test("replaces the keyword of the previous symbol", async () => {
    const { user } = await openSymbolBrowser();
    await pressButtonsSlowly(user, "Drinks", "tea");

    await replaceWithDog(user);

    expect(screen.getByLabelText("Caption")).toHaveDisplayValue("dog");
  });

  test("fills an empty caption", async () => {
    const { user } = await renderApp();
    await pressButtons(user, "New story", "Gallery");

    await replaceWithDog(user);

    expect(screen.getByLabelText("Caption")).toHaveDisplayValue("dog");
  });
});
