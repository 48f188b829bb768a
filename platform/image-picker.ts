export interface PickedImage {
  /** The absolute URI of the app's own copy, in the cache directory. */
  uri: string;
  /** EXIF DateTimeOriginal, "YYYY:MM:DD HH:MM:SS" in local time, or null when the file has none. */
  capturedAt: string | null;
}

export type PickResult = { status: "picked"; images: PickedImage[] } | { status: "cancelled" } | { status: "denied" };

export interface ImagePicker {
  /** Requests the camera permission first. */
  takePhoto(): Promise<PickResult>;
  /** Returns images in selection order. `maxImageCount` is at least 1; some Android pickers ignore it. */
  pickImages(maxImageCount: number): Promise<PickResult>;
  /** Returns, once, the images of a pick during which Android ended the process. */
  getPendingImages(): Promise<PickedImage[]>;
}
