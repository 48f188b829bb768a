import { randomUUID } from "node:crypto";
import { createItem } from "@/domain/draft";
import { createStoryItems } from "@/domain/story";

/** Builds an item in memory. `overrides` are ItemContent fields. */
export function buildItem(overrides = {}) {
  const id = randomUUID();
  const picture = {
    source: "gallery",
    imageUri: `media/${id}.jpg`,
    imageWidth: 1600,
    imageHeight: 1200,
    sourceImageId: `image-${id}`,
    symbolSet: null,
    symbolId: null,
    imageCredit: null,
  };
  return { ...createItem(id, picture), ...overrides };
}

/** Returns the item fields of a recording, for buildItem or buildStory. */
export function buildRecording(audioDurationMs = 4000) {
  return { audioUri: `media/${randomUUID()}.m4a`, audioDurationMs };
}

/** Builds a user story in memory. Each element of `items` holds overrides for buildItem. */
export function buildStory({ id = randomUUID(), itemCount = 3, items = undefined, ...overrides } = {}) {
  const itemOverrides = items ?? Array.from({ length: itemCount }, (_, index) => ({ caption: `Step ${index + 1}` }));
  const timestamp = new Date().toISOString();
  return {
    id,
    title: "Sunday lunch",
    isBuiltIn: false,
    createdAt: timestamp,
    updatedAt: timestamp,
    items: createStoryItems(
      id,
      itemOverrides.map((item) => buildItem(item)),
    ),
    ...overrides,
  };
}
