import { ArchiveError, type ArchiveErrorCode } from "@/domain/archive/archive-error";
import { type ItemContent, MIN_ITEM_COUNT } from "@/domain/story";
import { STORAGE_FULL_ADVICE } from "@/hooks/use-error-toast";
import { StorageWriteError } from "@/services/storage-write-error";
import { formatCount } from "@/utils/format-count";

interface FailureText {
  title: string;
  message: string;
}

const ARCHIVE_FAILURE_TEXTS: Record<ArchiveErrorCode, FailureText> = {
  inaccessibleFile: {
    title: "This file cannot be reached",
    message: "Save it to this phone, then choose it here.",
  },
  unknownFormat: {
    title: "This file is not a story",
    message: "Choose a story, a backup or a board. Its name ends in .obz or .obf.",
  },
  corruptFile: {
    title: "This file is damaged",
    message: "Part of it is missing or has changed. Download it again, or ask for a new copy.",
  },
  newerVersion: {
    title: "This file needs a newer app",
    message: "Update And Then, then open the file again.",
  },
  limitExceeded: {
    title: "This file is too large",
    message: "It holds more than And Then can open. Ask for one story at a time.",
  },
  tooFewPictures: {
    title: "Too few pictures in this file",
    message: `A story needs ${MIN_ITEM_COUNT} or more pictures.`,
  },
};

export function getRetryAdvice(error: unknown): string {
  return error instanceof StorageWriteError ? STORAGE_FULL_ADVICE : "Please try again.";
}

export function describeImportFailure(error: unknown): FailureText {
  return error instanceof ArchiveError
    ? ARCHIVE_FAILURE_TEXTS[error.code]
    : { title: "The file did not open", message: getRetryAdvice(error) };
}

/** Returns "3 pictures" or "3 pictures, 1 recording". */
export function describeItems(items: readonly ItemContent[]): string {
  const pictures = formatCount(items.length, "picture");
  const recordingCount = items.filter((item) => item.audioUri !== null).length;
  return recordingCount === 0 ? pictures : `${pictures}, ${formatCount(recordingCount, "recording")}`;
}

export function formatStoryCount(storyCount: number): string {
  return formatCount(storyCount, "story", "stories");
}

/** Rounds up, so that a small file is "0.1 MB" and not "0.0 MB". */
export function formatFileSize(byteCount: number): string {
  const megabyteCount = Math.ceil(byteCount / 100_000) / 10;
  return `${megabyteCount.toFixed(megabyteCount < 10 ? 1 : 0)} MB`;
}
