import type { AppPlatform } from "@/platform/app-platform";
import { createDraftRepository, type DraftRepository } from "./draft-repository";
import { createHistoryRepository, type HistoryRepository } from "./history-repository";
import { createMediaStore, type MediaStore } from "./media-store";
import { createSettingsRepository, type SettingsRepository } from "./settings-repository";
import { createStartUp, type StartUp } from "./start-up";
import { createStoryEditor, type StoryEditor } from "./story-editor";
import { createStoryLibrary, type StoryLibrary } from "./story-library";
import { createStoryRepository, type StoryRepository } from "./story-repository";

export interface StorageServices {
  draftRepository: DraftRepository;
  historyRepository: HistoryRepository;
  mediaStore: MediaStore;
  settingsRepository: SettingsRepository;
  startUp: StartUp;
  storyEditor: StoryEditor;
  storyLibrary: StoryLibrary;
  storyRepository: StoryRepository;
}

export function createStorageServices(platform: AppPlatform): StorageServices {
  const { cryptoProvider, keyValueStore } = platform;
  const mediaStore = createMediaStore(platform);
  const draftRepository = createDraftRepository(keyValueStore);
  const settingsRepository = createSettingsRepository(keyValueStore);
  const storyRepository = createStoryRepository(keyValueStore);
  const historyRepository = createHistoryRepository(keyValueStore, storyRepository);
  const storyLibrary = createStoryLibrary({
    storyRepository,
    draftRepository,
    historyRepository,
    mediaStore,
    cryptoProvider,
  });
  const storyEditor = createStoryEditor({ draftRepository, storyRepository, storyLibrary, cryptoProvider });
  const startUp = createStartUp({ platform, settingsRepository, storyRepository, draftRepository, mediaStore });
  return {
    draftRepository,
    historyRepository,
    mediaStore,
    settingsRepository,
    startUp,
    storyEditor,
    storyLibrary,
    storyRepository,
  };
}
