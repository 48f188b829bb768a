import { resolveTargetWord } from "@/domain/caption";
import type { EligibilityRule } from "@/domain/games/activity";
import { hasCaption } from "@/domain/games/picture-name";
import { hasSound, type Story } from "@/domain/story";
import { isListenTarget } from "./listen-choices";
import type { TellCue } from "./tell-exercise";

function getMissingSoundReason({ items }: Story): string | null {
  return items.some(hasSound) ? null : "Needs captions or recordings.";
}

export function getListenIneligibilityReason(story: Story): string | null {
  if (story.items.some((item) => isListenTarget(item, story))) {
    return null;
  }
  return getMissingSoundReason(story) ?? "Needs different pictures and captions.";
}

export function getNameIneligibilityReason({ items }: Story): string | null {
  if (items.some((item) => resolveTargetWord(item.caption, item.targetWord) !== null)) {
    return null;
  }
  return items.some(hasCaption) ? "Needs a word to practise." : "Needs captions.";
}

export const TELL_ELIGIBILITY_RULES: Record<TellCue, EligibilityRule> = {
  sentence: getMissingSoundReason,
  word: getNameIneligibilityReason,
  picture: () => null,
};
