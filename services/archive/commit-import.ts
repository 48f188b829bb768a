import { createCopyId } from "@/domain/archive/story-identity";
import type { BackupSettings } from "@/domain/archive/story-manifest";
import { createCopyTitle, createStoryItems, type Story } from "@/domain/story";
import type { AppServices } from "@/services/app-services";
import { ignoreError } from "@/utils/ignore-error";
import type { StagedStory } from "./staged-content";
import type { TaskMonitor } from "./task-monitor";

function createStoryRecord({ id, title, createdAt, items }: StagedStory): Story {
  const updatedAt = new Date().toISOString();
  return { id, title, isBuiltIn: false, createdAt, updatedAt, items: createStoryItems(id, items) };
}

/** Returns `story` with an id that no story, unreadable record or draft has. */
function resolveIdConflict(
  { platform, storyRepository, draftRepository }: AppServices,
  story: StagedStory,
): StagedStory {
  const storedStory = storyRepository.getStory(story.id);
  const isIdInUse =
    storedStory !== undefined ||
    storyRepository.listUnreadableStoryIds().includes(story.id) ||
    draftRepository.draft.getValue()?.storyId === story.id;
  return {
    ...story,
    id: isIdInUse ? createCopyId(story.id, platform.cryptoProvider.createUuid()) : story.id,
    title: storedStory?.title === story.title ? createCopyTitle(story.title) : story.title,
  };
}

async function restoreSettings({ settingsRepository }: AppServices, settings: BackupSettings): Promise<void> {
  const previousSettings = settingsRepository.settings.getValue();
  try {
    await settingsRepository.updateSettings(settings);
  } catch (error) {
    await settingsRepository.updateSettings(previousSettings).catch(ignoreError);
    throw error;
  }
}

/** Adds `stories` beside the stored ones, then applies `settings`. A failure removes the added records again. */
export async function addStories(
  services: AppServices,
  stories: readonly StagedStory[],
  settings: BackupSettings | null,
  monitor: TaskMonitor,
): Promise<void> {
  const addedStoryIds: string[] = [];
  monitor.startSteps(stories.length);
  try {
    for (const stagedStory of stories) {
      const story = createStoryRecord(resolveIdConflict(services, stagedStory));
      await services.storyLibrary.saveStory(story);
      addedStoryIds.push(story.id);
      await monitor.completeStep();
    }
    if (settings !== null) {
      await restoreSettings(services, settings);
    }
  } catch (error) {
    // Only the records are removed: the media stays staged for another attempt.
    await Promise.allSettled(addedStoryIds.map(services.storyRepository.removeStory));
    throw error;
  }
}

/** Whether the story with `storyId` has unsaved or pending changes, which a Replace would discard. */
export function hasUnsavedDraft({ draftRepository, draftTasks, storyEditor }: AppServices, storyId: string): boolean {
  const isDraftOpen = draftRepository.draft.getValue()?.storyId === storyId;
  return isDraftOpen && (storyEditor.hasUnsavedChanges() || draftTasks.isBusy.getValue());
}

/** Overwrites the user story that has the id of `story`, in one write. It keeps its position on Home. */
export async function replaceStory(services: AppServices, story: StagedStory): Promise<void> {
  const { draftRepository, storyEditor, storyLibrary, storyRepository } = services;
  if (story.status !== "changed" || hasUnsavedDraft(services, story.id)) {
    throw new Error(`Story ${story.id} cannot be replaced: its status is ${story.status}, or its draft is unsaved`);
  }
  if (draftRepository.draft.getValue()?.storyId === story.id) {
    await storyEditor.discardDraft();
  }
  const { createdAt } = storyRepository.getStory(story.id) ?? story;
  await storyLibrary.saveStory(createStoryRecord({ ...story, createdAt }));
}
