import { downloadArasaac } from "./download-arasaac";
import { downloadMulberry } from "./download-mulberry";
import type { DownloadOptions } from "./download-options";
import { downloadSclera } from "./download-sclera";

/** Downloads what is missing of the three sets. A set that fails does not stop the others. */
export async function downloadSymbolSets(options: DownloadOptions): Promise<void> {
  const errorMessages: string[] = [];
  for (const downloadSet of [downloadMulberry, downloadSclera, downloadArasaac]) {
    await downloadSet(options).catch((error: Error) => errorMessages.push(error.message));
  }
  if (errorMessages.length > 0) {
    throw new Error([...errorMessages, 'Run "npm run symbols:download" again to resume.'].join("\n"));
  }
}
