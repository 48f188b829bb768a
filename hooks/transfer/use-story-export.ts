import { useEffect, useState } from "react";
import type { Story } from "@/domain/story";
import { type ExportedArchive, exportStory } from "@/services/archive/export-archive";
import type { TaskRunner, TaskState } from "@/services/archive/task-runner";
import { useServices } from "@/store/services";
import { ignoreError } from "@/utils/ignore-error";
import { useTaskRunner } from "./use-task-runner";

interface StoryExport {
  runner: TaskRunner<ExportedArchive>;
  state: TaskState<ExportedArchive>;
  retryExport(): void;
}

/** Exports `story` at once, so that its size and its gaps are known before it is sent. */
export function useStoryExport(story: Story): StoryExport {
  const services = useServices();
  const { runner, state } = useTaskRunner<ExportedArchive>();
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    runner.runTask((options) => exportStory(services, story, options)).catch(ignoreError);
  }, [retryCount, runner, services, story]);

  return { runner, state, retryExport: () => setRetryCount(retryCount + 1) };
}
