import fs from "node:fs";
import path from "node:path";
import { IMAGE_CONCURRENCY, type ImageCache } from "@/scripts/symbols/image-cache";
import type { Lexicon } from "@/scripts/symbols/index/lexicon";
import { mapWithProgress } from "@/scripts/symbols/map-with-progress";
import { hasSensitiveTerm } from "@/scripts/symbols/sensitive-terms";
import type { SourcePaths } from "@/scripts/symbols/source-paths";
import type { SourceSymbol, SymbolSource } from "@/scripts/symbols/symbol-source";
import { parseScleraName } from "./sclera-names";
import { classifyVariant } from "./sclera-variants";

/** Harmless words that Sclera illustrates with nude figures or with a blow. */
const SENSITIVE_KEYWORDS = new Set(["caress", "heterosexual", "homosexual", "hurt", "pregnant"]);

export function createScleraSource({ scleraImageDirectory }: SourcePaths, imageCache: ImageCache): SymbolSource {
  async function readSymbol(fileName: string, lexicon: Lexicon): Promise<SourceSymbol | null> {
    const { name } = path.parse(fileName);
    const keyword = parseScleraName(name, lexicon);
    if (keyword === null) {
      return null;
    }
    const imageBytes = fs.readFileSync(path.join(scleraImageDirectory, fileName));
    const variant = await classifyVariant(imageBytes, keyword, imageCache);
    if (variant === "negated") {
      return null;
    }
    return {
      symbolId: name,
      keywords: [keyword],
      tags: [],
      categories: [],
      synsetIds: [],
      isCore: variant === "plain",
      isSensitive: hasSensitiveTerm(keyword) || SENSITIVE_KEYWORDS.has(keyword),
      imageBytes,
    };
  }

  return {
    setId: "sclera",
    inputPaths: [scleraImageDirectory],
    async readSymbols(lexicon) {
      const fileNames = fs.readdirSync(scleraImageDirectory).filter((fileName) => /\.png$/i.test(fileName));
      const symbols = await mapWithProgress(
        { label: "Sclera: finding crossed-out pictures", concurrency: IMAGE_CONCURRENCY },
        fileNames.sort(),
        (fileName) => readSymbol(fileName, lexicon),
      );
      return symbols.filter((symbol) => symbol !== null);
    },
  };
}
