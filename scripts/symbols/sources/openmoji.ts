import fs from "node:fs";
import { openmojis } from "openmoji";
import { hasSensitiveTerm } from "@/scripts/symbols/sensitive-terms";
import type { SymbolSource } from "@/scripts/symbols/symbol-source";
import { cleanKeyword } from "./clean-keyword";
import everydayKeywords from "./openmoji-keywords.json";

/** Unicode names describe a drawing ("hot beverage"), whereas a caption needs the everyday word. */
const KEYWORDS_BY_NAME = new Map(Object.entries(everydayKeywords));
/** Fragments of other emoji, logos and interface parts, none of which can tell a story. */
const EXCLUDED_SUBGROUPS = new Set(["skin-tone", "hair-style", "regional-indicator", "brand", "ui-element"]);

function parseEmojiName(name: string): string {
  return cleanKeyword(
    name
      .replace(/^flag:/, "flag of")
      .replace(/^keycap:|(?<=^(family|kiss|couple with heart)):.*|:? facing right/, "")
      .replace(/: (beard|\w+ hair)/, " with $1")
      .replace(/(.*): bald/, "bald $1"),
  );
}

export const OPENMOJI_SOURCE: SymbolSource = {
  setId: "openmoji",
  inputPaths: [require.resolve("openmoji/package.json")],
  readSymbols: async () =>
    openmojis
      .filter((emoji) => emoji.skintone === "" && !EXCLUDED_SUBGROUPS.has(emoji.subgroups))
      .map((emoji) => ({
        symbolId: emoji.hexcode,
        keywords: KEYWORDS_BY_NAME.get(emoji.annotation) ?? [parseEmojiName(emoji.annotation)],
        tags: `${emoji.annotation},${emoji.openmoji_tags},${emoji.tags}`.split(","),
        categories: [emoji.subgroups],
        synsetIds: [],
        isCore: !emoji.group.startsWith("extras"),
        isSensitive: hasSensitiveTerm(emoji.annotation),
        imageBytes: fs.readFileSync(emoji.openmoji_images.color.svg),
      })),
};
