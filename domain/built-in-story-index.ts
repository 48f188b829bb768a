export const STORY_INDEX_ASSET_NAME = "stories_index.index";
export const STORY_PACK_ASSET_NAME = "stories_0.pack";

export interface BuiltInItemEntry {
  caption: string;
  targetWord: string;
  intruderCandidate: boolean;
  imageWidth: number;
  imageHeight: number;
  /** The JPEG file's byte range in the story pack. */
  byteOffset: number;
  byteCount: number;
}

/** One element of the JSON array that the asset build writes to STORY_INDEX_ASSET_NAME. */
export interface BuiltInStoryEntry {
  id: string;
  title: string;
  items: BuiltInItemEntry[];
}
