/** The longest time for which a task keeps the JavaScript thread between two checkpoints that yield. */
const TIME_SLICE_MS = 40;

export interface TaskProgress {
  completedCount: number;
  totalCount: number;
}

export interface TaskOptions {
  /** Once it is aborted, the task undoes its work and rejects. */
  signal?: AbortSignal;
  onProgress?: (progress: TaskProgress) => void;
}

export interface TaskMonitor {
  startSteps(totalCount: number): void;
  /** Reports progress, then runs a checkpoint. */
  completeStep(): Promise<void>;
  /** Yields to rendering and touch handling when the time slice is used up. Rejects when the task was aborted. */
  runCheckpoint(): Promise<void>;
}

export function createTaskMonitor({ signal, onProgress }: TaskOptions): TaskMonitor {
  let progress: TaskProgress = { completedCount: 0, totalCount: 0 };
  let sliceStartMs = performance.now();

  // A phone's file and hash calls are synchronous behind their promises, so awaiting them never frees the thread.
  async function runCheckpoint(): Promise<void> {
    if (performance.now() - sliceStartMs >= TIME_SLICE_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartMs = performance.now();
    }
    if (signal?.aborted) {
      throw new Error(`The task was aborted after ${progress.completedCount} of ${progress.totalCount} steps`);
    }
  }

  return {
    runCheckpoint,
    startSteps(totalCount) {
      progress = { completedCount: 0, totalCount };
      onProgress?.(progress);
    },
    completeStep() {
      progress = { ...progress, completedCount: progress.completedCount + 1 };
      onProgress?.(progress);
      return runCheckpoint();
    },
  };
}
