import type { ItemContent, Story } from "@/domain/story";
import { hasCaption } from "./picture-name";
import { iterateShuffled, type RandomSource } from "./shuffle";

const MIN_CANDIDATE_COUNT = 2;
const MIN_ITEM_COUNT_FOR_TWO_INTRUDERS = 5;

/** The source of intruders. `hasImage` is called only for the few items that are about to be used. */
interface IntruderPool {
  stories: readonly Story[];
  hasImage(imageUri: string): Promise<boolean>;
}

function isSymbol(item: ItemContent): boolean {
  return item.source === "symbol";
}

/** Comparing images, not story ids, also excludes the pictures of a copy of `targetStory`. */
function* iterateCandidates(targetStory: Story, stories: readonly Story[]): Generator<ItemContent> {
  const targetImageIds = new Set(targetStory.items.map((item) => item.sourceImageId));
  for (const story of stories) {
    yield* story.items.filter((item) => item.intruderCandidate && !targetImageIds.has(item.sourceImageId));
  }
}

/**
 * Yields `candidates` in random order, but those that resemble `roundItems` first: the only symbol among photographs,
 * or the only picture without a caption, could be found without knowing the story.
 */
function* iterateBySimilarity(
  candidates: Iterable<ItemContent>,
  roundItems: readonly ItemContent[],
  random: RandomSource,
): Generator<ItemContent> {
  const sameKindCandidates: ItemContent[] = [];
  const otherKindCandidates: ItemContent[] = [];
  const symbolFlags = new Set(roundItems.map(isSymbol));
  const captionFlags = new Set(roundItems.map(hasCaption));
  for (const candidate of iterateShuffled([...candidates], random)) {
    if (!symbolFlags.has(isSymbol(candidate))) {
      otherKindCandidates.push(candidate);
    } else if (!captionFlags.has(hasCaption(candidate))) {
      sameKindCandidates.push(candidate);
    } else {
      yield candidate;
    }
  }
  yield* sameKindCandidates;
  yield* otherKindCandidates;
}

/** Returns the first `maxCount` of `candidates` that have distinct images and existing files. */
async function takeUsableCandidates(
  candidates: Iterable<ItemContent>,
  maxCount: number,
  pool: IntruderPool,
): Promise<ItemContent[]> {
  const itemsByImageId = new Map<string, ItemContent>();
  for (const candidate of candidates) {
    if (!itemsByImageId.has(candidate.sourceImageId) && (await pool.hasImage(candidate.imageUri))) {
      itemsByImageId.set(candidate.sourceImageId, candidate);
    }
    if (itemsByImageId.size === maxCount) {
      break;
    }
  }
  return [...itemsByImageId.values()];
}

export async function getIntruderIneligibilityReason(targetStory: Story, pool: IntruderPool): Promise<string | null> {
  const candidates = await takeUsableCandidates(
    iterateCandidates(targetStory, pool.stories),
    MIN_CANDIDATE_COUNT,
    pool,
  );
  return candidates.length < MIN_CANDIDATE_COUNT ? `Needs ${MIN_CANDIDATE_COUNT} pictures from other stories.` : null;
}

export function getIntruderCount(roundItems: readonly ItemContent[]): number {
  return roundItems.length >= MIN_ITEM_COUNT_FOR_TWO_INTRUDERS ? 2 : 1;
}

/** Draws up to `maxCount` pictures of other stories, to show among `roundItems`, which are items of `targetStory`. */
export function drawIntruders(
  targetStory: Story,
  roundItems: readonly ItemContent[],
  maxCount: number,
  pool: IntruderPool,
  random: RandomSource,
): Promise<ItemContent[]> {
  const candidates = iterateBySimilarity(iterateCandidates(targetStory, pool.stories), roundItems, random);
  return takeUsableCandidates(candidates, maxCount, pool);
}
