import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { listMediaUris } from "@/domain/story";
import {
  choosePicture,
  listRowCaptions,
  listSavedPhotoNames,
  openStoryEditor,
  readSavedStory,
  renderNewStory,
  renderStoryEditor,
} from "@/test/support/editor";
import { advanceTime, getButton, pressButtons, renderApp } from "@/test/support/render-app";
import { listStoredMediaUris } from "@/test/support/storage";
import { buildRecording, buildStory } from "@/test/support/stories";

const DISCARD_QUESTION = "Discard your changes?";

describe("acceptance check 5: save validation", () => {
  test("disables Save with a title and one picture", async () => {
    const { user } = await renderNewStory([{}]);

    await user.type(screen.getByLabelText("Title"), "Lunch");

    expect(getButton("Save")).toBeDisabled();
    expect(screen.getByText("To save, add 1 more picture.")).toBeOnTheScreen();
  });

  test("enables Save with the second picture", async () => {
    const { user } = await renderNewStory([{}]);
    await user.type(screen.getByLabelText("Title"), "Lunch");

    await choosePicture(user, "Add picture", "Gallery");

    expect(getButton("Save")).toBeEnabled();
  });

  test("disables Save while the title is only spaces", async () => {
    const { user } = await renderNewStory([{}, {}]);

    await user.type(screen.getByLabelText("Title"), "  ");

    expect(getButton("Save")).toBeDisabled();
  });
});

test("keeps a story from the camera and the gallery, with its captions, across a restart", async () => {
  const { user, platform, restartApp } = await renderNewStory();
  await pressButtons(user, "My day", "Camera");
  await choosePicture(user, "Add picture", "Gallery");
  await pressButtons(user, "Edit picture 1");
  await user.type(screen.getByLabelText("Caption"), "We left.");
  await pressButtons(user, "Next picture");
  await user.type(screen.getByLabelText("Caption"), "We ate.");
  await pressButtons(user, "Done", "Save");

  await restartApp();

  expect(getButton("My day")).toBeOnTheScreen();
  expect(readSavedStory(platform).items).toMatchObject([
    { source: "camera", caption: "We left." },
    { source: "gallery", caption: "We ate." },
  ]);
});

describe("title", () => {
  test("takes today's date with one tap", async () => {
    const { user } = await renderApp();
    jest.setSystemTime(new Date(2027, 0, 8, 12));

    await pressButtons(user, "New story", "Friday 8 January");

    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Friday 8 January");
  });

  test("cuts pasted text at 60 characters without splitting an emoji", async () => {
    const { user } = await renderNewStory();

    await user.paste(screen.getByLabelText("Title"), `${"a".repeat(59)}🎂`);

    expect(screen.getByLabelText("Title")).toHaveDisplayValue("a".repeat(59));
  });
});

describe("picture list", () => {
  test("saves the order that Up and Down made", async () => {
    const { user, platform } = await renderStoryEditor();

    await pressButtons(user, "Up: picture 3", "Down: picture 1", "Save");

    expect(readSavedStory(platform).items.map((item) => item.caption)).toEqual(["Step 3", "Step 1", "Step 2"]);
  });

  test("disables Up on the first picture and Down on the last", async () => {
    await renderStoryEditor();

    expect(getButton("Up: picture 1")).toBeDisabled();
    expect(getButton("Down: picture 3")).toBeDisabled();
  });

  test("keeps a picture when the user answers Keep it", async () => {
    const { user } = await renderStoryEditor();

    await pressButtons(user, "Delete: picture 2", "Keep it");

    expect(listRowCaptions()).toEqual(["Step 1", "Step 2", "Step 3"]);
  });

  test("removes a deleted picture's image and audio files on Save", async () => {
    const { user, platform, story } = await renderStoryEditor({ items: [buildRecording(), {}, {}] });

    await pressButtons(user, "Delete: picture 1", "Delete", "Save");

    expect(await listStoredMediaUris(platform)).toEqual(listMediaUris(story.items.slice(1)).sort());
  });
});

