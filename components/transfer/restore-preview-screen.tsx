import isDeepEqual from "fast-deep-equal";
import { type ReactNode, useState } from "react";
import { useSupporterAccess } from "@/components/lock/use-supporter-access";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { StatusMessage } from "@/components/ui/status-message";
import { SwitchRow } from "@/components/ui/switch-row";
import { useImportCommit } from "@/hooks/transfer/use-import-commit";
import { useAnnouncement } from "@/hooks/use-announcement";
import type { StagedImport } from "@/services/archive/stage-import";
import { useServices } from "@/store/services";
import { BackupContentsCard } from "./backup-contents-card";
import { OmissionsNotice } from "./omissions-notice";
import { TaskFooter } from "./task-footer";
import { TransferPage } from "./transfer-page";

const TITLE = "Restore backup";

export function RestorePreviewScreen({ stagedImport }: { stagedImport: StagedImport }): ReactNode {
  const { stories, settings, omissions } = stagedImport;
  const { runner, isRunning, runCommit, closeScreen } = useImportCommit();
  const requestSupporterAccess = useSupporterAccess();
  const [initialSettings] = useState(useServices().settingsRepository.settings.getValue);
  const hasOtherSettings = !isDeepEqual({ ...initialSettings, ...settings }, initialSettings);
  const [shouldRestoreSettings, setShouldRestoreSettings] = useState(hasOtherSettings);
  const addedStories = stories.filter((story) => story.status !== "duplicate");
  useAnnouncement(TITLE);

  async function restoreBackup(): Promise<void> {
    if (!shouldRestoreSettings || (await requestSupporterAccess())) {
      await runCommit("The backup was restored.", (options) =>
        stagedImport.addStories({ ...options, shouldRestoreSettings }),
      );
    }
  }

  function renderFooter(): ReactNode {
    if (isRunning) {
      return <TaskFooter icon="restore" label="Restoring" runner={runner} onCancel={runner.cancelTask} />;
    }
    if (addedStories.length === 0 && !shouldRestoreSettings) {
      return <Button label="Done" icon="check" variant="primary" onPress={closeScreen} />;
    }
    return <Button label="Restore" icon="restore" variant="primary" onPress={restoreBackup} />;
  }

  return (
    <TransferPage title={TITLE} subtitle="Nothing will be deleted." footer={renderFooter()}>
      {hasOtherSettings && (
        <Card>
          <SwitchRow
            label="Restore settings too"
            description="Text size, colours and speech"
            isOn={shouldRestoreSettings}
            onChange={setShouldRestoreSettings}
          />
        </Card>
      )}
      {addedStories.length === 0 ? (
        <StatusMessage
          icon="checkCircle"
          tone="correct"
          title="No stories to add"
          message="Every story in this backup is already here."
        />
      ) : (
        <>
          <OmissionsNotice omissions={omissions} />
          <BackupContentsCard addedStories={addedStories} duplicateCount={stories.length - addedStories.length} />
        </>
      )}
    </TransferPage>
  );
}
