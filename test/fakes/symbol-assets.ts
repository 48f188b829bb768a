import { getIndexAssetName, getPackAssetName } from "@/domain/symbols/symbol-index";
import { createIndexData } from "@/scripts/symbols/index/create-index-data";
import { createImageBytes } from "./image-codec";

const KEYWORDS_BY_SET = {
  arasaac: ["coffee", "coffee cup", "tea", "bread", "dog", "doctor", "wash the hands"],
  mulberry: ["coffee", "tea", "dog", "marmite"],
  sclera: ["coffee", "dog", "shower"],
};

/** The real lexicon takes seconds to load. */
const EMPTY_LEXICON = {
  mainSynsetIds: new Map(),
  hypernymIds: new Map(),
  wordCounts: new Map(),
  listOtherForms: () => [],
};

export function buildSymbolDescription(overrides) {
  return { tags: [], categories: [], synsetIds: [], isCore: false, isSensitive: false, ...overrides };
}

/** A symbol's id is its 1-based position in `keywords`, and its image is named "<setId> <keyword>". */
function createSetAssets(setId, keywords) {
  let pack = Buffer.alloc(0);
  const symbols = keywords.map((keyword, index) =>
    buildSymbolDescription({ symbolId: `${index + 1}`, keywords: [keyword] }),
  );
  const imageRecords = symbols.map(({ symbolId, keywords: [keyword] }) => {
    const image = createImageBytes({ name: `${setId} ${keyword}`, width: 300, height: 300 });
    const imageRecord = [symbolId, 0, pack.length, image.length];
    pack = Buffer.concat([pack, image]);
    return imageRecord;
  });
  const indexText = JSON.stringify(createIndexData(symbols, imageRecords, EMPTY_LEXICON));
  return [
    [getIndexAssetName(setId), Buffer.from(indexText)],
    [getPackAssetName(setId, 0), pack],
  ];
}

/** The asset names and contents of a small three-set catalogue. */
export const SYMBOL_ASSETS = Object.entries(KEYWORDS_BY_SET).flatMap(([setId, keywords]) =>
  createSetAssets(setId, keywords),
);
