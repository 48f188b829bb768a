import { fireEvent, screen } from "@testing-library/react-native";
import { UNDECODABLE_IMAGE_BYTES } from "@/test/fakes/image-codec";
import {
  abandonBlockedWrite,
  choosePicture,
  delayMethod,
  listCacheFileNames,
  listSavedPhotoNames,
  readSavedStory,
  renderNewStory,
  renderPictureEditor,
  renderStoryEditor,
} from "@/test/support/editor";
import { advanceTime, getButton, pressButtons } from "@/test/support/render-app";
import { listStoredMediaUris } from "@/test/support/storage";

const DECODE_DURATION_MS = 10_000;

function countRows() {
  return screen.queryAllByTestId("picture-row").length;
}

async function renderRunningImport() {
  const app = await renderNewStory();
  delayMethod(app.platform.imageCodec, "decodeImage", DECODE_DURATION_MS);
  app.platform.imagePicker.galleryPhotos = [{}, {}, {}];
  await pressButtons(app.user, "Gallery");
  return app;
}

describe("gallery", () => {
  test("orders the photos by capture time", async () => {
    const { user, platform } = await renderNewStory([
      { name: "dinner", capturedAt: "2027:01:08 19:00:00" },
      { name: "breakfast", capturedAt: "2027:01:08 08:00:00" },
    ]);

    await pressButtons(user, "My day", "Save");

    expect(await listSavedPhotoNames(platform)).toEqual(["breakfast", "dinner"]);
  });

  test("stores a photo as a JPEG with a longest side of 1600 px", async () => {
    const { user, platform } = await renderNewStory([{ width: 3000, height: 4000 }, {}]);

    await pressButtons(user, "My day", "Save");

    expect(readSavedStory(platform).items[0]).toMatchObject({
      imageUri: expect.stringMatching(/^media\/.*\.jpg$/),
      imageWidth: 1200,
      imageHeight: 1600,
    });
  });

  test("keeps the photos when the cache is cleared before Save", async () => {
    const { user, platform } = await renderNewStory([{ name: "first" }, { name: "second" }]);

    await platform.fileStore.deleteDirectory(platform.fileStore.cacheDirectoryUri);
    await pressButtons(user, "My day", "Save");

    expect(await listSavedPhotoNames(platform)).toEqual(["first", "second"]);
  });

  test("reports an undecodable photo and adds the rest", async () => {
    await renderNewStory([{}, { bytes: UNDECODABLE_IMAGE_BYTES }, {}]);

    expect(screen.getByRole("alert")).toHaveTextContent("1 photo was not added. It could not be opened.");
    expect(countRows()).toBe(2);
  });

  test("deletes the picker's originals, also of a photo that failed", async () => {
    const { platform } = await renderNewStory([{}, { bytes: UNDECODABLE_IMAGE_BYTES }]);

    expect(await listCacheFileNames(platform)).toEqual([]);
  });

  test("changes nothing when the user cancels", async () => {
    const { user, platform } = await renderNewStory();
    platform.imagePicker.galleryPhotos = [];

    await pressButtons(user, "Gallery", "Back");

    expect(screen).toHavePathname("/");
  });

  test("reports a picker that fails", async () => {
    const { user, platform } = await renderNewStory();
    jest.spyOn(platform.imagePicker, "pickImages").mockRejectedValue(new Error("Cannot read the selection"));

    await pressButtons(user, "Gallery");

    expect(screen.getByRole("alert")).toHaveTextContent("No photo was added. Please try again.");
  });

  test("opens one picker for simultaneous taps", async () => {
    await renderNewStory();

    ["Gallery", "Gallery", "Camera"].forEach((name) => fireEvent.press(getButton(name)));
    await advanceTime();

    expect(countRows()).toBe(1);
  });
});

describe("limit of 20 pictures", () => {
  test("asks the picker for no more photos than fit", async () => {
    const { user, platform } = await renderStoryEditor({ itemCount: 3 });

    await choosePicture(user, "Add picture", "Gallery");

    expect(platform.imagePicker.requestedImageCounts).toEqual([17]);
  });

  test("reports the photos beyond it and disables Add picture", async () => {
    await renderNewStory(Array.from({ length: 22 }, () => ({})));

    expect(screen.getByRole("alert")).toHaveTextContent("2 photos were not added. A story holds up to 20 pictures.");
    expect(countRows()).toBe(20);
    expect(getButton("Add picture")).toBeDisabled();
  });
});

