import { listMediaUris } from "@/domain/story";
import type { AppPlatform } from "@/platform/app-platform";
import { ignoreError } from "@/utils/ignore-error";
import { createObservable, type Observable } from "@/utils/observable";
import { createBuiltInStoryInstaller } from "./built-in-stories";
import type { DraftRepository } from "./draft-repository";
import type { MediaStore } from "./media-store";
import type { SettingsRepository } from "./settings-repository";
import type { StoryRepository } from "./story-repository";
import { deleteTemporaryFiles } from "./temporary-files";

interface StartUpState {
  status: "loading" | "ready" | "failed";
  areBuiltInStoriesInstalled: boolean;
  areSettingsUnreadable: boolean;
  isDraftUnreadable: boolean;
  unreadableStoryCount: number;
}

export interface StartUp {
  state: Observable<StartUpState>;
  /** Reads all records, then deletes unreferenced media. The status turns "ready" before that clean-up ends. */
  loadApp(): Promise<void>;
  /** Retries an installation that failed during loadApp. */
  installBuiltInStories(): Promise<void>;
}

interface StartUpDependencies {
  platform: AppPlatform;
  settingsRepository: SettingsRepository;
  storyRepository: StoryRepository;
  draftRepository: DraftRepository;
  mediaStore: MediaStore;
}

export function createStartUp(dependencies: StartUpDependencies): StartUp {
  const { platform, settingsRepository, storyRepository, draftRepository, mediaStore } = dependencies;
  const installer = createBuiltInStoryInstaller(platform, storyRepository);
  const state = createObservable<StartUpState>({
    status: "loading",
    areBuiltInStoriesInstalled: false,
    areSettingsUnreadable: false,
    isDraftUnreadable: false,
    unreadableStoryCount: 0,
  });

  function updateState(changes: Partial<StartUpState>): void {
    state.setValue({ ...state.getValue(), ...changes });
  }

  function getReferencedMediaUris(): Set<string> {
    const storyMediaUris = storyRepository.stories.getValue().flatMap((story) => listMediaUris(story.items));
    return new Set([...storyMediaUris, ...draftRepository.listReferencedMediaUris()]);
  }

  // Without the installation flag, the key-value store is new or was reset. Media found then has lost its records,
  // and is moved out of the clean-up's reach before the flag is written.
  async function installBuiltInStories(): Promise<void> {
    await mediaStore.recoverUnreferencedMedia(getReferencedMediaUris());
    await installer.installStories();
    updateState({ areBuiltInStoriesInstalled: true });
  }

  /** Returns whether every record that can reference media was read. */
  async function loadRecords(): Promise<boolean> {
    const [areBuiltInStoriesInstalled, settingsResult, draftResult, hasUnreadableDraftCopy] = await Promise.all([
      installer.isInstalled(),
      settingsRepository.loadSettings(),
      draftRepository.loadDraft(),
      draftRepository.hasUnreadableCopy(),
      storyRepository.loadStories(),
    ]);
    const unreadableStoryCount = storyRepository.listUnreadableStoryIds().length;
    updateState({
      areBuiltInStoriesInstalled,
      areSettingsUnreadable: settingsResult.isUnreadable,
      isDraftUnreadable: draftResult.isUnreadable,
      unreadableStoryCount,
    });
    return unreadableStoryCount === 0 && !draftResult.isUnreadable && !hasUnreadableDraftCopy;
  }

  async function loadApp(): Promise<void> {
    updateState({ status: "loading" });
    try {
      const [areAllRecordsRead] = await Promise.all([loadRecords(), deleteTemporaryFiles(platform).catch(ignoreError)]);
      const wasStoreIntact = state.getValue().areBuiltInStoriesInstalled;
      if (!wasStoreIntact) {
        // Home reports a failure through areBuiltInStoriesInstalled.
        await installBuiltInStories().catch(ignoreError);
      }
      updateState({ status: "ready" });
      if (wasStoreIntact && areAllRecordsRead) {
        await mediaStore.deleteUnreferencedMedia(getReferencedMediaUris());
      }
    } catch {
      updateState({ status: "failed" });
    }
  }

  return { state, loadApp, installBuiltInStories };
}
