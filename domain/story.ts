import * as z from "zod";
import { SYMBOL_SET_IDS } from "./symbol-sets";

export const MIN_ITEM_COUNT = 2;
export const MAX_ITEM_COUNT = 20;
/** Text limits count UTF-16 code units, as the native text fields' maxLength does. */
export const MAX_TITLE_LENGTH = 60;
export const MAX_CAPTION_LENGTH = 200;
export const MIN_RECORDING_DURATION_MS = 500;
export const MAX_RECORDING_DURATION_MS = 60_000;

const pictureSchema = z.object({
  source: z.enum(["camera", "gallery", "symbol", "bundled"]),
  /** Relative to the document directory, whose absolute path changes on an iOS update. */
  imageUri: z.string().min(1),
  imageWidth: z.int().positive(),
  imageHeight: z.int().positive(),
  /** Identifies the image across copies: the hash of the picked file, or `set:id` for a symbol. */
  sourceImageId: z.string().min(1),
  symbolSet: z.enum(SYMBOL_SET_IDS).nullable(),
  symbolId: z.string().nullable(),
  /** The credit that came with an imported picture. Symbols are credited through symbolSet. */
  imageCredit: z.object({ author: z.string(), license: z.string() }).nullable(),
});

/** An item without its membership in a story. */
export const itemContentSchema = pictureSchema.extend({
  id: z.string().min(1),
  caption: z.string().max(MAX_CAPTION_LENGTH),
  /** One word of the caption, or null. */
  targetWord: z.string().nullable(),
  /** Relative to the document directory. */
  audioUri: z.string().min(1).nullable(),
  audioDurationMs: z.int().nonnegative().nullable(),
  intruderCandidate: z.boolean(),
});

const storyItemSchema = itemContentSchema.extend({ storyId: z.string().min(1), position: z.int().nonnegative() });

export const storySchema = z.object({
  id: z.string().min(1),
  title: z.string().min(1).max(MAX_TITLE_LENGTH),
  isBuiltIn: z.boolean(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  /** Sorted by position. */
  items: z.array(storyItemSchema).min(MIN_ITEM_COUNT).max(MAX_ITEM_COUNT),
});

export type Picture = z.infer<typeof pictureSchema>;
export type ItemContent = z.infer<typeof itemContentSchema>;
export type StoryItem = z.infer<typeof storyItemSchema>;
export type Story = z.infer<typeof storySchema>;

/** Assigns `items` to the story with `storyId`, with positions in array order. */
export function createStoryItems(storyId: string, items: readonly ItemContent[]): StoryItem[] {
  return items.map((item, position) => ({ ...item, storyId, position }));
}

export function listMediaUris(items: readonly ItemContent[]): string[] {
  return items.flatMap((item) => (item.audioUri === null ? [item.imageUri] : [item.imageUri, item.audioUri]));
}

/** Sorts built-in stories first, shortest first, then user stories, newest first. */
export function compareStories(first: Story, second: Story): number {
  if (first.isBuiltIn !== second.isBuiltIn) {
    return first.isBuiltIn ? -1 : 1;
  }
  if (first.isBuiltIn) {
    return first.items.length - second.items.length;
  }
  if (first.createdAt === second.createdAt) {
    return 0;
  }
  return first.createdAt > second.createdAt ? -1 : 1;
}

/** Cuts `text` to at most `maxLength` UTF-16 code units without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, "");
}

export function createCopyTitle(title: string): string {
  const suffix = " (copy)";
  return truncateText(title, MAX_TITLE_LENGTH - suffix.length).trimEnd() + suffix;
}

/** Whether tapping the item plays a recording or speaks a caption. */
export function hasSound(item: ItemContent): boolean {
  return item.audioUri !== null || item.caption.trim() !== "";
}
