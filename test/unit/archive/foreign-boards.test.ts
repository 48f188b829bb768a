import { strToU8, zipSync } from "fflate";
import { describeOmissions } from "@/domain/archive/omissions";
import { createImageBytes, UNDECODABLE_IMAGE_BYTES } from "@/test/fakes/image-codec";
import {
  importFile,
  launchDevice,
  listUserStories,
  readStorageState,
  readStoryContent,
  writeExternalFile,
} from "@/test/support/archives";
import { buildForeignBoard, createDataUri } from "@/test/support/foreign-boards";
import { listStoredMediaUris } from "@/test/support/storage";

const SOUND_BYTES = Buffer.from("sound");
const INLINE_SOUND = { id: "voice", data: createDataUri("audio/mp3", SOUND_BYTES), duration: 2 };
const REMOTE_URL = "https://example.invalid/file";

const encodeJson = (json) => strToU8(JSON.stringify(json));
const listCaptions = ({ items }) => items.map((item) => item.caption);

async function importBytes(bytes) {
  const services = await launchDevice();
  const { omissions } = await importFile(services, writeExternalFile(bytes));
  return { ...readStoryContent(services, listUserStories(services)[0]), report: describeOmissions(omissions) };
}

const importBoard = (board) => importBytes(encodeJson(board));

/** Builds a board of two usable buttons and a third that has `button`, `image` and `sound` as overrides. */
function buildBoardWithThirdButton({ button = {}, image = undefined, sound = undefined }) {
  const board = buildForeignBoard({ labels: ["tea", "milk", "juice"], sounds: sound && [sound] });
  board.buttons[2] = { ...board.buttons[2], sound_id: sound?.id, ...button };
  board.images[2] = image ? { id: 3, ...image } : board.images[2];
  return board;
}

describe("field report: order is lost on import", () => {
  test("follows grid.order, not the order of buttons", async () => {
    const grid = {
      rows: 2,
      columns: 2,
      order: [
        [3, null],
        ["1", 2],
      ],
    };

    const story = await importBoard(buildForeignBoard({ labels: ["second", "third", "first"], grid }));

    expect(listCaptions(story)).toEqual(["first", "second", "third"]);
  });
});

test("reduces a picture as it does a picked photo", async () => {
  const image = { data: createDataUri("image/jpeg", createImageBytes({ width: 4000, height: 2000 })) };

  const { items } = await importBoard(buildBoardWithThirdButton({ image }));

  expect(items[2]).toMatchObject({ imageWidth: 1600, imageHeight: 800 });
});

test("treats a PNG as a symbol and a JPEG as a photo", async () => {
  const image = { data: createDataUri("image/png", createImageBytes({ format: "png" })) };

  const { items } = await importBoard(buildBoardWithThirdButton({ image }));

  expect(items.map((item) => item.source)).toEqual(["gallery", "gallery", "symbol"]);
});

test("keeps a picture's licence", async () => {
  const board = buildForeignBoard();
  board.images[0].license = { type: "CC BY", author_name: "Artist " };

  const { items } = await importBoard(board);

  expect(items.map((item) => item.imageCredit)).toEqual([{ author: "Artist", license: "CC BY" }, null]);
});

test("keeps a recording byte for byte", async () => {
  const { items } = await importBoard(buildBoardWithThirdButton({ sound: INLINE_SOUND }));

  expect(items[2]).toMatchObject({ audio: SOUND_BYTES.toString("hex"), audioDurationMs: 2000 });
});

test("keeps a recording whose picture is not in the file", async () => {
  const { items } = await importBoard(buildBoardWithThirdButton({ image: { url: REMOTE_URL }, sound: INLINE_SOUND }));

  expect(items[2]).toMatchObject({ caption: "juice", image: null, audio: SOUND_BYTES.toString("hex") });
});

test.each([
  ["1 picture is only on the internet.", { image: { url: REMOTE_URL } }],
  ["1 picture has a format that cannot be shown.", { image: { data: createDataUri("image/svg+xml", "<svg/>") } }],
  ["1 picture has a format that cannot be shown.", { image: { data: createDataUri("", UNDECODABLE_IMAGE_BYTES) } }],
  ["1 button has no picture in the file.", { button: { image_id: null } }],
  ["1 button has no picture in the file.", { image: { path: "../documents/media/photo.jpg" } }],
  ["1 button is hidden.", { button: { hidden: true } }],
])("skips a button and reports %j for %j", async (expectedReport, overrides) => {
  const story = await importBoard(buildBoardWithThirdButton(overrides));

  expect(listCaptions(story)).toEqual(["tea", "milk"]);
  expect(story.report).toEqual([expectedReport]);
});

