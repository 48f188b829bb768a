import type { AppPlatform } from "@/platform/app-platform";
import { createDraftTasks, type DraftTasks } from "./draft-tasks";
import { createItemMediaEditor, type ItemMediaEditor } from "./item-media-editor";
import { createPhotoBatchImporter, type PhotoBatchImporter } from "./photo-batch-importer";
import { createPhotoPicker, type PhotoPicker } from "./photo-picker";
import { createWriteRetrier, type WriteRetrier } from "./write-retrier";
import type { PictureImporter } from "@/services/picture-importer";
import type { StorageServices } from "@/services/storage-services";

/** The services that bring photos and recordings into the draft. */
export interface EditorServices {
  draftTasks: DraftTasks;
  itemMediaEditor: ItemMediaEditor;
  photoBatchImporter: PhotoBatchImporter;
  photoPicker: PhotoPicker;
  writeRetrier: WriteRetrier;
}

export function createEditorServices(
  platform: AppPlatform,
  storageServices: StorageServices,
  pictureImporter: PictureImporter,
): EditorServices {
  const { fileStore, imagePicker } = platform;
  const { draftRepository, mediaStore } = storageServices;
  const draftTasks = createDraftTasks(storageServices);
  const writeRetrier = createWriteRetrier(draftRepository.draft);
  return {
    draftTasks,
    writeRetrier,
    itemMediaEditor: createItemMediaEditor({ draftTasks, fileStore, mediaStore, pictureImporter, writeRetrier }),
    photoBatchImporter: createPhotoBatchImporter({ draftTasks, pictureImporter, platform, writeRetrier }),
    photoPicker: createPhotoPicker(imagePicker, storageServices),
  };
}
