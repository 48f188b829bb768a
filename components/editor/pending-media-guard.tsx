import type { ReactNode } from "react";
import { ProgressCard } from "@/components/ui/progress-card";
import { useBlockedWrite } from "@/hooks/editor/use-blocked-write";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useServices } from "@/store/services";
import { useObservable } from "@/store/use-observable";
import { BlockedWriteNotice } from "./blocked-write-notice";

const PROGRESS_LABEL = "Adding photos";

/** Replaces `children`, a footer's buttons, during an import or a blocked write, so that none acts on a partial draft. */
export function PendingMediaGuard({ children }: { children: ReactNode }): ReactNode {
  const progress = useObservable(useServices().photoBatchImporter.progress);
  const blockedWrite = useBlockedWrite();
  useAnnouncement(progress === null ? null : PROGRESS_LABEL);

  if (blockedWrite !== null) {
    return <BlockedWriteNotice write={blockedWrite} />;
  }
  return progress === null ? children : <ProgressCard icon="gallery" label={PROGRESS_LABEL} {...progress} />;
}
