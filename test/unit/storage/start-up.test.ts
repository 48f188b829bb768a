import fs from "node:fs";
import { fileURLToPath } from "node:url";
import { DEFAULT_SETTINGS } from "@/domain/settings";
import { listMediaUris } from "@/domain/story";
import { createFakePlatform } from "@/test/fakes/fake-platform";
import { launchServices, listStoredMediaUris, storeStory } from "@/test/support/storage";
import { buildStory } from "@/test/support/stories";

async function createPhoneWithStory() {
  const platform = createFakePlatform();
  const story = await storeStory(platform, await launchServices(platform), buildStory());
  return { platform, story };
}

function listItemCounts(services) {
  return services.storyRepository.stories.getValue().map((story) => story.items.length);
}

describe("first launch", () => {
  test("installs the built-in stories of 3, 4 and 7 pictures", async () => {
    expect(listItemCounts(await launchServices(createFakePlatform()))).toEqual([3, 4, 7]);
  });

  test("is ready and reports the built-in stories as not installed when storage is full", async () => {
    const platform = createFakePlatform();
    platform.storageFaults.isStorageFull = true;

    const { startUp } = await launchServices(platform);

    expect(startUp.state.getValue()).toMatchObject({ status: "ready", areBuiltInStoriesInstalled: false });
  });

  test("completes an interrupted installation at the next launch", async () => {
    const platform = createFakePlatform();
    platform.storageFaults.fillStorageAfter(6);
    await launchServices(platform);
    platform.storageFaults.isStorageFull = false;

    expect(listItemCounts(await launchServices(platform))).toEqual([3, 4, 7]);
  });
});

describe("an unreadable story record", () => {
  test.each(['{"schemaVersion":1,"id', '{"schemaVersion":2}', "null"])("%s leaves the others open", async (text) => {
    const { platform, story } = await createPhoneWithStory();
    platform.keyValueStore.values.set(`story:${story.id}`, text);

    const services = await launchServices(platform);

    expect(listItemCounts(services)).toEqual([3, 4, 7]);
    expect(services.startUp.state.getValue().unreadableStoryCount).toBe(1);
  });

  test("keeps its media", async () => {
    const { platform, story } = await createPhoneWithStory();
    platform.keyValueStore.values.set(`story:${story.id}`, "{");

    await launchServices(platform);

    expect(await listStoredMediaUris(platform)).toEqual(listMediaUris(story.items).sort());
  });

  test("keeps its media in place when the built-in flag is also lost", async () => {
    const { platform, story } = await createPhoneWithStory();
    platform.keyValueStore.values.clear();
    platform.keyValueStore.values.set(`story:${story.id}`, "{");

    await launchServices(platform);

    expect(await listStoredMediaUris(platform)).toEqual(listMediaUris(story.items).sort());
  });

  test("is never overwritten", async () => {
    const { platform, story } = await createPhoneWithStory();
    platform.keyValueStore.values.set(`story:${story.id}`, "{");
    const { storyLibrary } = await launchServices(platform);

    await expect(storyLibrary.saveStory(story)).rejects.toThrow("must not be overwritten");
  });
});

test("keeps a copy of unreadable settings when new settings are stored", async () => {
  const platform = createFakePlatform();
  platform.keyValueStore.values.set("settings", "{corrupt");
  const { settingsRepository } = await launchServices(platform);

  await settingsRepository.updateSettings({ fontSize: "XL" });

  expect(settingsRepository.settings.getValue()).toEqual({ ...DEFAULT_SETTINGS, fontSize: "XL" });
  expect([...platform.keyValueStore.values.values()]).toContain("{corrupt");
});

test("deletes media that no record references", async () => {
  const { platform, story } = await createPhoneWithStory();
  platform.keyValueStore.values.delete(`story:${story.id}`);

  await launchServices(platform);

  expect(await listStoredMediaUris(platform)).toEqual([]);
});

test("keeps all media through the launches after a reset of the key-value store", async () => {
  const { platform, story } = await createPhoneWithStory();
  platform.keyValueStore.values.clear();

  await launchServices(platform);
  const { mediaStore } = await launchServices(platform);

  expect(await mediaStore.listRecoveredMediaUris()).toHaveLength(story.items.length);
});

test("finds all media after the document directory's path changes", async () => {
  const { platform, story } = await createPhoneWithStory();
  const movedDirectoryUri = platform.fileStore.documentDirectoryUri.replace(/documents\/$/, "moved/");
  fs.renameSync(fileURLToPath(platform.fileStore.documentDirectoryUri), fileURLToPath(movedDirectoryUri));
  platform.fileStore.documentDirectoryUri = movedDirectoryUri;

  const { mediaStore, storyRepository } = await launchServices(platform);

  const mediaUris = listMediaUris(storyRepository.getStory(story.id).items);
  expect(await Promise.all(mediaUris.map(mediaStore.hasMedia))).toEqual([true, true, true]);
});

test("restores a missing built-in picture", async () => {
  const platform = createFakePlatform();
  const { mediaStore, storyRepository } = await launchServices(platform);
  const { imageUri } = storyRepository.getStory("cake").items[2];
  await mediaStore.deleteMedia([imageUri]);

  await launchServices(platform);

  expect(await mediaStore.hasMedia(imageUri)).toBe(true);
});
