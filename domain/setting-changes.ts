import { isReadable } from "./contrast";
import { TEXT_PALETTE } from "./palettes";
import { DEFAULT_SETTINGS, type Settings } from "./settings";

/** Returns the changes of "Reset to defaults", which leaves the supporter lock as it is. */
export function getResetChanges(): Partial<Settings> {
  const { supporterCode, ...changes } = DEFAULT_SETTINGS;
  return changes;
}

/** Returns the name in TEXT_PALETTE that the contrast warning offers for `backgroundColor`. */
export function getReadableTextColorName(backgroundColor: string): "Black" | "White" {
  return isReadable(TEXT_PALETTE.Black, backgroundColor) ? "Black" : "White";
}
