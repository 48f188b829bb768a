import { updateItem } from "@/domain/draft";
import { listMediaUris } from "@/domain/story";
import { launchDevice } from "@/test/support/archives";
import { listStoredMediaUris } from "@/test/support/storage";
import { buildStory } from "@/test/support/stories";

test("keeps only a story's saved media when another draft replaces its reverted draft", async () => {
  const story = buildStory();
  const [{ id: itemId }] = story.items;
  const { mediaStore, platform, storyEditor } = await launchDevice(story);
  const audioUri = await mediaStore.addBytes(Buffer.from("recording"), "m4a");
  storyEditor.openDraft(story);
  await storyEditor.updateDraft((draft) => updateItem(draft, itemId, { audioUri }));
  await storyEditor.updateDraft((draft) => updateItem(draft, itemId, { audioUri: null }));

  storyEditor.openDraft();
  await storyEditor.discardDraft();

  expect(await listStoredMediaUris(platform)).toEqual(listMediaUris(story.items).sort());
});
