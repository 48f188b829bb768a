import { randomUUID } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { listMediaUris } from "@/domain/story";
import { exportBackup, exportStory } from "@/services/archive/export-archive";
import { stageImport } from "@/services/archive/stage-import";
import { createFakePlatform } from "@/test/fakes/fake-platform";
import { launchServices, listStoredMediaUris, storeStory } from "./storage";
import { createTemporaryDirectory } from "./temporary-directory";

/** Launches the services of a fresh installation that holds `stories` (from buildStory). */
export async function launchDevice(...stories) {
  const services = await launchServices(createFakePlatform());
  for (const story of stories) {
    await storeStory(services.platform, services, story);
  }
  return services;
}

/** Returns the URI of the file that another device sends for `story`. Equal media URIs give equal bytes. */
export async function createStoryFile(story) {
  return (await exportStory(await launchDevice(story), story)).uri;
}

export async function createBackupFile(stories, settings = {}) {
  const services = await launchDevice(...stories);
  await services.settingsRepository.updateSettings(settings);
  return (await exportBackup(services)).uri;
}

/** Writes bytes or text outside the app's directories, and returns the file's URI. */
export function writeExternalFile(content, fileName = randomUUID()) {
  const filePath = path.join(createTemporaryDirectory(), fileName);
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, content);
  return pathToFileURL(filePath).href;
}

export function readFileBytes(uri) {
  return fs.readFileSync(fileURLToPath(uri));
}

export function readZipEntries(uri) {
  return unzipSync(readFileBytes(uri));
}

export function readJsonEntry(uri, entryName) {
  return JSON.parse(strFromU8(readZipEntries(uri)[entryName]));
}

/** Returns the URI of a copy of the archive at `uri` in which each of `changedEntries` is replaced by its JSON. */
export function rewriteArchive(uri, changedEntries) {
  const entries = readZipEntries(uri);
  for (const [entryName, json] of Object.entries(changedEntries)) {
    entries[entryName] = strToU8(JSON.stringify(json));
  }
  return writeExternalFile(zipSync(entries, { level: 0 }));
}

/** Stages the file at `uri`, runs `commitImport` on it and releases it, as the Receive screen does. */
export async function importFile(services, uri, commitImport = (stagedImport) => stagedImport.addStories()) {
  const stagedImport = await stageImport(services, uri);
  try {
    await commitImport(stagedImport);
  } finally {
    await stagedImport.releaseMedia();
  }
  return stagedImport;
}

export function listUserStories(services) {
  return services.storyRepository.stories.getValue().filter((story) => !story.isBuiltIn);
}

export function listReferencedMediaUris(services) {
  return listUserStories(services)
    .flatMap((story) => listMediaUris(story.items))
    .sort();
}

/** Returns everything in `story` that a transfer must keep, with media as hex; null for a missing file. */
export function readStoryContent({ mediaStore, platform }, story) {
  function readMedia(mediaUri) {
    const uri = mediaUri === null ? null : mediaStore.resolveUri(mediaUri);
    return uri !== null && platform.fileStore.hasFile(uri) ? readFileBytes(uri).toString("hex") : null;
  }

  const items = story.items.map(({ id, storyId, imageUri, audioUri, ...fields }) => ({
    ...fields,
    image: readMedia(imageUri),
    audio: readMedia(audioUri),
  }));
  return { title: story.title, items };
}

/** Returns the stored records and media file names, to assert that nothing changed. */
export async function readStorageState(platform) {
  return { records: Object.fromEntries(platform.keyValueStore.values), mediaUris: await listStoredMediaUris(platform) };
}
