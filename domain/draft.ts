import isDeepEqual from "fast-deep-equal";
import * as z from "zod";
import { formatCount } from "@/utils/format-count";
import { resolveTargetWord } from "./caption";
import {
  createStoryItems,
  type ItemContent,
  itemContentSchema,
  MAX_ITEM_COUNT,
  MAX_TITLE_LENGTH,
  MIN_ITEM_COUNT,
  type Picture,
  type Story,
} from "./story";

const pickRequestSchema = z.object({ source: z.enum(["camera", "gallery"]), replacedItemId: z.string().nullable() });

export const draftSchema = z.object({
  storyId: z.string().min(1),
  title: z.string().max(MAX_TITLE_LENGTH),
  /** An item's targetWord holds the supporter's choice; createStoryFromDraft resolves it against the caption. */
  items: z.array(itemContentSchema).max(MAX_ITEM_COUNT),
  /** Set while the system picker is open, because Android can end the process before the picker returns. */
  pendingPick: pickRequestSchema.nullable(),
});

/** The unsaved state of the story that is being edited. */
export type Draft = z.infer<typeof draftSchema>;

/** A visit to the camera or the gallery. With a null `replacedItemId`, its photos are appended. */
export type PickRequest = z.infer<typeof pickRequestSchema>;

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

/** Returns -1 when the draft has no item with `itemId`. */
export function getItemIndex(draft: Draft, itemId: string): number {
  return draft.items.findIndex((item) => item.id === itemId);
}

export function removeItem(draft: Draft, itemId: string): Draft {
  return { ...draft, items: draft.items.filter((item) => item.id !== itemId) };
}

/** Swaps the item with its neighbour at `offset`. Returns `draft` when there is none. */
export function moveItem(draft: Draft, itemId: string, offset: -1 | 1): Draft {
  const index = getItemIndex(draft, itemId);
  const targetIndex = index + offset;
  if (index === -1 || targetIndex < 0 || targetIndex >= draft.items.length) {
    return draft;
  }
  const items = [...draft.items];
  [items[index], items[targetIndex]] = [items[targetIndex], items[index]];
  return { ...draft, items };
}

/** Returns the first item at or after `startIndex` that has no recording. */
export function findUnrecordedItem(draft: Draft, startIndex: number): ItemContent | undefined {
  return draft.items.slice(startIndex).find((item) => item.audioUri === null);
}

/** Returns the number of photos that `draft` can take from `request`. */
export function getPickLimit(draft: Draft, request: PickRequest): number {
  return request.replacedItemId === null ? MAX_ITEM_COUNT - draft.items.length : 1;
}

/** Returns the sentence that says what `draft` lacks, or null when it can be saved. */
export function describeSaveRequirement(draft: Draft): string | null {
  const missingParts: string[] = [];
  if (draft.title.trim() === "") {
    missingParts.push("a title");
  }
  if (draft.items.length < MIN_ITEM_COUNT) {
    const noun = draft.items.length === 0 ? "picture" : "more picture";
    missingParts.push(formatCount(MIN_ITEM_COUNT - draft.items.length, noun));
  }
  return missingParts.length === 0 ? null : `To save, add ${missingParts.join(" and ")}.`;
}
