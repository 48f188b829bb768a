import { listCaptionWords } from "@/domain/caption";
import { appendItem, createItem, type Draft, updateItem } from "@/domain/draft";
import type { ItemContent, Picture } from "@/domain/story";
import { removeFillerWords } from "./search-words";

const VERB_PARTICLES = new Set(["up", "down", "off", "out", "away", "over"]);

/** The target word is the last content word, which is the head or the object: "coffee cup", "wash the hands". */
function createCaption(keyword: string): Pick<ItemContent, "caption" | "targetWord"> {
  const words = listCaptionWords(keyword);
  const contentWords = removeFillerWords(words.map((word) => word.toLowerCase()));
  const lastContentWord = contentWords.findLast((word) => !VERB_PARTICLES.has(word));
  return {
    caption: keyword,
    targetWord: words.find((word) => word.toLowerCase() === lastContentWord) ?? words[0] ?? null,
  };
}

export function appendSymbolItem(draft: Draft, itemId: string, picture: Picture, keyword: string): Draft {
  return appendItem(draft, { ...createItem(itemId, picture), ...createCaption(keyword) });
}

/**
 * Replaces the picture of `item`. A caption that the supporter wrote is kept. An empty one, or one that is among
 * `replacedKeywords` because the replaced symbol filled it in, becomes `keyword`.
 */
export function replaceWithSymbol(
  draft: Draft,
  item: ItemContent,
  { picture, keyword, replacedKeywords }: { picture: Picture; keyword: string; replacedKeywords: string[] },
): Draft {
  const keepsCaption = item.caption.trim() !== "" && !replacedKeywords.includes(item.caption);
  return updateItem(draft, item.id, keepsCaption ? picture : { ...picture, ...createCaption(keyword) });
}
