import type { Draft } from "@/domain/draft";
import { listMediaUris } from "@/domain/story";
import { ignoreError } from "@/utils/ignore-error";
import { createObservable, type Observable } from "@/utils/observable";
import type { StorageServices } from "@/services/storage-services";

export interface DraftTaskScope {
  /** Returns the current state of the draft for which the task started, or null once that draft has closed. */
  getDraft(): Draft | null;
  /** Applies `update`, which references the new `mediaUri`. Deletes that file when its draft or its item is gone. */
  attachMedia(mediaUri: string, update: (draft: Draft) => Draft): Promise<void>;
}

/** Tracks slow work that ends in a change of the draft, so that Save waits for it and Discard cancels it. */
export interface DraftTasks {
  isBusy: Observable<boolean>;
  runTask<Result>(task: (scope: DraftTaskScope) => Promise<Result>): Promise<Result>;
  /** Resolves, when the running tasks have ended, with whether all of them succeeded. */
  waitForTasks(): Promise<boolean>;
}

export function createDraftTasks({
  draftRepository,
  mediaStore,
  storyEditor,
}: Pick<StorageServices, "draftRepository" | "mediaStore" | "storyEditor">): DraftTasks {
  const isBusy = createObservable(false);
  const runningTasks = new Set<Promise<unknown>>();

  async function runTask<Result>(task: (scope: DraftTaskScope) => Promise<Result>): Promise<Result> {
    let draft = draftRepository.draft.getValue();
    // Once null, it stays null: a draft that opens later is another one, even for the same story.
    const unsubscribe = draftRepository.draft.subscribe(() => {
      draft = draft === null ? null : draftRepository.draft.getValue();
    });

    const result = task({
      getDraft: () => draft,
      async attachMedia(mediaUri, update) {
        if (draft !== null && listMediaUris(update(draft).items).includes(mediaUri)) {
          // After a failed write the change is still in memory, and Save stores it or reports the failure.
          await storyEditor.updateDraft(update).catch(ignoreError);
        } else {
          await mediaStore.deleteMedia([mediaUri]);
        }
      },
    });
    runningTasks.add(result);
    isBusy.setValue(true);
    try {
      return await result;
    } finally {
      unsubscribe();
      runningTasks.delete(result);
      isBusy.setValue(runningTasks.size > 0);
    }
  }

  async function waitForTasks(): Promise<boolean> {
    const results = await Promise.allSettled(runningTasks);
    return results.every((result) => result.status === "fulfilled");
  }

  return { isBusy, runTask, waitForTasks };
}
