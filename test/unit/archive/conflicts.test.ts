import { createStoryItems } from "@/domain/story";
import { exportBackup, exportStory } from "@/services/archive/export-archive";
import { stageImport } from "@/services/archive/stage-import";
import {
  createBackupFile,
  createStoryFile,
  importFile,
  launchDevice,
  listReferencedMediaUris,
  listUserStories,
  readStorageState,
} from "@/test/support/archives";
import { launchServices, listStoredMediaUris } from "@/test/support/storage";
import { buildRecording, buildStory } from "@/test/support/stories";

const story = buildStory({
  title: "Lunch",
  createdAt: "2020-01-01T00:00:00.000Z",
  items: [{ caption: "Cook", ...buildRecording() }, { caption: "Eat" }],
});
const replaceStory = (stagedImport) => stagedImport.replaceStory();

function changeFirstItem(changes) {
  return { ...story, items: [{ ...story.items[0], ...changes }, story.items[1]] };
}

function createChangedFile() {
  return createStoryFile(changeFirstItem({ caption: "Bake" }));
}

function listSummaries(services) {
  return listUserStories(services)
    .map(({ title, items }) => `${title}: ${items[0].caption}`)
    .sort();
}

describe("field report: a second import fails", () => {
  test("the same story again adds no duplicate", async () => {
    const services = await launchDevice();
    await importFile(services, await createStoryFile(story));
    const expectedState = await readStorageState(services.platform);

    await importFile(services, await createStoryFile(story));

    expect(await readStorageState(services.platform)).toEqual(expectedState);
  });

  test.each([
    ["title", { ...story, title: "Dinner" }],
    ["caption", changeFirstItem({ caption: "Bake" })],
    ["target word", changeFirstItem({ targetWord: "Cook" })],
    ["intruder flag", changeFirstItem({ intruderCandidate: false })],
    ["order", { ...story, items: createStoryItems(story.id, story.items.toReversed()) }],
    ["picture file", changeFirstItem({ imageUri: "media/rotated.jpg" })],
    ["recording", changeFirstItem(buildRecording())],
  ])("a story with another %s counts as changed", async (_fieldName, changedStory) => {
    const { stories } = await stageImport(await launchDevice(story), await createStoryFile(changedStory));

    expect(stories[0].status).toBe("changed");
  });
});

test("a story that comes back from its receiver is a duplicate", async () => {
  const receiver = await launchDevice();
  await importFile(receiver, await createStoryFile(story));
  const { uri } = await exportStory(receiver, listUserStories(receiver)[0]);

  const { stories } = await stageImport(await launchDevice(story), uri);

  expect(stories[0].status).toBe("duplicate");
});

test("adding a staged story twice saves it once", async () => {
  const services = await launchDevice();
  const stagedImport = await stageImport(services, await createStoryFile(story));

  await Promise.all([stagedImport.addStories(), stagedImport.addStories()]);

  expect(listSummaries(services)).toEqual(["Lunch: Cook"]);
});

describe("Keep both", () => {
  test("adds the changed story as a copy", async () => {
    const services = await launchDevice(story);

    await importFile(services, await createChangedFile());

    expect(listSummaries(services)).toEqual(["Lunch (copy): Bake", "Lunch: Cook"]);
  });

  test("shares neither an item id nor a file between the two", async () => {
    const services = await launchDevice(story);

    await importFile(services, await createChangedFile());

    expect(new Set(listUserStories(services).flatMap(({ items }) => items.map((item) => item.id))).size).toBe(4);
    expect(listReferencedMediaUris(services)).toEqual(await listStoredMediaUris(services.platform));
  });

  test("recognises the kept file when it comes again", async () => {
    const services = await launchDevice(story);
    await importFile(services, await createChangedFile());

    await importFile(services, await createChangedFile());

    expect(listUserStories(services)).toHaveLength(2);
  });

  test("makes copies of copies that a backup can restore", async () => {
    const copyCount = 20;
    const services = await launchDevice(story);
    for (let index = 0; index < copyCount; index += 1) {
      const latestCopy = services.storyLibrary.lastSavedStory.getValue();
      await importFile(services, (await exportStory(services, { ...latestCopy, title: `Version ${index}` })).uri);
    }
    const receiver = await launchDevice();

    await importFile(receiver, (await exportBackup(services)).uri);

    expect(listUserStories(receiver)).toHaveLength(copyCount + 1);
  });
});

