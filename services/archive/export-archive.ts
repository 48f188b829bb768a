import { createArchiveFileName, createBackupFileName } from "@/domain/archive/file-names";
import { encodeJson } from "@/domain/archive/json-document";
import type { MediaKind } from "@/domain/archive/media-types";
import type { Omission } from "@/domain/archive/omissions";
import { MANIFEST_PATH, OPEN_BOARD_FORMAT } from "@/domain/archive/open-board-format";
import { createStoryBoard, type ExportedItem } from "@/domain/archive/story-board";
import {
  ARCHIVE_VERSION,
  type BackupSettings,
  backupSettingsSchema,
  SETTINGS_PATH,
  type StoryManifest,
} from "@/domain/archive/story-manifest";
import type { Story } from "@/domain/story";
import type { AppServices } from "@/services/app-services";
import { createExclusiveTemporaryUri, createTemporaryUri } from "@/services/temporary-files";
import { getFileExtension } from "@/utils/get-file-extension";
import { createTaskMonitor, type TaskMonitor, type TaskOptions } from "./task-monitor";
import { openZipWriter, type ZipWriter } from "./zip-writer";

export interface ExportedArchive {
  /** The absolute URI of a temporary file. */
  uri: string;
  byteCount: number;
  /** Missing media files and, for a backup, unreadable story records. */
  omissions: Omission[];
}

interface ArchiveContent {
  stories: readonly Story[];
  /** Null for a single story. */
  settings: BackupSettings | null;
}

async function writeEntries(
  { platform, mediaStore }: AppServices,
  { stories, settings }: ArchiveContent,
  zipWriter: ZipWriter,
  monitor: TaskMonitor,
): Promise<Omission[]> {
  const omissions: Omission[] = [];
  const manifest: StoryManifest = {
    format: OPEN_BOARD_FORMAT,
    root: "boards/1.obf",
    paths: { boards: {}, images: {}, sounds: {} },
    ext_andthen_version: ARCHIVE_VERSION,
    ext_andthen_kind: settings === null ? "story" : "backup",
    ext_andthen_sha256: {},
  };

  async function addHashedEntry(path: string, bytes: Uint8Array): Promise<string> {
    manifest.ext_andthen_sha256[path] = await platform.cryptoProvider.hashBytes(bytes);
    await zipWriter.addEntry(path, bytes);
    return path;
  }

  async function addMedia(kind: MediaKind, key: string, mediaUri: string): Promise<string | null> {
    if (!(await mediaStore.hasMedia(mediaUri))) {
      omissions.push(kind === "images" ? "missingPicture" : "missingRecording");
      return null;
    }
    const bytes = await platform.fileStore.readFile(mediaStore.resolveUri(mediaUri));
    return addHashedEntry(`${kind}/${key}.${getFileExtension(mediaUri)}`, bytes);
  }

  async function addStory(story: Story, boardNumber: number): Promise<void> {
    const exportedItems: ExportedItem[] = [];
    for (const [index, item] of story.items.entries()) {
      const key = `${boardNumber}-${index + 1}`;
      const imagePath = await addMedia("images", key, item.imageUri);
      const soundPath = item.audioUri === null ? null : await addMedia("sounds", key, item.audioUri);
      exportedItems.push({ item, key, imagePath, soundPath });
      await monitor.completeStep();
    }
    const board = createStoryBoard(story, exportedItems);
    board.images.forEach(({ id, path }) => (manifest.paths.images[id] = path));
    board.sounds.forEach(({ id, path }) => (manifest.paths.sounds[id] = path));
    manifest.paths.boards[board.id] = await addHashedEntry(`boards/${boardNumber}.obf`, encodeJson(board));
  }

  for (const [index, story] of stories.entries()) {
    await addStory(story, index + 1);
  }
  if (settings !== null) {
    await addHashedEntry(SETTINGS_PATH, encodeJson(settings));
  }
  await zipWriter.addEntry(MANIFEST_PATH, encodeJson(manifest));
  return omissions;
}

/** Holds one media file in memory at a time. A step is one picture. A failure leaves no file. */
async function exportArchive(
  services: AppServices,
  uri: string,
  content: ArchiveContent,
  options: TaskOptions,
): Promise<ExportedArchive> {
  const monitor = createTaskMonitor(options);
  monitor.startSteps(content.stories.flatMap((story) => story.items).length);
  const zipWriter = await openZipWriter(services.platform.fileStore, uri, monitor);
  try {
    const omissions = await writeEntries(services, content, zipWriter, monitor);
    return { uri, omissions, byteCount: await zipWriter.finishFile() };
  } catch (error) {
    await zipWriter.deleteFile();
    throw error;
  }
}

export function exportStory(services: AppServices, story: Story, options: TaskOptions = {}): Promise<ExportedArchive> {
  const uri = createTemporaryUri(services.platform, createArchiveFileName(story.title));
  return exportArchive(services, uri, { stories: [story], settings: null }, options);
}

/** Exports all user stories and the settings. Deletes the previous backup's file, which is as large as the library. */
export async function exportBackup(services: AppServices, options: TaskOptions = {}): Promise<ExportedArchive> {
  const stories = services.storyRepository.stories.getValue().filter((story) => !story.isBuiltIn);
  if (stories.length === 0) {
    throw new RangeError("The library has no user story, and an archive requires a root board");
  }
  const settings = backupSettingsSchema.parse(services.settingsRepository.settings.getValue());
  const uri = await createExclusiveTemporaryUri(services.platform, "backup", createBackupFileName(new Date()));
  const archive = await exportArchive(services, uri, { stories, settings }, options);
  const unreadableStories = services.storyRepository.listUnreadableStoryIds().map((): Omission => "unreadableStory");
  return { ...archive, omissions: [...unreadableStories, ...archive.omissions] };
}
