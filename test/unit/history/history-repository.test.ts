import { createFakePlatform } from "@/test/fakes/fake-platform";
import { buildHistoryEntry } from "@/test/support/practice-stories";
import { launchServices, storeStory } from "@/test/support/storage";
import { buildStory } from "@/test/support/stories";

/** Launches with one entry for the user story "lunch" and one for a built-in story. */
async function launchWithHistory() {
  const platform = createFakePlatform();
  const services = await launchServices(platform);
  await storeStory(platform, services, buildStory({ id: "lunch" }));
  await services.historyRepository.addEntry(buildHistoryEntry({ storyId: "lunch" }));
  await services.historyRepository.addEntry(buildHistoryEntry({ storyId: "cake" }));
  return { ...services, platform };
}

function listStoredStoryIds({ keyValueStore }) {
  return JSON.parse(keyValueStore.values.get("history")).entries.map((entry) => entry.storyId);
}

test("is not read at start-up", async () => {
  const { platform } = await launchWithHistory();
  const getValues = jest.spyOn(platform.keyValueStore, "getValues");

  await launchServices(platform);

  expect(getValues.mock.calls.flat(2)).not.toContain("history");
});

test("counts every one of several concurrent answers", async () => {
  const { historyRepository } = await launchServices(createFakePlatform());

  await Promise.all(Array.from({ length: 5 }, () => historyRepository.addEntry(buildHistoryEntry())));

  expect((await historyRepository.readHistory()).entries).toEqual([buildHistoryEntry({ aloneCount: 5 })]);
});

test("removes the entries of a deleted story from storage", async () => {
  const { platform, storyLibrary } = await launchWithHistory();

  await storyLibrary.deleteStory("lunch");

  expect(listStoredStoryIds(platform)).toEqual(["cake"]);
});

test("completes a failed removal at the next answer", async () => {
  const { platform, storyLibrary, historyRepository } = await launchWithHistory();
  platform.storageFaults.isStorageFull = true;
  await storyLibrary.deleteStory("lunch");
  platform.storageFaults.isStorageFull = false;

  await historyRepository.addEntry(buildHistoryEntry({ storyId: "cake" }));

  expect(listStoredStoryIds(platform)).toEqual(["cake"]);
});

test("keeps the entries of a story whose record is unreadable", async () => {
  const { platform } = await launchWithHistory();
  platform.keyValueStore.values.set("story:lunch", "{");
  const { historyRepository } = await launchServices(platform);

  await historyRepository.addEntry(buildHistoryEntry({ storyId: "cake" }));

  expect(listStoredStoryIds(platform)).toEqual(["cake", "lunch"]);
});

test("does not overwrite the history when reading it fails", async () => {
  const { platform, historyRepository } = await launchWithHistory();
  jest.spyOn(platform.keyValueStore, "getValues").mockRejectedValueOnce(new Error("The database is locked"));

  await expect(historyRepository.addEntry(buildHistoryEntry())).rejects.toThrow("The database is locked");

  expect(listStoredStoryIds(platform)).toEqual(["cake", "lunch"]);
});

test("keeps a copy of an unreadable history when it starts a new one", async () => {
  const { platform, historyRepository } = await launchWithHistory();
  platform.keyValueStore.values.set("history", "{truncated");

  await historyRepository.addEntry(buildHistoryEntry());

  expect([...platform.keyValueStore.values.values()]).toContain("{truncated");
});
