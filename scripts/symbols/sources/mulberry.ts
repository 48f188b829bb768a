import fs from "node:fs";
import path from "node:path";
import { parse as parseCsv } from "csv-parse/sync";
import { unzipSync } from "fflate";
import { hasSensitiveTerm } from "@/scripts/symbols/sensitive-terms";
import type { SourcePaths } from "@/scripts/symbols/source-paths";
import type { SourceSymbol, SymbolSource } from "@/scripts/symbols/symbol-source";
import { cleanKeyword } from "./clean-keyword";

export const MULBERRY_TABLE_NAME = "symbol-info.csv";

type MulberryRow = Record<"symbol-id" | "symbol-en" | "category-en" | "tags" | "rated", string>;

/** Turns a name such as "dance_3_,_to", "baker_1a" or "hat_-_ladies" into a caption. */
export function parseMulberryName(name: string): string {
  const unmarkedName = name
    .replace(/_,_to(?=_\d|$)/, "")
    .replace(/_?\d+[a-z]?$/, "")
    .replace(/^country_|_-_lower_case$|(?<=mum|dad)_parent$/, "")
    .replace(/^flag_([A-Z].*?)(_-_.*)?$/, "flag_of_$1")
    .replace(/^(.*)_[-,]_(.*)$/, "$2_$1");
  return cleanKeyword(unmarkedName)
    .replace(/^mans /, "man's ")
    .replace(/^lad(ys|ies) /, "lady's ");
}

/** Returns a function that reads a file of the zip archive by name, whichever directory it is in. */
export function openMulberryArchive(archiveBytes: Uint8Array): (fileName: string) => Uint8Array {
  const archiveEntries = Object.entries(unzipSync(archiveBytes));
  const filesByName = new Map(archiveEntries.map(([entryPath, bytes]) => [path.posix.basename(entryPath), bytes]));

  return (fileName) => {
    const bytes = filesByName.get(fileName);
    if (bytes === undefined) {
      throw new Error(`The Mulberry archive has no file named ${fileName}`);
    }
    return bytes;
  };
}

function readArchive(archivePath: string): SourceSymbol[] {
  const readFile = openMulberryArchive(fs.readFileSync(archivePath));

  return parseCsv<MulberryRow>(Buffer.from(readFile(MULBERRY_TABLE_NAME)), { columns: true }).map((row) => {
    const keyword = parseMulberryName(row["symbol-en"]);
    return {
      symbolId: row["symbol-id"],
      keywords: [keyword],
      tags: row.tags.split(" "),
      categories: [row["category-en"]],
      synsetIds: [],
      isCore: false,
      isSensitive: row.rated === "1" || hasSensitiveTerm(keyword),
      imageBytes: readFile(`${row["symbol-en"]}.svg`),
    };
  });
}

export function createMulberrySource({ mulberryArchiveFile }: SourcePaths): SymbolSource {
  return {
    setId: "mulberry",
    inputPaths: [mulberryArchiveFile],
    readSymbols: async () => readArchive(mulberryArchiveFile),
  };
}
