import { useEffect, useState } from "react";
import { useErrorToast } from "@/hooks/use-error-toast";
import { exportBackup, type ExportedArchive } from "@/services/archive/export-archive";
import { readLastBackupTime, writeLastBackupTime } from "@/services/archive/last-backup";
import type { TaskRunner, TaskState } from "@/services/archive/task-runner";
import { useServices } from "@/store/services";
import { ignoreError } from "@/utils/ignore-error";
import { useArchiveSharing } from "./use-archive-sharing";
import { useTaskRunner } from "./use-task-runner";

interface Backup {
  runner: TaskRunner<ExportedArchive>;
  state: TaskState<ExportedArchive>;
  /** An ISO time; null when no backup was made; undefined until it is read. */
  lastBackupTime: string | null | undefined;
  /** Exports the backup, then opens the share sheet. */
  createBackup(): Promise<unknown>;
}

export function useBackup(): Backup {
  const services = useServices();
  const { keyValueStore } = services.platform;
  const { runner, state } = useTaskRunner<ExportedArchive>();
  const shareArchive = useArchiveSharing();
  const runWithErrorToast = useErrorToast();
  const [lastBackupTime, setLastBackupTime] = useState<string | null>();

  useEffect(() => {
    readLastBackupTime(keyValueStore).then(setLastBackupTime, ignoreError);
  }, [keyValueStore]);

  async function exportAndShareBackup(): Promise<void> {
    const createdAt = new Date().toISOString();
    const archive = await runner.runTask((options) => exportBackup(services, options));
    if (archive !== null) {
      setLastBackupTime(createdAt);
      // The backup must still be shared when it has taken the last free space.
      await writeLastBackupTime(keyValueStore, createdAt).catch(ignoreError);
      await shareArchive(archive);
    }
  }

  return {
    runner,
    state,
    lastBackupTime,
    createBackup: () => runWithErrorToast("The backup was not made.", exportAndShareBackup),
  };
}
