import type { AppPlatform } from "@/platform/app-platform";
import { createEditorServices, type EditorServices } from "./editor/editor-services";
import { createPictureImporter, type PictureImporter } from "./picture-importer";
import { createPlaybackService, type PlaybackService } from "./playback-service";
import { createRecordingService, type RecordingService } from "./recording-service";
import { createStorageServices, type StorageServices } from "./storage-services";
import { createSymbolCatalog, type SymbolCatalog } from "./symbols/symbol-catalog";
import { createTapFilter, type TapFilter } from "./tap-filter";

export interface AppServices extends StorageServices, EditorServices {
  platform: AppPlatform;
  pictureImporter: PictureImporter;
  playbackService: PlaybackService;
  recordingService: RecordingService;
  symbolCatalog: SymbolCatalog;
  tapFilter: TapFilter;
}

/** Creates the services of one app launch. */
export function createAppServices(platform: AppPlatform): AppServices {
  const storageServices = createStorageServices(platform);
  const { settings } = storageServices.settingsRepository;
  const playbackService = createPlaybackService(platform, settings);
  const pictureImporter = createPictureImporter(platform, storageServices.mediaStore);
  return {
    ...storageServices,
    ...createEditorServices(platform, storageServices, pictureImporter),
    platform,
    pictureImporter,
    playbackService,
    recordingService: createRecordingService(platform, playbackService),
    symbolCatalog: createSymbolCatalog(platform, pictureImporter),
    tapFilter: createTapFilter(settings),
  };
}
