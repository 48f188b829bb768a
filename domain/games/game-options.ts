import * as z from "zod";
import type { ItemContent } from "@/domain/story";
import { type RandomSource, shuffleValues } from "./shuffle";

/** The values are strings because they are route params. An absent or unknown value selects the default. */
export const gameOptionsSchema = z.object({
  firstStep: z.enum(["play", "study"]).catch("play"),
  roundLength: z.enum(["all", "3", "4"]).catch("all"),
});

export type GameOptions = z.infer<typeof gameOptionsSchema>;

export const DEFAULT_GAME_OPTIONS = gameOptionsSchema.parse({});

export function hasDistinctImages(items: readonly ItemContent[]): boolean {
  return items.some((item) => item.sourceImageId !== items[0].sourceImageId);
}

/** Returns a random run of `roundLength` consecutive items. Prefers a run with distinct images, which has an order. */
export function selectRoundItems(
  items: readonly ItemContent[],
  roundLength: GameOptions["roundLength"],
  random: RandomSource,
): ItemContent[] {
  const itemCount = roundLength === "all" ? items.length : Math.min(Number(roundLength), items.length);
  const runs = shuffleValues(
    Array.from({ length: items.length - itemCount + 1 }, (_run, index) => items.slice(index, index + itemCount)),
    random,
  );
  return runs.find(hasDistinctImages) ?? runs[0];
}
