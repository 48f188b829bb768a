import { listCaptionWords, WORD_PATTERN } from "@/domain/caption";

/** Scripts that write words, or a word and its particles, without a space between them. */
const UNSPACED_SCRIPT_PATTERN =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]/u;
const RIGHT_TO_LEFT_START_PATTERN = /^\P{L}*[\p{sc=Arabic}\p{sc=Hebrew}\p{sc=Syriac}\p{sc=Thaana}]/u;
/** A base character with its combining marks. */
const LETTER_PATTERN = /\P{M}\p{M}*/gu;
/** Below it, a final "s" usually makes another word: "a" and "as", "hi" and "his". */
const MIN_SINGULAR_LENGTH = 3;

export interface SentenceSegment {
  text: string;
  isGap: boolean;
}

function isPluralOf(word: string, singularWord: string): boolean {
  return singularWord.length >= MIN_SINGULAR_LENGTH && [`${singularWord}s`, `${singularWord}es`].includes(word);
}

function delimitWordParts(word: string): string {
  return ` ${word.replace(/['’-]/g, " ")} `;
}

/** For the lower-case `targetWord` "egg", true for "egg", "eggs", "egg's" and "egg-cup", but not for "leggings". */
function revealsTargetWord(word: string, targetWord: string): boolean {
  return (
    delimitWordParts(word).includes(delimitWordParts(targetWord)) ||
    isPluralOf(word, targetWord) ||
    isPluralOf(targetWord, word)
  );
}

function findGapMatches(caption: string, targetWord: string): RegExpExecArray[] {
  if (UNSPACED_SCRIPT_PATTERN.test(caption)) {
    // A match of WORD_PATTERN has no character that is special in a regular expression.
    return [...caption.matchAll(new RegExp(targetWord, "gi"))];
  }
  return [...caption.matchAll(WORD_PATTERN)].filter(([word]) =>
    revealsTargetWord(word.toLowerCase(), targetWord.toLowerCase()),
  );
}

/** Splits `caption` into text and a gap for every occurrence of `targetWord`, which is one of its words. */
export function createGapSentence(caption: string, targetWord: string): SentenceSegment[] {
  const normalizedCaption = caption.normalize();
  const segments: SentenceSegment[] = [];
  let startIndex = 0;
  for (const { 0: text, index } of findGapMatches(normalizedCaption, targetWord.normalize())) {
    segments.push({ text: normalizedCaption.slice(startIndex, index), isGap: false }, { text, isGap: true });
    startIndex = index + text.length;
  }
  segments.push({ text: normalizedCaption.slice(startIndex), isGap: false });
  return segments.filter((segment) => segment.text !== "");
}

export function hasContextWords(sentence: readonly SentenceSegment[]): boolean {
  return sentence.some(({ text, isGap }) => !isGap && listCaptionWords(text).length > 0);
}

export function fillGaps(sentence: readonly SentenceSegment[], gapText: string): string {
  return sentence.map(({ text, isGap }) => (isGap ? gapText : text)).join("");
}

/** Splits `sentence` at white space, so that a gap stays in one group with the punctuation around it. */
export function groupSegmentsByWord(sentence: readonly SentenceSegment[]): SentenceSegment[][] {
  const groups: SentenceSegment[][] = [[]];
  for (const { text, isGap } of sentence) {
    const [firstText, ...otherTexts] = text.split(/\s+/);
    groups[groups.length - 1].push({ text: firstText, isGap });
    groups.push(...otherTexts.map((otherText) => [{ text: otherText, isGap }]));
  }
  return groups.map((group) => group.filter(({ text }) => text !== "")).filter((group) => group.length > 0);
}

export function listLetters(word: string): string[] {
  return word.normalize().match(LETTER_PATTERN) ?? [];
}

/** Returns "e _ _" for "egg". */
export function maskAfterFirstLetter(word: string): string {
  return listLetters(word)
    .map((letter, index) => (index === 0 ? letter : "_"))
    .join(" ");
}

export function isRightToLeft(text: string): boolean {
  return RIGHT_TO_LEFT_START_PATTERN.test(text);
}
