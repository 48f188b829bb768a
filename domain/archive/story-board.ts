import * as z from "zod";
import { type ItemContent, itemContentSchema, type Story, storySchema } from "@/domain/story";
import { SYMBOL_SETS } from "@/domain/symbol-sets";
import { getContentType } from "./media-types";
import { OPEN_BOARD_FORMAT } from "./open-board-format";

const MAX_COLUMN_COUNT = 4;

/** The fields of an item that Open Board Format cannot hold exactly. */
const itemExtensionSchema = itemContentSchema.omit({ id: true, caption: true, imageUri: true, audioUri: true });
const mediaSchema = z.looseObject({ id: z.string(), path: z.string(), content_type: z.string() });

export const storyBoardSchema = z.object({
  format: z.literal(OPEN_BOARD_FORMAT),
  /** The story's id, with the suffix of createCopyId if it is a copy. It becomes part of a storage key and a route. */
  id: z.string().regex(/^[\w-]{1,200}(~[\w-]{8})?$/),
  locale: z.string(),
  name: storySchema.shape.title,
  buttons: z.array(
    z.object({
      id: z.string(),
      label: itemContentSchema.shape.caption,
      image_id: z.string().optional(),
      sound_id: z.string().optional(),
      ext_andthen_item: itemExtensionSchema,
    }),
  ),
  grid: z.object({ rows: z.int(), columns: z.int(), order: z.array(z.array(z.string().nullable())) }),
  images: z.array(mediaSchema),
  sounds: z.array(mediaSchema),
  ext_andthen_created_at: storySchema.shape.createdAt,
});

/** A board that this app wrote. */
export type StoryBoard = z.infer<typeof storyBoardSchema>;
type BoardMedia = z.infer<typeof mediaSchema>;

export interface ExportedItem {
  item: ItemContent;
  /** Unique in the archive. The ids of the item's button, image and sound are derived from it. */
  key: string;
  /** Null when the file is missing. */
  imagePath: string | null;
  /** Null when the item has no recording or the file is missing. */
  soundPath: string | null;
}

function createImages({ item, key, imagePath }: ExportedItem): BoardMedia[] {
  if (imagePath === null) {
    return [];
  }
  const credit = item.symbolSet === null ? item.imageCredit : SYMBOL_SETS[item.symbolSet];
  return [
    {
      id: `image-${key}`,
      path: imagePath,
      content_type: getContentType("images", imagePath),
      width: item.imageWidth,
      height: item.imageHeight,
      license: credit === null ? undefined : { type: credit.license, author_name: credit.author },
    },
  ];
}

function createSounds({ item, key, soundPath }: ExportedItem): BoardMedia[] {
  if (soundPath === null) {
    return [];
  }
  const duration = Math.ceil((item.audioDurationMs ?? 0) / 1000);
  return [{ id: `sound-${key}`, path: soundPath, content_type: getContentType("sounds", soundPath), duration }];
}

function createGrid(buttonIds: readonly string[]): StoryBoard["grid"] {
  const columns = Math.min(buttonIds.length, MAX_COLUMN_COUNT);
  const rows = Math.ceil(buttonIds.length / columns);
  const order = Array.from({ length: rows }, (_row, rowIndex) =>
    Array.from({ length: columns }, (_cell, columnIndex) => buttonIds[rowIndex * columns + columnIndex] ?? null),
  );
  return { rows, columns, order };
}

export function createStoryBoard(story: Story, exportedItems: readonly ExportedItem[]): StoryBoard {
  const buttons = exportedItems.map(({ item, key, imagePath, soundPath }) => ({
    id: `button-${key}`,
    label: item.caption,
    image_id: imagePath === null ? undefined : `image-${key}`,
    sound_id: soundPath === null ? undefined : `sound-${key}`,
    ext_andthen_item: itemExtensionSchema.parse(item),
  }));
  return {
    format: OPEN_BOARD_FORMAT,
    id: story.id,
    locale: "en",
    name: story.title,
    buttons,
    grid: createGrid(buttons.map((button) => button.id)),
    images: exportedItems.flatMap(createImages),
    sounds: exportedItems.flatMap(createSounds),
    ext_andthen_created_at: story.createdAt,
  };
}
