import path from "node:path";
import { CACHE_DIRECTORY } from "@/scripts/project-paths";

export const SYMBOL_SOURCE_DIRECTORY = path.resolve(
  process.env.SYMBOL_SOURCE_DIR || path.join(CACHE_DIRECTORY, "symbol-sources"),
);

export interface SourcePaths {
  arasaacRecordFile: string;
  arasaacImageDirectory: string;
  mulberryArchiveFile: string;
  scleraImageDirectory: string;
}

/** The layout that `npm run symbols:download` writes and `npm run assets:build` reads. */
export function getSourcePaths(sourceDirectory: string): SourcePaths {
  return {
    arasaacRecordFile: path.join(sourceDirectory, "arasaac", "en.json"),
    arasaacImageDirectory: path.join(sourceDirectory, "arasaac", "pictograms"),
    mulberryArchiveFile: path.join(sourceDirectory, "mulberry-symbols.zip"),
    scleraImageDirectory: path.join(sourceDirectory, "sclera"),
  };
}

export function getArasaacImageName(pictogramId: number): string {
  return `${pictogramId}_300.png`;
}
