import type { AppPlatform } from "@/platform/app-platform";
import { createPictureImporter, type PictureImporter } from "./picture-importer";
import { createPlaybackService, type PlaybackService } from "./playback-service";
import { createRecordingService, type RecordingService } from "./recording-service";
import { createStorageServices, type StorageServices } from "./storage-services";
import { createTapFilter, type TapFilter } from "./tap-filter";

export interface AppServices extends StorageServices {
  platform: AppPlatform;
  pictureImporter: PictureImporter;
  playbackService: PlaybackService;
  recordingService: RecordingService;
  tapFilter: TapFilter;
}

/** Creates the services of one app launch. */
export function createAppServices(platform: AppPlatform): AppServices {
  const storageServices = createStorageServices(platform);
  const { settings } = storageServices.settingsRepository;
  const playbackService = createPlaybackService(platform, settings);
  return {
    ...storageServices,
    platform,
    pictureImporter: createPictureImporter(platform, storageServices.mediaStore),
    playbackService,
    recordingService: createRecordingService(platform, playbackService),
    tapFilter: createTapFilter(settings),
  };
}