describe("Replace", () => {
  test("leaves only the new version and its files", async () => {
    const services = await launchDevice(story);

    await importFile(services, await createChangedFile(), replaceStory);

    expect(listSummaries(services)).toEqual(["Lunch: Bake"]);
    expect(await listStoredMediaUris(services.platform)).toEqual(listReferencedMediaUris(services));
  });

  test("closes an unchanged draft of the story, which would bring the old version back", async () => {
    const services = await launchDevice(story);
    services.storyEditor.openDraft(story);

    await importFile(services, await createChangedFile(), replaceStory);

    expect(services.draftRepository.draft.getValue()).toBeNull();
  });

  test("is refused while the story has unsaved changes", async () => {
    const services = await launchDevice(story);
    services.storyEditor.openDraft(story);
    await services.storyEditor.updateDraft((draft) => ({ ...draft, title: "Edited" }));
    const expectedState = await readStorageState(services.platform);

    await expect(importFile(services, await createChangedFile(), replaceStory)).rejects.toThrow("cannot be replaced");

    expect(await readStorageState(services.platform)).toEqual(expectedState);
  });

  test("is refused while a photo or a recording is still being added to the story's draft", async () => {
    const services = await launchDevice(story);
    services.storyEditor.openDraft(story);
    void services.draftTasks.runTask(() => new Promise(() => {}));

    await expect(importFile(services, await createChangedFile(), replaceStory)).rejects.toThrow("cannot be replaced");
  });
});

describe("an id in a file", () => {
  test("never overwrites a built-in story", async () => {
    const services = await launchDevice();
    const [builtInStory] = services.storyRepository.stories.getValue();

    const { stories } = await importFile(services, await createStoryFile({ ...story, id: builtInStory.id }));

    expect(stories[0].status).toBe("new");
    expect(services.storyRepository.getStory(builtInStory.id)).toEqual(builtInStory);
    expect(listSummaries(services)).toEqual(["Lunch: Cook"]);
  });

  test("never overwrites an unreadable record", async () => {
    const { platform } = await launchDevice();
    platform.keyValueStore.values.set(`story:${story.id}`, "{");
    const services = await launchServices(platform);

    await importFile(services, await createStoryFile(story));

    expect(platform.keyValueStore.values.get(`story:${story.id}`)).toBe("{");
    expect(listSummaries(services)).toEqual(["Lunch: Cook"]);
  });
});

describe("restoring a backup", () => {
  const backedUpStories = [changeFirstItem({ caption: "Bake" }), buildStory({ title: "Walk" })];

  test("adds to the library and deletes nothing", async () => {
    const services = await launchDevice(story, buildStory({ title: "Garden" }));

    await importFile(services, await createBackupFile(backedUpStories));

    expect(listSummaries(services)).toEqual(["Garden: Step 1", "Lunch (copy): Bake", "Lunch: Cook", "Walk: Step 1"]);
  });

  test("adds nothing the second time", async () => {
    const services = await launchDevice(story);
    await importFile(services, await createBackupFile(backedUpStories));
    const expectedState = await readStorageState(services.platform);

    await importFile(services, await createBackupFile(backedUpStories));

    expect(await readStorageState(services.platform)).toEqual(expectedState);
  });

  test("brings back a deleted story although its duplicate remains", async () => {
    const services = await launchDevice(story);
    await services.storyLibrary.duplicateStory(story);
    await services.storyLibrary.deleteStory(story.id);

    await importFile(services, await createBackupFile([story]));

    expect(listSummaries(services)).toEqual(["Lunch (copy): Cook", "Lunch: Cook"]);
  });
});
