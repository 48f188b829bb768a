import { fromByteArray } from "base64-js";
import { IMAGE_EXTENSIONS } from "@/domain/image";
import { PRINT_FONTS_ASSET_NAME } from "@/domain/print/print-fonts";
import { type PrintFigure, type PrintLayout, renderPrintDocument } from "@/domain/print/print-document";
import type { Story } from "@/domain/story";
import { getFileExtension } from "@/utils/get-file-extension";
import { ignoreError } from "@/utils/ignore-error";
import type { AppServices } from "./app-services";
import { reencodeImage } from "./reencode-image";
import { StorageWriteError } from "./storage-write-error";

/** More than 200 dpi across a card. */
const MAX_PRINTED_SIDE_PX = 720;

type PrintServices = Pick<AppServices, "platform" | "mediaStore">;

interface PrintJobOptions {
  layout: PrintLayout;
  signal: AbortSignal;
  onProgress(completedCount: number): void;
}

interface PrintJob {
  html: string;
  missingPictureCount: number;
}

/** Returns null when the file is absent or undecodable. */
async function createImageDataUri({ platform, mediaStore }: PrintServices, imageUri: string): Promise<string | null> {
  const format = getFileExtension(imageUri) === IMAGE_EXTENSIONS.png ? "png" : "jpeg";
  try {
    const { uri, bytes } = await reencodeImage(platform, mediaStore.resolveUri(imageUri), {
      format,
      rotationDegrees: 0,
      maxSidePx: MAX_PRINTED_SIDE_PX,
    });
    await platform.fileStore.deleteFile(uri).catch(ignoreError);
    return `data:image/${format};base64,${fromByteArray(bytes)}`;
  } catch (error) {
    if (error instanceof StorageWriteError) {
      throw error;
    }
    return null;
  }
}

/**
 * Reduces the story's pictures one at a time and inlines them in a document.
 * Resolves with null when `signal` aborts. Rejects with StorageWriteError when storage is full.
 */
export async function preparePrintJob(
  services: PrintServices,
  { title, items }: Story,
  { layout, signal, onProgress }: PrintJobOptions,
): Promise<PrintJob | null> {
  const figures: PrintFigure[] = [];
  for (const item of items) {
    figures.push({ item, imageDataUri: await createImageDataUri(services, item.imageUri) });
    if (signal.aborted) {
      return null;
    }
    onProgress(figures.length);
  }
  const fontStyleSheet = await services.platform.bundledAssets.readAssetText(PRINT_FONTS_ASSET_NAME);
  if (signal.aborted) {
    return null;
  }
  return {
    html: renderPrintDocument({ title, layout, figures, fontStyleSheet }),
    missingPictureCount: figures.filter(({ imageDataUri }) => imageDataUri === null).length,
  };
}
