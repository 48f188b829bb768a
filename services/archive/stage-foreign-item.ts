import { type ForeignButton, getButtonCaption, getImageCredit } from "@/domain/archive/foreign-board";
import { findMediaExtension } from "@/domain/archive/media-types";
import type { Omission } from "@/domain/archive/omissions";
import { resolveTargetWord } from "@/domain/caption";
import { createItem } from "@/domain/draft";
import { MAX_IMAGE_SIDE_PX, selectStoredFormat } from "@/domain/image";
import {
  type ItemContent,
  MAX_CAPTION_LENGTH,
  MAX_RECORDING_DURATION_MS,
  type Picture,
  truncateText,
} from "@/domain/story";
import { createMissingMediaUri } from "@/services/media-store";
import { runStorageWrite, StorageWriteError } from "@/services/storage-write-error";
import { createTemporaryUri } from "@/services/temporary-files";
import { ignoreError } from "@/utils/ignore-error";
import type { EmbeddedMedia, LocateMedia } from "./foreign-media";
import { type StagingContext } from "./staged-content";

export interface ForeignBoardContext extends StagingContext {
  locateMedia: LocateMedia;
  /** A function that returns null for something in the file appends the reason. */
  omissions: Omission[];
}

type Recording = Pick<ItemContent, "audioUri" | "audioDurationMs">;

function reportOmission({ omissions }: ForeignBoardContext, omission: Omission): null {
  omissions.push(omission);
  return null;
}

export async function findButtonImage(
  context: ForeignBoardContext,
  button: ForeignButton,
): Promise<EmbeddedMedia | null> {
  const image = await context.locateMedia("images", button.image_id);
  if (image.status !== "embedded") {
    return reportOmission(context, image.status === "remote" ? "remotePicture" : "absentPicture");
  }
  return image.contentType.includes("svg") ? reportOmission(context, "unsupportedPicture") : image;
}

async function stagePicture(context: ForeignBoardContext, image: EmbeddedMedia): Promise<Picture | null> {
  const { platform, pictureImporter } = context.services;
  const bytes = await image.readBytes();
  const sourceUri = createTemporaryUri(platform, "picture");
  try {
    await runStorageWrite(sourceUri, () => platform.fileStore.writeFile(sourceUri, bytes));
    const picture = await pictureImporter.importPicture(sourceUri, "gallery");
    context.stagedMediaUris.push(picture.imageUri);
    // A board's PNG or GIF is usually a symbol, which no screen crops; its JPEG is usually a photograph.
    const source = selectStoredFormat(bytes) === "png" ? "symbol" : "gallery";
    return { ...picture, source, imageCredit: getImageCredit(image.media) };
  } catch (error) {
    if (error instanceof StorageWriteError) {
      throw error;
    }
    return reportOmission(context, "unsupportedPicture");
  } finally {
    await platform.fileStore.deleteFile(sourceUri).catch(ignoreError);
  }
}

async function stageRecording(context: ForeignBoardContext, soundId: string): Promise<Recording | null> {
  const sound = await context.locateMedia("sounds", soundId);
  if (sound.status !== "embedded") {
    return reportOmission(context, sound.status === "remote" ? "remoteRecording" : "missingRecording");
  }
  const extension = findMediaExtension("sounds", sound.contentType);
  if (extension === null) {
    return reportOmission(context, "unsupportedRecording");
  }
  const durationMs = Math.round(sound.media.duration * 1000);
  if (durationMs > MAX_RECORDING_DURATION_MS) {
    return reportOmission(context, "longRecording");
  }
  const audioUri = await context.services.mediaStore.addBytes(await sound.readBytes(), extension);
  context.stagedMediaUris.push(audioUri);
  return { audioUri, audioDurationMs: durationMs === 0 ? null : durationMs };
}

function createMissingPicture(itemId: string): Picture {
  return {
    source: "gallery",
    imageUri: createMissingMediaUri(itemId, "jpg"),
    imageWidth: MAX_IMAGE_SIDE_PX,
    imageHeight: MAX_IMAGE_SIDE_PX,
    sourceImageId: `missing:${itemId}`,
    symbolSet: null,
    symbolId: null,
    imageCredit: null,
  };
}

/**
 * Returns null when `button` has neither a usable picture nor a usable recording. A recording without a picture is
 * kept, because a picture is easy to replace and a voice is not.
 */
export async function stageForeignItem(
  context: ForeignBoardContext,
  button: ForeignButton,
): Promise<ItemContent | null> {
  const image = await findButtonImage(context, button);
  const picture = image === null ? null : await stagePicture(context, image);
  const recording = button.sound_id === "" ? null : await stageRecording(context, button.sound_id);
  if (picture === null && recording === null) {
    return null;
  }
  const fullCaption = getButtonCaption(button);
  const caption = truncateText(fullCaption, MAX_CAPTION_LENGTH).trimEnd();
  if (caption !== fullCaption) {
    context.omissions.push("truncatedCaption");
  }
  const id = context.services.platform.cryptoProvider.createUuid();
  const item = createItem(id, picture ?? createMissingPicture(id));
  return { ...item, ...recording, caption, targetWord: resolveTargetWord(caption, null) };
}
