import definition from "@/assets/built-in-stories.json";

/** Returns the captions of the built-in story with `storyId`, in the story's order. */
export function listBuiltInCaptions(storyId) {
  return definition.stories.find((story) => story.id === storyId).items.map((item) => item.caption);
}
