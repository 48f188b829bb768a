import isDeepEqual from "fast-deep-equal";
import { type ComparableStory, hasEqualText } from "@/domain/archive/story-identity";
import type { ItemContent } from "@/domain/story";
import type { StagedStory, StagingContext, StoryStatus } from "./staged-content";

/** The hash of each item's picture, then of its recording; null for an absent or missing file. */
type MediaHashes = (string | null)[];

export async function hashStoredMedia(context: StagingContext, items: readonly ItemContent[]): Promise<MediaHashes> {
  const { platform, mediaStore } = context.services;
  const hashes: MediaHashes = [];
  for (const mediaUri of items.flatMap((item) => [item.imageUri, item.audioUri])) {
    if (mediaUri !== null && (await mediaStore.hasMedia(mediaUri))) {
      const bytes = await platform.fileStore.readFile(mediaStore.resolveUri(mediaUri));
      hashes.push(await platform.cryptoProvider.hashBytes(bytes));
    } else {
      hashes.push(null);
    }
    await context.monitor.runCheckpoint();
  }
  return hashes;
}

/** Returns the stored story with the text, order and media bytes of `incomingStory`, or null. */
export async function findDuplicate(
  context: StagingContext,
  incomingStory: ComparableStory,
  mediaHashes: MediaHashes,
): Promise<StagedStory | null> {
  for (const story of context.services.storyRepository.stories.getValue()) {
    if (hasEqualText(story, incomingStory) && isDeepEqual(await hashStoredMedia(context, story.items), mediaHashes)) {
      return { ...story, status: "duplicate" };
    }
  }
  return null;
}

/** Returns the status of an incoming story that is no duplicate. A built-in story is never offered for Replace. */
export function getIncomingStatus({ services }: StagingContext, storyId: string): StoryStatus {
  return services.storyRepository.getStory(storyId)?.isBuiltIn === false ? "changed" : "new";
}
