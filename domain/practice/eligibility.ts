import { resolveTargetWord } from "@/domain/caption";
import { hasSound, type Story } from "@/domain/story";
import { isListenTarget } from "./listen-choices";

/** Returns null when "Listen and choose" can use `story`. */
export function getListenIneligibilityReason(story: Story): string | null {
  if (!story.items.some(hasSound)) {
    return "Needs a caption or a recording";
  }
  return story.items.some((item) => isListenTarget(item, story)) ? null : "Needs 2 different pictures and captions";
}

/** Returns null when "Name it" can use `story`. */
export function getNameIneligibilityReason({ items }: Story): string | null {
  if (items.some((item) => resolveTargetWord(item.caption, item.targetWord) !== null)) {
    return null;
  }
  return items.some((item) => item.caption !== "") ? "Needs a word to practise" : "Needs a caption";
}
