import isDeepEqual from "fast-deep-equal";
import * as z from "zod";
import { resolveTargetWord } from "./caption";
import {
  createStoryItems,
  type ItemContent,
  itemContentSchema,
  MAX_ITEM_COUNT,
  MAX_TITLE_LENGTH,
  type Picture,
  type Story,
} from "./story";

export const draftSchema = z.object({
  storyId: z.string().min(1),
  title: z.string().max(MAX_TITLE_LENGTH),
  /** An item's targetWord holds the supporter's choice; createStoryFromDraft resolves it against the caption. */
  items: z.array(itemContentSchema).max(MAX_ITEM_COUNT),
  /** Set while the system picker is open, because Android can end the process before the picker returns. */
  pendingPick: z.object({ source: z.enum(["camera", "gallery"]), replacedItemId: z.string().nullable() }).nullable(),
});

/** The unsaved state of the story that is being edited. */
export type Draft = z.infer<typeof draftSchema>;

export function createEmptyDraft(storyId: string): Draft {
  return { storyId, title: "", items: [], pendingPick: null };
}

export function createDraftFromStory(story: Story): Draft {
  const items = story.items.map(({ storyId, position, ...content }) => content);
  return { storyId: story.id, title: story.title, items, pendingPick: null };
}

/** `savedStory` is the stored version of the draft's story, or undefined for a new story. */
export function createStoryFromDraft(draft: Draft, savedStory: Story | undefined, timestamp: string): Story {
  const items = draft.items.map((item) => ({
    ...item,
    caption: item.caption.trim(),
    targetWord: resolveTargetWord(item.caption, item.targetWord),
  }));
  return {
    id: draft.storyId,
    title: draft.title.trim(),
    isBuiltIn: false,
    createdAt: savedStory?.createdAt ?? timestamp,
    updatedAt: timestamp,
    items: createStoryItems(draft.storyId, items),
  };
}

export function isDraftChanged(draft: Draft, savedStory: Story | undefined): boolean {
  const initialDraft = savedStory ? createDraftFromStory(savedStory) : createEmptyDraft(draft.storyId);
  return draft.title.trim() !== initialDraft.title || !isDeepEqual(draft.items, initialDraft.items);
}

export function createItem(id: string, picture: Picture): ItemContent {
  return {
    ...picture,
    id,
    caption: "",
    targetWord: null,
    audioUri: null,
    audioDurationMs: null,
    intruderCandidate: true,
  };
}

export function appendItem(draft: Draft, item: ItemContent): Draft {
  if (draft.items.length >= MAX_ITEM_COUNT) {
    throw new RangeError(`Draft ${draft.storyId} already has MAX_ITEM_COUNT (${MAX_ITEM_COUNT}) items`);
  }
  return { ...draft, items: [...draft.items, item] };
}

export function updateItem(draft: Draft, itemId: string, changes: Partial<ItemContent>): Draft {
  return { ...draft, items: draft.items.map((item) => (item.id === itemId ? { ...item, ...changes } : item)) };
}
