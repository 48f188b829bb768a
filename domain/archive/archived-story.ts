import { type ItemContent, MAX_ITEM_COUNT, MIN_ITEM_COUNT, type Story } from "@/domain/story";
import { ArchiveError } from "./archive-error";
import { parseDocument } from "./json-document";
import { findMediaExtension, type MediaKind } from "./media-types";
import type { Omission } from "./omissions";
import { listGridButtons } from "./open-board-format";
import { type StoryBoard, storyBoardSchema } from "./story-board";

export interface ArchivedMedia {
  /** The name of an archive entry. It is never used as a file path. */
  path: string;
  extension: string;
}

export interface ArchivedItem extends Omit<ItemContent, "id" | "imageUri" | "audioUri"> {
  /** Null when the picture was missing on the phone that wrote the archive. */
  image: ArchivedMedia | null;
  sound: ArchivedMedia | null;
}

/** A story whose media is still in one of this app's archives. */
export interface ArchivedStory extends Pick<Story, "id" | "title" | "createdAt"> {
  items: ArchivedItem[];
}

function resolveMedia(board: StoryBoard, kind: MediaKind, mediaId: string | undefined): ArchivedMedia | null {
  if (mediaId === undefined) {
    return null;
  }
  const media = board[kind].find(({ id }) => id === mediaId);
  const extension = findMediaExtension(kind, media?.content_type ?? "");
  if (media === undefined || extension === null) {
    throw new ArchiveError("corruptFile", `Board ${board.id} has no ${mediaId} with an allowed content_type`);
  }
  return { path: media.path, extension };
}

export function parseArchivedStory(json: unknown): ArchivedStory {
  const board = parseDocument(storyBoardSchema, json);
  const buttons = listGridButtons(board.buttons, board.grid.order);
  if (buttons.length < MIN_ITEM_COUNT || buttons.length > MAX_ITEM_COUNT) {
    const message = `Board ${board.id} has ${buttons.length} buttons; expected ${MIN_ITEM_COUNT} to ${MAX_ITEM_COUNT}`;
    throw new ArchiveError("corruptFile", message);
  }
  const items = buttons.map((button) => ({
    ...button.ext_andthen_item,
    caption: button.label,
    image: resolveMedia(board, "images", button.image_id),
    sound: resolveMedia(board, "sounds", button.sound_id),
  }));
  return { id: board.id, title: board.name, createdAt: board.ext_andthen_created_at, items };
}

/** Lists the files that were missing when `story` was exported. A missing recording leaves its duration behind. */
export function listMissingMedia({ items }: ArchivedStory): Omission[] {
  return [
    ...items.filter((item) => item.image === null).map((): Omission => "missingPicture"),
    ...items
      .filter((item) => item.sound === null && item.audioDurationMs !== null)
      .map((): Omission => "missingRecording"),
  ];
}
