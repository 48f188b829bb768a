import type { WakeLock } from "@/platform/wake-lock";
import { createObservable, type Observable } from "@/utils/observable";
import type { TaskOptions, TaskProgress } from "./task-monitor";

export type TaskState<Result> =
  | { status: "idle" | "running" }
  | { status: "succeeded"; result: Result }
  | { status: "failed"; error: unknown };

/** Runs one export or import at a time, and keeps the screen on meanwhile. */
export interface TaskRunner<Result> {
  state: Observable<TaskState<Result>>;
  /** Null until the task knows its number of steps. It is apart from `state`, so a step re-renders only its view. */
  progress: Observable<TaskProgress | null>;
  /** Resolves with null when cancelTask stopped the task. Rejects when it failed. */
  runTask(task: (options: TaskOptions) => Promise<Result>): Promise<Result | null>;
  cancelTask(): void;
}

export function createTaskRunner<Result>(wakeLock: WakeLock): TaskRunner<Result> {
  const state = createObservable<TaskState<Result>>({ status: "idle" });
  const progress = createObservable<TaskProgress | null>(null);
  let controller: AbortController | null = null;

  return {
    state,
    progress,
    cancelTask: () => controller?.abort(),
    async runTask(task) {
      controller = new AbortController();
      const { signal } = controller;
      const releaseLock = wakeLock.acquireLock();
      progress.setValue(null);
      state.setValue({ status: "running" });
      try {
        const result = await task({ signal, onProgress: progress.setValue });
        state.setValue({ status: "succeeded", result });
        return result;
      } catch (error) {
        if (signal.aborted) {
          state.setValue({ status: "idle" });
          return null;
        }
        state.setValue({ status: "failed", error });
        throw error;
      } finally {
        releaseLock();
      }
    },
  };
}
