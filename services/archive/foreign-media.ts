import { strToU8 } from "fflate";
import { ArchiveError } from "@/domain/archive/archive-error";
import {
  type ForeignBoard,
  type ForeignManifest,
  type ForeignMedia,
  listOtherBoardPaths,
  parseDataUri,
  parseForeignBoard,
} from "@/domain/archive/foreign-board";
import { decodeJson } from "@/domain/archive/json-document";
import type { MediaKind } from "@/domain/archive/media-types";
import type { StagingContext } from "./staged-content";

export interface EmbeddedMedia {
  status: "embedded";
  media: ForeignMedia;
  contentType: string;
  readBytes(): Promise<Uint8Array>;
}

/** "remote" media has only a URL, which is never requested. */
type MediaLocation = EmbeddedMedia | { status: "remote" | "absent" };
export type LocateMedia = (kind: MediaKind, mediaId: string) => Promise<MediaLocation>;

function decodeBase64(base64: string): Uint8Array {
  try {
    return strToU8(atob(base64), true);
  } catch (error) {
    throw new ArchiveError("corruptFile", "A data URI holds invalid base64", { cause: error });
  }
}

/** Returns the function that finds the bytes of the images and sounds that `rootBoard` uses. */
export function createMediaLocator(
  { boardPackage, monitor }: StagingContext,
  manifest: ForeignManifest,
  rootBoard: ForeignBoard,
): LocateMedia {
  const usedIds = new Set(rootBoard.buttons.flatMap((button) => [button.image_id, button.sound_id]));
  const definitions = { images: [...rootBoard.images], sounds: [...rootBoard.sounds] };
  const unreadBoardPaths = listOtherBoardPaths(manifest).filter(boardPackage.hasEntry);

  // Ids are unique across an archive, so a definition can be in any board. Other boards are read only when needed.
  async function findDefinition(kind: MediaKind, mediaId: string): Promise<ForeignMedia | undefined> {
    const definition = definitions[kind].find(({ id }) => id === mediaId);
    const nextBoardPath = definition === undefined ? unreadBoardPaths.shift() : undefined;
    if (nextBoardPath === undefined) {
      return definition;
    }
    const { images, sounds } = parseForeignBoard(decodeJson(await boardPackage.readEntry(nextBoardPath)));
    definitions.images.push(...images.filter(({ id }) => usedIds.has(id)));
    definitions.sounds.push(...sounds.filter(({ id }) => usedIds.has(id)));
    await monitor.runCheckpoint();
    return findDefinition(kind, mediaId);
  }

  return async (kind, mediaId) => {
    const media = mediaId === "" ? undefined : await findDefinition(kind, mediaId);
    if (media === undefined) {
      return { status: "absent" };
    }
    const dataUri = parseDataUri(media.data);
    if (dataUri !== null) {
      const contentType = media.content_type || dataUri.contentType;
      return { status: "embedded", media, contentType, readBytes: async () => decodeBase64(dataUri.base64) };
    }
    const path = [media.path, manifest.paths[kind].get(mediaId) ?? ""].find(boardPackage.hasEntry);
    if (path !== undefined) {
      return {
        status: "embedded",
        media,
        contentType: media.content_type,
        readBytes: () => boardPackage.readEntry(path),
      };
    }
    return { status: media.url === "" ? "absent" : "remote" };
  };
}
