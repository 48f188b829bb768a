import type { Lexicon } from "@/scripts/symbols/index/lexicon";
import { cleanKeyword } from "./clean-keyword";
import spellings from "./sclera-spellings.json";

/** The caption spelling of words that the translation misspells or the lexicon lacks. */
const SPELLINGS = new Map(Object.entries(spellings));
const WORD_PATTERN = /\p{L}{2,}/gu;
/** "Smets Monday" and "april modem" are the calendar cards of single schools, with Dutch text. */
const CALENDAR_WORD_PATTERN = /\b((mon|tues|wednes|thurs|fri|satur|sun)day|modem)\b/i;
const HOLIDAY_PATTERN = /^(ash|easter|good|palm) /i;
/** Mistranslations ("father" is a monk), and pictures with Dutch text, whose words happen to be in the lexicon. */
const UNUSABLE_NAME_PATTERN =
  /\b(piet|ja|nee|oui|ov|gigo|bullshit|^father$|free day|(educational|pedagogical) s\w+)\b/i;

/** Turns a file name without its extension into a caption. Returns null for a name that is not English. */
export function parseScleraName(name: string, lexicon: Lexicon): string | null {
  const text = cleanKeyword(name.replace(/_\d+$/, ""))
    .replace(/^\d{3,4} clock /i, "")
    .replace(/'o clock/, "o'clock");
  const words = text.toLowerCase().match(WORD_PATTERN) ?? [];
  const isCalendarCard = words.length > 1 && CALENDAR_WORD_PATTERN.test(text) && !HOLIDAY_PATTERN.test(text);
  const hasForeignWord = words.some((word) => !SPELLINGS.has(word) && !lexicon.isEnglishWord(word));
  if (isCalendarCard || hasForeignWord || UNUSABLE_NAME_PATTERN.test(text)) {
    return null;
  }
  return text.replace(WORD_PATTERN, (word) => SPELLINGS.get(word.toLowerCase()) ?? lexicon.normalizeCase(word));
}
