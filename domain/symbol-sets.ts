export const SYMBOL_SET_IDS = ["arasaac", "mulberry", "sclera", "openmoji"] as const;

export type SymbolSetId = (typeof SYMBOL_SET_IDS)[number];

interface SymbolSet {
  name: string;
  author: string;
  license: string;
  /** The attribution line that the licence requires wherever the symbols are shown. */
  attribution: string;
}

export const SYMBOL_SETS: Record<SymbolSetId, SymbolSet> = {
  arasaac: {
    name: "ARASAAC",
    author: "Sergio Palao",
    license: "CC BY-NC-SA 4.0",
    attribution:
      "Pictograms: Sergio Palao. Origin: ARASAAC. Licence: CC BY-NC-SA. Owner: Government of Aragón (Spain).",
  },
  mulberry: {
    name: "Mulberry",
    author: "Steve Lee",
    license: "CC BY-SA 4.0",
    attribution: "Mulberry Symbols by Steve Lee, mulberrysymbols.org. Licence: CC BY-SA 4.0.",
  },
  sclera: {
    name: "Sclera",
    author: "Sclera",
    license: "CC BY-NC 2.0 BE",
    attribution: "Pictograms: Sclera, www.sclera.be. Licence: CC BY-NC 2.0 Belgium.",
  },
  openmoji: {
    name: "OpenMoji",
    author: "OpenMoji",
    license: "CC BY-SA 4.0",
    attribution: "Emojis by OpenMoji, openmoji.org. Licence: CC BY-SA 4.0.",
  },
};
