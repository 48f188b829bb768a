import { ImageManipulator } from "expo-image-manipulator";
import { imageCodec } from "@/platform/expo/image-codec";

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
}));

const PHOTO_SIZE = { width: 3000, height: 4000 };
const REDUCED_SIZE = { width: 1200, height: 1600 };
const CORRUPT_URI = "file:///cache/corrupt.jpg";

const unreleasedObjects = new Set();
const saveAsync = jest.fn(async () => ({ uri: "file:///cache/encoded.jpg", ...REDUCED_SIZE }));
let transforms;

function createSharedObject(members) {
  const sharedObject = { ...members, release: () => unreleasedObjects.delete(sharedObject) };
  unreleasedObjects.add(sharedObject);
  return sharedObject;
}

function createContext(source) {
  return createSharedObject({
    resize: (size) => transforms.push({ size }),
    rotate: (degrees) => transforms.push({ degrees }),
    async renderAsync() {
      if (source === CORRUPT_URI) {
        throw new Error("Could not load the image");
      }
      return createSharedObject({ ...PHOTO_SIZE, saveAsync });
    },
  });
}

async function reencodePhoto(options) {
  const image = await imageCodec.decodeImage("file:///cache/photo.heic");
  return image
    .encodeImage({ size: PHOTO_SIZE, rotationDegrees: 0, format: "jpeg", ...options })
    .finally(image.releaseImage);
}

beforeEach(() => {
  transforms = [];
  unreleasedObjects.clear();
  ImageManipulator.manipulate.mockImplementation(createContext);
});

test("resizes before it rotates", async () => {
  await reencodePhoto({ size: REDUCED_SIZE, rotationDegrees: 90 });

  expect(transforms).toEqual([{ size: REDUCED_SIZE }, { degrees: 90 }]);
});

test("does not redraw an image that keeps its size and rotation", async () => {
  await reencodePhoto();

  expect(transforms).toEqual([]);
});

test.each(["jpeg", "png"])("saves %s with an explicit quality", async (format) => {
  await reencodePhoto({ format });

  expect(saveAsync).toHaveBeenLastCalledWith({ format, compress: 0.8 });
});

test("releases every bitmap after encoding", async () => {
  await reencodePhoto();

  expect(unreleasedObjects.size).toBe(0);
});

test("releases every bitmap when saving fails", async () => {
  saveAsync.mockRejectedValueOnce(new Error("ENOSPC"));

  await expect(reencodePhoto()).rejects.toThrow("ENOSPC");
  expect(unreleasedObjects.size).toBe(0);
});

test("releases the context of an undecodable file", async () => {
  await expect(imageCodec.decodeImage(CORRUPT_URI)).rejects.toThrow("Could not load");
  expect(unreleasedObjects.size).toBe(0);
});
