import { ArchiveError } from "./archive-error";

/** 1,000 stories of 20 pictures with recordings take 41,002 entries and about 9 GB. */
export const MAX_ENTRY_COUNT = 50_000;
export const MAX_EXPANDED_BYTE_COUNT = 16_000_000_000;
/** An entry is held in memory whole. The limit also applies to a board file that is not in an archive. */
export const MAX_ENTRY_BYTE_COUNT = 32_000_000;
/** A board of this app becomes one record, and Android cannot read a record of more than 2 MB. */
export const MAX_STORY_BOARD_BYTE_COUNT = 500_000;

export function assertWithinLimit(quantityName: string, value: number, limit: number): void {
  if (value > limit) {
    throw new ArchiveError("limitExceeded", `The ${quantityName} is ${value}; the limit is ${limit}`);
  }
}
