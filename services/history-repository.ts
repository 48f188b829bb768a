import { addHistoryEntry, type HistoryEntry, historySchema } from "@/domain/history";
import type { KeyValueStore } from "@/platform/key-value-store";
import { createTaskQueue } from "@/utils/task-queue";
import { createRecordStore } from "./record-store";
import type { StoryRepository } from "./story-repository";

export interface StoredHistory {
  entries: HistoryEntry[];
  isUnreadable: boolean;
}

/** Reads its record on demand, never at start-up. Operations run in call order. */
export interface HistoryRepository {
  readHistory(): Promise<StoredHistory>;
  addEntry(entry: HistoryEntry): Promise<void>;
  /** addEntry removes them too, which completes a removal that failed or was interrupted. */
  removeDeletedStoryEntries(): Promise<void>;
  clearHistory(): Promise<void>;
}

export function createHistoryRepository(
  keyValueStore: KeyValueStore,
  storyRepository: StoryRepository,
): HistoryRepository {
  const recordStore = createRecordStore(keyValueStore, "history", historySchema);
  const enqueueTask = createTaskQueue();

  async function readHistory(): Promise<StoredHistory> {
    const { value, isUnreadable } = await recordStore.readRecord();
    return { entries: value?.entries ?? [], isUnreadable };
  }

  // A story whose record is unreadable was not deleted, so it keeps its entries.
  function excludeDeletedStories(entries: readonly HistoryEntry[]): HistoryEntry[] {
    const readableStoryIds = storyRepository.stories.getValue().map((story) => story.id);
    const storyIds = new Set([...readableStoryIds, ...storyRepository.listUnreadableStoryIds()]);
    return entries.filter((entry) => storyIds.has(entry.storyId));
  }

  async function addEntry(entry: HistoryEntry): Promise<void> {
    const { entries } = await readHistory();
    await recordStore.writeRecord({ entries: addHistoryEntry(excludeDeletedStories(entries), entry) });
  }

  async function removeDeletedStoryEntries(): Promise<void> {
    const { entries } = await readHistory();
    const remainingEntries = excludeDeletedStories(entries);
    if (remainingEntries.length < entries.length) {
      await recordStore.writeRecord({ entries: remainingEntries });
    }
  }

  return {
    readHistory: () => enqueueTask(readHistory),
    addEntry: (entry) => enqueueTask(() => addEntry(entry)),
    removeDeletedStoryEntries: () => enqueueTask(removeDeletedStoryEntries),
    clearHistory: () => enqueueTask(() => recordStore.writeRecord(null)),
  };
}
