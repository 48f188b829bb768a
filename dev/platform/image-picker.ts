import ExifReader from "exifreader";
import type { ImagePicker, PickedImage, PickResult } from "@/platform/image-picker";
import { chooseFiles } from "./choose-files";
import { writeCacheBlob } from "./file-store";

async function copyToCache(file: File): Promise<PickedImage> {
  const tags = await ExifReader.load(file).catch(() => null);
  return { uri: await writeCacheBlob(file, "image"), capturedAt: tags?.DateTimeOriginal?.description ?? null };
}

async function createResult(files: File[]): Promise<PickResult> {
  if (files.length === 0) {
    return { status: "cancelled" };
  }
  return { status: "picked", images: await Promise.all(files.map(copyToCache)) };
}

export const imagePicker: ImagePicker = {
  async takePhoto() {
    // The file chooser needs no permission. Blocking the camera for the site shows the refused state.
    if ((await navigator.permissions.query({ name: "camera" })).state === "denied") {
      return { status: "denied" };
    }
    return createResult(await chooseFiles({ accept: "image/*", capture: "environment" }));
  },
  pickImages: async (maxImageCount) =>
    createResult(await chooseFiles({ accept: "image/*,.heic", multiple: maxImageCount > 1 })),
  getPendingImages: async () => [],
};
