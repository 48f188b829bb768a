import { createCopyTitle, createStoryItems, type ItemContent, listMediaUris, type Story } from "@/domain/story";
import type { CryptoProvider } from "@/platform/crypto-provider";
import { getFileExtension } from "@/utils/get-file-extension";
import { ignoreError } from "@/utils/ignore-error";
import { createObservable, type Observable } from "@/utils/observable";
import type { DraftRepository } from "./draft-repository";
import type { HistoryRepository } from "./history-repository";
import { createMissingMediaUri, type MediaStore } from "./media-store";
import type { StoryRepository } from "./story-repository";

/** Changes a story and its media in an order that leaves the old or the new version whole after any failure. */
export interface StoryLibrary {
  lastSavedStory: Observable<Story | null>;
  /** Writes the record, whose media must exist, then deletes the media that only the previous version used. */
  saveStory(story: Story): Promise<void>;
  /** Returns a new user story with copies of all media. */
  duplicateStory(story: Story): Promise<Story>;
  deleteStory(storyId: string): Promise<void>;
  /** Deletes those of `mediaUris` that neither the story with `storyId` nor the draft references. */
  releaseMedia(storyId: string, mediaUris: readonly string[]): Promise<void>;
}

interface StoryLibraryDependencies {
  storyRepository: StoryRepository;
  draftRepository: DraftRepository;
  historyRepository: HistoryRepository;
  mediaStore: MediaStore;
  cryptoProvider: CryptoProvider;
}

export function createStoryLibrary(dependencies: StoryLibraryDependencies): StoryLibrary {
  const { storyRepository, draftRepository, historyRepository, mediaStore, cryptoProvider } = dependencies;
  const lastSavedStory = createObservable<Story | null>(null);

  function listSavedMediaUris(storyId: string): string[] {
    return listMediaUris(storyRepository.getStory(storyId)?.items ?? []);
  }

  // Two stories never share a file, so no other story has to be read.
  async function releaseMedia(storyId: string, mediaUris: readonly string[]): Promise<void> {
    const referencedUris = new Set([...listSavedMediaUris(storyId), ...draftRepository.listReferencedMediaUris()]);
    await mediaStore.deleteMedia(mediaUris.filter((mediaUri) => !referencedUris.has(mediaUri)));
  }

  async function saveStory(story: Story): Promise<void> {
    const previousMediaUris = listSavedMediaUris(story.id);
    await storyRepository.writeStory(story);
    lastSavedStory.setValue(story);
    await releaseMedia(story.id, previousMediaUris);
  }

  async function deleteStory(storyId: string): Promise<void> {
    const mediaUris = listSavedMediaUris(storyId);
    await storyRepository.removeStory(storyId);
    await releaseMedia(storyId, mediaUris);
    await historyRepository.removeDeletedStoryEntries().catch(ignoreError);
  }

  async function duplicateStory(story: Story): Promise<Story> {
    const copiedUris: string[] = [];

    // A missing file stays missing in the copy, where the user can replace it.
    async function copyExistingMedia(mediaUri: string): Promise<string> {
      if (!(await mediaStore.hasMedia(mediaUri))) {
        return createMissingMediaUri(cryptoProvider.createUuid(), getFileExtension(mediaUri));
      }
      const copiedUri = await mediaStore.copyMedia(mediaUri);
      copiedUris.push(copiedUri);
      return copiedUri;
    }

    try {
      const items: ItemContent[] = [];
      for (const item of story.items) {
        const imageUri = await copyExistingMedia(item.imageUri);
        const audioUri = item.audioUri === null ? null : await copyExistingMedia(item.audioUri);
        items.push({ ...item, id: cryptoProvider.createUuid(), imageUri, audioUri });
      }
      const id = cryptoProvider.createUuid();
      const timestamp = new Date().toISOString();
      const copy: Story = {
        id,
        title: createCopyTitle(story.title),
        isBuiltIn: false,
        createdAt: timestamp,
        updatedAt: timestamp,
        items: createStoryItems(id, items),
      };
      await saveStory(copy);
      return copy;
    } catch (error) {
      await mediaStore.deleteMedia(copiedUris);
      throw error;
    }
  }

  return { lastSavedStory, saveStory, duplicateStory, deleteStory, releaseMedia };
}
