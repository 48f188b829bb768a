import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { useStagedImport } from "@/hooks/transfer/use-staged-import";
import { ImportFailureScreen } from "./import-failure-screen";
import { RestorePreviewScreen } from "./restore-preview-screen";
import { StoryPreviewScreen } from "./story-preview-screen";
import { TaskProgressCard } from "./task-progress-card";
import { TransferPage } from "./transfer-page";

export function ReceiveScreen({ fileUri }: { fileUri: string }): ReactNode {
  const { runner, state, retryStaging } = useStagedImport(fileUri);

  if (state.status === "failed") {
    return <ImportFailureScreen error={state.error} onRetry={retryStaging} />;
  }
  if (state.status === "succeeded") {
    const PreviewScreen = state.result.kind === "backup" ? RestorePreviewScreen : StoryPreviewScreen;
    return <PreviewScreen stagedImport={state.result} />;
  }
  return (
    <TransferPage
      title="Opening file"
      subtitle="Nothing is added yet."
      footer={<Button label="Cancel" icon="close" onPress={router.back} />}
    >
      <TaskProgressCard icon="folder" label="Checking pictures" runner={runner} />
    </TransferPage>
  );
}
