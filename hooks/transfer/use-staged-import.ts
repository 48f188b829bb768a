import { useEffect, useState } from "react";
import { deleteIncomingCopy } from "@/services/archive/incoming-file";
import { type StagedImport, stageImport } from "@/services/archive/stage-import";
import type { TaskRunner, TaskState } from "@/services/archive/task-runner";
import { useServices } from "@/store/services";
import { useTaskRunner } from "./use-task-runner";

interface Staging {
  runner: TaskRunner<StagedImport>;
  state: TaskState<StagedImport>;
  retryStaging(): void;
}

/** Stages the file at `fileUri` while the caller is mounted, then deletes whatever was not added. */
export function useStagedImport(fileUri: string): Staging {
  const services = useServices();
  const { runner, state } = useTaskRunner<StagedImport>();
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    const staging = runner.runTask((options) => stageImport(services, fileUri, options)).catch(() => null);
    return () => void staging.then((stagedImport) => stagedImport?.releaseMedia());
  }, [fileUri, retryCount, runner, services]);

  useEffect(() => () => void deleteIncomingCopy(services.platform, fileUri), [fileUri, services]);

  return { runner, state, retryStaging: () => setRetryCount(retryCount + 1) };
}
