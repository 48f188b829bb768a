import assert from "node:assert/strict";
import { createHash } from "node:crypto";
import fs from "node:fs";
import { MULBERRY_TABLE_NAME, openMulberryArchive } from "@/scripts/symbols/sources/mulberry";
import { writeFileAtomically } from "@/scripts/symbols/write-file-atomically";
import type { DownloadOptions } from "./download-options";
import { fetchBytes } from "./fetch-bytes";

export async function downloadMulberry(options: DownloadOptions): Promise<void> {
  const { paths, mulberryArchiveUrl, mulberryTableSha256, retryDelayMs } = options;
  if (fs.existsSync(paths.mulberryArchiveFile)) {
    return;
  }

  function validateBody(bytes: Buffer): void {
    const readFile = openMulberryArchive(bytes);
    assert.equal(createHash("sha256").update(readFile(MULBERRY_TABLE_NAME)).digest("hex"), mulberryTableSha256);
  }

  console.log(`Mulberry: downloading ${mulberryArchiveUrl}`);
  writeFileAtomically(paths.mulberryArchiveFile, await fetchBytes(mulberryArchiveUrl, { retryDelayMs, validateBody }));
}
