import { screen } from "@testing-library/react-native";
import { listMediaUris } from "@/domain/story";
import { createImageBytes } from "@/test/fakes/image-codec";
import {
  choosePicture,
  delayMethod,
  listSavedPhotoNames,
  readSavedStory,
  renderNewStory,
  renderPictureEditor,
} from "@/test/support/editor";
import { advanceTime, pressButtons } from "@/test/support/render-app";
import { listStoredMediaUris } from "@/test/support/storage";
import { buildRecording } from "@/test/support/stories";

async function saveFirstItem({ user, platform }) {
  await pressButtons(user, "Done", "Save");
  return readSavedStory(platform).items[0];
}

describe("caption", () => {
  test("counts the characters", async () => {
    const { user } = await renderPictureEditor();

    await user.type(screen.getByLabelText("Caption"), "Tea");

    expect(screen.getByText("3 of 200")).toBeOnTheScreen();
  });

  test("is cut at 200 characters", async () => {
    const app = await renderPictureEditor();

    await app.user.paste(screen.getByLabelText("Caption"), "a".repeat(250));

    expect((await saveFirstItem(app)).caption).toHaveLength(200);
  });

  test("shows in the story's list after Back", async () => {
    const { user } = await renderPictureEditor();
    await user.type(screen.getByLabelText("Caption"), "Tea time");

    await pressButtons(user, "Back");

    expect(screen.getAllByTestId("picture-row")[0]).toHaveTextContent(/Tea time/);
  });
});

describe("target word", () => {
  const tomatoItem = { caption: "I cut the tomato.", targetWord: "tomato" };

  test("is the word of the caption that the supporter taps", async () => {
    const app = await renderPictureEditor(tomatoItem);

    await app.user.press(screen.getByRole("checkbox", { name: "cut" }));

    expect((await saveFirstItem(app)).targetWord).toBe("cut");
  });

  test("is cleared by a tap on it", async () => {
    const app = await renderPictureEditor(tomatoItem);

    await app.user.press(screen.getByRole("checkbox", { name: "tomato", checked: true }));

    expect((await saveFirstItem(app)).targetWord).toBeNull();
  });

  test("defaults to a one-word caption", async () => {
    const { user } = await renderPictureEditor();

    await user.type(screen.getByLabelText("Caption"), "Tea!");

    expect(screen.getByRole("checkbox", { name: "Tea" })).toBeChecked();
  });

  test("stays while the caption still has it", async () => {
    const app = await renderPictureEditor(tomatoItem);

    await app.user.paste(screen.getByLabelText("Caption"), "Tomato on toast.");

    expect((await saveFirstItem(app)).targetWord).toBe("Tomato");
  });

  test("is dropped when the caption loses it", async () => {
    const app = await renderPictureEditor(tomatoItem);

    await app.user.paste(screen.getByLabelText("Caption"), "I cut the tomatoes.");

    expect((await saveFirstItem(app)).targetWord).toBeNull();
  });
});

test("takes a picture out of the intruder pool", async () => {
  const app = await renderPictureEditor();

  await app.user.press(screen.getByRole("switch", { name: "Use as an intruder in games", checked: true }));

  expect((await saveFirstItem(app)).intruderCandidate).toBe(false);
});

describe("Rotate", () => {
  test("turns the picture and keeps its source image id", async () => {
    const bytes = createImageBytes({ width: 800, height: 600 });
    const app = await renderNewStory([{ bytes }, {}]);

    await pressButtons(app.user, "My day", "Edit picture 1", "Rotate");

    const sourceImageId = await app.platform.cryptoProvider.hashBytes(bytes);
    expect(await saveFirstItem(app)).toMatchObject({ imageWidth: 600, imageHeight: 800, sourceImageId });
  });

  test("is included in a Save that follows at once", async () => {
    const { user, platform } = await renderPictureEditor();
    await choosePicture(user, "Replace", "Gallery");
    delayMethod(platform.imageCodec, "decodeImage", 5000);

    await pressButtons(user, "Rotate", "Done", "Save");
    await advanceTime(5000);

    expect(readSavedStory(platform).items[0]).toMatchObject({ imageWidth: 1200, imageHeight: 1600 });
  });

  test("reports full storage and keeps the picture", async () => {
    const app = await renderPictureEditor();
    app.platform.storageFaults.isStorageFull = true;

    await pressButtons(app.user, "Rotate");

    expect(screen.getByRole("alert")).toHaveTextContent(/not rotated.*storage may be full/);
    app.platform.storageFaults.isStorageFull = false;
    expect(await saveFirstItem(app)).toEqual(app.story.items[0]);
  });
});

describe("Replace", () => {
  test("changes the photo and keeps the caption and the recording", async () => {
    const content = { caption: "We left.", ...buildRecording() };
    const app = await renderPictureEditor(content);
    app.platform.imagePicker.cameraPhotos = [{ name: "replacement" }];

    await choosePicture(app.user, "Replace", "Camera");

    expect(await saveFirstItem(app)).toMatchObject({ ...content, source: "camera" });
    expect(await listSavedPhotoNames(app.platform)).toEqual(["replacement", "unnamed"]);
  });

  test("leaves no earlier version's file after Save", async () => {
    const { user, platform } = await renderPictureEditor();
    await choosePicture(user, "Replace", "Gallery");

    await pressButtons(user, "Rotate", "Done", "Save");

    expect(await listStoredMediaUris(platform)).toEqual(listMediaUris(readSavedStory(platform).items).sort());
  });
});
