import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { useArchiveSharing } from "@/hooks/transfer/use-archive-sharing";
import { useBackup } from "@/hooks/transfer/use-backup";
import { useStories } from "@/store/stories";
import { LastBackupNotice } from "./last-backup-notice";
import { LibrarySummaryCard } from "./library-summary-card";
import { OmissionsNotice } from "./omissions-notice";
import { RestoreLinkCard } from "./restore-link-card";
import { TaskFooter } from "./task-footer";
import { TransferPage } from "./transfer-page";
import { formatFileSize } from "./transfer-text";

export function BackupScreen(): ReactNode {
  const userStories = useStories().filter((story) => !story.isBuiltIn);
  const { runner, state, lastBackupTime, createBackup } = useBackup();
  const shareArchive = useArchiveSharing();
  const hasStories = userStories.length > 0;

  function renderFooter(): ReactNode {
    if (state.status === "running") {
      return <TaskFooter icon="backup" label="Packing" runner={runner} onCancel={runner.cancelTask} />;
    }
    if (state.status === "succeeded") {
      return <Button label="Save the file" icon="send" variant="primary" onPress={() => shareArchive(state.result)} />;
    }
    return <Button label="Back up" icon="backup" variant="primary" disabled={!hasStories} onPress={createBackup} />;
  }

  return (
    <TransferPage title="Backup" subtitle="Keep a copy off this phone." footer={renderFooter()}>
      {state.status === "succeeded" && (
        <>
          <Notice
            icon="checkCircle"
            tone="correct"
            title={`File ready, ${formatFileSize(state.result.byteCount)}`}
            message="Check that you saved it somewhere else, such as a cloud drive or a computer."
          />
          <OmissionsNotice omissions={state.result.omissions} />
        </>
      )}
      {hasStories && lastBackupTime !== undefined && (
        <LastBackupNotice lastBackupTime={lastBackupTime} userStories={userStories} />
      )}
      <LibrarySummaryCard userStories={userStories} />
      {state.status !== "running" && <RestoreLinkCard />}
    </TransferPage>
  );
}
