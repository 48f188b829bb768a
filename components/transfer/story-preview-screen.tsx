import type { ReactNode } from "react";
import { useAnnouncement } from "@/hooks/use-announcement";
import { hasUnsavedDraft } from "@/services/archive/commit-import";
import type { StagedImport } from "@/services/archive/stage-import";
import type { StoryStatus } from "@/services/archive/staged-content";
import { useServices } from "@/store/services";
import { useObservableSelector } from "@/store/use-observable";
import { OmissionsNotice } from "./omissions-notice";
import { StoredVersionNotice } from "./stored-version-notice";
import { StoryContentsCard } from "./story-contents-card";
import { StoryPreviewActions } from "./story-preview-actions";
import { TransferPage } from "./transfer-page";

const HEADINGS: Record<StoryStatus, { title: string; subtitle?: string }> = {
  new: { title: "Add this story?" },
  changed: { title: "Another version", subtitle: "Replace yours, or keep both?" },
  duplicate: { title: "Already here", subtitle: "You have this story." },
};

export function StoryPreviewScreen({ stagedImport }: { stagedImport: StagedImport }): ReactNode {
  const services = useServices();
  const [{ id, title, items, status }] = stagedImport.stories;
  const isBeingEdited = useObservableSelector(services.draftRepository.draft, () => hasUnsavedDraft(services, id));
  useAnnouncement(`${title}. ${HEADINGS[status].title}`);

  return (
    <TransferPage
      {...HEADINGS[status]}
      footer={<StoryPreviewActions stagedImport={stagedImport} canReplace={!isBeingEdited} />}
    >
      {status === "changed" && <StoredVersionNotice storyId={id} isBeingEdited={isBeingEdited} />}
      {status !== "duplicate" && <OmissionsNotice omissions={stagedImport.omissions} />}
      <StoryContentsCard title={status === "changed" ? `In the file: ${title}` : title} items={items} />
    </TransferPage>
  );
}
