import type { Draft } from "@/domain/draft";
import { StorageWriteError } from "@/services/storage-write-error";
import { createObservable, type Observable } from "@/utils/observable";
import type { DraftTaskScope } from "./draft-tasks";

/** Media that exists only in the cache directory. */
interface UnstoredMedia {
  kind: "photo" | "recording";
  count: number;
}

export interface BlockedWrite extends UnstoredMedia {
  resolveWrite(shouldRetry: boolean): void;
}

/** Holds new media while storage is full, because a recording or a camera photo has no other copy. */
export interface WriteRetrier {
  /** The writes that wait for the user's decision, oldest first. */
  blockedWrites: Observable<readonly BlockedWrite[]>;
  /** Rejects with the StorageWriteError of `write` only when the user gives up `media` or its draft closes. */
  runWrite<Result>(scope: DraftTaskScope, media: UnstoredMedia, write: () => Promise<Result>): Promise<Result>;
  retryWrites(): void;
  /** Resolves when the next write is blocked. */
  waitForBlockedWrite(): Promise<void>;
}

export function createWriteRetrier(draft: Observable<Draft | null>): WriteRetrier {
  const blockedWrites = createObservable<readonly BlockedWrite[]>([]);

  function waitForDecision(media: UnstoredMedia): Promise<boolean> {
    return new Promise((resolve) => {
      const blockedWrite: BlockedWrite = {
        ...media,
        resolveWrite(shouldRetry) {
          blockedWrites.setValue(blockedWrites.getValue().filter((write) => write !== blockedWrite));
          resolve(shouldRetry);
        },
      };
      blockedWrites.setValue([...blockedWrites.getValue(), blockedWrite]);
    });
  }

  function resolveAllWrites(shouldRetry: boolean): void {
    blockedWrites.getValue().forEach((write) => write.resolveWrite(shouldRetry));
  }

  function waitForBlockedWrite(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = blockedWrites.subscribe(() => {
        if (blockedWrites.getValue().length > 0) {
          unsubscribe();
          resolve();
        }
      });
    });
  }

  draft.subscribe(() => {
    if (draft.getValue() === null) {
      resolveAllWrites(false);
    }
  });

  const runWrite: WriteRetrier["runWrite"] = async (scope, media, write) => {
    try {
      return await write();
    } catch (error) {
      if (error instanceof StorageWriteError && scope.getDraft() !== null && (await waitForDecision(media))) {
        return runWrite(scope, media, write);
      }
      throw error;
    }
  };

  return { blockedWrites, runWrite, waitForBlockedWrite, retryWrites: () => resolveAllWrites(true) };
}
