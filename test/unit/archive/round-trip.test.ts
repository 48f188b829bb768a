import fc from "fast-check";
import { DEFAULT_SETTINGS } from "@/domain/settings";
import { MAX_CAPTION_LENGTH, MAX_ITEM_COUNT, MAX_TITLE_LENGTH, MIN_ITEM_COUNT, truncateText } from "@/domain/story";
import { SYMBOL_SET_IDS } from "@/domain/symbol-sets";
import { exportStory } from "@/services/archive/export-archive";
import {
  createBackupFile,
  createStoryFile,
  importFile,
  launchDevice,
  listUserStories,
  readStoryContent,
} from "@/test/support/archives";
import { launchServices } from "@/test/support/storage";
import { buildRecording, buildStory } from "@/test/support/stories";

const SAMPLE_TEXTS = [
  "👨‍👩‍👧 at the 🏖️",
  "שלום עולם",
  "ذهبنا إلى البحر",
  "水很酷",
  '<b>"Tea" & ../cake</b>',
  " two\nlines ",
];

function createTextArbitrary(maxLength) {
  return fc
    .oneof(fc.constantFrom("", ...SAMPLE_TEXTS), fc.string({ unit: "grapheme", maxLength, size: "max" }))
    .map((text) => truncateText(text, maxLength));
}

const bytesArbitrary = fc.uint8Array({ maxLength: 300, size: "max" });
const itemArbitrary = fc.record({
  caption: createTextArbitrary(MAX_CAPTION_LENGTH),
  targetWord: fc.option(createTextArbitrary(20)),
  intruderCandidate: fc.boolean(),
  source: fc.constantFrom("camera", "gallery", "symbol", "bundled"),
  symbolSet: fc.option(fc.constantFrom(...SYMBOL_SET_IDS)),
  imageCredit: fc.option(fc.record({ author: fc.string(), license: fc.string() })),
  image: fc.tuple(bytesArbitrary, fc.constantFrom("jpg", "png")),
  audio: fc.option(fc.tuple(bytesArbitrary, fc.constantFrom("m4a", "webm", "mp3"))),
  durationMs: fc.integer({ min: 500, max: 60_000 }),
});
const storyArbitrary = fc.record({
  title: createTextArbitrary(MAX_TITLE_LENGTH).filter((title) => title !== ""),
  items: fc.array(itemArbitrary, { minLength: MIN_ITEM_COUNT, maxLength: MAX_ITEM_COUNT, size: "max" }),
});

/** `image` and `audio` of each item are [bytes, extension]. */
async function saveStoryWithMedia({ mediaStore, storyLibrary }, { title, items }) {
  const storedItems = [];
  for (const { image, audio = null, durationMs, ...fields } of items) {
    const recording = audio && { audioUri: await mediaStore.addBytes(...audio), audioDurationMs: durationMs };
    storedItems.push({ ...fields, ...recording, imageUri: await mediaStore.addBytes(...image) });
  }
  const story = buildStory({ title, items: storedItems });
  await storyLibrary.saveStory(story);
  return story;
}

/** Returns the content of `story` on a second device, after a restart. */
async function transferStory(sender, story) {
  const receiver = await launchDevice();
  await importFile(receiver, (await exportStory(sender, story)).uri);
  const restartedReceiver = await launchServices(receiver.platform);
  return readStoryContent(restartedReceiver, listUserStories(restartedReceiver)[0]);
}

describe("field report: work cannot move to another device", () => {
  test("export then import returns equal text, order and media bytes", async () => {
    const property = fc.asyncProperty(storyArbitrary, async (storyContent) => {
      const sender = await launchDevice();
      const story = await saveStoryWithMedia(sender, storyContent);

      expect(await transferStory(sender, story)).toEqual(readStoryContent(sender, story));
    });

    await fc.assert(property, { seed: 20_270_108, numRuns: 60 });
  });
});

