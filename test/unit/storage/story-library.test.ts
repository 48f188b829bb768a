import { launchDevice } from "@/test/support/archives";
import { launchServices } from "@/test/support/storage";

test("deleting a duplicate keeps a built-in picture that was missing when it was made", async () => {
  const { mediaStore, platform, storyLibrary, storyRepository } = await launchDevice();
  const builtInStory = storyRepository.getStory("cake");
  const [{ imageUri }] = builtInStory.items;
  await mediaStore.deleteMedia([imageUri]);
  const copy = await storyLibrary.duplicateStory(builtInStory);
  const restartedServices = await launchServices(platform);

  await restartedServices.storyLibrary.deleteStory(copy.id);

  expect(await mediaStore.hasMedia(imageUri)).toBe(true);
});
