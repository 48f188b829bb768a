import { listRecoveredImageUris, restoreRecoveredPictures } from "@/services/recovered-pictures";
import { createFakePlatform } from "@/test/fakes/fake-platform";
import { createImageBytes, UNDECODABLE_IMAGE_BYTES } from "@/test/fakes/image-codec";
import { launchServices } from "@/test/support/storage";

function createImages(imageCount) {
  return Array.from({ length: imageCount }, () => createImageBytes());
}

async function launchAfterStoreReset(images) {
  const platform = createFakePlatform();
  const { mediaStore } = await launchServices(platform);
  await Promise.all(images.map((bytes) => mediaStore.addBytes(bytes, "jpg")));
  platform.keyValueStore.values.clear();
  return launchServices(platform);
}

function listUserStoryLengths({ storyRepository }) {
  return storyRepository.stories.getValue().flatMap((story) => (story.isBuiltIn ? [] : [story.items.length]));
}

test.each([
  { imageCount: 1, expectedLengths: [2] },
  { imageCount: 20, expectedLengths: [20] },
  { imageCount: 21, expectedLengths: [10, 11] },
])("saves $imageCount pictures as stories of $expectedLengths", async ({ imageCount, expectedLengths }) => {
  const services = await launchAfterStoreReset(createImages(imageCount));

  await restoreRecoveredPictures(services);

  expect(listUserStoryLengths(services)).toEqual(expectedLengths);
});

test("offers nothing again after a restore that included an undecodable file", async () => {
  const services = await launchAfterStoreReset([...createImages(2), UNDECODABLE_IMAGE_BYTES]);

  await restoreRecoveredPictures(services);

  expect(await listRecoveredImageUris(services.mediaStore)).toEqual([]);
});

test("keeps every recovered picture when storage fills up", async () => {
  const services = await launchAfterStoreReset(createImages(3));
  services.platform.storageFaults.fillStorageAfter(3);

  await expect(restoreRecoveredPictures(services)).rejects.toThrow("Write to story:");

  expect(await listRecoveredImageUris(services.mediaStore)).toHaveLength(3);
});
