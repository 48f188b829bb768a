import * as expoImagePicker from "expo-image-picker";
import { imagePicker } from "@/platform/expo/image-picker";

jest.mock("expo-image-picker", () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const PICKER_RESULT = {
  canceled: false,
  assets: [
    { uri: "file:///cache/1.heic", exif: { DateTimeOriginal: "2026:05:01 10:00:00", GPSLatitude: 51.5 } },
    { uri: "file:///cache/2.png", exif: null },
  ],
};
const EXPECTED_IMAGES = [
  { uri: "file:///cache/1.heic", capturedAt: "2026:05:01 10:00:00" },
  { uri: "file:///cache/2.png", capturedAt: null },
];

beforeEach(() => {
  jest.clearAllMocks();
  expoImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  expoImagePicker.launchImageLibraryAsync.mockResolvedValue(PICKER_RESULT);
});

test("returns each image with its capture time and no other metadata", async () => {
  expect(await imagePicker.pickImages(8)).toEqual({ status: "picked", images: EXPECTED_IMAGES });
});

test("asks the gallery for original files in selection order", async () => {
  await imagePicker.pickImages(8);

  expect(expoImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsMultipleSelection: true, orderedSelection: true, selectionLimit: 8, quality: 1 }),
  );
});

test("never opens the gallery without a selection limit", async () => {
  await expect(imagePicker.pickImages(0)).rejects.toThrow(RangeError);
  expect(expoImagePicker.launchImageLibraryAsync).not.toHaveBeenCalled();
});

test("reports a cancelled pick", async () => {
  expoImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await imagePicker.pickImages(1)).toEqual({ status: "cancelled" });
});

test("rejects when the gallery cannot read an image", async () => {
  expoImagePicker.launchImageLibraryAsync.mockRejectedValue(new Error("Failed to read picked image"));

  await expect(imagePicker.pickImages(1)).rejects.toThrow("Failed to read");
});

test("does not open the camera when its permission is refused", async () => {
  expoImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await imagePicker.takePhoto()).toEqual({ status: "denied" });
  expect(expoImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test("reports a permission that the camera itself requested and the user refused", async () => {
  const error = Object.assign(new Error("User rejected permissions"), { code: "ERR_USER_REJECTED_PERMISSIONS" });
  expoImagePicker.launchCameraAsync.mockRejectedValue(error);

  expect(await imagePicker.takePhoto()).toEqual({ status: "denied" });
});

test("returns the images that were picked while Android ended the process", async () => {
  expoImagePicker.getPendingResultAsync.mockResolvedValue(PICKER_RESULT);

  expect(await imagePicker.getPendingImages()).toEqual(EXPECTED_IMAGES);
});

test.each([null, { code: "ERR_FAILED_TO_PICK_MEDIA" }, { canceled: true, assets: null }])(
  "returns no images for the pending result %j",
  async (pendingResult) => {
    expoImagePicker.getPendingResultAsync.mockResolvedValue(pendingResult);

    expect(await imagePicker.getPendingImages()).toEqual([]);
  },
);
