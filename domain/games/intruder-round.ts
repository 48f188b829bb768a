import type { OutcomeCounts } from "@/domain/history";
import type { ItemContent } from "@/domain/story";
import { hasCaption } from "./picture-name";
import { type RandomSource, shuffleValues } from "./shuffle";

interface Tile {
  item: ItemContent;
  isIntruder: boolean;
  isMarked: boolean;
  /** A hint has set the mark correctly and locked it. */
  isHinted: boolean;
  /** How an intruder was first found. Null until then, and for the story's own pictures. */
  outcome: "alone" | "helped" | null;
}

export interface IntruderRound {
  /** In display order. */
  tiles: readonly Tile[];
  /** "checked" shows the results of a failed Check. */
  phase: "playing" | "checked" | "solved";
  /** Whether the round has had a hint or a failed Check. */
  isHelped: boolean;
  /** The tile to bring to the user's attention, when the last action was a hint or a failed Check. */
  highlightedIndex: number | null;
  lastToggledItem: ItemContent | null;
}

export type IntruderAction =
  | { type: "toggle"; tileIndex: number }
  | { type: "hint" }
  | { type: "check" }
  | { type: "retry" };

/** "belongs" is a picture of the story whose mark a hint removed. */
export type TileStatus = "unmarked" | "marked" | "belongs" | "right" | "wrong" | "missed";

export function createIntruderRound(
  storyItems: readonly ItemContent[],
  intruders: readonly ItemContent[],
  random: RandomSource,
): IntruderRound {
  // An intruder that alone has, or alone lacks, a caption would be revealed by it.
  const hidesCaptions = intruders.some((intruder) =>
    storyItems.every((item) => hasCaption(item) !== hasCaption(intruder)),
  );
  const tiles = shuffleValues([...storyItems, ...intruders], random).map((item) => ({
    item: hidesCaptions ? { ...item, caption: "" } : item,
    isIntruder: intruders.includes(item),
    isMarked: false,
    isHinted: false,
    outcome: null,
  }));
  return { tiles, phase: "playing", isHelped: false, highlightedIndex: null, lastToggledItem: null };
}

export function getTileStatus(round: IntruderRound, tileIndex: number): TileStatus {
  const { isIntruder, isMarked, isHinted } = round.tiles[tileIndex];
  const showsResults = round.phase !== "playing";
  if (showsResults && isIntruder) {
    return isMarked ? "right" : "missed";
  }
  if (isMarked) {
    return showsResults ? "wrong" : "marked";
  }
  return isHinted ? "belongs" : "unmarked";
}

export function hasMarkedTile(round: IntruderRound): boolean {
  return round.tiles.some((tile) => tile.isMarked);
}

export function countIntruderOutcomes({ tiles }: IntruderRound): OutcomeCounts {
  return {
    aloneCount: tiles.filter((tile) => tile.outcome === "alone").length,
    helpedCount: tiles.filter((tile) => tile.outcome === "helped").length,
  };
}

function hasWrongMark(tile: Tile): boolean {
  return tile.isMarked && !tile.isIntruder;
}

/** Returns the index of the first wrong mark, else of the first unmarked intruder, else null. */
function findMistakeIndex(tiles: readonly Tile[]): number | null {
  const tile = tiles.find(hasWrongMark) ?? tiles.find(({ isIntruder, isMarked }) => isIntruder && !isMarked);
  return tile === undefined ? null : tiles.indexOf(tile);
}

function updateTile(tiles: readonly Tile[], tileIndex: number, changes: Partial<Tile>): Tile[] {
  return tiles.map((tile, index) => (index === tileIndex ? { ...tile, ...changes } : tile));
}

function toggleMark(round: IntruderRound, tileIndex: number): IntruderRound {
  const { item, isMarked, isHinted } = round.tiles[tileIndex];
  if (isHinted) {
    return round;
  }
  const tiles = updateTile(round.tiles, tileIndex, { isMarked: !isMarked });
  return { ...round, tiles, highlightedIndex: null, lastToggledItem: item };
}

function checkRound(round: IntruderRound): IntruderRound {
  // Marking every picture would include the intruders, so a find beside a wrong mark does not count as unaided.
  const outcome: Tile["outcome"] = round.isHelped || round.tiles.some(hasWrongMark) ? "helped" : "alone";
  const tiles = round.tiles.map((tile) =>
    tile.isIntruder && tile.isMarked && tile.outcome === null ? { ...tile, outcome } : tile,
  );
  const highlightedIndex = findMistakeIndex(tiles);
  return highlightedIndex === null
    ? { ...round, tiles, phase: "solved", highlightedIndex }
    : { ...round, tiles, phase: "checked", isHelped: true, highlightedIndex };
}

/** Corrects one mark, and leaves the other results of a Check on show. Without a mistake, the remaining step is Check. */
function applyHint(round: IntruderRound): IntruderRound {
  const tileIndex = findMistakeIndex(round.tiles);
  if (tileIndex === null) {
    return checkRound(round);
  }
  const { isIntruder, outcome } = round.tiles[tileIndex];
  const tiles = updateTile(round.tiles, tileIndex, {
    isMarked: isIntruder,
    isHinted: true,
    outcome: isIntruder ? (outcome ?? "helped") : null,
  });
  const phase = findMistakeIndex(tiles) === null ? "playing" : round.phase;
  return { ...round, tiles, phase, isHelped: true, highlightedIndex: tileIndex };
}

function restartRound(round: IntruderRound): IntruderRound {
  const tiles = round.tiles.map((tile) => (tile.isHinted ? tile : { ...tile, isMarked: false }));
  return { ...round, tiles, phase: "playing", highlightedIndex: null };
}

/** Returns `round` itself when `action` is not possible in it. */
export function reduceIntruderRound(round: IntruderRound, action: IntruderAction): IntruderRound {
  switch (action.type) {
    case "toggle":
      return round.phase === "playing" ? toggleMark(round, action.tileIndex) : round;
    case "hint":
      return round.phase === "solved" ? round : applyHint(round);
    case "check":
      return round.phase === "playing" && hasMarkedTile(round) ? checkRound(round) : round;
    case "retry":
      return round.phase === "checked" ? restartRound(round) : round;
  }
}
