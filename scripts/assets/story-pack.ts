import { createHash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import sharp, { type OutputInfo } from "sharp";
import definition from "@/assets/built-in-stories.json";
import {
  type BuiltInItemEntry,
  type BuiltInStoryEntry,
  STORY_INDEX_ASSET_NAME,
  STORY_PACK_ASSET_NAME,
} from "@/domain/built-in-story-index";
import { MAX_IMAGE_SIDE_PX } from "@/domain/image";
import { GENERATED_ASSET_DIRECTORY } from "@/scripts/project-paths";
import { extractPackageFiles } from "./photo-package";

const PACK_PATH = path.join(GENERATED_ASSET_DIRECTORY, STORY_PACK_ASSET_NAME);
const INDEX_PATH = path.join(GENERATED_ASSET_DIRECTORY, STORY_INDEX_ASSET_NAME);
const INPUT_HASH_PATH = path.join(GENERATED_ASSET_DIRECTORY, "stories.hash");

interface PhotoDefinition {
  path: string;
  /** Fractions of the upright image's width and height. */
  crop?: { left: number; top: number; width: number; height: number };
  brightness?: number;
}

async function renderPhoto(directory: string, photo: PhotoDefinition): Promise<{ data: Buffer; info: OutputInfo }> {
  const { crop = { left: 0, top: 0, width: 1, height: 1 }, brightness = 1 } = photo;
  const image = sharp(path.join(directory, photo.path), { autoOrient: true });
  const { width, height } = (await image.metadata()).autoOrient;
  return image
    .extract({
      left: Math.floor(crop.left * width),
      top: Math.floor(crop.top * height),
      width: Math.floor(crop.width * width),
      height: Math.floor(crop.height * height),
    })
    .resize(MAX_IMAGE_SIDE_PX, MAX_IMAGE_SIDE_PX, { fit: "inside", withoutEnlargement: true })
    .modulate({ brightness })
    .flatten({ background: "white" })
    .jpeg({ quality: 80 })
    .toBuffer({ resolveWithObject: true });
}

function isUpToDate(inputHash: string): boolean {
  const doOutputsExist = [PACK_PATH, INDEX_PATH, INPUT_HASH_PATH].every((filePath) => fs.existsSync(filePath));
  return doOutputsExist && fs.readFileSync(INPUT_HASH_PATH, "utf8") === inputHash;
}

/** Writes the built-in stories' photographs as one pack with an index. Does nothing when no input changed. */
export async function buildStoryPack(): Promise<void> {
  const inputHash = createHash("sha256")
    .update(JSON.stringify(definition))
    .update(fs.readFileSync(__filename))
    .digest("hex");
  if (isUpToDate(inputHash)) {
    return;
  }

  const photoPaths = definition.stories.flatMap((story) => story.items.map((item) => item.path));
  const photoDirectory = await extractPackageFiles(definition.package, definition.integrity, photoPaths);
  const images: Buffer[] = [];
  const index: BuiltInStoryEntry[] = [];
  let byteOffset = 0;
  for (const story of definition.stories) {
    const items: BuiltInItemEntry[] = [];
    for (const item of story.items) {
      const { data, info } = await renderPhoto(photoDirectory, item);
      items.push({
        caption: item.caption,
        targetWord: item.targetWord,
        intruderCandidate: item.intruderCandidate,
        imageWidth: info.width,
        imageHeight: info.height,
        byteOffset,
        byteCount: data.length,
      });
      images.push(data);
      byteOffset += data.length;
    }
    index.push({ id: story.id, title: story.title, items });
    console.log(`Story photographs: ${images.length}/${photoPaths.length}`);
  }

  fs.mkdirSync(GENERATED_ASSET_DIRECTORY, { recursive: true });
  fs.writeFileSync(PACK_PATH, Buffer.concat(images));
  fs.writeFileSync(INDEX_PATH, JSON.stringify(index));
  fs.writeFileSync(INPUT_HASH_PATH, inputHash);
}
