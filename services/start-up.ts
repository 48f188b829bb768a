import type { AppPlatform } from "@/platform/app-platform";
import { ignoreError } from "@/utils/ignore-error";
import { createObservable, type Observable } from "@/utils/observable";
import { createBuiltInStoryInstaller } from "./built-in-stories";
import type { DraftRepository } from "./draft-repository";
import type { MediaStore } from "./media-store";
import { getReferencedMediaUris } from "./referenced-media";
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
  /** True when the built-in stories' flag is absent: at the first launch, and after the system reset the store. */
  let isStoreNew = true;
  /** False when a record that can reference media is unreadable. */
  let areAllReferencesKnown = false;

  function updateState(changes: Partial<StartUpState>): void {
    state.setValue({ ...state.getValue(), ...changes });
  }

  async function loadRecords(): Promise<void> {
    const [isFlagStored, settingsResult, draftResult, hasUnreadableDraftCopy] = await Promise.all([
      installer.readFlag(),
      settingsRepository.loadSettings(),
      draftRepository.loadDraft(),
      draftRepository.hasUnreadableCopy(),
      storyRepository.loadStories(),
    ]);
    const unreadableStoryCount = storyRepository.listUnreadableStoryIds().length;
    isStoreNew = !isFlagStored;
    areAllReferencesKnown = unreadableStoryCount === 0 && !draftResult.isUnreadable && !hasUnreadableDraftCopy;
    updateState({
      areBuiltInStoriesInstalled: isFlagStored && !(await installer.hasMissingPicture()),
      areSettingsUnreadable: settingsResult.isUnreadable,
      isDraftUnreadable: draftResult.isUnreadable,
      unreadableStoryCount,
    });
  }

  async function installBuiltInStories(): Promise<void> {
    if (isStoreNew && areAllReferencesKnown) {
      // Media beside a new store has lost its records. The flag enables the clean-up, so it is written last.
      await mediaStore.recoverUnreferencedMedia(getReferencedMediaUris(dependencies));
      await installer.installStories();
      await installer.writeFlag();
    } else {
      await installer.installStories();
    }
    updateState({ areBuiltInStoriesInstalled: true });
  }

  async function loadApp(): Promise<void> {
    updateState({ status: "loading" });
    try {
      await Promise.all([loadRecords(), deleteTemporaryFiles(platform).catch(ignoreError)]);
    } catch {
      updateState({ status: "failed" });
      return;
    }
    if (!state.getValue().areBuiltInStoriesInstalled) {
      // Home reports a failure through areBuiltInStoriesInstalled.
      await installBuiltInStories().catch(ignoreError);
    }
    updateState({ status: "ready" });
    if (!isStoreNew && areAllReferencesKnown) {
      await mediaStore.deleteUnreferencedMedia(getReferencedMediaUris(dependencies));
    }
  }

  return { state, loadApp, installBuiltInStories };
}
