import dayjs from "dayjs";
import { listCaptionWords } from "@/domain/caption";

/** Keeps only the words of `title`, so that the name is one valid path segment on every system. */
export function createArchiveFileName(title: string): string {
  return `${listCaptionWords(title).join(" ") || "Story"}.obz`;
}

export function createBackupFileName(date: Date): string {
  return createArchiveFileName(`And Then backup ${dayjs(date).format("YYYY-MM-DD")}`);
}
