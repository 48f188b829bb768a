import { createHash } from "node:crypto";
import { strToU8, zipSync } from "fflate";
import { MAX_ENTRY_BYTE_COUNT, MAX_ENTRY_COUNT } from "@/domain/archive/limits";
import { createJpegBytes } from "@/test/fakes/jpeg-bytes";
import {
  createBackupFile,
  createStoryFile,
  importFile,
  launchDevice,
  readFileBytes,
  readJsonEntry,
  readStorageState,
  rewriteArchive,
  writeExternalFile,
} from "@/test/support/archives";
import { buildForeignBoard } from "@/test/support/foreign-boards";
import { buildRecording, buildStory } from "@/test/support/stories";
import { setDeclaredSizes } from "@/test/support/zip-bytes";

const story = buildStory({ items: [{ caption: "Cook" }, { caption: "Eat", ...buildRecording() }] });

/** Asserts that importing the file at `uri` fails with `expectedCode` and changes nothing. */
async function expectRefusal(uri, expectedCode) {
  const services = await launchDevice(buildStory());
  const expectedState = await readStorageState(services.platform);

  await expect(importFile(services, uri)).rejects.toMatchObject({ code: expectedCode });

  expect(await readStorageState(services.platform)).toEqual(expectedState);
}

/** Returns a story file whose board is `updateBoard(board)`, with a matching hash. */
async function createFileWithBoard(updateBoard) {
  const uri = await createStoryFile(story);
  const manifest = readJsonEntry(uri, "manifest.json");
  const board = updateBoard(readJsonEntry(uri, manifest.root));
  manifest.ext_andthen_sha256[manifest.root] = createHash("sha256").update(JSON.stringify(board)).digest("hex");
  return rewriteArchive(uri, { "manifest.json": manifest, [manifest.root]: board });
}

test.each([0, 0.001, 0.5, 0.999])("refuses an archive cut to %d of its length", async (fraction) => {
  const bytes = readFileBytes(await createStoryFile(story));

  await expectRefusal(writeExternalFile(bytes.subarray(0, bytes.length * fraction)), "corruptFile");
});

test("refuses a truncated board", async () => {
  await expectRefusal(writeExternalFile(JSON.stringify(buildForeignBoard()).slice(0, -20)), "corruptFile");
});

test.each([
  ["a picture", story.items[1].imageUri],
  ["a recording", story.items[1].audioUri],
  ["a caption", "Cook"],
  ["the settings", "F6F3EE"],
  ["a field name of the manifest", "ext_andthen_version"],
])("refuses a flipped byte in %s", async (_partName, searchText) => {
  const bytes = readFileBytes(await createBackupFile([story]));
  bytes[bytes.indexOf(searchText) + 1] ^= 1;

  await expectRefusal(writeExternalFile(bytes), "corruptFile");
});

test.each([
  ["a photo", createJpegBytes("photo")],
  ["a rich text document", "{\\rtf1 Dear diary}"],
  ["other JSON", '{"name":"package"}'],
  ["a zip file of documents", zipSync({ "letter.txt": strToU8("Dear diary") })],
  ["a zip file with another kind of manifest", zipSync({ "manifest.json": strToU8('{"manifest_version":3}') })],
])("refuses %s as not being a story", async (_fileDescription, content) => {
  await expectRefusal(writeExternalFile(content), "unknownFormat");
});

test("refuses a newer archive version, whatever else its manifest holds", async () => {
  const uri = rewriteArchive(await createStoryFile(story), { "manifest.json": { ext_andthen_version: 2 } });

  await expectRefusal(uri, "newerVersion");
});

test("refuses a newer version of Open Board Format", async () => {
  const board = buildForeignBoard({ format: "open-board-2.0" });

  await expectRefusal(writeExternalFile(JSON.stringify(board)), "newerVersion");
});

test("reports a file that cannot be read", async () => {
  await expectRefusal(`${writeExternalFile("")}-absent`, "inaccessibleFile");
});

test.each([
  ["an id that is a path", (board) => ({ ...board, id: "../settings" })],
  ["one picture", (board) => ({ ...board, buttons: board.buttons.slice(1) })],
  ["an undefined image", (board) => ({ ...board, images: [] })],
  [
    "a content type outside the allow-list",
    (board) => ({ ...board, sounds: [{ ...board.sounds[0], content_type: "text/html" }] }),
  ],
])("refuses a story with %s", async (_faultDescription, updateBoard) => {
  await expectRefusal(await createFileWithBoard(updateBoard), "corruptFile");
});

describe("limits", () => {
  test("refuses too many entries", async () => {
    const entries = Array.from({ length: MAX_ENTRY_COUNT + 1 }, (_entry, index) => [`${index}.png`, new Uint8Array(0)]);

    await expectRefusal(writeExternalFile(zipSync(Object.fromEntries(entries), { level: 0 })), "limitExceeded");
  });

  test("refuses too large an expanded size", async () => {
    const entries = Object.fromEntries([..."abcde"].map((name) => [name, strToU8(name)]));

    await expectRefusal(writeExternalFile(setDeclaredSizes(zipSync(entries), 4_000_000_000)), "limitExceeded");
  });

  test("refuses a story whose record would be too large for Android to read back", async () => {
    const uri = await createFileWithBoard((board) => {
      board.buttons[0].ext_andthen_item.targetWord = "a".repeat(2_100_000);
      return board;
    });

    await expectRefusal(uri, "limitExceeded");
  });

  test("refuses too large an entry", async () => {
    const zipBytes = setDeclaredSizes(zipSync({ "manifest.json": strToU8("{}") }), MAX_ENTRY_BYTE_COUNT + 1);

    await expectRefusal(writeExternalFile(zipBytes), "limitExceeded");
  });
});
