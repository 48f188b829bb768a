import type { SourcePaths } from "@/scripts/symbols/source-paths";

export interface DownloadOptions {
  paths: SourcePaths;
  retryDelayMs: number;
  arasaacRecordUrl: string;
  /** Without a trailing slash. */
  arasaacImageBaseUrl: string;
  mulberryArchiveUrl: string;
  /** Of symbol-info.csv in the archive, in hexadecimal. */
  mulberryTableSha256: string;
  scleraRepositoryUrl: string;
  scleraCommit: string;
}
