import { createHash } from "node:crypto";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { writeFileAtomically } from "./write-file-atomically";

/** Two pending images a core keep sharp's threads busy while the main thread reads and writes files. */
export const IMAGE_CONCURRENCY = 2 * os.availableParallelism();

/** Returns the stored result for `imageBytes` and `parameters`, or stores and returns that of `processImage`. */
export type ImageCache = (
  imageBytes: Uint8Array,
  parameters: object,
  processImage: () => Promise<Buffer>,
) => Promise<Buffer>;

export function createImageCache(cacheDirectory: string): ImageCache {
  return async (imageBytes, parameters, processImage) => {
    const key = createHash("sha256").update(JSON.stringify(parameters)).update(imageBytes).digest("hex");
    const filePath = path.join(cacheDirectory, key);
    if (!fs.existsSync(filePath)) {
      writeFileAtomically(filePath, await processImage());
    }
    return fs.readFileSync(filePath);
  };
}
