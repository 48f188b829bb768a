import {
  getPendingResultAsync,
  type ImagePickerAsset,
  type ImagePickerOptions,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import type { ImagePicker, PickedImage, PickResult } from "@/platform/image-picker";
import { hasErrorCode } from "./has-error-code";

/** A quality of 1 copies the original file, so that a picture is compressed only once, by the image codec. */
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: ["images"], quality: 1, exif: true };

function convertAsset({ uri, exif }: ImagePickerAsset): PickedImage {
  return { uri, capturedAt: typeof exif?.DateTimeOriginal === "string" ? exif.DateTimeOriginal : null };
}

async function waitForPick(pendingResult: Promise<ImagePickerResult>): Promise<PickResult> {
  try {
    const result = await pendingResult;
    return result.canceled ? { status: "cancelled" } : { status: "picked", images: result.assets.map(convertAsset) };
  } catch (error) {
    // On Android 7 to 9 the camera also requests the storage permission.
    if (hasErrorCode(error, "ERR_USER_REJECTED_PERMISSIONS")) {
      return { status: "denied" };
    }
    throw error;
  }
}

export const imagePicker: ImagePicker = {
  async takePhoto() {
    const { granted } = await requestCameraPermissionsAsync();
    return granted ? waitForPick(launchCameraAsync(PICKER_OPTIONS)) : { status: "denied" };
  },
  async pickImages(maxImageCount) {
    // A selectionLimit of 0 means no limit.
    if (maxImageCount < 1) {
      throw new RangeError(`maxImageCount must be at least 1, but is ${maxImageCount}`);
    }
    return waitForPick(
      launchImageLibraryAsync({
        ...PICKER_OPTIONS,
        allowsMultipleSelection: maxImageCount > 1,
        orderedSelection: maxImageCount > 1,
        selectionLimit: maxImageCount,
      }),
    );
  },
  async getPendingImages() {
    const result = await getPendingResultAsync();
    return result !== null && "assets" in result && !result.canceled ? result.assets.map(convertAsset) : [];
  },
};
