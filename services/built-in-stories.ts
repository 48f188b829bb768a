import * as z from "zod";
import {
  type BuiltInItemEntry,
  type BuiltInStoryEntry,
  STORY_INDEX_ASSET_NAME,
  STORY_PACK_ASSET_NAME,
} from "@/domain/built-in-story-index";
import { createStoryItems, type ItemContent } from "@/domain/story";
import type { AppPlatform } from "@/platform/app-platform";
import { createRecordStore } from "./record-store";
import { runStorageWrite } from "./storage-write-error";
import type { StoryRepository } from "./story-repository";

const BUILT_IN_DIRECTORY = "built-in/";
const installationSchema = z.object({ installedAt: z.iso.datetime() });

interface BuiltInStoryInstaller {
  /** Idempotent, since ids and file names are fixed. It also restores a missing picture. */
  installStories(): Promise<void>;
  hasMissingPicture(): Promise<boolean>;
  readFlag(): Promise<boolean>;
  writeFlag(): Promise<void>;
}

export function createBuiltInStoryInstaller(
  { bundledAssets, fileStore, keyValueStore }: AppPlatform,
  storyRepository: StoryRepository,
): BuiltInStoryInstaller {
  const flagStore = createRecordStore(keyValueStore, "built-in-stories", installationSchema);

  async function installItem(id: string, entry: BuiltInItemEntry): Promise<ItemContent> {
    const { byteOffset, byteCount, ...content } = entry;
    const imageUri = `${BUILT_IN_DIRECTORY}${id}.jpg`;
    const fileUri = fileStore.documentDirectoryUri + imageUri;
    // Android copies the pack to the cache before it is read, so full storage can also fail the read.
    await runStorageWrite(imageUri, async () => {
      if ((await fileStore.getFileSize(fileUri)) !== byteCount) {
        const bytes = await bundledAssets.readAssetRange(STORY_PACK_ASSET_NAME, byteOffset, byteCount);
        await fileStore.deleteFile(fileUri);
        await fileStore.writeFile(fileUri, bytes);
      }
    });
    return {
      ...content,
      id,
      source: "bundled",
      imageUri,
      sourceImageId: `bundled:${id}`,
      symbolSet: null,
      symbolId: null,
      imageCredit: null,
      audioUri: null,
      audioDurationMs: null,
    };
  }

  return {
    async installStories() {
      const entries: BuiltInStoryEntry[] = JSON.parse(await bundledAssets.readAssetText(STORY_INDEX_ASSET_NAME));
      const installedAt = new Date().toISOString();
      const unreadableIds = storyRepository.listUnreadableStoryIds();
      for (const { id, title, items: itemEntries } of entries.filter((entry) => !unreadableIds.includes(entry.id))) {
        const items: ItemContent[] = [];
        for (const [index, itemEntry] of itemEntries.entries()) {
          items.push(await installItem(`${id}-${index + 1}`, itemEntry));
        }
        await storyRepository.writeStory({
          id,
          title,
          isBuiltIn: true,
          createdAt: installedAt,
          updatedAt: installedAt,
          items: createStoryItems(id, items),
        });
      }
    },
    async hasMissingPicture() {
      const items = storyRepository.stories.getValue().flatMap((story) => (story.isBuiltIn ? story.items : []));
      const sizes = await Promise.all(
        items.map((item) => fileStore.getFileSize(fileStore.documentDirectoryUri + item.imageUri)),
      );
      return sizes.includes(null);
    },
    async readFlag() {
      const { value, isUnreadable } = await flagStore.readRecord();
      return value !== null || isUnreadable;
    },
    writeFlag: () => flagStore.writeRecord({ installedAt: new Date().toISOString() }),
  };
}
