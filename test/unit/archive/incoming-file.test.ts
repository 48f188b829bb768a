import { deleteIncomingCopy, readIncomingFile } from "@/services/archive/incoming-file";
import { createFakePlatform } from "@/test/fakes/fake-platform";
import { launchDevice, writeExternalFile } from "@/test/support/archives";
import { buildStory } from "@/test/support/stories";

async function writeInboxFile({ fileStore }, fileName) {
  const uri = `${fileStore.documentDirectoryUri}Inbox/${fileName}`;
  await fileStore.writeFile(uri, Buffer.from("content"));
  return uri;
}

describe("a file in the iOS inbox", () => {
  test("is read without space for another copy", async () => {
    const platform = createFakePlatform();
    const uri = await writeInboxFile(platform, "Lunch.obz");
    platform.storageFaults.isStorageFull = true;

    const bytes = await readIncomingFile(platform, uri, platform.fileStore.readFile);

    expect(Buffer.from(bytes).toString()).toBe("content");
  });

  test("is deleted after use", async () => {
    const platform = createFakePlatform();
    const uri = await writeInboxFile(platform, "Lunch.obz");

    await deleteIncomingCopy(platform, uri);

    expect(platform.fileStore.hasFile(uri)).toBe(false);
  });

  test("is deleted when its URI has the /private prefix", async () => {
    const platform = createFakePlatform();
    const uri = (await writeInboxFile(platform, "Lunch.obz")).replace("file:///", "file:///private/");
    const deleteFile = jest.spyOn(platform.fileStore, "deleteFile").mockResolvedValue();

    await deleteIncomingCopy(platform, uri);

    expect(deleteFile).toHaveBeenCalledWith(uri);
  });
});

test.each(["Downloads/Lunch.obz", "Documents/Inbox/Lunch.obz"])("keeps the user's own file %s", async (filePath) => {
  const platform = createFakePlatform();
  const uri = writeExternalFile("content", filePath);

  await deleteIncomingCopy(platform, uri);

  expect(platform.fileStore.hasFile(uri)).toBe(true);
});

test.each(["..", "%2E%2e"])("keeps a file whose URI leaves the cache directory through %s", async (segment) => {
  const story = buildStory();
  const { platform, mediaStore } = await launchDevice(story);
  const { imageUri } = story.items[0];

  await deleteIncomingCopy(platform, `${platform.fileStore.cacheDirectoryUri}${segment}/documents/${imageUri}`);

  expect(await mediaStore.hasMedia(imageUri)).toBe(true);
});
