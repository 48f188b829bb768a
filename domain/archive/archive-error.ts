import type { Omission } from "./omissions";

export type ArchiveErrorCode =
  /** The system gave no access to the file. */
  | "inaccessibleFile"
  /** The file is not in Open Board Format. */
  | "unknownFormat"
  /** The file is truncated, or its bytes have changed. */
  | "corruptFile"
  | "newerVersion"
  | "limitExceeded"
  | "tooFewPictures";

/** A file cannot be imported or exported. `code` selects the message that the user sees. */
export class ArchiveError extends Error {
  readonly code: ArchiveErrorCode;
  /** For "tooFewPictures", the reasons why pictures were not usable. */
  readonly omissions: readonly Omission[];

  constructor(code: ArchiveErrorCode, message: string, details: { cause?: unknown; omissions?: Omission[] } = {}) {
    super(message, { cause: details.cause });
    this.name = "ArchiveError";
    this.code = code;
    this.omissions = details.omissions ?? [];
  }
}
