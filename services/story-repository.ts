import { compareStories, type Story, storySchema } from "@/domain/story";
import type { KeyValueStore } from "@/platform/key-value-store";
import { createObservable, type Observable } from "@/utils/observable";
import { decodeRecord, encodeRecord } from "./record-codec";
import { runStorageWrite } from "./storage-write-error";

const STORY_KEY_PREFIX = "story:";

/** Story records, one key each. StoryLibrary adds the handling of their media files. */
export interface StoryRepository {
  /** Sorted by compareStories. */
  stories: Observable<readonly Story[]>;
  loadStories(): Promise<void>;
  getStory(storyId: string): Story | undefined;
  /** The ids of the records that loadStories could not read. writeStory rejects for them. */
  listUnreadableStoryIds(): readonly string[];
  writeStory(story: Story): Promise<void>;
  removeStory(storyId: string): Promise<void>;
}

export function createStoryRepository(keyValueStore: KeyValueStore): StoryRepository {
  const stories = createObservable<readonly Story[]>([]);
  let unreadableStoryIds: string[] = [];

  function listOtherStories(storyId: string): Story[] {
    return stories.getValue().filter((story) => story.id !== storyId);
  }

  return {
    stories,
    async loadStories() {
      const keys = (await keyValueStore.listKeys()).filter((key) => key.startsWith(STORY_KEY_PREFIX));
      const records = (await keyValueStore.getValues(keys)).map((text) => decodeRecord(storySchema, text ?? ""));
      unreadableStoryIds = keys
        .filter((_key, index) => records[index] === null)
        .map((key) => key.slice(STORY_KEY_PREFIX.length));
      stories.setValue(records.filter((story) => story !== null).sort(compareStories));
    },
    getStory: (storyId) => stories.getValue().find((story) => story.id === storyId),
    listUnreadableStoryIds: () => unreadableStoryIds,
    async writeStory(story) {
      const key = STORY_KEY_PREFIX + story.id;
      if (unreadableStoryIds.includes(story.id)) {
        throw new Error(`Record ${key} is unreadable and must not be overwritten`);
      }
      const text = encodeRecord(storySchema, story);
      await runStorageWrite(key, () => keyValueStore.setValue(key, text));
      stories.setValue([story, ...listOtherStories(story.id)].sort(compareStories));
    },
    async removeStory(storyId) {
      const key = STORY_KEY_PREFIX + storyId;
      await runStorageWrite(key, () => keyValueStore.removeValue(key));
      stories.setValue(listOtherStories(storyId));
    },
  };
}
