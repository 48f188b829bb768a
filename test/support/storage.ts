import { listMediaUris } from "@/domain/story";
import { createAppServices } from "@/services/app-services";
import { createJpegBytes } from "@/test/fakes/jpeg-bytes";

/** Launches the services on `platform`. A second call with the same platform is a restart. */
export async function launchServices(platform) {
  const services = createAppServices(platform);
  await services.startUp.loadApp();
  return services;
}

/** Stores a story from buildStory, with a small file of distinct bytes for each media URI. */
export async function storeStory(platform, services, story) {
  for (const mediaUri of listMediaUris(story.items)) {
    await platform.fileStore.writeFile(services.mediaStore.resolveUri(mediaUri), createJpegBytes(mediaUri));
  }
  await services.storyLibrary.saveStory(story);
  return story;
}

/** Lists the media URIs of the user's files, sorted. Built-in photographs are in another directory. */
export async function listStoredMediaUris({ fileStore }) {
  const fileNames = await fileStore.listFileNames(`${fileStore.documentDirectoryUri}media/`);
  return fileNames.map((fileName) => `media/${fileName}`).sort();
}
