import type { ReactNode } from "react";
import { ProgressCard } from "@/components/ui/progress-card";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useServices } from "@/store/services";
import { useObservable } from "@/store/use-observable";

const LABEL = "Adding photos";

/** Replaces `children`, a footer's buttons, while photos are being imported, so that none acts on half a batch. */
export function ImportProgress({ children }: { children: ReactNode }): ReactNode {
  const progress = useObservable(useServices().photoBatchImporter.progress);
  useAnnouncement(progress === null ? null : LABEL);

  return progress === null ? children : <ProgressCard icon="gallery" label={LABEL} {...progress} />;
}
