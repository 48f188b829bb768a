import { getTileStatus, type IntruderRound, type TileStatus } from "./intruder-round";
import { getPictureName } from "./picture-name";

const RESULT_STATUSES: TileStatus[] = ["right", "wrong", "missed"];

function formatResultCounts(round: IntruderRound): string {
  return RESULT_STATUSES.flatMap((status) => {
    const tileCount = round.tiles.filter((_tile, index) => getTileStatus(round, index) === status).length;
    return tileCount === 0 ? [] : `${tileCount} ${status}`;
  }).join(", ");
}

/** Returns the next step, for the line above the buttons. */
export function getIntruderPrompt({ tiles, phase }: IntruderRound): string {
  if (phase === "checked") {
    return "Not quite. Tap Try again.";
  }
  const markedCount = tiles.filter((tile) => tile.isMarked).length;
  const intruderCount = tiles.filter((tile) => tile.isIntruder).length;
  if (markedCount === 0) {
    return "Tap a picture.";
  }
  return markedCount < intruderCount ? "Tap 1 more picture." : "Now tap Check.";
}

/** Returns what a screen reader says after a hint or a failed Check, and null after any other action. */
export function getIntruderAnnouncement(round: IntruderRound): string | null {
  if (round.highlightedIndex === null) {
    return null;
  }
  const { item, isHinted, isIntruder } = round.tiles[round.highlightedIndex];
  if (!isHinted) {
    return `Not quite. ${formatResultCounts(round)}.`;
  }
  return `${isIntruder ? "Remove" : "Keep"}: ${getPictureName(item, round.highlightedIndex)}`;
}
