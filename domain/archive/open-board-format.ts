import * as z from "zod";
import { ArchiveError } from "./archive-error";

export const OPEN_BOARD_FORMAT = "open-board-0.1";
export const MANIFEST_PATH = "manifest.json";

const formatSchema = z.object({ format: z.string().startsWith("open-board-") });

/** Throws unless `json`, a board or a manifest, declares OPEN_BOARD_FORMAT. */
export function assertOpenBoardFormat(json: unknown): void {
  const format = formatSchema.safeParse(json).data?.format;
  if (format !== OPEN_BOARD_FORMAT) {
    const code = format === undefined ? "unknownFormat" : "newerVersion";
    throw new ArchiveError(code, `The format is ${format}; expected ${OPEN_BOARD_FORMAT}`);
  }
}

/** Returns the buttons that `gridOrder` references, row by row. The order of `buttons` has no meaning. */
export function listGridButtons<Button extends { id: string }>(
  buttons: readonly Button[],
  gridOrder: readonly (string | null)[][],
): Button[] {
  const buttonsById = new Map<string | null, Button>(buttons.map((button) => [button.id, button]));
  return gridOrder.flat().flatMap((buttonId) => buttonsById.get(buttonId) ?? []);
}
