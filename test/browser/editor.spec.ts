import { expect } from "@playwright/test";
import sharp from "sharp";
import { storySchema } from "@/domain/story";
import { decodeRecord } from "@/services/record-codec";
import { buildStory } from "@/test/support/stories";
import {
  createImageFile,
  createPhotoFiles,
  openStoryEditor,
  UNDECODABLE_FILE,
  waitForRecordedSecond,
} from "./support/editor";
import { test } from "./support/fixtures";
import { createPhotoBuffer } from "./support/media";

/** For each EXIF orientation from 1 to 8, the stored corner that is displayed at the top left. */
const STORED_CORNERS = [
  "northwest",
  "northeast",
  "southeast",
  "southwest",
  "northwest",
  "southwest",
  "southeast",
  "northeast",
];

function createPlainImage(width, height, background) {
  return { create: { width, height, channels: 4, background } } as const;
}

/** Returns a JPEG that, displayed upright, is 300×200 and white with a black square at the top left. */
function createOrientedPhoto(orientation) {
  const [width, height] = orientation <= 4 ? [300, 200] : [200, 300];
  return sharp(createPlainImage(width, height, "white"))
    .composite([{ input: createPlainImage(64, 64, "black"), gravity: STORED_CORNERS[orientation - 1] }])
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
}

async function addPhotos(app, files) {
  await app.openApp();
  await app.pressButtons("New story", "My day");
  await app.chooseFiles("Gallery", files);
}

/** Makes a story from `buffers` and returns the content of its stored images. */
async function importImages({ app, page }, buffers) {
  await addPhotos(app, buffers.map(createImageFile));
  await app.pressButtons("Save");
  await app.getButton("More: My day").waitFor();
  const records = await page.evaluate(() => Object.values(localStorage));
  const story = records.map((text) => decodeRecord(storySchema, text)).find((record) => record?.title === "My day");
  const readBytes = async (uri) => new Uint8Array(await (await caches.match(uri)).arrayBuffer());
  return Promise.all(story.items.map((item) => page.evaluate(readBytes, `/files/documents/${item.imageUri}`)));
}

test("stores photos of all eight EXIF orientations upright", async ({ app, page }) => {
  const photos = await Promise.all([1, 2, 3, 4, 5, 6, 7, 8].map(createOrientedPhoto));

  const images = await importImages({ app, page }, photos);

  const decodedImages = await Promise.all(
    images.map((image) => sharp(image).raw().toBuffer({ resolveWithObject: true })),
  );
  expect(decodedImages.map(({ data, info }) => ({ width: info.width, isTopLeftBlack: data[0] < 50 }))).toEqual(
    Array(8).fill({ width: 300, isTopLeftBlack: true }),
  );
});

test("reduces a large photo to 1600 px and does not enlarge a small one", async ({ app, page }) => {
  const photos = [
    await createPhotoBuffer({ width: 2400, height: 3200 }),
    await createPhotoBuffer({ width: 640, height: 480 }),
  ];

  const images = await importImages({ app, page }, photos);

  expect(await Promise.all(images.map((image) => sharp(image).metadata()))).toMatchObject([
    { format: "jpeg", width: 1200, height: 1600 },
    { format: "jpeg", width: 640, height: 480 },
  ]);
});

test("stores no EXIF data of a photo with a location", async ({ app, page }) => {
  const location = { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" };
  const photo = await sharp(await createPhotoBuffer())
    .withExif({ IFD3: location })
    .toBuffer();
  expect((await sharp(photo).metadata()).exif).toBeDefined();

  const [image] = await importImages({ app, page }, [photo, photo]);

  expect((await sharp(image).metadata()).exif).toBeUndefined();
});

test("keeps the transparency of a PNG", async ({ app, page }) => {
  const png = await sharp(createPlainImage(200, 200, "transparent"))
    .png()
    .toBuffer();

  const [image] = await importImages({ app, page }, [png, png]);

  expect((await sharp(image).stats()).isOpaque).toBe(false);
});

test("reports an undecodable file and adds the rest of the batch", async ({ app, page }) => {
  await addPhotos(app, [UNDECODABLE_FILE, ...(await createPhotoFiles(2))]);

  await expect(page.getByRole("alert")).toHaveText("1 photo was not added. It could not be opened.");
  await expect(page.getByTestId("picture-row")).toHaveCount(2);
});

test("plays a recording in the viewer after a reload", async ({ app, page }) => {
  await addPhotos(app, await createPhotoFiles(2));
  await app.pressButtons("Record all");
  await waitForRecordedSecond(page);
  // On a slow machine, a shorter recording could start and end between two polls for "Playing".
  await page.getByText(/^0:0[1-3]$/).waitFor({ state: "hidden" });
  await app.pressButtons("Done", "Save");
  await app.getButton("More: My day").waitFor();
  await app.restartApp();
  await app.scrollToButton("My day");

  await app.pressButtons("My day", "Picture 1");

  await expect(page.getByText("Playing")).toBeVisible();
  await expect(page.getByText("Playing")).toBeHidden();
  await expect(page.getByText("No sound")).toHaveCount(0);
});

test("keeps the caption and the buttons in view in the space that a keyboard leaves", async ({ app, page }) => {
  await openStoryEditor(app, buildStory());
  await app.pressButtons("Edit picture 1");
  await page.getByLabel("Caption").click();

  await page.setViewportSize({ width: 320, height: 315 });

  await expect(page.getByLabel("Caption")).toBeInViewport({ ratio: 1 });
  await expect(app.getButton("Next picture")).toBeInViewport({ ratio: 1 });
});

test("shows Record without scrolling on a 320×568 phone with the largest text", async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const story = buildStory({ items: [{ imageWidth: 1200, imageHeight: 1600 }, {}] });
  await openStoryEditor(app, story, { settings: { fontSize: "XL" } });

  await app.pressButtons("Edit picture 1");

  await expect(app.getButton("Record")).toBeInViewport({ ratio: 1 });
});
