import { fileStore } from "@/platform/expo/file-store";
import { disk, resetDisk } from "./mocks/expo-file-system";

jest.mock("expo-file-system", () => require("./mocks/expo-file-system"));

const SOURCE_URI = "file:///cache/source.jpg";
const TARGET_URI = "file:///documents/media/target.jpg";
const CONTENT_URI = "content://mail/document/primary%3AMy%20story.obz";
const BYTES = [1, 2, 3, 4];

beforeEach(() => {
  resetDisk();
  disk.files.set(SOURCE_URI, BYTES);
});

describe.each([
  ["writeFile", () => fileStore.writeFile(TARGET_URI, Uint8Array.from(BYTES))],
  ["copyFile", () => fileStore.copyFile(SOURCE_URI, TARGET_URI)],
  ["moveFile", () => fileStore.moveFile(SOURCE_URI, TARGET_URI)],
])("%s", (_name, createTarget) => {
  test("creates the file and its parent directory", async () => {
    await createTarget();

    expect(disk.files.get(TARGET_URI)).toEqual(BYTES);
  });

  test("rejects, and keeps the file, when the target exists", async () => {
    disk.files.set(TARGET_URI, [9]);

    await expect(createTarget()).rejects.toThrow("exists");
    expect(disk.files.get(TARGET_URI)).toEqual([9]);
  });

  test("leaves only the source file when storage is full", async () => {
    disk.isFull = true;

    await expect(createTarget()).rejects.toThrow("ENOSPC");
    expect([...disk.files.keys()]).toEqual([SOURCE_URI]);
    expect(disk.openHandleCount).toBe(0);
  });
});

test("copies every byte from a content provider that streams through a pipe", async () => {
  disk.files.set(CONTENT_URI, BYTES);
  disk.pipeUris.add(CONTENT_URI);

  await fileStore.copyFile(CONTENT_URI, TARGET_URI);

  expect(disk.files.get(TARGET_URI)).toEqual(BYTES);
});

test("reads a byte range and closes the handle", async () => {
  expect([...(await fileStore.readFileRange(SOURCE_URI, 1, 2))]).toEqual([2, 3]);
  expect(disk.openHandleCount).toBe(0);
});

test("appends a writer's chunks in order", async () => {
  const writer = await fileStore.openFileWriter(TARGET_URI);

  await writer.appendBytes(Uint8Array.of(1, 2));
  await writer.appendBytes(Uint8Array.of(3));
  await writer.close();

  expect(disk.files.get(TARGET_URI)).toEqual([1, 2, 3]);
  expect(disk.openHandleCount).toBe(0);
});

test("reports no size for an absent file", async () => {
  expect(await fileStore.getFileSize(TARGET_URI)).toBeNull();
});

test("lists no names for an absent directory", async () => {
  expect(await fileStore.listFileNames("file:///documents/media/")).toEqual([]);
});

test("deletes an absent file or directory without an error", async () => {
  await expect(fileStore.deleteFile(TARGET_URI)).resolves.toBeUndefined();
  await expect(fileStore.deleteDirectory("file:///documents/media/")).resolves.toBeUndefined();
});
