import { listUserStories, readStoryContent } from "@/test/support/archives";

/** Returns what the model tracks of a story: its title, and each item's caption and media bytes as hex. */
export function readModelStory(services, story) {
  const { title, items } = readStoryContent(services, story);
  return { title, items: items.map(({ caption, image, audio }) => ({ caption, image, audio })) };
}

/** Returns the user's stories in the model's form, by id. */
export function readModel(services) {
  return Object.fromEntries(listUserStories(services).map((story) => [story.id, readModelStory(services, story)]));
}

function sortAsJson(stories) {
  return stories.map((story) => JSON.stringify(story)).sort();
}

/**
 * A change is { replacedStories, addedStories }. `replacedStories` maps an id to its next version, or to undefined for
 * a deletion. `addedStories` lists the stories whose ids the app chooses.
 */
export function expectCompleteChange(actualModel, previousModel, { replacedStories = {}, addedStories = [] }) {
  const keptStories = Object.values({ ...previousModel, ...replacedStories }).filter(Boolean);
  expect(sortAsJson(Object.values(actualModel))).toEqual(sortAsJson([...keptStories, ...addedStories]));
}

/** Expects each story to be its version before or after the change, whole. */
export function expectOldOrNewStories(actualModel, previousModel, { replacedStories = {}, addedStories = [] }) {
  const nextModel = { ...previousModel, ...replacedStories };
  for (const storyId of Object.keys({ ...previousModel, ...actualModel })) {
    const allowedVersions = storyId in previousModel ? [previousModel[storyId], nextModel[storyId]] : addedStories;
    expect(allowedVersions).toContainEqual(actualModel[storyId]);
  }
}
