import { getItemIndex, updateItem } from "@/domain/draft";
import type { FileStore } from "@/platform/file-store";
import { getFileExtension } from "@/utils/get-file-extension";
import { ignoreError } from "@/utils/ignore-error";
import type { DraftTasks, DraftTaskScope } from "./draft-tasks";
import type { WriteRetrier } from "./write-retrier";
import type { MediaStore } from "@/services/media-store";
import type { PictureImporter } from "@/services/picture-importer";

/** Changes the files of one draft item. After a rejection the item is unchanged. */
export interface ItemMediaEditor {
  /** Turns the item's picture, whose media URI is `imageUri`, 90 degrees clockwise. */
  rotatePicture(itemId: string, imageUri: string): Promise<void>;
  /**
   * Call it when the recording starts, so that Save waits for its end. The item keeps its earlier recording when
   * `recording` resolves with null or the user gives up a blocked write.
   */
  attachRecording(itemId: string, recording: Promise<{ fileUri: string; durationMs: number } | null>): Promise<void>;
}

interface ItemMediaEditorDependencies {
  draftTasks: DraftTasks;
  fileStore: FileStore;
  mediaStore: MediaStore;
  pictureImporter: PictureImporter;
  writeRetrier: WriteRetrier;
}

export function createItemMediaEditor(dependencies: ItemMediaEditorDependencies): ItemMediaEditor {
  const { draftTasks, fileStore, mediaStore, pictureImporter, writeRetrier } = dependencies;

  /** Returns the media URI, or null after a blocked write was given up. */
  async function storeAudio(fileUri: string, scope: DraftTaskScope): Promise<string | null> {
    try {
      return await writeRetrier.runWrite(scope, { kind: "recording", count: 1 }, () =>
        mediaStore.addFile(fileUri, getFileExtension(fileUri)),
      );
    } catch {
      await fileStore.deleteFile(fileUri).catch(ignoreError);
      return null;
    }
  }

  return {
    rotatePicture: (itemId, imageUri) =>
      draftTasks.runTask(async ({ attachMedia }) => {
        const image = await pictureImporter.rotateImage(imageUri);
        await attachMedia(image.imageUri, (draft) => {
          const isPictureUnchanged = draft.items[getItemIndex(draft, itemId)]?.imageUri === imageUri;
          return isPictureUnchanged ? updateItem(draft, itemId, image) : draft;
        });
      }),
    attachRecording: (itemId, recording) =>
      draftTasks.runTask(async (scope) => {
        const audio = await recording;
        if (audio === null) {
          return;
        }
        const audioUri = await storeAudio(audio.fileUri, scope);
        if (audioUri !== null) {
          const audioDurationMs = Math.round(audio.durationMs);
          await scope.attachMedia(audioUri, (draft) => updateItem(draft, itemId, { audioUri, audioDurationMs }));
        }
      }),
  };
}