test.each([
  ["1 recording is only on the internet.", { data: null, url: REMOTE_URL }],
  ["1 recording has a format that cannot be played.", { data: createDataUri("text/html", "<p>") }],
  ["1 recording is over 60 seconds.", { duration: 61 }],
])("keeps the picture and reports %j", async (expectedReport, soundOverrides) => {
  const story = await importBoard(buildBoardWithThirdButton({ sound: { ...INLINE_SOUND, ...soundOverrides } }));

  expect(story.items[2].audio).toBeNull();
  expect(story.report).toEqual([expectedReport]);
});

test("keeps the first 20 pictures and reports the rest", async () => {
  const labels = Array.from({ length: 23 }, (_label, index) => `word ${index}`);

  const story = await importBoard(buildForeignBoard({ labels }));

  expect(listCaptions(story)).toEqual(labels.slice(0, 20));
  expect(story.report).toEqual(["3 pictures are over the limit of 20."]);
});

test("cuts long text between characters and reports it", async () => {
  const story = await importBoard(buildForeignBoard({ name: "n".repeat(61), labels: [`${"a".repeat(199)}😀`, "b"] }));

  expect([story.title, story.items[0].caption]).toEqual(["n".repeat(60), "a".repeat(199)]);
  expect(story.report).toEqual(["1 caption is cut to 200 characters.", "The title is cut to 60 characters."]);
});

test("says why a board has too few pictures, and writes nothing", async () => {
  const services = await launchDevice();
  const expectedState = await readStorageState(services.platform);
  const board = buildForeignBoard();
  board.images[1] = { id: 2, url: REMOTE_URL };

  const result = importFile(services, writeExternalFile(encodeJson(board)));

  await expect(result).rejects.toMatchObject({ code: "tooFewPictures", omissions: ["remotePicture"] });
  expect(await readStorageState(services.platform)).toEqual(expectedState);
});

test.each([
  ["duplicate", {}],
  ["changed", { labels: ["tea", "cream"] }],
  ["new", { name: "Another board with the same id" }],
])("a second import has the status %s for %j", async (expectedStatus, overrides) => {
  const services = await launchDevice();
  await importFile(services, writeExternalFile(encodeJson(buildForeignBoard())));

  const { stories } = await importFile(services, writeExternalFile(encodeJson(buildForeignBoard(overrides))));

  expect(stories[0].status).toBe(expectedStatus);
});

describe("packaging", () => {
  const board = buildForeignBoard();
  const pictures = { "a.jpg": createImageBytes({ name: "image-1" }), "b.jpg": createImageBytes({ name: "image-2" }) };

  function buildEntries({ images = board.images, paths = {} } = {}) {
    return {
      "manifest.json": encodeJson({ format: board.format, root: "root.obf", paths }),
      "root.obf": encodeJson({ ...board, images }),
      ...pictures,
    };
  }

  test.each([
    ["a byte order mark and CRLF", strToU8(`\uFEFF${JSON.stringify(board, null, 2).replaceAll("\n", "\r\n")}`)],
    ["no grid", encodeJson({ ...board, grid: null })],
    [
      "paths in the board",
      zipSync(
        buildEntries({
          images: [
            { id: 1, path: "a.jpg" },
            { id: 2, path: "/b.jpg" },
          ],
        }),
      ),
    ],
    [
      "paths only in the manifest",
      zipSync(buildEntries({ images: [{ id: 1 }, { id: 2 }], paths: { images: { 1: "a.jpg", 2: "b.jpg" } } })),
    ],
    ["an enclosing directory", zipSync({ Drinks: buildEntries() })],
    ["no manifest and __MACOSX entries", zipSync({ "a.obf": encodeJson(board), "__MACOSX/._a.obf": strToU8("x") })],
  ])("a file with %s gives the same story", async (_variantName, bytes) => {
    expect(await importBytes(bytes)).toEqual(await importBoard(board));
  });

  test("finds pictures that another board defines, and reports that board", async () => {
    const entries = buildEntries({ images: [], paths: { boards: { drinks: "root.obf", other: "other.obf" } } });

    const story = await importBytes(zipSync({ ...entries, "other.obf": encodeJson(board) }));

    expect(story).toEqual({ ...(await importBoard(board)), report: ["1 other board is not added."] });
  });

  test("entry names never become paths", async () => {
    const services = await launchDevice();
    const entryName = "../../escape.html";
    const entries = buildEntries({ images: [1, 2].map((id) => ({ id, path: entryName })) });

    await importFile(services, writeExternalFile(zipSync({ ...entries, [entryName]: pictures["a.jpg"] })));

    const generatedName = expect.stringMatching(/^media\/[\da-f-]+\.jpg$/);
    expect(await listStoredMediaUris(services.platform)).toEqual([generatedName, generatedName]);
  });
});
