import { getTileStatus, type IntruderRound, type TileStatus } from "./intruder-round";
import { getPictureName } from "./picture-name";

const RESULT_STATUSES: TileStatus[] = ["right", "wrong", "missed"];

function formatResultCounts(round: IntruderRound): string {
  return RESULT_STATUSES.flatMap((status) => {
    const tileCount = round.tiles.filter((_tile, index) => getTileStatus(round, index) === status).length;
    return tileCount === 0 ? [] : `${tileCount} ${status}`;
  }).join(", ");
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
  return `${isIntruder ? "Not this story" : "Stays"}: ${getPictureName(item, round.highlightedIndex)}`;
}
