import { randomUUID } from "node:crypto";
import fs from "node:fs";
import { fileURLToPath } from "node:url";
import { createImageBytes } from "./image-codec";

/** A photo is { bytes?, capturedAt? } plus the options of createImageBytes. */
export function createFakeImagePicker(fileStore) {
  // The system picker writes its copy itself, so injected storage faults do not apply.
  function copyToCache({ bytes, capturedAt = null, ...imageOptions }) {
    const uri = `${fileStore.cacheDirectoryUri}${randomUUID()}.jpeg`;
    fs.mkdirSync(fileURLToPath(fileStore.cacheDirectoryUri), { recursive: true });
    fs.writeFileSync(fileURLToPath(uri), bytes ?? createImageBytes(imageOptions));
    return { uri, capturedAt };
  }

  function createResult(isDenied, photos) {
    if (isDenied) {
      return { status: "denied" };
    }
    return photos.length === 0 ? { status: "cancelled" } : { status: "picked", images: photos.map(copyToCache) };
  }

  const picker = {
    /** The photos that the user selects in each gallery visit. An empty array cancels. */
    galleryPhotos: [{}],
    cameraPhotos: [{}],
    /** The photos of a pick during which the process ended. */
    pendingPhotos: [],
    isCameraDenied: false,
    isGalleryDenied: false,
    /** The maxImageCount of each gallery visit. */
    requestedImageCounts: [],
    takePhoto: async () => createResult(picker.isCameraDenied, picker.cameraPhotos),
    async pickImages(maxImageCount) {
      picker.requestedImageCounts.push(maxImageCount);
      return createResult(picker.isGalleryDenied, picker.galleryPhotos);
    },
    getPendingImages: async () => picker.pendingPhotos.splice(0).map(copyToCache),
  };
  return picker;
}
