import { screen } from "@testing-library/react-native";
import { createImageBytes, parseImageBytes } from "@/test/fakes/image-codec";
import { advanceTime, getButton, pressButtons, renderApp } from "@/test/support/render-app";
import { buildStory } from "@/test/support/stories";

const DECODE_DURATION_MS = 1000;

async function renderPrintScreen() {
  const story = buildStory();
  const app = await renderApp({ stories: [story], url: `/print/${story.id}` });
  return { ...app, firstImageUri: app.platform.fileStore.documentDirectoryUri + story.items[0].imageUri };
}

function delayImageDecoding({ imageCodec }) {
  const { decodeImage } = imageCodec;
  imageCodec.decodeImage = (uri) =>
    new Promise((resolve) => setTimeout(() => resolve(decodeImage(uri)), DECODE_DURATION_MS));
}

function listInlinedImages(html) {
  return [...html.matchAll(/src="data:(image\/\w+);base64,([^"]+)"/g)].map(([, mimeType, base64]) => ({
    mimeType,
    ...parseImageBytes(Buffer.from(base64, "base64")),
  }));
}

test("prints a numbered story sheet from a story's actions on Home", async () => {
  const { user, platform } = await renderApp({ stories: [buildStory()] });

  await pressButtons(user, "More: Sunday lunch", "Print");
  await screen.findByRole("radio", { name: "Story sheet", checked: true });
  await pressButtons(user, "Print");

  expect(platform.printer.printedDocuments).toEqual([expect.stringMatching(/>1<.*Step 1.*>2<.*Step 2.*>3<.*Step 3/s)]);
});

test("prints cut-out cards without numbers", async () => {
  const { user, platform } = await renderPrintScreen();

  await user.press(screen.getByRole("radio", { name: "Cut-out cards" }));
  await pressButtons(user, "Print");

  expect(listInlinedImages(platform.printer.printedDocuments[0])).toHaveLength(3);
  expect(platform.printer.printedDocuments[0]).not.toMatch(/>\d+</);
});

test("inlines a reduced copy of a picture", async () => {
  const { user, platform, firstImageUri } = await renderPrintScreen();
  await platform.fileStore.deleteFile(firstImageUri);
  await platform.fileStore.writeFile(firstImageUri, createImageBytes({ name: "beach", width: 1600, height: 1200 }));

  await pressButtons(user, "Print");

  const [image] = listInlinedImages(platform.printer.printedDocuments[0]);
  expect(image).toEqual({ mimeType: "image/jpeg", name: "beach", width: 720, height: 540 });
});

test("leaves no cache file and no decoded image behind", async () => {
  const { user, platform } = await renderPrintScreen();

  await pressButtons(user, "Print");

  expect(await platform.fileStore.listFileNames(platform.fileStore.cacheDirectoryUri)).toEqual([]);
  expect(platform.imageCodec.unreleasedImageCount).toBe(0);
});

test("shows progress instead of the Print button while pictures are prepared", async () => {
  const { user, platform } = await renderPrintScreen();
  delayImageDecoding(platform);

  await pressButtons(user, "Print");
  await advanceTime(2 * DECODE_DURATION_MS);

  expect(screen.getByRole("progressbar", { name: "Preparing pictures" })).toHaveTextContent(/2 of 3/);
  expect(screen.queryByRole("button", { name: "Print" })).not.toBeOnTheScreen();
});

test("prints nothing when the user leaves while pictures are prepared", async () => {
  const { user, platform } = await renderPrintScreen();
  delayImageDecoding(platform);

  await pressButtons(user, "Print", "Back");
  await advanceTime(10 * DECODE_DURATION_MS);

  expect(platform.printer.printedDocuments).toEqual([]);
});

describe("with a missing picture", () => {
  test("asks first, and prints nothing after Not now", async () => {
    const { user, platform, firstImageUri } = await renderPrintScreen();
    await platform.fileStore.deleteFile(firstImageUri);

    await pressButtons(user, "Print");
    expect(screen.getByText("1 picture is missing")).toBeOnTheScreen();

    await pressButtons(user, "Not now");
    expect(platform.printer.printedDocuments).toEqual([]);
  });

  test("prints a placeholder with its caption after Print anyway", async () => {
    const { user, platform, firstImageUri } = await renderPrintScreen();
    await platform.fileStore.deleteFile(firstImageUri);

    await pressButtons(user, "Print", "Print anyway");

    expect(platform.printer.printedDocuments[0]).toMatch(/Picture missing.*Step 1/s);
    expect(listInlinedImages(platform.printer.printedDocuments[0])).toHaveLength(2);
  });
});

describe("when storage is full", () => {
  test("says so and prints nothing", async () => {
    const { user, platform } = await renderPrintScreen();
    platform.storageFaults.fillStorageAfter(1);

    await pressButtons(user, "Print");

    expect(screen.getByRole("alert")).toHaveTextContent(/The story was not printed.*storage may be full/);
    expect(platform.printer.printedDocuments).toEqual([]);
  });

  test("prints once space is free", async () => {
    const { user, platform } = await renderPrintScreen();
    platform.storageFaults.isStorageFull = true;
    await pressButtons(user, "Print");
    platform.storageFaults.isStorageFull = false;

    await pressButtons(user, "Print");

    expect(platform.printer.printedDocuments).toHaveLength(1);
    expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
  });
});

test("offers Print again when the print dialog fails to open", async () => {
  const { user, platform } = await renderPrintScreen();
  platform.printer.printHtml = () => Promise.reject(new Error("No print service is available"));

  await pressButtons(user, "Print");

  expect(screen.getByRole("alert")).toHaveTextContent("The story was not printed. Please try again.");
  expect(getButton("Print")).toBeEnabled();
});
