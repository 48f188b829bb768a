import { router, useNavigation } from "expo-router";
import { useErrorToast } from "@/hooks/use-error-toast";
import type { TaskOptions } from "@/services/archive/task-monitor";
import type { TaskRunner } from "@/services/archive/task-runner";
import { useServices } from "@/store/services";
import { useToast } from "@/store/toast";
import { useTaskRunner } from "./use-task-runner";

interface ImportCommit {
  runner: TaskRunner<void>;
  isRunning: boolean;
  /** Runs `commit`. On success it shows `successMessage` and closes the screen. */
  runCommit(successMessage: string, commit: (options: TaskOptions) => Promise<void>): Promise<unknown>;
  closeScreen(): void;
}

export function useImportCommit(): ImportCommit {
  const { draftTasks, storyEditor } = useServices();
  const { runner, state } = useTaskRunner<void>();
  const { showToast } = useToast();
  const runWithErrorToast = useErrorToast();
  const navigation = useNavigation();

  function closeScreen(): void {
    const isEditorOpen = navigation.getState()?.routes.some((route) => route.name.startsWith("editor/"));
    // Going Home would close the editor, and ask to discard its draft.
    if (isEditorOpen && (storyEditor.hasUnsavedChanges() || draftTasks.isBusy.getValue())) {
      router.back();
    } else {
      router.dismissTo("/");
    }
  }

  return {
    runner,
    closeScreen,
    isRunning: state.status === "running",
    runCommit: (successMessage, commit) =>
      runWithErrorToast("Nothing was changed.", async () => {
        const isCancelled = (await runner.runTask(commit)) === null;
        if (!isCancelled && navigation.isFocused()) {
          closeScreen();
          showToast({ tone: "success", message: successMessage });
        }
      }),
  };
}
