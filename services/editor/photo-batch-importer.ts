import { sortByCaptureTime } from "@/domain/capture-order";
import { appendItem, createItem, getPickLimit, type PickRequest, updateItem } from "@/domain/draft";
import type { AppPlatform } from "@/platform/app-platform";
import type { PickedImage } from "@/platform/image-picker";
import { createObservable, type Observable } from "@/utils/observable";
import { createTaskQueue } from "@/utils/task-queue";
import type { DraftTasks, DraftTaskScope } from "./draft-tasks";
import type { WriteRetrier } from "./write-retrier";
import type { PictureImporter } from "@/services/picture-importer";
import { StorageWriteError } from "@/services/storage-write-error";

/** The numbers of photos that were not added, by cause. */
export interface SkippedPhotoCounts {
  undecodableCount: number;
  excessCount: number;
  unstoredCount: number;
}

interface BatchProgress {
  completedCount: number;
  totalCount: number;
}

interface PhotoBatch {
  request: PickRequest;
  images: readonly PickedImage[];
}

export interface PhotoBatchImporter {
  /** Null unless a batch is being imported. */
  progress: Observable<BatchProgress | null>;
  /** Adds the images to the draft, then deletes the picker's originals, which hold location data. Never rejects. */
  importBatch(batch: PhotoBatch): Promise<SkippedPhotoCounts>;
}

interface PhotoBatchImporterDependencies {
  draftTasks: DraftTasks;
  pictureImporter: PictureImporter;
  platform: AppPlatform;
  writeRetrier: WriteRetrier;
}

export function createPhotoBatchImporter(dependencies: PhotoBatchImporterDependencies): PhotoBatchImporter {
  const { draftTasks, pictureImporter, platform, writeRetrier } = dependencies;
  const { cryptoProvider, fileStore } = platform;
  const progress = createObservable<BatchProgress | null>(null);
  // A photo is decoded at full size, so only one is imported at a time.
  const enqueueTask = createTaskQueue();

  async function importImage(
    uri: string,
    { source, replacedItemId }: PickRequest,
    scope: DraftTaskScope,
  ): Promise<void> {
    const picture = await pictureImporter.importPicture(uri, source);
    const newItem = createItem(cryptoProvider.createUuid(), picture);
    await scope.attachMedia(picture.imageUri, (draft) =>
      replacedItemId === null ? appendItem(draft, newItem) : updateItem(draft, replacedItemId, picture),
    );
  }

  async function importImages(batch: PhotoBatch, scope: DraftTaskScope): Promise<SkippedPhotoCounts> {
    const draft = scope.getDraft();
    const images = sortByCaptureTime(batch.images.slice(0, draft === null ? 0 : getPickLimit(draft, batch.request)));
    let undecodableCount = 0;
    let unstoredCount = 0;

    for (let index = 0; index < images.length && scope.getDraft() !== null; index += 1) {
      const remainingCount = images.length - index;
      progress.setValue({ completedCount: index, totalCount: images.length });
      try {
        await writeRetrier.runWrite(scope, { kind: "photo", count: remainingCount }, () =>
          importImage(images[index].uri, batch.request, scope),
        );
      } catch (error) {
        if (error instanceof StorageWriteError) {
          unstoredCount = remainingCount;
          break;
        }
        undecodableCount += 1;
      }
    }

    if (scope.getDraft() === null) {
      return { undecodableCount: 0, excessCount: 0, unstoredCount: 0 };
    }
    return { undecodableCount, excessCount: batch.images.length - images.length, unstoredCount };
  }

  async function runBatch(batch: PhotoBatch, scope: DraftTaskScope): Promise<SkippedPhotoCounts> {
    const skippedCounts = await importImages(batch, scope);
    await Promise.allSettled(batch.images.map((image) => fileStore.deleteFile(image.uri)));
    progress.setValue(null);
    return skippedCounts;
  }

  return {
    progress,
    importBatch: (batch) => draftTasks.runTask((scope) => enqueueTask(() => runBatch(batch, scope))),
  };
}
