import { exportBackup, exportStory } from "@/services/archive/export-archive";
import { createFakePlatform } from "@/test/fakes/fake-platform";
import { buildForeignBoard, createDataUri } from "@/test/support/foreign-boards";
import { launchServices } from "@/test/support/storage";
import { deleteTemporaryDirectories } from "@/test/support/temporary-directory";
import { createPhotoBuffer, createWavBuffer } from "./media";

/** Returns the archive of `stories` with decodable pictures: a backup with `settings`, else the first story. */
export async function createArchiveBuffer(stories, settings = null) {
  const services = await launchServices(createFakePlatform());
  const writeMedia = (uri, bytes) => services.platform.fileStore.writeFile(services.mediaStore.resolveUri(uri), bytes);
  for (const [index, item] of stories.flatMap((story) => story.items).entries()) {
    await writeMedia(
      item.imageUri,
      await createPhotoBuffer({ index, width: item.imageWidth, height: item.imageHeight }),
    );
    if (item.audioUri !== null) {
      await writeMedia(item.audioUri, createWavBuffer(item.audioDurationMs));
    }
  }
  await Promise.all(stories.map(services.storyLibrary.saveStory));
  await services.settingsRepository.updateSettings(settings ?? {});
  const { uri } = await (settings === null ? exportStory(services, stories[0]) : exportBackup(services));
  const buffer = Buffer.from(await services.platform.fileStore.readFile(uri));
  deleteTemporaryDirectories();
  return buffer;
}

/** Returns another app's board of 5 buttons. Pictures after the first `embeddedCount` have only a URL. */
export async function createForeignBoardBuffer(embeddedCount) {
  const board = buildForeignBoard({ labels: ["tea", "milk", "juice", "water", "coffee"] });
  for (const [index, image] of board.images.entries()) {
    const photo = await createPhotoBuffer({ index, width: 400, height: 300 });
    image.url = `https://example.invalid/${index}.jpg`;
    image.data = index < embeddedCount ? createDataUri("image/jpeg", photo) : null;
  }
  board.buttons[4].hidden = true;
  return Buffer.from(JSON.stringify(board));
}

/** Presses `buttonName` and picks a file with the content `buffer`. */
export function chooseFile(app, buttonName, buffer) {
  return app.chooseFiles(buttonName, { name: "story.obz", mimeType: "application/octet-stream", buffer });
}

/** Opens a file with the content `buffer`, starting from Home. */
export async function openFile(app, buffer) {
  await app.pressButtons("New story");
  await chooseFile(app, "Open a file", buffer);
}