describe("Back", () => {
  test("leaves an unchanged story without a question or a draft", async () => {
    const { user, platform } = await renderStoryEditor();

    await pressButtons(user, "Back");

    expect(screen).toHavePathname("/");
    expect(platform.keyValueStore.values.has("draft")).toBe(false);
  });

  test("keeps the changes when the user answers Keep editing", async () => {
    const { user } = await renderStoryEditor();

    await pressButtons(user, "Down: picture 1", "Back", "Keep editing");

    expect(listRowCaptions()).toEqual(["Step 2", "Step 1", "Step 3"]);
  });

  test("leaves the saved story and its files untouched on Discard", async () => {
    const { user, platform, story } = await renderStoryEditor();
    await pressButtons(user, "Delete: picture 1", "Delete");
    await choosePicture(user, "Add picture", "Camera");

    await pressButtons(user, "Back", "Discard");

    expect(screen).toHavePathname("/");
    expect(readSavedStory(platform)).toEqual(story);
    expect(await listStoredMediaUris(platform)).toEqual(listMediaUris(story.items).sort());
  });

  test.each([
    ["the system's Back", () => router.back()],
    ["the swipe gesture", () => router.dismiss()],
    ["a jump to Home", () => router.dismissTo("/")],
  ])("asks before %s drops changes", async (_name, leaveScreen) => {
    await renderNewStory([{}]);

    act(leaveScreen);

    expect(await screen.findByText(DISCARD_QUESTION)).toBeOnTheScreen();
  });
});

describe("Save", () => {
  test("saves once and returns Home for a double tap", async () => {
    const { user } = await renderNewStory([{}, {}]);
    await pressButtons(user, "My day");

    fireEvent.press(getButton("Save"));
    fireEvent.press(getButton("Save"));
    await advanceTime();

    expect(screen).toHavePathname("/");
    expect(screen.getAllByText("My day")).toHaveLength(1);
    expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
  });

  test("reports full storage and keeps the editor open with its changes", async () => {
    const { user, platform, story } = await renderStoryEditor();
    platform.storageFaults.isStorageFull = true;

    await pressButtons(user, "Down: picture 1", "Save");

    expect(screen.getByRole("alert")).toHaveTextContent(/not saved.*storage may be full/);
    expect(listRowCaptions()).toEqual(["Step 2", "Step 1", "Step 3"]);
    expect(readSavedStory(platform)).toEqual(story);
  });

  test("stores the changes once there is space again", async () => {
    const { user, platform } = await renderStoryEditor();
    platform.storageFaults.isStorageFull = true;
    await pressButtons(user, "Down: picture 1", "Save");
    platform.storageFaults.isStorageFull = false;

    await pressButtons(user, "Save");

    expect(readSavedStory(platform).items[0].caption).toBe("Step 2");
    expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
  });
});

test("warns once, not for each keystroke, when storage is full", async () => {
  const { user, platform } = await renderNewStory();
  platform.storageFaults.isStorageFull = true;
  await user.type(screen.getByLabelText("Title"), "Lu");
  await pressButtons(user, "OK");

  await user.type(screen.getByLabelText("Title"), "nch");

  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Lunch");
  expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
});

test("offers unsaved changes again after the app was ended", async () => {
  const { user, restartApp } = await renderStoryEditor();
  await pressButtons(user, "Down: picture 1");

  await restartApp();
  await pressButtons(user, "Continue");

  expect(listRowCaptions()).toEqual(["Step 2", "Step 1", "Step 3"]);
});

test.each(["Picture missing – replace", "Replace picture 2"])("replaces a missing picture with %s", async (name) => {
  const story = buildStory();
  const { user, platform } = await renderApp({ stories: [story] });
  await platform.fileStore.deleteFile(platform.fileStore.documentDirectoryUri + story.items[1].imageUri);
  platform.imagePicker.galleryPhotos = [{ name: "replacement" }];
  await openStoryEditor(user, story);

  await choosePicture(user, name, "Gallery");

  expect(screen.queryByText(/missing/)).not.toBeOnTheScreen();
  await pressButtons(user, "Save");
  expect((await listSavedPhotoNames(platform))[1]).toBe("replacement");
});

test.each(["/editor", "/editor/picture/unknown"])("offers Home when %s opens without a draft", async (url) => {
  const { user } = await renderApp({ url });

  await pressButtons(user, "Home");

  expect(screen).toHavePathname("/");
});
