import { ArchiveError } from "@/domain/archive/archive-error";
import {
  type ArchivedItem,
  type ArchivedMedia,
  type ArchivedStory,
  listMissingMedia,
  parseArchivedStory,
} from "@/domain/archive/archived-story";
import { decodeJson, parseDocument } from "@/domain/archive/json-document";
import { assertWithinLimit, MAX_STORY_BOARD_BYTE_COUNT } from "@/domain/archive/limits";
import {
  backupSettingsSchema,
  listStoryBoardPaths,
  parseStoryManifest,
  SETTINGS_PATH,
} from "@/domain/archive/story-manifest";
import type { ItemContent } from "@/domain/story";
import { createMissingMediaUri } from "@/services/media-store";
import { findDuplicate, getIncomingStatus } from "./compare-with-library";
import { type StagedContent, type StagedStory, type StagingContext } from "./staged-content";

/** Stages an archive that this app wrote. Media is verified and stored byte for byte. A step is one picture. */
export async function stageStoryArchive(context: StagingContext): Promise<StagedContent> {
  const { services, boardPackage, monitor, stagedMediaUris } = context;
  const { cryptoProvider } = services.platform;
  const manifest = parseStoryManifest(boardPackage.manifestJson);
  const { ext_andthen_kind: kind, ext_andthen_sha256: expectedHashes } = manifest;

  async function readVerifiedEntry(path: string): Promise<Uint8Array> {
    const bytes = await boardPackage.readEntry(path, { checksCrc: false });
    const hash = await cryptoProvider.hashBytes(bytes);
    if (hash !== expectedHashes[path]) {
      throw new ArchiveError("corruptFile", `The SHA-256 of ${path} is ${hash}; expected ${expectedHashes[path]}`);
    }
    await monitor.runCheckpoint();
    return bytes;
  }

  async function stageMedia({ path, extension }: ArchivedMedia): Promise<string> {
    const mediaUri = await services.mediaStore.addBytes(await readVerifiedEntry(path), extension);
    stagedMediaUris.push(mediaUri);
    return mediaUri;
  }

  async function stageItem({ image, sound, ...content }: ArchivedItem): Promise<ItemContent> {
    const id = cryptoProvider.createUuid();
    return {
      ...content,
      id,
      imageUri: image === null ? createMissingMediaUri(id, "jpg") : await stageMedia(image),
      audioUri: sound === null ? null : await stageMedia(sound),
      audioDurationMs: sound === null ? null : content.audioDurationMs,
    };
  }

  async function stageStory(story: ArchivedStory): Promise<StagedStory> {
    const mediaHashes = story.items
      .flatMap((item) => [item.image, item.sound])
      .map((media) => (media === null ? null : expectedHashes[media.path]));
    const duplicate = await findDuplicate(context, story, mediaHashes);
    const items: ItemContent[] = [];
    for (const item of story.items) {
      if (duplicate === null) {
        items.push(await stageItem(item));
      }
      await monitor.completeStep();
    }
    return duplicate ?? { ...story, items, status: getIncomingStatus(context, story.id) };
  }

  const settings =
    kind === "backup" ? parseDocument(backupSettingsSchema, decodeJson(await readVerifiedEntry(SETTINGS_PATH))) : null;
  const archivedStories: ArchivedStory[] = [];
  for (const path of listStoryBoardPaths(manifest)) {
    const boardBytes = await readVerifiedEntry(path);
    assertWithinLimit(`size of ${path}`, boardBytes.length, MAX_STORY_BOARD_BYTE_COUNT);
    archivedStories.push(parseArchivedStory(decodeJson(boardBytes)));
  }

  monitor.startSteps(archivedStories.flatMap((story) => story.items).length);
  const stories: StagedStory[] = [];
  for (const story of archivedStories) {
    stories.push(await stageStory(story));
  }
  return { kind, stories, settings, omissions: archivedStories.flatMap(listMissingMedia) };
}
