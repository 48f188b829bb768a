import { isStoryManifest } from "@/domain/archive/story-manifest";
import type { AppServices } from "@/services/app-services";
import { getReferencedMediaUris } from "@/services/referenced-media";
import { createTaskQueue } from "@/utils/task-queue";
import { openBoardPackage } from "./board-package";
import { addStories, replaceStory } from "./commit-import";
import { readIncomingFile } from "./incoming-file";
import { stageForeignBoard } from "./stage-foreign-board";
import { stageStoryArchive } from "./stage-story-archive";
import type { StagedContent, StagedStory } from "./staged-content";
import { createTaskMonitor, type TaskOptions } from "./task-monitor";

/** A verified file, ready for a preview. A rejected addStories or replaceStory changes nothing and can be repeated. */
export interface StagedImport extends StagedContent {
  /** Adds each new story, and each changed story as a second copy. It overwrites and deletes nothing. */
  addStories(options?: TaskOptions & { shouldRestoreSettings?: boolean }): Promise<void>;
  /** Overwrites the stored version of a single changed story. Rejects while that story has an unsaved draft. */
  replaceStory(): Promise<void>;
  /** Deletes the staged media that no story uses. Call it last, whether or not anything was added. Never rejects. */
  releaseMedia(): Promise<void>;
}

function createStagedImport(services: AppServices, content: StagedContent, stagedMediaUris: string[]): StagedImport {
  const enqueueTask = createTaskQueue();

  // A story that is already saved is skipped, so that a repeated call never makes two stories share a file.
  function listUnsavedStories(): StagedStory[] {
    const referencedUris = getReferencedMediaUris(services);
    return content.stories
      .filter((story) => story.status !== "duplicate" && !referencedUris.has(story.items[0].imageUri))
      .map((story) => (content.kind === "backup" ? story : { ...story, createdAt: new Date().toISOString() }));
  }

  return {
    ...content,
    addStories: ({ shouldRestoreSettings = false, ...options } = {}) =>
      enqueueTask(() => {
        const settings = shouldRestoreSettings ? content.settings : null;
        return addStories(services, listUnsavedStories(), settings, createTaskMonitor(options));
      }),
    replaceStory: () =>
      enqueueTask(async () => {
        const [story] = listUnsavedStories();
        if (story !== undefined) {
          await replaceStory(services, story);
        }
      }),
    releaseMedia: () =>
      enqueueTask(() => {
        const referencedUris = getReferencedMediaUris(services);
        return services.mediaStore.deleteMedia(stagedMediaUris.filter((mediaUri) => !referencedUris.has(mediaUri)));
      }),
  };
}

/**
 * Verifies the file at the absolute `sourceUri` and copies its media to the media store, without writing a record.
 * Rejects with ArchiveError or StorageWriteError, and then leaves no file. After a process death, the clean-up at
 * the next launch deletes the staged media.
 */
export function stageImport(
  services: AppServices,
  sourceUri: string,
  options: TaskOptions = {},
): Promise<StagedImport> {
  const { platform, mediaStore } = services;

  return readIncomingFile(platform, sourceUri, async (localUri) => {
    const stagedMediaUris: string[] = [];
    const monitor = createTaskMonitor(options);
    try {
      const boardPackage = await openBoardPackage(platform.fileStore, localUri, monitor);
      const stageContent = isStoryManifest(boardPackage.manifestJson) ? stageStoryArchive : stageForeignBoard;
      const content = await stageContent({ services, boardPackage, monitor, stagedMediaUris });
      return createStagedImport(services, content, stagedMediaUris);
    } catch (error) {
      await mediaStore.deleteMedia(stagedMediaUris);
      throw error;
    }
  });
}
