import fs from "node:fs";
import path from "node:path";
import * as z from "zod";
import { hasSensitiveTerm } from "@/scripts/symbols/sensitive-terms";
import { getArasaacImageName, type SourcePaths } from "@/scripts/symbols/source-paths";
import type { SymbolDescription, SymbolSource } from "@/scripts/symbols/symbol-source";
import { cleanKeyword } from "./clean-keyword";

const recordSchema = z.object({
  _id: z.int(),
  keywords: z.array(z.object({ keyword: z.string().nullish() })),
  categories: z.array(z.string()).default([]),
  synsets: z.array(z.string()).default([]),
  aac: z.boolean().default(false),
  aacColor: z.boolean().default(false),
  sex: z.boolean().default(false),
  violence: z.boolean().default(false),
});

type ArasaacRecord = z.infer<typeof recordSchema>;

const SENSITIVE_CATEGORY_PATTERN = /^sexual (crime|practice)$/;
/** In these categories "shoot", "hit" and "beat" are harmless. */
const HARMLESS_CATEGORY_PATTERN = /\bsport|ball|swimming|cookery|music|photography|work tool|plant/;

export function parseArasaacRecords(text: string): ArasaacRecord[] {
  return z.array(recordSchema).parse(JSON.parse(text));
}

/** The `sex` and `violence` flags miss some pictures, so categories and the main keyword count too. */
function isSensitiveRecord({ sex, violence, categories }: ArasaacRecord, mainKeyword = ""): boolean {
  if (sex || violence || categories.some((category) => SENSITIVE_CATEGORY_PATTERN.test(category))) {
    return true;
  }
  return hasSensitiveTerm(mainKeyword) && !categories.some((category) => HARMLESS_CATEGORY_PATTERN.test(category));
}

function describeRecord(record: ArasaacRecord): SymbolDescription {
  const keywords = [...new Set(record.keywords.map(({ keyword }) => cleanKeyword(keyword ?? "")))].filter(Boolean);
  return {
    symbolId: String(record._id),
    keywords,
    tags: [],
    categories: record.categories,
    synsetIds: record.synsets,
    isCore: record.aac || record.aacColor,
    isSensitive: isSensitiveRecord(record, keywords[0]),
  };
}

export function createArasaacSource({ arasaacRecordFile, arasaacImageDirectory }: SourcePaths): SymbolSource {
  const getImagePath = (record: ArasaacRecord) => path.join(arasaacImageDirectory, getArasaacImageName(record._id));

  return {
    setId: "arasaac",
    inputPaths: [arasaacRecordFile, arasaacImageDirectory],
    readSymbols: async () =>
      parseArasaacRecords(fs.readFileSync(arasaacRecordFile, "utf8"))
        .filter((record) => fs.existsSync(getImagePath(record)))
        .map((record) => ({ ...describeRecord(record), imageBytes: fs.readFileSync(getImagePath(record)) }))
        .filter((symbol) => symbol.keywords.length > 0),
  };
}
