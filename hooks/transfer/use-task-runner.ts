import { useEffect, useState } from "react";
import { createTaskRunner, type TaskRunner, type TaskState } from "@/services/archive/task-runner";
import { usePlatform } from "@/store/services";
import { useObservable } from "@/store/use-observable";

/** Returns a runner whose task is cancelled when the caller unmounts. */
export function useTaskRunner<Result>(): { runner: TaskRunner<Result>; state: TaskState<Result> } {
  const { wakeLock } = usePlatform();
  const [runner] = useState(() => createTaskRunner<Result>(wakeLock));

  useEffect(() => runner.cancelTask, [runner]);

  return { runner, state: useObservable(runner.state) };
}
