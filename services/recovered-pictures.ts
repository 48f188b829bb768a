import { createEmptyDraft, createItem, createStoryFromDraft } from "@/domain/draft";
import { IMAGE_EXTENSIONS } from "@/domain/image";
import { type ItemContent, listMediaUris, MAX_ITEM_COUNT } from "@/domain/story";
import { getFileExtension } from "@/utils/get-file-extension";
import type { AppServices } from "./app-services";
import type { MediaStore } from "./media-store";
import { StorageWriteError } from "./storage-write-error";

const STORY_TITLE = "Found pictures";

/** Lists the pictures that lost their records when the system reset the key-value store, oldest first. */
export async function listRecoveredImageUris(mediaStore: MediaStore): Promise<string[]> {
  const mediaUris = await mediaStore.listRecoveredMediaUris();
  return mediaUris.filter((mediaUri) => Object.values(IMAGE_EXTENSIONS).includes(getFileExtension(mediaUri)));
}

async function saveAsStory(services: AppServices, imageUris: string[]): Promise<void> {
  const { mediaStore, pictureImporter, platform, storyLibrary } = services;
  const items: ItemContent[] = [];
  const importedUris: string[] = [];

  async function importImage(imageUri: string): Promise<void> {
    const fileUri = mediaStore.resolveUri(imageUri);
    try {
      items.push(
        createItem(platform.cryptoProvider.createUuid(), await pictureImporter.importPicture(fileUri, "gallery")),
      );
      importedUris.push(imageUri);
    } catch (error) {
      if (error instanceof StorageWriteError) {
        throw error;
      }
      // An undecodable file is kept, under a name that is not listed again.
      await platform.fileStore.moveFile(fileUri, `${fileUri}.undecodable`);
    }
  }

  try {
    for (const imageUri of imageUris) {
      await importImage(imageUri);
    }
    if (items.length === 1) {
      // A story needs two items. The user can replace the second one.
      await importImage(importedUris[0]);
    }
    if (items.length > 0) {
      const draft = { ...createEmptyDraft(platform.cryptoProvider.createUuid()), title: STORY_TITLE, items };
      await storyLibrary.saveStory(createStoryFromDraft(draft, undefined, new Date().toISOString()));
    }
  } catch (error) {
    await mediaStore.deleteMedia(listMediaUris(items));
    throw error;
  }
  await mediaStore.deleteMedia(importedUris);
}

/** Saves the recovered pictures as stories of similar length. A recovered file is deleted once its story is saved. */
export async function restoreRecoveredPictures(services: AppServices): Promise<void> {
  const imageUris = await listRecoveredImageUris(services.mediaStore);
  const storyCount = Math.ceil(imageUris.length / MAX_ITEM_COUNT);
  const itemCount = Math.ceil(imageUris.length / storyCount);
  for (let startIndex = 0; startIndex < imageUris.length; startIndex += itemCount) {
    await saveAsStory(services, imageUris.slice(startIndex, startIndex + itemCount));
  }
}
