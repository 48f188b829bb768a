import { getDocumentAsync } from "expo-document-picker";
import { shareAsync } from "expo-sharing";
import { fileExchange } from "@/platform/expo/file-exchange";
import { fileStore } from "@/platform/expo/file-store";
import { disk, resetDisk } from "./mocks/expo-file-system";

jest.mock("expo-file-system", () => require("./mocks/expo-file-system"));
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const CONTENT_URI = "content://downloads/document/primary%3AMy%20story.obz";

beforeEach(() => {
  resetDisk();
  disk.files.set(CONTENT_URI, [1, 2, 3]);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: CONTENT_URI }] });
});

test("offers files of every type", async () => {
  await fileExchange.pickFile();

  expect(getDocumentAsync).toHaveBeenLastCalledWith(expect.objectContaining({ type: "*/*" }));
});

test("returns a file that supports range reads", async () => {
  const uri = await fileExchange.pickFile();

  expect([...(await fileStore.readFileRange(uri, 1, 2))]).toEqual([2, 3]);
});

test("keeps a copy of the last picked file only", async () => {
  await fileExchange.pickFile();
  const lastUri = await fileExchange.pickFile();

  expect([...disk.files.keys()]).toEqual([CONTENT_URI, lastUri]);
});

test("returns null when the user cancels", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await fileExchange.pickFile()).toBeNull();
});

test("shares a file with its type for each platform", async () => {
  await fileExchange.shareFile("file:///cache/Lunch.obz", { mimeType: "application/zip", typeIdentifier: "org.obz" });

  expect(shareAsync).toHaveBeenCalledWith("file:///cache/Lunch.obz", { mimeType: "application/zip", UTI: "org.obz" });
});