describe("a running import", () => {
  test("shows its progress instead of Save", async () => {
    await renderRunningImport();

    await advanceTime(2 * DECODE_DURATION_MS);

    expect(screen.getByRole("progressbar")).toHaveTextContent(/2 of 3/);
    expect(screen.queryByRole("button", { name: "Save" })).not.toBeOnTheScreen();
  });

  test("hides Open a file", async () => {
    await renderRunningImport();

    expect(screen.queryByRole("button", { name: "Open a file" })).not.toBeOnTheScreen();
  });

  test("continues when the user answers Back with Keep editing", async () => {
    const { user } = await renderRunningImport();

    await pressButtons(user, "Back", "Keep editing");
    await advanceTime(3 * DECODE_DURATION_MS);

    expect(countRows()).toBe(3);
  });

  test("adds nothing to the next story and leaves no file after Discard", async () => {
    const { user, platform } = await renderRunningImport();
    await advanceTime(DECODE_DURATION_MS);

    await pressButtons(user, "Back", "Discard", "New story");
    await advanceTime(2 * DECODE_DURATION_MS);

    expect(countRows()).toBe(0);
    expect(await listStoredMediaUris(platform)).toEqual([]);
    expect(await listCacheFileNames(platform)).toEqual([]);
  });
});

describe("full storage", () => {
  test("keeps a camera photo until there is space for it", async () => {
    const { user, platform } = await renderNewStory();
    platform.storageFaults.isStorageFull = true;
    await pressButtons(user, "Camera", "Try again");
    platform.storageFaults.isStorageFull = false;

    await pressButtons(user, "Try again");

    expect(countRows()).toBe(1);
  });

  test("keeps the remaining photos when it occurs while another dialog is open", async () => {
    const { user, platform } = await renderRunningImport();
    await pressButtons(user, "Back");
    platform.storageFaults.isStorageFull = true;
    await advanceTime(DECODE_DURATION_MS);
    platform.storageFaults.isStorageFull = false;

    await pressButtons(user, "Keep editing", "Try again");
    await advanceTime(3 * DECODE_DURATION_MS);

    expect(countRows()).toBe(3);
  });

  test("deletes the unstored originals on Discard", async () => {
    const { user, platform } = await renderNewStory();
    platform.storageFaults.isStorageFull = true;

    await pressButtons(user, "Camera", "Back", "Discard");

    expect(await listCacheFileNames(platform)).toEqual([]);
  });

  test("keeps the story's pictures when the user leaves the new photos out", async () => {
    const { user, platform } = await renderNewStory([{}, {}]);
    platform.storageFaults.isStorageFull = true;
    await choosePicture(user, "Add picture", "Gallery");

    await abandonBlockedWrite(user);

    expect(screen.getByRole("alert")).toHaveTextContent(/2 photos were not added.*storage may be full/);
    expect(countRows()).toBe(2);
  });
});

describe.each(["Camera", "Gallery"])("refused %s permission", (sourceName) => {
  async function renderRefusal() {
    const app = await renderNewStory();
    Object.assign(app.platform.imagePicker, { isCameraDenied: true, isGalleryDenied: true });
    await pressButtons(app.user, sourceName);
    return app;
  }

  test("is explained, with a button that opens the system settings", async () => {
    const { user, platform } = await renderRefusal();
    expect(screen.getByRole("heading", { name: /not allowed/ })).toBeOnTheScreen();

    await pressButtons(user, "Open settings");

    expect(platform.systemSettings.openCount).toBe(1);
  });

  test("leaves Symbols working", async () => {
    const { user } = await renderRefusal();

    await pressButtons(user, "Not now", "Symbols");

    expect(screen).toHavePathname("/editor/symbols");
  });
});

describe("when Android ends the app while the camera is open", () => {
  function suspendCamera({ imagePicker }, pendingPhotos) {
    Object.assign(imagePicker, { takePhoto: () => new Promise(() => {}), pendingPhotos });
  }

  test("returns to the editor with the photo just taken", async () => {
    const { user, platform, restartApp } = await renderNewStory();
    suspendCamera(platform, [{}]);
    await pressButtons(user, "My day", "Camera");

    await restartApp();

    expect(await screen.findByLabelText("Title")).toHaveDisplayValue("My day");
    expect(countRows()).toBe(1);
  });

  test("puts the photo into the picture that was being replaced", async () => {
    const { user, platform, restartApp } = await renderPictureEditor();
    suspendCamera(platform, [{ name: "replacement" }]);
    await choosePicture(user, "Replace", "Camera");

    await restartApp();
    await pressButtons(user, "Save");

    expect(await listSavedPhotoNames(platform)).toEqual(["replacement", "unnamed"]);
  });

  test("offers the draft on Home when no photo was taken", async () => {
    const { user, platform, restartApp } = await renderNewStory();
    suspendCamera(platform, []);
    await pressButtons(user, "My day", "Camera");

    await restartApp();

    expect(screen.getByText("You have an unfinished story")).toBeOnTheScreen();
  });
});
