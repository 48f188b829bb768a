import { listCaptionWords } from "@/domain/caption";
import { hasSound, type ItemContent, type Story } from "@/domain/story";

/** Captions that differ only in case, spacing or punctuation sound the same. */
function normalizeCaption(caption: string): string {
  return listCaptionWords(caption.normalize().toLowerCase()).join(" ") || caption.trim();
}

function areDistinguishable(firstItem: ItemContent, secondItem: ItemContent): boolean {
  const firstCaption = normalizeCaption(firstItem.caption);
  const haveSameCaption = firstCaption !== "" && firstCaption === normalizeCaption(secondItem.caption);
  return !haveSameCaption && firstItem.sourceImageId !== secondItem.sourceImageId;
}

/** Whether `item` has a sound, and `story` has a picture that is clearly not the answer to it. */
export function isListenTarget(item: ItemContent, story: Story): boolean {
  return hasSound(item) && story.items.some((otherItem) => areDistinguishable(item, otherItem));
}

/** Returns `targetItem`, then the first `candidateItems` that share no caption or image with an earlier choice. */
export function selectChoices(
  targetItem: ItemContent,
  candidateItems: readonly ItemContent[],
  choiceCount: number,
): ItemContent[] {
  const choices = [targetItem];
  for (const candidateItem of candidateItems) {
    if (choices.every((choice) => areDistinguishable(choice, candidateItem))) {
      choices.push(candidateItem);
    }
    if (choices.length === choiceCount) {
      break;
    }
  }
  return choices;
}
