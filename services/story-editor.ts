import {
  createDraftFromStory,
  createEmptyDraft,
  createStoryFromDraft,
  type Draft,
  isDraftChanged,
} from "@/domain/draft";
import { listMediaUris, type Story } from "@/domain/story";
import type { CryptoProvider } from "@/platform/crypto-provider";
import { ignoreError } from "@/utils/ignore-error";
import type { DraftRepository } from "./draft-repository";
import type { StoryLibrary } from "./story-library";
import type { StoryRepository } from "./story-repository";

/** The life cycle of the one draft. The saved story and its media are untouched until saveDraft succeeds. */
export interface StoryEditor {
  /** Closes the current draft and opens one of `story`, or an empty one. Throws when there are unsaved changes. */
  openDraft(story?: Story): void;
  hasUnsavedChanges(): boolean;
  /** Applies `update` at once. When the write rejects with StorageWriteError, the change stays in memory. */
  updateDraft(update: (draft: Draft) => Draft): Promise<void>;
  /** Rejects with StorageWriteError and keeps the draft when the story was not saved. */
  saveDraft(): Promise<Story>;
  discardDraft(): Promise<void>;
}

interface StoryEditorDependencies {
  draftRepository: DraftRepository;
  storyRepository: StoryRepository;
  storyLibrary: StoryLibrary;
  cryptoProvider: CryptoProvider;
}

export function createStoryEditor(dependencies: StoryEditorDependencies): StoryEditor {
  const { draftRepository, storyRepository, storyLibrary, cryptoProvider } = dependencies;
  /** The media of every earlier state of the open draft. It is released when the draft closes. */
  const earlierMediaUris = new Set<string>();

  function getOpenDraft(): Draft {
    const draft = draftRepository.draft.getValue();
    if (draft === null) {
      throw new Error("No draft is open: call openDraft first");
    }
    return draft;
  }

  function hasUnsavedChanges(): boolean {
    const draft = draftRepository.draft.getValue();
    return draft !== null && isDraftChanged(draft, storyRepository.getStory(draft.storyId));
  }

  async function closeDraft(): Promise<void> {
    const draft = draftRepository.draft.getValue();
    if (draft === null) {
      return;
    }
    const mediaUris = new Set([...earlierMediaUris, ...listMediaUris(draft.items)]);
    earlierMediaUris.clear();
    // A draft record that cannot be removed keeps its media and is offered again at the next launch.
    await draftRepository.setDraft(null).catch(ignoreError);
    await storyLibrary.releaseMedia(draft.storyId, [...mediaUris]);
  }

  return {
    hasUnsavedChanges,
    discardDraft: closeDraft,
    openDraft(story) {
      if (hasUnsavedChanges()) {
        throw new Error(`Draft ${getOpenDraft().storyId} has unsaved changes: save or discard it first`);
      }
      if (story?.isBuiltIn) {
        throw new Error(`Story ${story.id} is built in and cannot be edited`);
      }
      // closeDraft resets the state in memory synchronously, so earlierMediaUris never spans two stories.
      void closeDraft();
      const draft = story ? createDraftFromStory(story) : createEmptyDraft(cryptoProvider.createUuid());
      // An unchanged draft holds no work, so a failed write loses nothing.
      draftRepository.setDraft(draft).catch(ignoreError);
    },
    async updateDraft(update) {
      const draft = getOpenDraft();
      listMediaUris(draft.items).forEach((mediaUri) => earlierMediaUris.add(mediaUri));
      await draftRepository.setDraft(update(draft));
    },
    async saveDraft() {
      const draft = getOpenDraft();
      const story = createStoryFromDraft(draft, storyRepository.getStory(draft.storyId), new Date().toISOString());
      await storyLibrary.saveStory(story);
      await closeDraft();
      return story;
    },
  };
}
