import { listCaptionWords, resolveTargetWord, splitAtTargetWord } from "@/domain/caption";
import { createCopyTitle } from "@/domain/story";

test.each([
  { caption: "Mum's T-shirt, at last!", expectedWords: ["Mum's", "T-shirt", "at", "last"] },
  { caption: "שלום עולם 😀", expectedWords: ["שלום", "עולם"] },
  { caption: "नमस्ते दुनिया", expectedWords: ["नमस्ते", "दुनिया"] },
])("lists the words of $caption", ({ caption, expectedWords }) => {
  expect(listCaptionWords(caption)).toEqual(expectedWords);
});

test("splits a caption at the whole word, not inside a longer one", () => {
  expect(splitAtTargetWord("A potato in a pot.", "pot")).toEqual({
    textBefore: "A potato in a ",
    word: "pot",
    textAfter: ".",
  });
});

test("drops a target word that the caption no longer has", () => {
  expect(resolveTargetWord("We had tea.", "coffee")).toBeNull();
});

test("follows a target word whose case changed", () => {
  expect(resolveTargetWord("Coffee was ready.", "coffee")).toBe("Coffee");
});

test("shortens the title of a copy without splitting an emoji", () => {
  expect(createCopyTitle("😀".repeat(30))).toBe(`${"😀".repeat(26)} (copy)`);
});
