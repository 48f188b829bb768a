import { hasCaption } from "@/domain/games/picture-name";
import type { ItemContent } from "@/domain/story";
import { useSetting } from "@/store/settings";

/** Whether a game with `items` shows captions. A story without any keeps the space for its pictures. */
export function useShowsGameCaptions(items: readonly ItemContent[]): boolean {
  return useSetting("showCaptionsInGames") && items.some(hasCaption);
}
