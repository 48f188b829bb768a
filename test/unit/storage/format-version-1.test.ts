import fs from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { readLastBackupTime } from "@/services/archive/last-backup";
import { createFakePlatform } from "@/test/fakes/fake-platform";
import records from "@/test/fixtures/storage-v1/records.json";
import { launchServices, listStoredMediaUris } from "@/test/support/storage";

// The fixture is what version 1 stores on users' phones. Never edit it: when the format changes, add a migration.
const DOCUMENT_DIRECTORY = path.resolve("test/fixtures/storage-v1/documents");
const STORY_ID = "6f1d2c3a-8b47-4e0a-9c55-2d7e1b90a4f3";

let services;

beforeAll(async () => {
  const platform = createFakePlatform();
  Object.entries(records).forEach(([key, record]) => platform.keyValueStore.values.set(key, JSON.stringify(record)));
  fs.cpSync(DOCUMENT_DIRECTORY, fileURLToPath(platform.fileStore.documentDirectoryUri), { recursive: true });
  services = await launchServices(platform);
});

function getStoredFields(key) {
  const { schemaVersion, ...fields } = records[key];
  return fields;
}

test("opens a version 1 story with every field", () => {
  expect(services.storyRepository.getStory(STORY_ID)).toMatchObject(getStoredFields(`story:${STORY_ID}`));
});

test("keeps every version 1 media file through the clean-up", async () => {
  const expectedUris = fs.readdirSync(path.join(DOCUMENT_DIRECTORY, "media")).map((fileName) => `media/${fileName}`);

  expect(await listStoredMediaUris(services.platform)).toEqual(expectedUris.sort());
});

test("opens version 1 settings", () => {
  expect(services.settingsRepository.settings.getValue()).toMatchObject(getStoredFields("settings"));
});

test("opens a version 1 draft", () => {
  expect(services.draftRepository.draft.getValue()).toMatchObject(getStoredFields("draft"));
});

test("opens a version 1 history", async () => {
  expect(await services.historyRepository.readHistory()).toMatchObject(getStoredFields("history"));
});

test("opens a version 1 backup time", async () => {
  expect(await readLastBackupTime(services.platform.keyValueStore)).toBe(records["last-backup"].createdAt);
});
