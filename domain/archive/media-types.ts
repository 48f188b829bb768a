import { getFileExtension } from "@/utils/get-file-extension";

export type MediaKind = "images" | "sounds";

/** Every extension that a stored file can have, with its content types. An export writes the first. */
const CONTENT_TYPES: Record<MediaKind, Record<string, string[]>> = {
  images: { jpg: ["image/jpeg"], png: ["image/png"] },
  sounds: {
    m4a: ["audio/mp4", "audio/m4a", "audio/x-m4a"],
    aac: ["audio/aac"],
    mp3: ["audio/mpeg", "audio/mp3"],
    ogg: ["audio/ogg"],
    wav: ["audio/wav", "audio/wave", "audio/x-wav"],
    webm: ["audio/webm"],
  },
};

/** Returns null when `contentType` is not in the allow-list. Parameters such as ";codecs=opus" are ignored. */
export function findMediaExtension(kind: MediaKind, contentType: string): string | null {
  const mediaType = contentType.split(";")[0].trim().toLowerCase();
  return Object.entries(CONTENT_TYPES[kind]).find(([, types]) => types.includes(mediaType))?.[0] ?? null;
}

export function getContentType(kind: MediaKind, path: string): string {
  const contentTypes = CONTENT_TYPES[kind][getFileExtension(path)];
  if (contentTypes === undefined) {
    throw new RangeError(`The extension of ${path} is not in CONTENT_TYPES.${kind}`);
  }
  return contentTypes[0];
}
