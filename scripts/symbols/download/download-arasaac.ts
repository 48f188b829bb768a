import fs from "node:fs";
import path from "node:path";
import sharp from "sharp";
import { mapWithProgress } from "@/scripts/symbols/map-with-progress";
import { getArasaacImageName } from "@/scripts/symbols/source-paths";
import { parseArasaacRecords } from "@/scripts/symbols/sources/arasaac";
import { writeFileAtomically } from "@/scripts/symbols/write-file-atomically";
import type { DownloadOptions } from "./download-options";
import { fetchBytes, fetchOptionalBytes } from "./fetch-bytes";

const MAX_CONCURRENT_REQUEST_COUNT = 6;
/** A few ids have no image. More than this means that the images have moved. */
const MAX_MISSING_IMAGE_RATIO = 0.05;

/** Images collect in a partial directory, so the build never takes an interrupted download for the whole set. */
export async function downloadArasaac(options: DownloadOptions): Promise<void> {
  const { arasaacRecordUrl, arasaacImageBaseUrl, retryDelayMs } = options;
  const { arasaacRecordFile, arasaacImageDirectory } = options.paths;
  if (!fs.existsSync(arasaacRecordFile)) {
    console.log(`ARASAAC: downloading ${arasaacRecordUrl}`);
    const validateBody = (bytes: Buffer) => parseArasaacRecords(bytes.toString());
    writeFileAtomically(arasaacRecordFile, await fetchBytes(arasaacRecordUrl, { retryDelayMs, validateBody }));
  }
  if (fs.existsSync(arasaacImageDirectory)) {
    return;
  }

  const partialDirectory = `${arasaacImageDirectory}.partial`;
  const getImagePath = (id: number) => path.join(partialDirectory, getArasaacImageName(id));
  const allIds = parseArasaacRecords(fs.readFileSync(arasaacRecordFile, "utf8")).map((record) => record._id);
  const listMissingIds = () => allIds.filter((id) => !fs.existsSync(getImagePath(id)));

  await mapWithProgress(
    { label: "ARASAAC: downloading pictures", concurrency: MAX_CONCURRENT_REQUEST_COUNT },
    listMissingIds(),
    async (id) => {
      const url = `${arasaacImageBaseUrl}/${id}/${getArasaacImageName(id)}`;
      const bytes = await fetchOptionalBytes(url, {
        retryDelayMs,
        validateBody: (body) => sharp(body).raw().toBuffer(),
      });
      if (bytes !== null) {
        writeFileAtomically(getImagePath(id), bytes);
      }
    },
  );

  const missingCount = listMissingIds().length;
  if (missingCount > allIds.length * MAX_MISSING_IMAGE_RATIO) {
    throw new Error(`${missingCount} of ${allIds.length} images at ${arasaacImageBaseUrl} have status 404`);
  }
  fs.renameSync(partialDirectory, arasaacImageDirectory);
}