test("keeps a large picture whole when its bytes contain zip signatures", async () => {
  const bytes = Buffer.alloc(400_000, "aPK\x03\x04bPK\x07\x08cPK\x01\x02dPK\x05\x06");
  const sender = await launchDevice();
  const items = [{ image: [bytes, "jpg"] }, { image: [bytes, "png"] }];
  const story = await saveStoryWithMedia(sender, { title: "Signatures", items });

  expect(await transferStory(sender, story)).toEqual(readStoryContent(sender, story));
});

describe("a story with a missing picture and a missing recording", () => {
  async function exportIncompleteStory() {
    const story = buildStory({ items: [{ caption: "Lost", ...buildRecording() }, buildRecording()] });
    const sender = await launchDevice(story);
    await sender.mediaStore.deleteMedia([story.items[0].imageUri, story.items[1].audioUri]);
    return { sender, archive: await exportStory(sender, story) };
  }

  test("is exported with both gaps reported", async () => {
    const { archive } = await exportIncompleteStory();

    expect(archive.omissions).toEqual(["missingPicture", "missingRecording"]);
  });

  test("is imported with both gaps reported", async () => {
    const { archive } = await exportIncompleteStory();

    const { omissions } = await importFile(await launchDevice(), archive.uri);

    expect(omissions).toEqual(["missingPicture", "missingRecording"]);
  });

  test("keeps the caption and the recording of the missing picture", async () => {
    const { archive } = await exportIncompleteStory();
    const receiver = await launchDevice();

    await importFile(receiver, archive.uri);

    const [item] = readStoryContent(receiver, listUserStories(receiver)[0]).items;
    expect(item).toMatchObject({ caption: "Lost", image: null, audio: expect.any(String) });
  });

  test("is a duplicate on the device that exported it", async () => {
    const { sender, archive } = await exportIncompleteStory();

    const { stories } = await importFile(sender, archive.uri);

    expect(stories[0].status).toBe("duplicate");
  });
});

describe("settings", () => {
  const restoreWithSettings = (stagedImport) => stagedImport.addStories({ shouldRestoreSettings: true });

  test("a backup restores them", async () => {
    const receiver = await launchDevice();

    await importFile(receiver, await createBackupFile([buildStory()], { fontSize: "XL" }), restoreWithSettings);

    expect(receiver.settingsRepository.settings.getValue()).toEqual({ ...DEFAULT_SETTINGS, fontSize: "XL" });
  });

  test.each([
    ["sets", "1234", null],
    ["removes", null, "9876"],
  ])("a backup never %s the supporter code", async (_verb, senderCode, receiverCode) => {
    const receiver = await launchDevice();
    await receiver.settingsRepository.updateSettings({ supporterCode: receiverCode });
    const backupUri = await createBackupFile([buildStory()], { supporterCode: senderCode });

    await importFile(receiver, backupUri, restoreWithSettings);

    expect(receiver.settingsRepository.settings.getValue().supporterCode).toBe(receiverCode);
  });

  test("a single story never changes them", async () => {
    const receiver = await launchDevice();
    await receiver.settingsRepository.updateSettings({ fontSize: "S" });

    await importFile(receiver, await createStoryFile(buildStory()), restoreWithSettings);

    expect(receiver.settingsRepository.settings.getValue().fontSize).toBe("S");
  });
});

test("a restored backup keeps the order of its stories on Home", async () => {
  const stories = [2, 3, 1].map((day) => buildStory({ title: `Day ${day}`, createdAt: `2026-01-0${day}T00:00:00Z` }));
  const receiver = await launchDevice();

  await importFile(receiver, await createBackupFile(stories));

  expect(listUserStories(receiver).map((story) => story.title)).toEqual(["Day 3", "Day 2", "Day 1"]);
});

test("a received story comes first on Home, however old it is", async () => {
  const receiver = await launchDevice(buildStory({ title: "Mine", createdAt: "2020-01-01T00:00:00Z" }));

  await importFile(receiver, await createStoryFile(buildStory({ title: "Sent", createdAt: "2010-01-01T00:00:00Z" })));

  expect(listUserStories(receiver).map((story) => story.title)).toEqual(["Sent", "Mine"]);
});
