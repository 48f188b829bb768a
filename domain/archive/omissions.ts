import { MAX_CAPTION_LENGTH, MAX_ITEM_COUNT, MAX_RECORDING_DURATION_MS, MAX_TITLE_LENGTH } from "@/domain/story";
import { formatCount } from "@/utils/format-count";

const OMISSION_DESCRIPTIONS = {
  unreadableStory: (count) => `${formatCount(count, "story", "stories")} could not be read.`,
  missingPicture: (count) => `${formatCount(count, "picture is", "pictures are")} missing.`,
  missingRecording: (count) => `${formatCount(count, "recording is", "recordings are")} missing.`,
  excessPicture: (count) => `${formatCount(count, "picture is", "pictures are")} over the limit of ${MAX_ITEM_COUNT}.`,
  remotePicture: (count) => `${formatCount(count, "picture is", "pictures are")} only on the internet.`,
  unsupportedPicture: (count) => `${formatCount(count, "picture has", "pictures have")} a format that cannot be shown.`,
  absentPicture: (count) => `${formatCount(count, "button has", "buttons have")} no picture in the file.`,
  hiddenButton: (count) => `${formatCount(count, "button is", "buttons are")} hidden.`,
  remoteRecording: (count) => `${formatCount(count, "recording is", "recordings are")} only on the internet.`,
  unsupportedRecording: (count) =>
    `${formatCount(count, "recording has", "recordings have")} a format that cannot be played.`,
  longRecording: (count) =>
    `${formatCount(count, "recording is", "recordings are")} over ${MAX_RECORDING_DURATION_MS / 1000} seconds.`,
  otherBoard: (count) => `${formatCount(count, "other board is", "other boards are")} not added.`,
  truncatedCaption: (count) =>
    `${formatCount(count, "caption is", "captions are")} cut to ${MAX_CAPTION_LENGTH} characters.`,
  truncatedTitle: () => `The title is cut to ${MAX_TITLE_LENGTH} characters.`,
} satisfies Record<string, (count: number) => string>;

/** One thing that an import or an export leaves out. A list holds one element per occurrence. */
export type Omission = keyof typeof OMISSION_DESCRIPTIONS;

/** Returns one sentence per kind of omission in `omissions`. */
export function describeOmissions(omissions: readonly Omission[]): string[] {
  return Object.entries(OMISSION_DESCRIPTIONS).flatMap(([kind, describeCount]) => {
    const count = omissions.filter((omission) => omission === kind).length;
    return count === 0 ? [] : [describeCount(count)];
  });
}
