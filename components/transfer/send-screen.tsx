import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import type { Story } from "@/domain/story";
import { useArchiveSharing } from "@/hooks/transfer/use-archive-sharing";
import { useStoryExport } from "@/hooks/transfer/use-story-export";
import { OmissionsNotice } from "./omissions-notice";
import { StoryContentsCard } from "./story-contents-card";
import { TaskFooter } from "./task-footer";
import { TransferPage } from "./transfer-page";
import { getRetryAdvice } from "./transfer-text";

export function SendScreen({ story }: { story: Story }): ReactNode {
  const { runner, state, retryExport } = useStoryExport(story);
  const shareArchive = useArchiveSharing();
  const archive = state.status === "succeeded" ? state.result : null;

  function renderFooter(): ReactNode {
    if (archive !== null) {
      return <Button label="Send" icon="send" variant="primary" onPress={() => shareArchive(archive)} />;
    }
    if (state.status === "failed") {
      return <Button label="Try again" icon="repeat" variant="primary" onPress={retryExport} />;
    }
    return <TaskFooter icon="send" label="Packing" runner={runner} onCancel={router.back} />;
  }

  return (
    <TransferPage title="Send story" subtitle="It opens in And Then." footer={renderFooter()}>
      {state.status === "failed" && (
        <Notice icon="error" tone="destructive" title="The file was not made" message={getRetryAdvice(state.error)} />
      )}
      {archive !== null && <OmissionsNotice omissions={archive.omissions} />}
      <StoryContentsCard title={story.title} items={story.items} fileByteCount={archive?.byteCount} />
    </TransferPage>
  );
}
